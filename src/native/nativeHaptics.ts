import { Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '@/device/Haptics';

export const nativeHaptics: Haptics = {
  playTick: () => trigger(Platform.OS === 'ios' ? 'selection' : 'clockTick'),
  playImpact: () => trigger('impactLight'),
};
