import { IconButton } from '@/components/ui/IconButton';
import { getNextPipSize } from '@/domain/camera/pipGeometry';
import { useSettingsStore } from '@/hooks/appContexts';
import { useCamera } from '@/hooks/camera/cameraContext';
import { CameraFlipButton } from './CameraFlipButton';

/** Size and flip for a working PIP. Over Live, the live camera's own button flips both. */
export function PipButtons() {
  const { isPipVisible, problem, assignment } = useCamera();
  const pipSize = useSettingsStore(state => state.settings.pipSize);
  const updateSettings = useSettingsStore(state => state.updateSettings);

  if (!isPipVisible || problem) return null;
  const isLargest = pipSize === 'l';
  return (
    <>
      <IconButton
        label={isLargest ? 'Shrink camera window' : 'Enlarge camera window'}
        icon={isLargest ? 'minimize-2' : 'maximize-2'}
        onPress={() => updateSettings({ pipSize: getNextPipSize(pipSize) })}
      />
      {assignment.live === null && <CameraFlipButton />}
    </>
  );
}
