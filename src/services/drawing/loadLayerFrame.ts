import type { Device } from '@/device/Device';
import { getVideoCacheDirectory } from '@/services/filmstripThumbnails';

/** Enough for a row of the layer list on a 3x screen. */
export const LAYER_THUMBNAIL_EDGE_PX = 240;

export interface LayerFrameRequest {
  videoPath: string;
  frameTimeUs: number;
  signal: AbortSignal;
  /** Awaited before the decode, which competes with the player for the video decoder. */
  waitForDecoder(): Promise<void>;
}

/** Phones have few hardware decoders, so frames are extracted one at a time. */
let extractionQueue: Promise<unknown> = Promise.resolve();

/** Returns the path of a small picture of the exact frame, or null if aborted or undecodable. */
export async function loadLayerFrame(
  { fileSystem, mediaDecoder }: Device,
  { videoPath, frameTimeUs, signal, waitForDecoder }: LayerFrameRequest,
): Promise<string | null> {
  const outputPath = `${getVideoCacheDirectory(fileSystem, videoPath)}/frame-${frameTimeUs}.jpg`;
  if (await fileSystem.exists(outputPath)) return outputPath;
  await waitForDecoder();

  const extraction = extractionQueue
    .then(async () => {
      if (signal.aborted) return null;
      const output = { maxEdgePx: LAYER_THUMBNAIL_EDGE_PX, outputPath };
      await mediaDecoder.extractFrame(videoPath, frameTimeUs, output);
      return outputPath;
    })
    .catch(() => null);
  extractionQueue = extraction;
  return extraction;
}
