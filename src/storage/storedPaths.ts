import type { FileSystem } from '@/device/FileSystem';
import { createId } from '@/domain/createId';

export const STORED_DIRECTORIES = ['media', 'recordings', 'thumbnails'] as const;
export type StoredDirectory = (typeof STORED_DIRECTORIES)[number];

/** The long edge of a file in `thumbnails`. */
export const THUMBNAIL_EDGE_PX = 640;

/** Returns a new relative path for the database. No user text ever becomes part of it. */
export function createStoredPath(directory: StoredDirectory, extension: string): string {
  return `${directory}/${createId()}.${extension}`;
}

export function resolveStoredPath(fileSystem: FileSystem, storedPath: string): string {
  return `${fileSystem.dataDirectory}/${storedPath}`;
}

export function getStoredUri(fileSystem: FileSystem, storedPath: string): string {
  return fileSystem.getUri(resolveStoredPath(fileSystem, storedPath));
}

/** Returns a new absolute path in the cache directory. */
export function createCachePath(fileSystem: FileSystem, extension: string): string {
  return `${fileSystem.cacheDirectory}/${createId()}.${extension}`;
}
