import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import type { FileEntry, FileSystem } from '@/device/FileSystem';
import { createId } from '@/domain/createId';
import { convertPathToUri } from './filePaths';
import NativeMediaFiles from './specs/NativeMediaFiles';

export function makeParentDirectory(path: string): Promise<void> {
  return mkdir(path.slice(0, path.lastIndexOf('/')));
}

async function listFiles(directory: string): Promise<FileEntry[]> {
  if (!(await exists(directory))) return [];
  const entries = await Promise.all(
    (await readDir(directory)).map(item => {
      // On iOS `item.path` has symbolic links resolved, so it may not start with `directory`.
      const path = `${directory}/${item.name}`;
      return item.isDirectory() ? listFiles(path) : [{ path, sizeBytes: item.size }];
    }),
  );
  return entries.flat();
}

async function remove(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}

export const nativeFileSystem: FileSystem = {
  // `AppDelegate` and the Android manifest exclude its parent from backup.
  dataDirectory: `${DocumentDirectoryPath}/data`,
  // A subdirectory, because the system and libraries keep open files in the cache too.
  cacheDirectory: `${CachesDirectoryPath}/data`,
  getUri: convertPathToUri,
  exists,
  getSizeBytes: location => NativeMediaFiles.getSizeBytes(location),
  getFreeBytes: () => NativeMediaFiles.getFreeBytes(),
  listFiles,
  makeDirectory: mkdir,
  remove,

  async readBytes(location, offset, length) {
    return toByteArray(await NativeMediaFiles.readBytes(location, offset, length));
  },

  async writeBytes(path, bytes) {
    await makeParentDirectory(path);
    await writeFile(path, fromByteArray(bytes), 'base64');
  },

  async copyFile(sourceLocation, destinationPath, { onProgress, signal } = {}) {
    await makeParentDirectory(destinationPath);
    if (signal?.aborted) throw new Error(`Copy to ${destinationPath} was cancelled`);

    const copyId = createId();
    const cancelCopy = () => NativeMediaFiles.cancelCopy(copyId);
    const subscription = NativeMediaFiles.onCopyProgress(progress => {
      if (progress.copyId === copyId) onProgress?.(progress.copiedBytes);
    });
    signal?.addEventListener('abort', cancelCopy);
    try {
      await NativeMediaFiles.copyFile(copyId, sourceLocation, destinationPath);
    } finally {
      signal?.removeEventListener('abort', cancelCopy);
      subscription.remove();
    }
  },

  async moveFile(sourcePath, destinationPath) {
    await makeParentDirectory(destinationPath);
    // Android replaces an existing destination, and iOS refuses to.
    await remove(destinationPath);
    await moveFile(sourcePath, destinationPath);
  },
};
