import type { Device } from '@/device/Device';
import type { FileSystem } from '@/device/FileSystem';

/** Enough for a tile on a 3x screen. */
const THUMBNAIL_MAX_EDGE_PX = 240;
/** Tiles take their pictures from this many evenly spaced times, so a rotation reuses some. */
const SAMPLE_COUNT = 32;

/** A stored video's file name is unique and, unlike its directory, survives an app update. */
export function getVideoCacheDirectory(fileSystem: FileSystem, videoPath: string): string {
  return `${fileSystem.cacheDirectory}/filmstrip/${videoPath.split('/').pop()}`;
}

export interface FilmstripRequest {
  videoPath: string;
  /** The first and the last frame's time on the player's timeline. */
  startMs: number;
  endMs: number;
  tileCount: number;
  signal: AbortSignal;
  /** Awaited before each decode, which competes with the player for the video decoder. */
  waitForDecoder(): Promise<void>;
  onThumbnail(tileIndex: number, path: string): void;
}

/** Reports the cached tiles, then decodes the others one at a time. A tile that fails is omitted. */
export async function loadFilmstripThumbnails(
  { fileSystem, thumbnails }: Pick<Device, 'fileSystem' | 'thumbnails'>,
  { videoPath, startMs, endMs, tileCount, signal, waitForDecoder, onThumbnail }: FilmstripRequest,
): Promise<void> {
  const tiles = await Promise.all(
    Array.from({ length: tileCount }, async (_, tileIndex) => {
      const sampleIndex = Math.floor(((tileIndex + 0.5) / tileCount) * SAMPLE_COUNT);
      const timeMs = startMs + ((sampleIndex + 0.5) / SAMPLE_COUNT) * (endMs - startMs);
      const outputPath = `${getVideoCacheDirectory(fileSystem, videoPath)}/${sampleIndex}.jpg`;
      return { tileIndex, timeMs, outputPath, isCached: await fileSystem.exists(outputPath) };
    }),
  );
  tiles.sort((first, second) => Number(second.isCached) - Number(first.isCached));

  for (const { tileIndex, timeMs, outputPath, isCached } of tiles) {
    if (!isCached) {
      await waitForDecoder();
      if (signal.aborted) return;
      const output = { maxEdgePx: THUMBNAIL_MAX_EDGE_PX, outputPath };
      try {
        await thumbnails.createThumbnail(videoPath, timeMs, output);
      } catch {
        // Scrubbing works without the picture, and the next opening tries again.
        continue;
      }
    }
    if (signal.aborted) return;
    onThumbnail(tileIndex, outputPath);
  }
}

export function removeFilmstripThumbnails(
  fileSystem: FileSystem,
  videoPath: string,
): Promise<void> {
  return fileSystem.remove(getVideoCacheDirectory(fileSystem, videoPath));
}
