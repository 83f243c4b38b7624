import { StyleSheet, View } from 'react-native';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useCamera } from '@/hooks/camera/cameraContext';
import { useCameraRemedy } from '@/hooks/camera/useCameraRemedy';
import { useColors } from '@/hooks/useColors';
import { useRecordingUi } from '@/hooks/recording/useRecordingUi';
import { CAMERA_PROBLEM_TEXT } from './cameraText';

/** Explains why Live has no picture. A recording shows the strokes on a plain background instead. */
export function CameraNotice() {
  const colors = useColors();
  const { problem } = useCamera();
  const remedy = useCameraRemedy();
  const { isActive } = useRecordingUi();

  if (!problem || isActive) return null;
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.surface }]}>
      <StatusMessage
        icon="camera-off"
        {...CAMERA_PROBLEM_TEXT[problem]}
        actions={remedy ? [{ ...remedy, variant: 'main' }] : []}
      />
    </View>
  );
}
