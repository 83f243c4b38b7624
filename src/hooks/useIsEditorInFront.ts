import { useIsFocused } from '@react-navigation/native';
import { useIsAppActive } from './useIsAppActive';
import { useRecordingUi } from './useRecordingUi';

/** Whether the Editor may keep the camera and the microphone open. */
export function useIsEditorInFront(): boolean {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isRecordingActive = useRecordingUi().isActive;
  // iOS makes the app inactive behind Control Centre, while the recording continues.
  return isFocused && (isAppActive || isRecordingActive);
}
