import { hasCaptureStarted, isActivePhase } from '@/domain/recording/recordingState';
import { useSettingsStore } from '@/hooks/appContexts';
import { useRecordingStore } from './recordingContext';

export interface RecordingUi {
  /** From the countdown to the end of finalizing. */
  isActive: boolean;
  /** Clean feed shows the stop handle instead of the controls. */
  areControlsHidden: boolean;
}

export function useRecordingUi(): RecordingUi {
  const isCleanFeed = useSettingsStore(state => state.settings.cleanFeed);
  const isActive = useRecordingStore(state => isActivePhase(state.recordingState.phase));
  const areControlsHidden = useRecordingStore(
    state =>
      isCleanFeed && hasCaptureStarted(state.recordingState.phase) && !state.areControlsRevealed,
  );
  return { isActive, areControlsHidden };
}
