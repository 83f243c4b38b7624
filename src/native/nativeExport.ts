import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { errorCodes, isErrorWithCode, saveDocuments } from '@react-native-documents/picker';
import Share from 'react-native-share';
import type { Export } from '@/device/Export';
import { convertPathToUri } from './filePaths';

/** iOS only: Android 10 and later need no permission to add to the photo library. */
const PHOTO_DENIAL_CODES = ['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_PHOTO_LIBRARY_AUTH_RESTRICTED'];

/** `path` must be in the cache directory, the only one that Android's share provider serves. */
export const nativeExport: Export = {
  async shareFile({ path, mimeType }) {
    const { success } = await Share.open({
      url: convertPathToUri(path),
      type: mimeType,
      failOnCancel: false,
    });
    return success ? 'completed' : 'cancelled';
  },

  async saveToPhotos({ path, mimeType }) {
    try {
      await CameraRoll.saveAsset(convertPathToUri(path), {
        type: mimeType === 'video/mp4' ? 'video' : 'photo',
      });
      return 'completed';
    } catch (error) {
      if (isErrorWithCode(error) && PHOTO_DENIAL_CODES.includes(error.code)) return 'denied';
      throw error;
    }
  },

  async saveToFiles({ path, fileName, mimeType }) {
    try {
      // Without `copy`, iOS moves the source.
      const [result] = await saveDocuments({
        sourceUris: [convertPathToUri(path)],
        fileName,
        mimeType,
        copy: true,
      });
      // Android reports some write failures in the result instead of rejecting.
      if (result.error) throw new Error(`Saving ${fileName} failed: ${result.error}`);
      return 'completed';
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED)
        return 'cancelled';
      throw error;
    }
  },
};
