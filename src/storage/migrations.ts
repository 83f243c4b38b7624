/** Entry N upgrades `PRAGMA user_version` N to N + 1. Append only: released entries never change. */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE projects (
      id TEXT PRIMARY KEY NOT NULL,
      title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 80),
      mode TEXT NOT NULL CHECK (mode IN ('video', 'image', 'live')),
      mediaPath TEXT,
      mediaType TEXT,
      durationMs INTEGER,
      width INTEGER,
      height INTEGER,
      fps REAL,
      thumbnailPath TEXT,
      lastFrameIndex INTEGER NOT NULL,
      createdAt INTEGER NOT NULL,
      updatedAt INTEGER NOT NULL
    )`,
    'CREATE INDEX projectsByUpdate ON projects (updatedAt, id)',
    `CREATE TABLE layers (
      id TEXT PRIMARY KEY NOT NULL,
      projectId TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
      startMs INTEGER NOT NULL,
      endMs INTEGER,
      sortOrder INTEGER NOT NULL,
      strokesBlob BLOB NOT NULL
    )`,
    'CREATE INDEX layersByProject ON layers (projectId)',
    `CREATE TABLE customColors (
      id TEXT PRIMARY KEY NOT NULL,
      hex TEXT NOT NULL UNIQUE,
      createdAt INTEGER NOT NULL
    )`,
    `CREATE TABLE recordings (
      id TEXT PRIMARY KEY NOT NULL,
      projectId TEXT REFERENCES projects (id) ON DELETE SET NULL,
      title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 80),
      filePath TEXT NOT NULL,
      thumbnailPath TEXT,
      durationMs INTEGER NOT NULL,
      sizeBytes INTEGER NOT NULL,
      width INTEGER NOT NULL,
      height INTEGER NOT NULL,
      audioSource TEXT NOT NULL,
      createdAt INTEGER NOT NULL,
      status TEXT NOT NULL CHECK (status IN ('recording', 'finalizing', 'ready', 'failed'))
    )`,
    'CREATE INDEX recordingsByProject ON recordings (projectId)',
  ],
];
