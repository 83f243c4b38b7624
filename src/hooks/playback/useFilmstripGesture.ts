import { useEffect } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { findFrameAtTimeMs, getFrameTimeMs } from '@/domain/frames/frameTable';
import type { LoopEdge } from '@/domain/frames/loopRange';
import { findLoopEdge, findSnapTimeMs, getLoopHandleChangeMs } from '@/domain/frames/scrubbing';
import { clamp } from '@/domain/geometry';
import { useDevice } from '@/hooks/appContexts';
import { usePlaybackStore, usePlaybackStoreApi } from './playbackContext';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { usePlayheadValue } from './usePlayheadValue';

/** The jog ruler is directly below the strip, so there is none at the bottom. */
const HIT_SLOP = { top: 6, horizontal: 10 };

interface FilmstripGestureOptions {
  width: number;
  msPerPoint: number;
  snapTimesMs: number[];
}

/** Returns a gesture that drags the playhead, or a loop handle when it begins on one. */
export function useFilmstripGesture({ width, msPerPoint, snapTimesMs }: FilmstripGestureOptions) {
  const { haptics } = useDevice();
  const store = usePlaybackStoreApi();
  const { frameTable, seekToFrame, setLoopEdge } = store.getState();
  const loopRange = usePlaybackStore(state => state.loopRange);
  const loopTimesMs = loopRange && {
    start: getFrameTimeMs(frameTable, loopRange.start),
    end: getFrameTimeMs(frameTable, loopRange.end),
  };
  const playheadTimeMs = usePlayheadValue(frameIndex => getFrameTimeMs(frameTable, frameIndex));
  const dragTarget = useSharedValue<LoopEdge | 'playhead' | null>(null);
  const dragTimeMs = useSharedValue(0);

  // A drag that overlaps a stroke is the drawing hand's palm, and is ignored until it lifts.
  const abandonDragIfHeld = useLatestCallback(() => {
    if (store.getState().isFrameHeld) dragTarget.set(null);
  });
  useEffect(() => store.subscribe(abandonDragIfHeld), [store, abandonDragIfHeld]);

  const playSnapTick = useLatestCallback(() => haptics.playTick());
  const applyDrag = useLatestCallback((target: LoopEdge | 'playhead', timeMs: number) => {
    abandonDragIfHeld();
    const frameIndex = findFrameAtTimeMs(frameTable, Math.round(timeMs));
    if (target === 'playhead') seekToFrame(frameIndex);
    else setLoopEdge(target, frameIndex);
  });

  function moveDrag(target: LoopEdge | 'playhead', timeMs: number) {
    'worklet';
    dragTimeMs.set(clamp(timeMs, 0, width * msPerPoint));
    scheduleOnRN(applyDrag, target, dragTimeMs.get());
  }

  function movePlayhead(x: number, velocityX: number) {
    'worklet';
    const snapTimeMs = findSnapTimeMs(snapTimesMs, x * msPerPoint, velocityX, msPerPoint);
    if (snapTimeMs !== null && snapTimeMs !== dragTimeMs.get()) scheduleOnRN(playSnapTick);
    moveDrag('playhead', snapTimeMs ?? x * msPerPoint);
  }

  const gesture = usePanGesture({
    minDistance: 0,
    maxPointers: 1,
    hitSlop: HIT_SLOP,
    onBegin: ({ x }) => {
      'worklet';
      const edge = loopTimesMs && findLoopEdge(loopTimesMs, x * msPerPoint, msPerPoint);
      dragTarget.set(edge ?? 'playhead');
      if (edge) moveDrag(edge, loopTimesMs[edge]);
      else movePlayhead(x, 0);
    },
    onUpdate: ({ x, changeX, velocityX }) => {
      'worklet';
      const target = dragTarget.get();
      if (target === 'start' || target === 'end') {
        moveDrag(target, dragTimeMs.get() + getLoopHandleChangeMs(changeX, velocityX, msPerPoint));
      } else if (target === 'playhead') {
        movePlayhead(x, velocityX);
      }
    },
    onFinalize: () => {
      'worklet';
      dragTarget.set(null);
    },
  });

  const playheadX = useDerivedValue(
    () => (dragTarget.get() === 'playhead' ? dragTimeMs.get() : playheadTimeMs.get()) / msPerPoint,
  );
  const isDragging = useDerivedValue(() => dragTarget.get() === 'playhead');
  return { gesture, playheadX, isDragging };
}
