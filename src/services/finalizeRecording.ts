import type { FileSystem } from '@/device/FileSystem';
import { ContainerError } from '@/domain/container/containerError';
import type { Recording } from '@/domain/recording/recording';
import { updateRecording } from '@/storage/recordingRepository';
import { createStoredPath, resolveStoredPath, THUMBNAIL_EDGE_PX } from '@/storage/storedPaths';
import { readVideoFile } from './readVideoFile';
import type { ServiceContext } from './serviceContext';

/** Rejects when the file exists but cannot be read now, which does not mean that it is damaged. */
async function inspectFile(fileSystem: FileSystem, path: string): Promise<Partial<Recording>> {
  if (!(await fileSystem.exists(path))) return { status: 'failed' };
  try {
    const { durationMs, sizeBytes, displaySize } = await readVideoFile(fileSystem, path);
    return { status: 'ready', durationMs, sizeBytes, ...displaySize };
  } catch (error) {
    if (!(error instanceof ContainerError)) throw error;
    return { status: 'failed', sizeBytes: await fileSystem.getSizeBytes(path) };
  }
}

/** Returns `recording` unchanged on failure: it plays without a thumbnail. */
export async function addThumbnail(
  { device: { fileSystem, thumbnails }, database }: ServiceContext,
  recording: Recording,
): Promise<Recording> {
  const thumbnailPath = createStoredPath('thumbnails', 'jpg');
  try {
    // The first frame usually has no drawing yet.
    await thumbnails.createThumbnail(
      resolveStoredPath(fileSystem, recording.filePath),
      Math.floor(recording.durationMs / 2),
      { maxEdgePx: THUMBNAIL_EDGE_PX, outputPath: resolveStoredPath(fileSystem, thumbnailPath) },
    );
    updateRecording(database, recording.id, { thumbnailPath });
    return { ...recording, thumbnailPath };
  } catch {
    return recording;
  }
}

/**
 * Completes the row from the closed file, as `ready` if the file has a playable frame and otherwise
 * as `failed`. It never removes the file. After a rejection it can be called again.
 */
export async function finalizeRecording(
  context: ServiceContext,
  recording: Recording,
): Promise<Recording> {
  const { device, database } = context;
  updateRecording(database, recording.id, { status: 'finalizing' });
  const path = resolveStoredPath(device.fileSystem, recording.filePath);
  const changes = await inspectFile(device.fileSystem, path);
  updateRecording(database, recording.id, changes);
  const finalized = { ...recording, ...changes };
  return finalized.status === 'ready' ? addThumbnail(context, finalized) : finalized;
}
