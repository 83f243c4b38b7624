import { useEffect } from 'react';
import { useStore } from 'zustand';
import { isActivePhase } from '@/domain/recording/recordingState';
import type { PlaybackStore } from '@/store/playbackStore';
import type { RecordingStore } from '@/store/recordingStore';

/** The microphone would record the clip's sound from the speaker as an echo. */
export function useMuteWhileRecording(
  store: RecordingStore,
  playbackStore: PlaybackStore | null,
): void {
  const isActive = useStore(store, state => isActivePhase(state.recordingState.phase));

  useEffect(() => {
    if (!isActive || !playbackStore) return undefined;
    const { isMuted: wasMuted, setMuted, pause } = playbackStore.getState();
    setMuted(true);
    return () => {
      pause();
      setMuted(wasMuted);
    };
  }, [isActive, playbackStore]);
}
