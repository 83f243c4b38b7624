import type { DecodeOutput } from './MediaDecoder';

export interface Thumbnails {
  /** Writes a JPEG of a frame near `timeMs`. It may be the nearest keyframe, which is fast. */
  createThumbnail(videoPath: string, timeMs: number, output: DecodeOutput): Promise<void>;
}
