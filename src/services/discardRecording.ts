import type { Recording } from '@/domain/recording/recording';
import { deleteRecordingRow } from '@/storage/recordingRepository';
import { resolveStoredPath } from '@/storage/storedPaths';
import type { ServiceContext } from './serviceContext';

/** Removes a recording that captured nothing. It never rejects. */
export async function discardRecording(
  { device: { fileSystem }, database }: ServiceContext,
  recording: Recording,
): Promise<void> {
  try {
    deleteRecordingRow(database, recording.id);
    await fileSystem.remove(resolveStoredPath(fileSystem, recording.filePath));
  } catch {
    // The next launch marks a remaining row as failed, and sweeps a remaining file.
  }
}
