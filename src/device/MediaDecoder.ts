import type { Size } from '@/domain/geometry';

export interface DecodeOutput {
  /** The result is scaled down, never up, to this long edge. */
  maxEdgePx: number;
  outputPath: string;
}

/** Results are upright, in standard dynamic range, and have square pixels. */
export interface MediaDecoder {
  /** False when the device has no decoder for the video track, or the file has no such track. */
  canDecodeVideo(location: string): Promise<boolean>;
  /** Writes as JPEG the frame whose `FrameTable` timestamp is `frameTimeUs`. */
  extractFrame(videoPath: string, frameTimeUs: number, output: DecodeOutput): Promise<Size>;
  /**
   * Decodes a JPEG, PNG or HEIC image without allocating its full size, and applies its EXIF
   * orientation. Writes PNG when `outputPath` ends in `.png`, otherwise JPEG.
   */
  decodeImage(location: string, output: DecodeOutput): Promise<Size>;
}
