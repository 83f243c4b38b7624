import { useEffect, useRef } from 'react';
import { usePlaybackStoreApi } from './playbackContext';
import { useLatestCallback } from '@/hooks/useLatestCallback';

const HOLD_DELAY_MS = 400;
const FIRST_INTERVAL_MS = 140;
const MIN_INTERVAL_MS = 50;
const INTERVAL_FACTOR = 0.9;

/** Returns the press props of a button that steps once on a tap, and ever faster while held. */
export function useStepRepeat(frameCount: 1 | -1) {
  const store = usePlaybackStoreApi();
  const timeoutIdRef = useRef<ReturnType<typeof setTimeout> | null>(null);

  const stepFrames = () => store.getState().stepFrames(frameCount);

  function scheduleStep(intervalMs: number) {
    timeoutIdRef.current = setTimeout(() => {
      // A slow decoder slows the repeat down, so that every frame is seen.
      if (!store.getState().isSeeking) stepFrames();
      scheduleStep(Math.max(MIN_INTERVAL_MS, intervalMs * INTERVAL_FACTOR));
    }, intervalMs);
  }

  const stopRepeat = useLatestCallback(() => {
    if (timeoutIdRef.current !== null) clearTimeout(timeoutIdRef.current);
  });
  useEffect(() => stopRepeat, [stopRepeat]);

  return {
    delayLongPress: HOLD_DELAY_MS,
    onPress: stepFrames,
    onLongPress() {
      stepFrames();
      scheduleStep(FIRST_INTERVAL_MS);
    },
    onPressOut: stopRepeat,
  };
}
