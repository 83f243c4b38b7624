import { IconButton } from '@/components/ui/IconButton';
import { useCamera } from '@/hooks/camera/cameraContext';

/** It is hidden on a device with one camera. */
export function CameraFlipButton() {
  const { canFlip, flipCamera } = useCamera();
  return canFlip ? <IconButton label="Flip camera" icon="refresh-cw" onPress={flipCamera} /> : null;
}
