import { Platform } from 'react-native';
import { createThumbnail } from 'react-native-create-thumbnail';
import { nativeFileSystem } from './nativeFileSystem';
import { nativeThumbnails } from './nativeThumbnails';

jest.mock('react-native-create-thumbnail', () => ({ createThumbnail: jest.fn() }));
jest.mock('./nativeFileSystem', () => ({ nativeFileSystem: { moveFile: jest.fn() } }));

test.each([
  ['ios', '/data/a.mp4', '/cache/thumb'],
  ['android', 'file:///data/a.mp4', 'file:///cache/thumb'],
])(
  'on %s it asks for %s and moves the result out of the cache',
  async (platform, url, resultPath) => {
    jest.replaceProperty(Platform, 'OS', platform);
    createThumbnail.mockResolvedValue({ path: resultPath });

    await nativeThumbnails.createThumbnail('/data/a.mp4', 33.3, {
      maxEdgePx: 160,
      outputPath: '/data/a.jpg',
    });

    expect(createThumbnail).toHaveBeenLastCalledWith({
      url,
      timeStamp: 34,
      maxWidth: 160,
      maxHeight: 160,
    });
    expect(nativeFileSystem.moveFile).toHaveBeenLastCalledWith('/cache/thumb', '/data/a.jpg');
  },
);
