import {
  GestureStateManager,
  useManualGesture,
  type GestureTouchEvent,
  type ManualGestureConfig,
  type TouchData,
} from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { FINGER_PRESSURE, MAX_TILT } from '@/domain/drawing/stroke';
import type { PointerSample } from '@/domain/drawing/toolGesture';
import { clamp } from '@/domain/geometry';
import type { InkSession } from '@/services/drawing/inkSession';

export type SimultaneousGestures = ManualGestureConfig['simultaneousWith'];

/** The patch of react-native-gesture-handler adds these to each changed touch. */
interface StylusTouch extends TouchData {
  /** Negative for a pointer that is not a stylus. */
  pressure?: number;
  altitudeAngle?: number;
}

function convertTouch(touch: StylusTouch): PointerSample {
  'worklet';
  const { id, x, y, pressure = -1, altitudeAngle = Math.PI / 2 } = touch;
  const isStylus = pressure >= 0;
  return {
    id,
    x,
    y,
    isStylus,
    pressure: isStylus ? Math.min(pressure, 1) : FINGER_PRESSURE,
    tilt: clamp(Math.PI / 2 - altitudeAngle, 0, MAX_TILT),
    timeMs: Date.now(),
  };
}

/**
 * Passes each pointer to the session's router. Touch events have no activation distance and keep
 * a palm and a stylus apart, which a pan gesture does not.
 */
export function useDrawingGesture(
  session: SharedValue<InkSession | null>,
  simultaneousWith: SimultaneousGestures,
) {
  function routeTouches(
    event: GestureTouchEvent,
    method: 'handleDown' | 'handleMove' | 'handleUp' | 'handleCancel',
  ): void {
    'worklet';
    event.changedTouches.forEach(touch => session.get()?.router[method](convertTouch(touch)));
  }

  /** A manual gesture does not end by itself. */
  function endAfterLastTouch(event: GestureTouchEvent): void {
    'worklet';
    const isLastTouch = event.changedTouches.length >= event.allTouches.length;
    if (isLastTouch) GestureStateManager.fail(event.handlerTag);
  }

  return useManualGesture({
    simultaneousWith,
    onTouchesDown: event => {
      'worklet';
      routeTouches(event, 'handleDown');
    },
    onTouchesMove: event => {
      'worklet';
      routeTouches(event, 'handleMove');
    },
    onTouchesUp: event => {
      'worklet';
      routeTouches(event, 'handleUp');
      endAfterLastTouch(event);
    },
    onTouchesCancel: event => {
      'worklet';
      routeTouches(event, 'handleCancel');
      endAfterLastTouch(event);
    },
    // A tool that outlived the gesture would keep the frame held and the controls shielded.
    onFinalize: () => {
      'worklet';
      session.get()?.router.interrupt();
    },
  });
}
