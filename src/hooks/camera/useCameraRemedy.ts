import { useDevice } from '@/hooks/appContexts';
import { useCamera } from './cameraContext';

/** Returns the action that can resolve the camera's current problem, or null if there is none. */
export function useCameraRemedy(): { label: string; onPress(): void } | null {
  const { permissions } = useDevice();
  const { problem, restartCameras } = useCamera();
  if (problem === 'denied')
    return { label: 'Open Settings', onPress: () => permissions.openSettings() };
  if (problem === 'unavailable') return { label: 'Try again', onPress: restartCameras };
  return null;
}
