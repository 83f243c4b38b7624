import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { describeAutomaticStop } from '@/domain/recording/finishMessages';
import type { RecordingStore } from '@/store/recordingStore';
import { useShowToast } from '@/hooks/appContexts';
import { useIsAppActive } from '@/hooks/useIsAppActive';

/** Reports a saved recording once the app is active, so that its toast does not expire unseen. */
export function useRecordingReady(
  store: RecordingStore,
  onRecordingReady: (recordingId: string) => void,
): void {
  const showToast = useShowToast();
  const isAppActive = useIsAppActive();
  const readyState = useStore(store, ({ recordingState }) =>
    recordingState.phase === 'ready' ? recordingState : null,
  );
  const reportedIdRef = useRef<string | null>(null);

  useEffect(() => {
    if (!readyState || !isAppActive || reportedIdRef.current === readyState.recordingId) return;
    reportedIdRef.current = readyState.recordingId;
    const cause = describeAutomaticStop(readyState.reason);
    if (cause) showToast(`${cause} Everything until then is saved.`, 'error');
    onRecordingReady(readyState.recordingId);
  }, [readyState, isAppActive, showToast, onRecordingReady]);

  // `ready` lasts until the user returns, so a second tap on Stop cannot start another recording.
  useFocusEffect(useCallback(() => store.getState().dismissResult(), [store]));
}
