import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { usePlaybackStoreApi } from './playbackContext';

/** Pauses when the screen loses focus or the app leaves the foreground, and restores the frame on return. */
export function usePauseWhileHidden(): void {
  const store = usePlaybackStoreApi();

  useFocusEffect(
    useCallback(() => {
      const { pause, restorePicture } = store.getState();
      restorePicture();
      const subscription = AppState.addEventListener('change', appState =>
        appState === 'active' ? restorePicture() : pause(),
      );
      return () => {
        subscription.remove();
        pause();
      };
    }, [store]),
  );
}
