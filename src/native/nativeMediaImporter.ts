import { TemporaryDirectoryPath } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import type { MediaImporter, PickResult } from '@/device/MediaImporter';
import type { MediaKind } from '@/domain/project';
import { convertUriToLocation } from './filePaths';
import { nativeFileSystem } from './nativeFileSystem';

/** The Android photo picker hides file names, and reports a media ID such as "1000000034.mp4". */
const ANDROID_PHOTO_PICKER_URI = /^content:\/\/(\d+@)?media\/picker/;

/** Both pickers return a copy in the temporary directory on iOS, and the original on Android. */
const pickersMakeCopies = () => Platform.OS === 'ios';

function createPickResult(uri: string, name: string | null): PickResult {
  return {
    status: 'picked',
    file: {
      location: convertUriToLocation(uri),
      name: ANDROID_PHOTO_PICKER_URI.test(uri) ? null : name,
      isTemporaryCopy: pickersMakeCopies(),
    },
  };
}

async function pickFromPhotoLibrary(kind: MediaKind): Promise<PickResult> {
  const { didCancel, errorCode, errorMessage, assets } = await launchImageLibrary({
    mediaType: kind === 'video' ? 'video' : 'photo',
    // The default may transcode, which takes minutes and changes the frames.
    assetRepresentationMode: 'current',
  });
  if (didCancel) return { status: 'cancelled' };
  if (errorCode === 'permission') return { status: 'denied' };
  const asset = assets?.[0];
  if (!asset?.uri) {
    throw new Error(`Photo picker failed: errorCode=${errorCode}, errorMessage=${errorMessage}`);
  }
  return createPickResult(asset.uri, asset.fileName ?? null);
}

async function pickFromFiles(kind: MediaKind): Promise<PickResult> {
  try {
    // In `import` mode iOS downloads a cloud file first, and the app needs no security scope.
    const [document] = await pick({
      mode: 'import',
      type: kind === 'video' ? types.video : types.images,
    });
    return createPickResult(document.uri, document.name);
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return { status: 'cancelled' };
    }
    throw error;
  }
}

export const nativeMediaImporter: MediaImporter = {
  pickMedia: (kind, source) =>
    source === 'photoLibrary' ? pickFromPhotoLibrary(kind) : pickFromFiles(kind),

  async removeTemporaryCopies() {
    if (!pickersMakeCopies()) return;
    const files = await nativeFileSystem.listFiles(TemporaryDirectoryPath.replace(/\/$/, ''));
    await Promise.all(files.map(file => nativeFileSystem.remove(file.path)));
  },
};
