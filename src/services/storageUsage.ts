import { resolveStoredPath, type StoredDirectory } from '@/storage/storedPaths';
import type { ServiceContext } from './serviceContext';

export interface StorageUsage {
  /** Imported videos and images, and all thumbnails. */
  mediaBytes: number;
  recordingBytes: number;
  cacheBytes: number;
  freeBytes: number;
}

export async function measureStorageUsage({ device }: ServiceContext): Promise<StorageUsage> {
  const { fileSystem } = device;
  async function measureDirectory(directory: string): Promise<number> {
    const files = await fileSystem.listFiles(directory);
    return files.reduce((totalBytes, file) => totalBytes + file.sizeBytes, 0);
  }
  const measureStoredDirectory = (name: StoredDirectory) =>
    measureDirectory(resolveStoredPath(fileSystem, name));

  const [mediaBytes, thumbnailBytes, recordingBytes, cacheBytes, freeBytes] = await Promise.all([
    measureStoredDirectory('media'),
    measureStoredDirectory('thumbnails'),
    measureStoredDirectory('recordings'),
    measureDirectory(fileSystem.cacheDirectory),
    fileSystem.getFreeBytes(),
  ]);
  return { mediaBytes: mediaBytes + thumbnailBytes, recordingBytes, cacheBytes, freeBytes };
}

/** No row refers to a file in the cache, so projects and recordings are unaffected. */
export function clearCache({ device: { fileSystem } }: ServiceContext): Promise<void> {
  return fileSystem.remove(fileSystem.cacheDirectory);
}
