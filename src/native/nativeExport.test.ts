import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { saveDocuments } from '@react-native-documents/picker';
import Share from 'react-native-share';
import { nativeExport } from './nativeExport';

jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  saveDocuments: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));

const FILE = { path: '/cache/Take 1.mp4', fileName: 'Take 1.mp4', mimeType: 'video/mp4' };
const createError = code => Object.assign(new Error(code), { code });

test('a dismissed share sheet is a cancellation', async () => {
  Share.open.mockResolvedValue({ success: false, dismissedAction: true });
  expect(await nativeExport.shareFile(FILE)).toBe('cancelled');
});

test('a video is saved to Photos as a video, by its encoded URI', async () => {
  CameraRoll.saveAsset.mockResolvedValue({});
  await nativeExport.saveToPhotos(FILE);
  expect(CameraRoll.saveAsset).toHaveBeenLastCalledWith('file:///cache/Take%201.mp4', {
    type: 'video',
  });
});

test.each(['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_PHOTO_LIBRARY_AUTH_RESTRICTED'])(
  '%s is a denial',
  async code => {
    CameraRoll.saveAsset.mockRejectedValue(createError(code));
    expect(await nativeExport.saveToPhotos(FILE)).toBe('denied');
  },
);

test('any other Photos error is a failure', async () => {
  CameraRoll.saveAsset.mockRejectedValue(createError('E_UNABLE_TO_SAVE'));
  await expect(nativeExport.saveToPhotos(FILE)).rejects.toThrow('E_UNABLE_TO_SAVE');
});

test('a dismissed Files picker is a cancellation', async () => {
  saveDocuments.mockRejectedValue(createError('OPERATION_CANCELED'));
  expect(await nativeExport.saveToFiles(FILE)).toBe('cancelled');
});

test('an error inside the Files result is a failure', async () => {
  saveDocuments.mockResolvedValue([{ error: 'No data was copied to the destination file' }]);
  await expect(nativeExport.saveToFiles(FILE)).rejects.toThrow('No data was copied');
});
