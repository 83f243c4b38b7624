import { Platform } from 'react-native';
import { createThumbnail } from 'react-native-create-thumbnail';
import type { Thumbnails } from '@/device/Thumbnails';
import { convertPathToUri, convertUriToLocation } from './filePaths';
import { nativeFileSystem } from './nativeFileSystem';

export const nativeThumbnails: Thumbnails = {
  async createThumbnail(videoPath, timeMs, { maxEdgePx, outputPath }) {
    const thumbnail = await createThumbnail({
      // The library treats a bare path as remote on Android, and a file URI as a path on iOS.
      url: Platform.OS === 'android' ? convertPathToUri(videoPath) : videoPath,
      timeStamp: Math.ceil(timeMs),
      maxWidth: maxEdgePx,
      maxHeight: maxEdgePx,
    });
    // The library evicts files from its own cache directory.
    await nativeFileSystem.moveFile(convertUriToLocation(thumbnail.path), outputPath);
  },
};
