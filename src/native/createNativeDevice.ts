import type { Device } from '@/device/Device';
import { createNativeKeyValueStore } from './createNativeKeyValueStore';
import { nativeAudioInputs } from './nativeAudioInputs';
import { nativeCamera } from './nativeCamera';
import { nativeExport } from './nativeExport';
import { nativeFileSystem } from './nativeFileSystem';
import { nativeHaptics } from './nativeHaptics';
import { nativeMediaDecoder } from './nativeMediaDecoder';
import { nativeMediaImporter } from './nativeMediaImporter';
import { nativePermissions } from './nativePermissions';
import { nativeScreenRecorder } from './nativeScreenRecorder';
import { nativeSystemUi } from './nativeSystemUi';
import { nativeThumbnails } from './nativeThumbnails';
import { NativeVideoPlayer } from './NativeVideoPlayer';
import { openNativeDatabase } from './openNativeDatabase';

export function createNativeDevice(): Device {
  return {
    audioInputs: nativeAudioInputs,
    camera: nativeCamera,
    export: nativeExport,
    fileSystem: nativeFileSystem,
    haptics: nativeHaptics,
    keyValueStore: createNativeKeyValueStore(),
    mediaDecoder: nativeMediaDecoder,
    mediaImporter: nativeMediaImporter,
    openDatabase: openNativeDatabase,
    permissions: nativePermissions,
    screenRecorder: nativeScreenRecorder,
    systemUi: nativeSystemUi,
    thumbnails: nativeThumbnails,
    VideoPlayer: NativeVideoPlayer,
  };
}
