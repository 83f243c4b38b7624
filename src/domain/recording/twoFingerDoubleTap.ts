import type { Point } from '@/domain/geometry';

const FINGER_COUNT = 2;
const MAX_DISTANCE_PT = 16;
const MAX_TAP_DURATION_MS = 500;
const MAX_TAP_INTERVAL_MS = 400;

export interface TouchPoint extends Point {
  id: number;
}

export interface TouchChange {
  type: 'down' | 'move' | 'up' | 'cancel';
  touches: TouchPoint[];
  timeMs: number;
}

export interface DoubleTapState {
  /** Where each finger that is still down landed. */
  origins: TouchPoint[];
  /** How many fingers have landed in the current tap. */
  fingerCount: number;
  hasMoved: boolean;
  startMs: number;
  /** When the previous contact ended, if it was a two-finger tap. */
  previousTapEndMs: number | null;
  isRecognized: boolean;
}

export const INITIAL_DOUBLE_TAP_STATE: DoubleTapState = {
  origins: [],
  fingerCount: 0,
  hasMoved: false,
  startMs: 0,
  previousTapEndMs: null,
  isRecognized: false,
};

function hasLeftOrigin(touch: TouchPoint, origins: TouchPoint[]): boolean {
  'worklet';
  const origin = origins.find(({ id }) => id === touch.id);
  return !!origin && Math.hypot(touch.x - origin.x, touch.y - origin.y) > MAX_DISTANCE_PT;
}

function endContact(state: DoubleTapState, timeMs: number): DoubleTapState {
  'worklet';
  const { fingerCount, hasMoved, startMs, previousTapEndMs } = state;
  const isTap =
    fingerCount === FINGER_COUNT && !hasMoved && timeMs - startMs <= MAX_TAP_DURATION_MS;
  if (!isTap) return INITIAL_DOUBLE_TAP_STATE;
  const isSecondTap =
    previousTapEndMs !== null && startMs - previousTapEndMs <= MAX_TAP_INTERVAL_MS;
  return isSecondTap
    ? { ...INITIAL_DOUBLE_TAP_STATE, isRecognized: true }
    : { ...INITIAL_DOUBLE_TAP_STATE, previousTapEndMs: timeMs };
}

/**
 * Recognises two taps of exactly two fingers each. Gesture Handler's tap cannot: on Android it
 * accepts two fingers in either tap, and on iOS it needs both fingers to land in the same event.
 */
export function reduceDoubleTapState(state: DoubleTapState, change: TouchChange): DoubleTapState {
  'worklet';
  const { type, touches, timeMs } = change;
  if (type === 'down') {
    return {
      ...state,
      origins: [...state.origins, ...touches],
      fingerCount: state.fingerCount + touches.length,
      startMs: state.fingerCount === 0 ? timeMs : state.startMs,
      isRecognized: false,
    };
  }

  // Ending the gesture after the last finger has lifted may cancel that finger once more.
  if (type === 'cancel')
    return state.origins.length > 0 ? INITIAL_DOUBLE_TAP_STATE : { ...state, isRecognized: false };

  const hasMoved = state.hasMoved || touches.some(touch => hasLeftOrigin(touch, state.origins));
  if (type === 'move') return { ...state, hasMoved };

  const origins = state.origins.filter(origin => !touches.some(({ id }) => id === origin.id));
  const next = { ...state, hasMoved, origins };
  return origins.length > 0 ? next : endContact(next, timeMs);
}
