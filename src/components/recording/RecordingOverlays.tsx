import { StyleSheet, View } from 'react-native';
import { isActivePhase } from '@/domain/recording/recordingState';
import { useRecordingStore } from '@/hooks/recording/recordingContext';
import { Countdown } from './Countdown';
import { RecordingDialog } from './RecordingDialog';
import { SavingIndicator } from './SavingIndicator';

/** Nothing here is visible from count 0 until the capture has ended. */
export function RecordingOverlays() {
  const state = useRecordingStore(({ recordingState }) => recordingState);
  // A tap just before or after the recording could otherwise open a sheet over the viewport.
  const isTouchBlocked =
    state.phase === 'preparing' || (isActivePhase(state.phase) && state.phase !== 'recording');

  return (
    <>
      {isTouchBlocked && (
        <View collapsable={false} aria-modal style={StyleSheet.absoluteFill}>
          {state.phase === 'countdown' && state.count > 0 && <Countdown count={state.count} />}
          {state.phase === 'finalizing' && <SavingIndicator />}
        </View>
      )}
      <RecordingDialog />
    </>
  );
}
