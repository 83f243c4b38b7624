import { pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { nativeFileSystem } from './nativeFileSystem';
import { nativeMediaImporter } from './nativeMediaImporter';

jest.mock('@dr.pogodin/react-native-fs', () => ({ TemporaryDirectoryPath: '/tmp/' }));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: { video: 'public.movie', images: 'public.image' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('./nativeFileSystem', () => ({
  nativeFileSystem: new (require('@test/fakes/FakeFileSystem').FakeFileSystem)(),
}));

const setPlatform = platform => jest.replaceProperty(Platform, 'OS', platform);

describe('the photo library', () => {
  function pickVideo(response) {
    launchImageLibrary.mockResolvedValue(response);
    return nativeMediaImporter.pickMedia('video', 'photoLibrary');
  }

  test('is asked for the original file', async () => {
    await pickVideo({ didCancel: true });

    expect(launchImageLibrary).toHaveBeenLastCalledWith({
      mediaType: 'video',
      assetRepresentationMode: 'current',
    });
  });

  test('gives the decoded path of a temporary copy on iOS', async () => {
    setPlatform('ios');

    expect(
      await pickVideo({ assets: [{ uri: 'file:///tmp/A%20B.mov', fileName: 'A B.mov' }] }),
    ).toEqual({
      status: 'picked',
      file: { location: '/tmp/A B.mov', name: 'A B.mov', isTemporaryCopy: true },
    });
  });

  test('gives the content URI on Android, without the media ID as a name', async () => {
    setPlatform('android');
    const uri = 'content://media/picker/0/com.android.providers.media.photopicker/media/1000000034';

    const { file } = await pickVideo({ assets: [{ uri, fileName: '1000000034.mp4' }] });

    expect(file).toEqual({ location: uri, name: null, isTemporaryCopy: false });
  });

  test.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'denied'],
  ])('reports %j as %s', async (response, status) => {
    expect(await pickVideo(response)).toEqual({ status });
  });

  test('rejects when the item cannot be loaded', async () => {
    await expect(pickVideo({ errorCode: 'others' })).rejects.toThrow('errorCode=others');
  });
});

describe('the file picker', () => {
  test("never marks the user's own document on Android as a temporary copy", async () => {
    setPlatform('android');
    pick.mockResolvedValue([{ uri: 'content://documents/image%3A7', name: 'Board.png' }]);

    const { file } = await nativeMediaImporter.pickMedia('image', 'files');

    expect(file).toEqual({
      location: 'content://documents/image%3A7',
      name: 'Board.png',
      isTemporaryCopy: false,
    });
  });

  test('asks iOS for a copy, which the import may then move', async () => {
    setPlatform('ios');
    pick.mockResolvedValue([{ uri: 'file:///tmp/Inbox/a.png', name: 'a.png' }]);

    const { file } = await nativeMediaImporter.pickMedia('image', 'files');

    expect(pick).toHaveBeenLastCalledWith({ mode: 'import', type: 'public.image' });
    expect(file.isTemporaryCopy).toBe(true);
  });

  test('reports a dismissal as cancelled', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await nativeMediaImporter.pickMedia('video', 'files')).toEqual({ status: 'cancelled' });
  });

  test('passes on any other error', async () => {
    pick.mockRejectedValue(new Error('No activity'));

    await expect(nativeMediaImporter.pickMedia('video', 'files')).rejects.toThrow('No activity');
  });
});

test.each([
  ['ios', ['/data/kept.mp4']],
  ['android', ['/tmp/a.mov', '/tmp/Inbox/b.png', '/data/kept.mp4']],
])('removeTemporaryCopies on %s leaves %j', async (platform, remainingPaths) => {
  setPlatform(platform);
  nativeFileSystem.files.clear();
  for (const path of ['/tmp/a.mov', '/tmp/Inbox/b.png', '/data/kept.mp4']) {
    await nativeFileSystem.writeBytes(path, Uint8Array.of(1));
  }

  await nativeMediaImporter.removeTemporaryCopies();

  expect([...nativeFileSystem.files.keys()]).toEqual(remainingPaths);
});
