import type { Database } from '@/device/Database';

/** Lists every stored path that a row refers to. The launch sweep removes all other files. */
export function listReferencedPaths(database: Database): string[] {
  const rows = database.execute<{ path: string }>(
    `SELECT path FROM (
      SELECT mediaPath AS path FROM projects
      UNION ALL SELECT thumbnailPath FROM projects
      UNION ALL SELECT filePath FROM recordings
      UNION ALL SELECT thumbnailPath FROM recordings
    ) WHERE path IS NOT NULL`,
  );
  return rows.map(row => row.path);
}
