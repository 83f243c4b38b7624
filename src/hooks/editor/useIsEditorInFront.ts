import { useIsFocused } from '@react-navigation/native';
import { isActivePhase } from '@/domain/recording/recordingState';
import { useRecordingStore } from '@/hooks/recording/recordingContext';
import { useIsAppActive } from '@/hooks/useIsAppActive';

/** Whether the Editor may keep the camera and the microphone open. */
export function useIsEditorInFront(): boolean {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  // The consent prompt and iOS's Control Centre make the app inactive without ending a recording,
  // and a Bluetooth microphone takes seconds to reopen.
  const isRecordingInProgress = useRecordingStore(
    ({ recordingState: { phase } }) => phase === 'preparing' || isActivePhase(phase),
  );
  return isFocused && (isAppActive || isRecordingInProgress);
}
