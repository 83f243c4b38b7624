import { Platform } from 'react-native';
import { check, openSettings, PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { Permissions } from '@/device/Permissions';

const PLATFORM_PERMISSIONS =
  Platform.OS === 'ios'
    ? { camera: PERMISSIONS.IOS.CAMERA, microphone: PERMISSIONS.IOS.MICROPHONE }
    : { camera: PERMISSIONS.ANDROID.CAMERA, microphone: PERMISSIONS.ANDROID.RECORD_AUDIO };

export const nativePermissions: Permissions = {
  async checkPermission(name) {
    const result = await check(PLATFORM_PERMISSIONS[name]);
    if (result === RESULTS.GRANTED) return 'granted';
    // The library's DENIED means "not granted, but can be requested".
    return result === RESULTS.DENIED ? 'requestable' : 'denied';
  },
  async requestPermission(name) {
    return (await request(PLATFORM_PERMISSIONS[name])) === RESULTS.GRANTED ? 'granted' : 'denied';
  },
  openSettings: () => openSettings('application'),
};
