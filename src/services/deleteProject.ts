import { deleteProjectRow, findProject } from '@/storage/projectRepository';
import { deleteRecordingRow, listProjectRecordings } from '@/storage/recordingRepository';
import { runTransaction } from '@/storage/runTransaction';
import { resolveStoredPath } from '@/storage/storedPaths';
import { removeFilmstripThumbnails } from './filmstripThumbnails';
import { removeStoredFiles } from './removeStoredFiles';
import type { ServiceContext } from './serviceContext';

/** Rows go before files, so that no failure leaves a row without its file. Rejects with nothing deleted. */
export async function deleteProject(
  { device, database }: ServiceContext,
  projectId: string,
  { includesRecordings }: { includesRecordings: boolean },
): Promise<void> {
  const project = findProject(database, projectId);
  if (project === null) return;
  const recordings = includesRecordings ? listProjectRecordings(database, projectId) : [];

  runTransaction(database, () => {
    recordings.forEach(recording => deleteRecordingRow(database, recording.id));
    deleteProjectRow(database, projectId);
  });
  await removeStoredFiles(device.fileSystem, [
    project.mediaPath,
    project.thumbnailPath,
    ...recordings.flatMap(recording => [recording.filePath, recording.thumbnailPath]),
  ]);
  if (project.mediaPath !== null) {
    const mediaPath = resolveStoredPath(device.fileSystem, project.mediaPath);
    await Promise.allSettled([removeFilmstripThumbnails(device.fileSystem, mediaPath)]);
  }
}
