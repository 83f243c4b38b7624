import { useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { findFrameAtPlayerTime, getLastFrameIndex } from '@/domain/frames/frameTable';
import type { PlaybackState } from '@/store/playbackStore';
import { usePlaybackStoreApi } from './playbackContext';
import { useLatestCallback } from '@/hooks/useLatestCallback';

/** Covers the jitter between two progress reports. */
const LOOKAHEAD_MS = 100;

/** Returns a frame that playback reaches soon, and how soon. */
function predictFrame({ frameTable, frameIndex, rate, loopRange }: PlaybackState) {
  const timeUs = frameTable.frameTimesUs[frameIndex];
  const lookaheadFrameIndex = findFrameAtPlayerTime(
    frameTable,
    timeUs + LOOKAHEAD_MS * 1000 * rate,
  );
  const targetFrameIndex = Math.min(
    Math.max(lookaheadFrameIndex, frameIndex + 1),
    loopRange?.end ?? getLastFrameIndex(frameTable),
  );
  const delayMs = (frameTable.frameTimesUs[targetFrameIndex] - timeUs) / 1000 / rate;
  return { targetFrameIndex, delayMs };
}

/** Follows `getValue(frameIndex)` without a render, and moves between frames during playback. */
export function usePlayheadValue(getValue: (frameIndex: number) => number): SharedValue<number> {
  const store = usePlaybackStoreApi();
  const value = useSharedValue(getValue(store.getState().frameIndex));

  const followPlayback = useLatestCallback((state: PlaybackState, previousState: PlaybackState) => {
    const frameChange = state.frameIndex - previousState.frameIndex;
    if (frameChange === 0 && state.isPlaying === previousState.isPlaying) return;

    if (state.isPlaying && !state.isSeeking && frameChange > 0) {
      const { targetFrameIndex, delayMs } = predictFrame(state);
      value.set(
        withTiming(getValue(targetFrameIndex), {
          duration: delayMs,
          easing: Easing.linear,
          // Skipping this animation would put the playhead ahead of the picture.
          reduceMotion: ReduceMotion.Never,
        }),
      );
    } else {
      value.set(getValue(state.frameIndex));
    }
  });

  useEffect(() => store.subscribe(followPlayback), [store, followPlayback]);
  return value;
}
