import { StyleSheet, View } from 'react-native';
import { useColors } from '@/hooks/useColors';
import { CameraFeed } from './CameraFeed';

export function LiveCameraView() {
  const colors = useColors();
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.surface }]}>
      <CameraFeed view="live" />
    </View>
  );
}
