import type { DecodeOutput, MediaDecoder } from '@/device/MediaDecoder';
import type { Thumbnails } from '@/device/Thumbnails';
import { limitSize, type Size } from '@/domain/geometry';
import type { FakeFileSystem } from './FakeFileSystem';

/** Writes `frameBytes` for every video frame, and an image's own bytes as its decoded form. */
export class FakeMediaDecoder implements MediaDecoder, Thumbnails {
  hasVideoDecoder = true;
  sourceSize: Size = { width: 1920, height: 1080 };
  frameBytes: Uint8Array = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

  constructor(private readonly fileSystem: FakeFileSystem) {}

  async canDecodeVideo(location: string): Promise<boolean> {
    return this.hasVideoDecoder && this.fileSystem.exists(location);
  }

  async extractFrame(videoPath: string, _frameTimeUs: number, output: DecodeOutput): Promise<Size> {
    if (!(await this.canDecodeVideo(videoPath))) throw new Error(`Cannot decode ${videoPath}`);
    await this.fileSystem.writeBytes(output.outputPath, this.frameBytes);
    return limitSize(this.sourceSize, output.maxEdgePx);
  }

  async decodeImage(location: string, output: DecodeOutput): Promise<Size> {
    await this.fileSystem.writeBytes(output.outputPath, this.fileSystem.getContent(location));
    return limitSize(this.sourceSize, output.maxEdgePx);
  }

  async createThumbnail(videoPath: string, timeMs: number, output: DecodeOutput): Promise<void> {
    await this.extractFrame(videoPath, timeMs * 1000, output);
  }
}
