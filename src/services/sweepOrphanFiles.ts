import { listReferencedPaths } from '@/storage/referencedPaths';
import { resolveStoredPath, STORED_DIRECTORIES } from '@/storage/storedPaths';
import { getExportDirectory } from './exportFile';
import type { ServiceContext } from './serviceContext';

/**
 * Removes what a killed or failed operation left: stored files that no row refers to, pickers'
 * copies and the last export's copy. Nothing else may write files until it settles, because a file
 * is written before its row. If the rows cannot be read, it rejects and removes nothing.
 */
export async function sweepOrphanFiles({ device, database }: ServiceContext): Promise<void> {
  const { fileSystem, mediaImporter } = device;
  const listings = await Promise.all(
    STORED_DIRECTORIES.map(name => fileSystem.listFiles(resolveStoredPath(fileSystem, name))),
  );
  const referencedPaths = new Set(
    listReferencedPaths(database).map(storedPath => resolveStoredPath(fileSystem, storedPath)),
  );
  const orphanFiles = listings.flat().filter(file => !referencedPaths.has(file.path));

  await Promise.allSettled([
    ...orphanFiles.map(file => fileSystem.remove(file.path)),
    fileSystem.remove(getExportDirectory(fileSystem)),
    mediaImporter.removeTemporaryCopies(),
  ]);
}
