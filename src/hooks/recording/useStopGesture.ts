import { useEffect } from 'react';
import {
  GestureStateManager,
  useManualGesture,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  INITIAL_DOUBLE_TAP_STATE,
  reduceDoubleTapState,
  type TouchChange,
} from '@/domain/recording/twoFingerDoubleTap';
import { useRecordingPhase, useRecordingStore } from './recordingContext';

/** Stops the recording on a two-finger double-tap. It never activates, so it cancels no gesture. */
export function useStopGesture(isStylusDown: SharedValue<boolean>) {
  const isRecording = useRecordingPhase() === 'recording';
  const requestStop = useRecordingStore(state => state.requestStop);
  const tapState = useSharedValue(INITIAL_DOUBLE_TAP_STATE);
  // Fingers may have been down when the previous recording ended.
  useEffect(() => tapState.set(INITIAL_DOUBLE_TAP_STATE), [tapState, isRecording]);

  function handleTouches(type: TouchChange['type'], event: GestureTouchEvent): void {
    'worklet';
    const touches = event.changedTouches.map(({ id, absoluteX, absoluteY }) => ({
      id,
      x: absoluteX,
      y: absoluteY,
    }));
    // A palm that rests beside the stylus lands as several short touches.
    const next = isStylusDown.get()
      ? INITIAL_DOUBLE_TAP_STATE
      : reduceDoubleTapState(tapState.get(), { type, touches, timeMs: Date.now() });
    tapState.set(next);
    if (next.isRecognized) scheduleOnRN(requestStop);
    // A manual gesture does not end by itself when the last finger lifts.
    if (type === 'up' && next.origins.length === 0) GestureStateManager.fail(event.handlerTag);
  }

  return useManualGesture({
    enabled: isRecording,
    onTouchesDown: event => handleTouches('down', event),
    onTouchesMove: event => handleTouches('move', event),
    onTouchesUp: event => handleTouches('up', event),
    onTouchesCancel: event => handleTouches('cancel', event),
  });
}
