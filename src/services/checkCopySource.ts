import type { FileSystem } from '@/device/FileSystem';
import { formatBytes } from '@/domain/format';

/** `message` is shown to the user. */
class CopySourceError extends Error {
  override readonly name = 'CopySourceError';
}

/** Returns the size of the file at `path`. Rejects when it is missing, or a copy would not fit. */
export async function checkCopySource(fileSystem: FileSystem, path: string): Promise<number> {
  if (!(await fileSystem.exists(path))) {
    throw new CopySourceError('The file is no longer on this device.');
  }
  const sizeBytes = await fileSystem.getSizeBytes(path);
  const missingBytes = sizeBytes - (await fileSystem.getFreeBytes());
  if (missingBytes > 0) {
    throw new CopySourceError(`Free up another ${formatBytes(missingBytes)}, then try again.`);
  }
  return sizeBytes;
}

/** Returns a sentence that tells the user why a copy failed, or what to check. */
export function describeCopyFailure(error: unknown): string {
  return error instanceof CopySourceError
    ? error.message
    : "Check that there's free space, then try again.";
}
