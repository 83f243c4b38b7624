import type { MediaDecoder } from '@/device/MediaDecoder';
import { makeParentDirectory } from './nativeFileSystem';
import NativeMediaFiles from './specs/NativeMediaFiles';

export const nativeMediaDecoder: MediaDecoder = {
  canDecodeVideo: location => NativeMediaFiles.canDecodeVideo(location),

  async extractFrame(videoPath, frameTimeUs, { maxEdgePx, outputPath }) {
    await makeParentDirectory(outputPath);
    return NativeMediaFiles.extractFrame(videoPath, frameTimeUs, maxEdgePx, outputPath);
  },

  async decodeImage(location, { maxEdgePx, outputPath }) {
    await makeParentDirectory(outputPath);
    return NativeMediaFiles.decodeImage(location, maxEdgePx, outputPath);
  },
};
