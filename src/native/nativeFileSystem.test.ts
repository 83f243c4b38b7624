import * as library from '@dr.pogodin/react-native-fs';
import { nativeFileSystem } from './nativeFileSystem';
import NativeMediaFiles from './specs/NativeMediaFiles';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readDir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('./specs/NativeMediaFiles', () => ({
  readBytes: jest.fn(),
  copyFile: jest.fn(),
  cancelCopy: jest.fn(),
  onCopyProgress: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test('reads bytes at an offset above 32 bits', async () => {
  NativeMediaFiles.readBytes.mockResolvedValue('AP8Q');

  expect(await nativeFileSystem.readBytes('/a.mp4', 2 ** 32 + 1, 3)).toEqual(
    Uint8Array.of(0, 255, 16),
  );
  expect(NativeMediaFiles.readBytes).toHaveBeenCalledWith('/a.mp4', 2 ** 32 + 1, 3);
});

test('writing bytes creates the parent directory', async () => {
  await nativeFileSystem.writeBytes('/data/media/a.jpg', Uint8Array.of(0, 255, 16));

  expect(library.mkdir).toHaveBeenCalledWith('/data/media');
  expect(library.writeFile).toHaveBeenCalledWith('/data/media/a.jpg', 'AP8Q', 'base64');
});

test('lists files recursively under the requested path, not the resolved one', async () => {
  const createItem = (name, size) => ({
    name,
    size,
    path: `/private/${name}`,
    isDirectory: () => !size,
  });
  const itemsByDirectory = {
    '/var': [createItem('a.mp4', 5), createItem('nested')],
    '/var/nested': [createItem('b.jpg', 7)],
  };
  library.exists.mockResolvedValue(true);
  library.readDir.mockImplementation(async directory => itemsByDirectory[directory]);

  expect(await nativeFileSystem.listFiles('/var')).toEqual([
    { path: '/var/a.mp4', sizeBytes: 5 },
    { path: '/var/nested/b.jpg', sizeBytes: 7 },
  ]);
});

describe('a missing path, which the library rejects', () => {
  beforeEach(() => {
    library.exists.mockResolvedValue(false);
    library.readDir.mockRejectedValue(new Error('ENOENT'));
    library.unlink.mockRejectedValue(new Error('ENOENT'));
  });

  test('lists as empty', () => expect(nativeFileSystem.listFiles('/missing')).resolves.toEqual([]));

  test('is removed without an error', () =>
    expect(nativeFileSystem.remove('/missing')).resolves.toBeUndefined());
});

test('a move replaces its destination, which iOS alone would refuse', async () => {
  const paths = new Set(['/a', '/data/b']);
  library.exists.mockImplementation(async path => paths.has(path));
  library.unlink.mockImplementation(async path => paths.delete(path));
  library.moveFile.mockImplementation(async (sourcePath, destinationPath) => {
    if (paths.has(destinationPath)) throw new Error('EEXIST');
    paths.add(destinationPath).delete(sourcePath);
  });

  await nativeFileSystem.moveFile('/a', '/data/b');

  expect([...paths]).toEqual(['/data/b']);
});

describe('copyFile', () => {
  const listeners = new Set();
  const emitProgress = (copyId, copiedBytes) =>
    listeners.forEach(listener => listener({ copyId, copiedBytes }));

  beforeEach(() => {
    NativeMediaFiles.onCopyProgress.mockImplementation(listener => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  });

  test('reports only its own progress', async () => {
    NativeMediaFiles.copyFile.mockImplementation(async copyId => {
      emitProgress('another copy', 1);
      emitProgress(copyId, 2);
    });
    const onProgress = jest.fn();

    await nativeFileSystem.copyFile('/a', '/data/b', { onProgress });

    expect(onProgress.mock.calls).toEqual([[2]]);
  });

  test('stops listening after a failure', async () => {
    NativeMediaFiles.copyFile.mockRejectedValue(new Error('ENOSPC'));

    await expect(nativeFileSystem.copyFile('/a', '/data/b')).rejects.toThrow('ENOSPC');

    expect(listeners.size).toBe(0);
  });

  test('cancels the native copy on abort', async () => {
    const controller = new AbortController();
    NativeMediaFiles.copyFile.mockImplementation(async () => controller.abort());

    await nativeFileSystem.copyFile('/a', '/data/b', { signal: controller.signal });

    const [copyId] = NativeMediaFiles.copyFile.mock.calls[0];
    expect(NativeMediaFiles.cancelCopy).toHaveBeenCalledWith(copyId);
  });

  test('does not start after an abort', async () => {
    const controller = new AbortController();
    const copying = nativeFileSystem.copyFile('/a', '/data/b', { signal: controller.signal });

    controller.abort();

    await expect(copying).rejects.toThrow('cancelled');
    expect(NativeMediaFiles.copyFile).not.toHaveBeenCalled();
  });
});
