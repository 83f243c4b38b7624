import type { Device } from '@/device/Device';
import type { Project } from '@/domain/project';
import type { Recording } from '@/domain/recording/recording';
import { openServiceContext } from '@/services/openServiceContext';
import { readVideoFile } from '@/services/readVideoFile';
import { insertProject, listProjects } from '@/storage/projectRepository';
import { insertRecording, listRecordings } from '@/storage/recordingRepository';
import { runTransaction } from '@/storage/runTransaction';
import { resolveStoredPath } from '@/storage/storedPaths';
import { buildProject, buildRecording } from '@test/fakes/buildRows';
import clipUrl from '../samples/through-ball.mp4?url';

const HOUR_MS = 60 * 60 * 1000;

export interface LibrarySeed {
  /** Newest first. Each is a video project, unless its overrides say otherwise. */
  projects: Partial<Project>[];
  /** Newest first. Each belongs to the first project, unless its overrides say otherwise. */
  recordings: Partial<Recording>[];
}

/**
 * Fills an empty library with rows that all refer to one copy of the sample clip, which makes a
 * thousand of them quick to seed. Deleting one row therefore removes the others' file too.
 */
export async function seedLibrary(device: Device, seed: LibrarySeed): Promise<void> {
  const { fileSystem, thumbnails } = device;
  const { database } = await openServiceContext(device);
  if (listProjects(database).length + listRecordings(database).length > 0) return;
  const clipBytes = new Uint8Array(await (await fetch(clipUrl)).arrayBuffer());

  async function storeClip(directory: string) {
    const [videoPath, thumbnailPath] = [`${directory}/seed.mp4`, `thumbnails/${directory}.jpg`];
    const path = resolveStoredPath(fileSystem, videoPath);
    await fileSystem.writeBytes(path, clipBytes);
    const { durationMs, fps, displaySize } = await readVideoFile(fileSystem, path);
    const outputPath = resolveStoredPath(fileSystem, thumbnailPath);
    await thumbnails.createThumbnail(path, 1000, { maxEdgePx: 640, outputPath });
    return { videoPath, fps, columns: { durationMs, ...displaySize, thumbnailPath } };
  }
  const [media, take] = await Promise.all([storeClip('media'), storeClip('recordings')]);
  const getSeedTimeMs = (index: number) => Date.now() - index * 9 * HOUR_MS;

  const projects = seed.projects.map((overrides, index) =>
    buildProject({
      ...media.columns,
      mediaPath: media.videoPath,
      fps: media.fps,
      updatedAt: getSeedTimeMs(index),
      ...overrides,
    }),
  );
  const recordings = seed.recordings.map((overrides, index) =>
    buildRecording({
      ...take.columns,
      projectId: projects[0]?.id ?? null,
      filePath: take.videoPath,
      sizeBytes: clipBytes.length,
      createdAt: getSeedTimeMs(index),
      ...overrides,
    }),
  );
  runTransaction(database, () => {
    projects.forEach(project => insertProject(database, project));
    recordings.forEach(recording => insertRecording(database, recording));
  });
}
