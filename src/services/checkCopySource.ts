import type { FileSystem } from '@/device/FileSystem';
import { formatBytes } from '@/domain/format';

/** `message` is shown to the user. */
export class CopyError extends Error {
  override readonly name = 'CopyError';
}

/** Rejects with `CopyError` when the file at `path` is missing, or a copy of it would not fit. */
export async function checkCopySource(fileSystem: FileSystem, path: string): Promise<void> {
  if (!(await fileSystem.exists(path))) {
    throw new CopyError('Its file is no longer on this device.');
  }
  const missingBytes = (await fileSystem.getSizeBytes(path)) - (await fileSystem.getFreeBytes());
  if (missingBytes > 0) {
    throw new CopyError(`Free up another ${formatBytes(missingBytes)}, then try again.`);
  }
}
