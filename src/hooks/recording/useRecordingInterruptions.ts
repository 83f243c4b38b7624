import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { isActivePhase } from '@/domain/recording/recordingState';
import type { RecordingStore } from '@/store/recordingStore';
import { useBackListener } from '@/hooks/useBackListener';

/** Back, leaving the screen and the background each cancel a countdown, or end a recording. */
export function useRecordingInterruptions(store: RecordingStore): void {
  const { requestStop } = store.getState();
  const phase = useStore(store, state => state.recordingState.phase);

  useBackListener(phase === 'preparing' || isActivePhase(phase), requestStop);
  useFocusEffect(useCallback(() => requestStop, [requestStop]));

  // Before the countdown, Android's consent prompt reads as the background. After it, the recorder
  // finishes by itself.
  const isCountingDown = phase === 'countdown';
  useEffect(() => {
    if (!isCountingDown) return undefined;
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') requestStop();
    });
    return () => subscription.remove();
  }, [isCountingDown, requestStop]);
}
