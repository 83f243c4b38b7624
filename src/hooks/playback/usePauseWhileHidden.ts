import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { AppState } from 'react-native';
import { usePlaybackStoreApi } from './playbackContext';

/** Android recreates the video surface after the app or the screen has returned, without an event. */
export const SURFACE_DELAY_MS = 300;

/** Pauses when the screen loses focus or the app leaves the foreground. Restores the frame on return. */
export function usePauseWhileHidden(): void {
  const store = usePlaybackStoreApi();
  const hasLostFocusRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      const { pause, restorePicture } = store.getState();
      let timeoutId: ReturnType<typeof setTimeout> | undefined;

      function handleVisibility(isVisible: boolean) {
        if (timeoutId !== undefined) clearTimeout(timeoutId);
        if (isVisible) timeoutId = setTimeout(restorePicture, SURFACE_DELAY_MS);
        else pause();
      }

      if (hasLostFocusRef.current) handleVisibility(true);
      const subscription = AppState.addEventListener('change', appState =>
        handleVisibility(appState === 'active'),
      );
      return () => {
        hasLostFocusRef.current = true;
        subscription.remove();
        handleVisibility(false);
      };
    }, [store]),
  );
}
