import type { FileSystem } from '@/device/FileSystem';
import { resolveStoredPath } from '@/storage/storedPaths';

/** Never rejects: the launch sweep takes any file that cannot be removed now. */
export async function removeStoredFiles(
  fileSystem: FileSystem,
  storedPaths: (string | null)[],
): Promise<void> {
  await Promise.allSettled(
    storedPaths
      .filter(storedPath => storedPath !== null)
      .map(storedPath => fileSystem.remove(resolveStoredPath(fileSystem, storedPath))),
  );
}
