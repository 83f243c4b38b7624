import { createId } from '@/domain/createId';
import type { Project } from '@/domain/project';
import type { Recording } from '@/domain/recording/recording';
import type { ServiceContext } from '@/services/serviceContext';
import { saveLayer } from '@/storage/layerRepository';
import { insertProject } from '@/storage/projectRepository';
import { insertRecording } from '@/storage/recordingRepository';
import { createStoredPath, resolveStoredPath } from '@/storage/storedPaths';
import { buildProject, buildRecording } from './buildRows';

export const VIDEO_BYTES = Uint8Array.of(1, 2, 3, 4, 5, 6, 7, 8);
export const THUMBNAIL_BYTES = Uint8Array.of(9, 10);

async function storeFiles(
  { device: { fileSystem } }: ServiceContext,
  videoPath: string | null,
  thumbnailPath: string | null,
): Promise<void> {
  if (videoPath) await fileSystem.writeBytes(resolveStoredPath(fileSystem, videoPath), VIDEO_BYTES);
  if (thumbnailPath) {
    await fileSystem.writeBytes(resolveStoredPath(fileSystem, thumbnailPath), THUMBNAIL_BYTES);
  }
}

/** Stores a project with its media file, its thumbnail and two layers of one stroke each. */
export async function storeProject(
  context: ServiceContext,
  overrides: Partial<Project> = {},
): Promise<Project> {
  const project = buildProject({
    thumbnailPath: createStoredPath('thumbnails', 'jpg'),
    ...overrides,
  });
  await storeFiles(context, project.mediaPath, project.thumbnailPath);
  insertProject(context.database, project);
  const points = [{ x: 0.25, y: 0.5, pressure: 0.5, tilt: 0, t: 0 }];
  [0, 2000].forEach((startMs, sortOrder) =>
    saveLayer(context.database, project.id, {
      id: createId(),
      startMs,
      endMs: null,
      sortOrder,
      strokes: [{ tool: 'fountain', color: '#FFD60AFF', width: 0.01, points }],
    }),
  );
  return project;
}

/** Stores a recording with its file and its thumbnail. */
export async function storeRecording(
  context: ServiceContext,
  overrides: Partial<Recording> = {},
): Promise<Recording> {
  const recording = buildRecording({
    thumbnailPath: createStoredPath('thumbnails', 'jpg'),
    ...overrides,
  });
  await storeFiles(context, recording.filePath, recording.thumbnailPath);
  insertRecording(context.database, recording);
  return recording;
}
