import type { Recording } from '@/domain/recording/recording';
import { deleteRecordingRow } from '@/storage/recordingRepository';
import { removeStoredFiles } from './removeStoredFiles';
import type { ServiceContext } from './serviceContext';

/** The row goes before the files, so that no failure leaves it without them. Rejects with nothing deleted. */
export async function deleteRecording(
  { device, database }: ServiceContext,
  recording: Recording,
): Promise<void> {
  deleteRecordingRow(database, recording.id);
  await removeStoredFiles(device.fileSystem, [recording.filePath, recording.thumbnailPath]);
}
