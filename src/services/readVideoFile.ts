import type { FileSystem } from '@/device/FileSystem';
import { parseVideo, type VideoFacts } from '@/domain/container/parseVideo';

export interface VideoFile extends VideoFacts {
  sizeBytes: number;
}

/**
 * A file that was cut short gives the frames that it still holds. Rejects with `ContainerError`
 * when it holds none, and with the file system's error when it is missing or cannot be read.
 */
export async function readVideoFile(fileSystem: FileSystem, location: string): Promise<VideoFile> {
  const sizeBytes = await fileSystem.getSizeBytes(location);
  const facts = await parseVideo({
    sizeBytes,
    readBytes: (offset, length) => fileSystem.readBytes(location, offset, length),
  });
  return { ...facts, sizeBytes };
}
