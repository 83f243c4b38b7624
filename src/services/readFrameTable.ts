import type { FileSystem } from '@/device/FileSystem';
import { ContainerError } from '@/domain/container/containerError';
import type { FrameTable } from '@/domain/frames/frameTable';
import { readVideoFile } from './readVideoFile';

const ASSUMED_FPS = 30;

function createApproximateFrameTable(durationMs: number): FrameTable {
  const frameCount = Math.max(1, Math.round((durationMs * ASSUMED_FPS) / 1000));
  const getTimeUs = (frameIndex: number) => Math.round((frameIndex * 1e6) / ASSUMED_FPS);
  return {
    frameTimesUs: new Float64Array(frameCount).map((_, frameIndex) => getTimeUs(frameIndex)),
    endTimeUs: getTimeUs(frameCount),
    isApproximate: true,
  };
}

/**
 * Assumes 30 fps for `fallbackDurationMs` when the sample tables are malformed. Rejects when the
 * file is missing or cannot be read.
 */
export async function readFrameTable(
  fileSystem: FileSystem,
  absolutePath: string,
  fallbackDurationMs: number,
): Promise<FrameTable> {
  try {
    return (await readVideoFile(fileSystem, absolutePath)).frameTable;
  } catch (error) {
    if (error instanceof ContainerError) return createApproximateFrameTable(fallbackDurationMs);
    throw error;
  }
}
