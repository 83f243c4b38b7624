import { StyleSheet, View } from 'react-native';
import type { CameraAssignment } from '@/domain/camera/cameraAssignment';
import { useCamera } from '@/hooks/camera/cameraContext';

/** Covers its parent with the camera that is assigned to `view`, once that camera runs. */
export function CameraFeed({ view }: { view: keyof CameraAssignment }) {
  const { session, assignment } = useCamera();
  const position = assignment[view];
  if (!session || !position) return null;
  return (
    <View testID={`${view}-camera-${position}`} style={[StyleSheet.absoluteFill, styles.feed]}>
      <session.Preview position={position} />
    </View>
  );
}

const styles = StyleSheet.create({
  feed: { pointerEvents: 'none' },
});
