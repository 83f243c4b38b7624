import { clamp } from '@/domain/geometry';
import type { LoopEdge } from './loopRange';

/** Distances are in points and velocities in points a second. */

export const JOG_TICK_SPACING = 9;

const JOG_SPEED_RANGE = { slow: 250, fast: 2500 };
/** At full speed, this much travel crosses any clip. */
const JOG_CLIP_DISTANCE = 2500;
const MIN_FLING_SPEED = 200;
/** A fling travels as far as its release velocity would in this time. */
export const FLING_TIME_CONSTANT_MS = 250;

/** Half of a thumb-sized target. */
const LOOP_HANDLE_TOUCH_DISTANCE = 24;
const LOOP_HANDLE_SPEED_RANGE = { slow: 40, fast: 300 };
const LOOP_HANDLE_FINE_MS_PER_POINT = 30;

const SNAP_DISTANCE = 8;
const MAX_SNAP_SPEED = 130;

/** Grows geometrically from 1 to `maxGain`, so that each order of magnitude gets an equal share of speeds. */
function getGain(velocity: number, speedRange: { slow: number; fast: number }, maxGain: number) {
  'worklet';
  const progress = (Math.abs(velocity) - speedRange.slow) / (speedRange.fast - speedRange.slow);
  return Math.max(1, maxGain) ** clamp(progress, 0, 1);
}

/** Returns the fractional frame position after a drag. A slow drag moves one frame a tick. */
export function moveJogPosition(
  position: number,
  distance: number,
  velocity: number,
  lastFrameIndex: number,
): number {
  'worklet';
  const maxGain = (lastFrameIndex * JOG_TICK_SPACING) / JOG_CLIP_DISTANCE;
  const frameCount = (distance / JOG_TICK_SPACING) * getGain(velocity, JOG_SPEED_RANGE, maxGain);
  return clamp(position + frameCount, 0, lastFrameIndex);
}

export function isFling(velocity: number): boolean {
  'worklet';
  return Math.abs(velocity) >= MIN_FLING_SPEED;
}

/** Returns the frame on which a jog that is released at `velocity` comes to rest. */
export function getJogEndFrame(position: number, velocity: number, lastFrameIndex: number): number {
  'worklet';
  const distance = isFling(velocity) ? (velocity * FLING_TIME_CONSTANT_MS) / 1000 : 0;
  return Math.round(moveJogPosition(position, distance, velocity, lastFrameIndex));
}

/** Returns the loop edge whose handle a touch at `timeMs` takes hold of, or null. */
export function findLoopEdge(
  loopTimesMs: Record<LoopEdge, number>,
  timeMs: number,
  msPerPoint: number,
): LoopEdge | null {
  'worklet';
  const edge = timeMs < (loopTimesMs.start + loopTimesMs.end) / 2 ? 'start' : 'end';
  const distance = Math.abs(timeMs - loopTimesMs[edge]) / msPerPoint;
  return distance <= LOOP_HANDLE_TOUCH_DISTANCE ? edge : null;
}

/** A loop handle follows a fast finger. It lags a slow one, since a point can span seconds. */
export function getLoopHandleChangeMs(
  distance: number,
  velocity: number,
  msPerPoint: number,
): number {
  'worklet';
  const fineMsPerPoint = Math.min(msPerPoint, LOOP_HANDLE_FINE_MS_PER_POINT);
  const maxGain = msPerPoint / fineMsPerPoint;
  return distance * fineMsPerPoint * getGain(velocity, LOOP_HANDLE_SPEED_RANGE, maxGain);
}

/** Returns the nearest of `snapTimesMs` when a slow drag is close to it, otherwise null. */
export function findSnapTimeMs(
  snapTimesMs: readonly number[],
  timeMs: number,
  velocity: number,
  msPerPoint: number,
): number | null {
  'worklet';
  if (Math.abs(velocity) > MAX_SNAP_SPEED) return null;
  let nearestTimeMs: number | null = null;
  let maxDistanceMs = SNAP_DISTANCE * msPerPoint;
  for (const snapTimeMs of snapTimesMs) {
    const distanceMs = Math.abs(snapTimeMs - timeMs);
    if (distanceMs > maxDistanceMs) continue;
    nearestTimeMs = snapTimeMs;
    maxDistanceMs = distanceMs;
  }
  return nearestTimeMs;
}
