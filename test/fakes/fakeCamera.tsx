import { StyleSheet, View } from 'react-native';
import type { Camera } from '@/device/Camera';

export const fakeCamera: Camera = {
  getCapabilities: async () => ({ positions: ['front', 'rear'], supportsMultiCamera: true }),
  Session: ({ children }) => children,
  Preview: ({ position }) => <View testID={`camera-${position}`} style={StyleSheet.absoluteFill} />,
};
