import { clamp } from '@/domain/geometry';
import {
  findFrameAtTimeMs,
  getDurationMs,
  getFrameTimeMs,
  getLastFrameIndex,
  type FrameTable,
} from './frameTable';

/** Frame indexes, both inclusive. */
export interface LoopRange {
  start: number;
  end: number;
}

export type LoopEdge = keyof LoopRange;

const DEFAULT_LENGTH_MS = { minimum: 2000, maximum: 10_000 };

/** Returns a range of about a quarter of the clip, centred on `frameIndex` where it fits. */
export function createLoopRange(table: FrameTable, frameIndex: number): LoopRange {
  const durationMs = getDurationMs(table);
  const lengthMs = clamp(durationMs / 4, DEFAULT_LENGTH_MS.minimum, DEFAULT_LENGTH_MS.maximum);
  const centeredStartMs = getFrameTimeMs(table, frameIndex) - lengthMs / 2;
  const startMs = clamp(centeredStartMs, 0, Math.max(0, durationMs - lengthMs));
  const start = findFrameAtTimeMs(table, startMs);
  const end = findFrameAtTimeMs(table, startMs + lengthMs);
  return moveLoopEdge(table, { start, end }, 'end', end);
}

/** Moves one edge as near to `frameIndex` as leaves two frames in the range. */
export function moveLoopEdge(
  table: FrameTable,
  range: LoopRange,
  edge: LoopEdge,
  frameIndex: number,
): LoopRange {
  return edge === 'start'
    ? { ...range, start: clamp(frameIndex, 0, Math.max(0, range.end - 1)) }
    : { ...range, end: clamp(frameIndex, range.start + 1, getLastFrameIndex(table)) };
}
