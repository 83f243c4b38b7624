import { useRef } from 'react';
import { usePanGesture, type PanGestureConfig } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  Easing,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getLastFrameIndex } from '@/domain/frames/frameTable';
import {
  FLING_TIME_CONSTANT_MS,
  getJogEndFrame,
  isFling,
  moveJogPosition,
} from '@/domain/frames/scrubbing';
import { useDevice } from '@/hooks/appContexts';
import { usePlaybackStoreApi } from './playbackContext';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { usePlayheadValue } from './usePlayheadValue';

/** A cubic ease-out starts at three times its mean speed, so it continues at the release velocity. */
const FLING_DURATION_MS = 3 * FLING_TIME_CONSTANT_MS;
const SNAP_DURATION_MS = 140;
/** Closer ticks merge into a buzz. */
const MIN_HAPTIC_INTERVAL_MS = 35;

interface JogOptions extends Pick<PanGestureConfig, 'minDistance' | 'simultaneousWith'> {
  /** 1 when a drag to the right moves forward, -1 when it moves back. */
  direction: 1 | -1;
}

/** Returns a gesture that scrubs by frames, with momentum, and the fractional frame position. */
export function useJogGesture({ direction, minDistance, simultaneousWith }: JogOptions) {
  const { haptics } = useDevice();
  const store = usePlaybackStoreApi();
  const lastFrameIndex = getLastFrameIndex(store.getState().frameTable);
  const playheadPosition = usePlayheadValue(frameIndex => frameIndex);
  const jogPosition = useSharedValue(0);
  /** True from the first movement until the momentum ends or another control takes over. */
  const isJogging = useSharedValue(false);
  const releaseVelocity = useSharedValue(0);
  const lastTickTimeMsRef = useRef(0);

  const stopJog = useLatestCallback(() => {
    isJogging.set(false);
    cancelAnimation(jogPosition);
  });
  const beginJog = useLatestCallback(() => store.getState().beginJog(stopJog));
  const jogToFrame = useLatestCallback((frameIndex: number) => {
    const previousFrameIndex = store.getState().frameIndex;
    store.getState().jogToFrame(frameIndex);
    if (store.getState().frameIndex === previousFrameIndex) return;
    if (Date.now() - lastTickTimeMsRef.current < MIN_HAPTIC_INTERVAL_MS) return;
    lastTickTimeMsRef.current = Date.now();
    haptics.playTick();
  });

  useAnimatedReaction(
    () => (isJogging.get() ? Math.round(jogPosition.get()) : null),
    (frameIndex, previousFrameIndex) => {
      if (frameIndex !== null && frameIndex !== previousFrameIndex) {
        scheduleOnRN(jogToFrame, frameIndex);
      }
    },
  );

  const gesture = usePanGesture({
    minDistance,
    simultaneousWith,
    maxPointers: 1,
    onBegin: () => {
      'worklet';
      cancelAnimation(jogPosition);
      releaseVelocity.set(0);
    },
    onActivate: () => {
      'worklet';
      if (!isJogging.get()) jogPosition.set(Math.round(playheadPosition.get()));
      isJogging.set(true);
      scheduleOnRN(beginJog);
    },
    onUpdate: ({ changeX, velocityX }) => {
      'worklet';
      const distance = direction * changeX;
      jogPosition.set(moveJogPosition(jogPosition.get(), distance, velocityX, lastFrameIndex));
    },
    onDeactivate: ({ velocityX, canceled }) => {
      'worklet';
      if (!canceled) releaseVelocity.set(direction * velocityX);
    },
    // Also runs after a touch that only stopped the momentum.
    onFinalize: () => {
      'worklet';
      if (!isJogging.get()) return;
      const velocity = releaseVelocity.get();
      const endFrameIndex = getJogEndFrame(jogPosition.get(), velocity, lastFrameIndex);
      const duration = isFling(velocity) ? FLING_DURATION_MS : SNAP_DURATION_MS;
      jogPosition.set(
        withTiming(endFrameIndex, { duration, easing: Easing.out(Easing.cubic) }, isFinished => {
          'worklet';
          if (!isFinished) return;
          isJogging.set(false);
          scheduleOnRN(jogToFrame, endFrameIndex);
        }),
      );
    },
  });

  const position = useDerivedValue(() =>
    isJogging.get() ? jogPosition.get() : playheadPosition.get(),
  );
  return { gesture, position };
}
