import { BackHandler } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { SystemUi } from '@/device/SystemUi';
import NativeScreenRecorder from './specs/NativeScreenRecorder';

export const nativeSystemUi: SystemUi = {
  hideLaunchScreen: () => BootSplash.hide({ fade: true }),
  setImmersiveMode: isEnabled => NativeScreenRecorder.setImmersiveMode(isEnabled),
  addBackListener(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
