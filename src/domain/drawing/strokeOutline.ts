import type { Point, Size } from '@/domain/geometry';
import { convertToMediaPixels, getRadiusPx, type StrokePoint, type StrokeStyle } from './stroke';

/** A sharper turn between two samples is a corner that the user meant, and is not rounded off. */
const MAX_SMOOTHED_TURN = Math.PI / 3;
const MAX_TURN_PER_SEGMENT = 0.12;

/** Receives clockwise shapes in media pixels. Their union, the non-zero fill, is the stroke. */
export interface OutlineSink {
  addCircle(x: number, y: number, radius: number): unknown;
  addPoly(points: Point[], isClosed: boolean): unknown;
}

interface Disc extends Point {
  radius: number;
}

/** Adds `end`, and the quadrilateral between the outer tangents of `start` and `end`. */
function addSegment(sink: OutlineSink, start: Disc, end: Disc): void {
  'worklet';
  sink.addCircle(end.x, end.y, end.radius);
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const taper = start.radius - end.radius;
  const isOneInsideOther = squaredLength <= taper * taper;
  if (isOneInsideOther) return;

  // The unit vectors from a centre to its two tangent points lean towards the smaller disc.
  const along = taper / squaredLength;
  const across = Math.sqrt(squaredLength - taper * taper) / squaredLength;
  const leftX = along * deltaX + across * deltaY;
  const leftY = along * deltaY - across * deltaX;
  const rightX = along * deltaX - across * deltaY;
  const rightY = along * deltaY + across * deltaX;
  sink.addPoly(
    [
      { x: start.x + start.radius * leftX, y: start.y + start.radius * leftY },
      { x: end.x + end.radius * leftX, y: end.y + end.radius * leftY },
      { x: end.x + end.radius * rightX, y: end.y + end.radius * rightY },
      { x: start.x + start.radius * rightX, y: start.y + start.radius * rightY },
    ],
    true,
  );
}

/**
 * Joins `start` to `end` with the parabola that approximates the circle through all three points.
 * It needs no later sample, so the ink reaches the pointer and is never revised.
 */
function addCurve(sink: OutlineSink, before: Point, start: Disc, end: Disc): void {
  'worklet';
  const incoming = { x: start.x - before.x, y: start.y - before.y };
  const chord = { x: end.x - start.x, y: end.y - start.y };
  const turn = Math.atan2(
    incoming.x * chord.y - incoming.y * chord.x,
    incoming.x * chord.x + incoming.y * chord.y,
  );
  const incomingLength = Math.hypot(incoming.x, incoming.y);
  const chordLength = Math.hypot(chord.x, chord.y);
  // The direction of a much shorter segment is mostly noise, so it bends this one less.
  const weight = Math.min(incomingLength, chordLength) / (incomingLength + chordLength || 1);
  const tangentAngle = Math.abs(turn) > MAX_SMOOTHED_TURN ? 0 : turn * weight;
  const segmentCount = Math.max(1, Math.ceil((2 * Math.abs(tangentAngle)) / MAX_TURN_PER_SEGMENT));

  let previous = start;
  for (let index = 1; index <= segmentCount; index += 1) {
    const fraction = index / segmentCount;
    const bulge = Math.tan(tangentAngle) * fraction * (1 - fraction);
    const next = {
      x: start.x + chord.x * fraction + chord.y * bulge,
      y: start.y + chord.y * fraction - chord.x * bulge,
      radius: start.radius + (end.radius - start.radius) * fraction,
    };
    addSegment(sink, previous, next);
    previous = next;
  }
}

/** Adds the part of the outline that ends at `points[index]`, in constant time. */
export function appendOutline(
  sink: OutlineSink,
  style: StrokeStyle,
  points: readonly StrokePoint[],
  index: number,
  mediaSize: Size,
): void {
  'worklet';
  const getDisc = (point: StrokePoint): Disc => {
    const { x, y } = convertToMediaPixels(point, mediaSize);
    return { x, y, radius: getRadiusPx(style, point, mediaSize) };
  };
  const end = getDisc(points[index]);
  if (index === 0) {
    sink.addCircle(end.x, end.y, end.radius);
    return;
  }
  const before = convertToMediaPixels(points[Math.max(0, index - 2)], mediaSize);
  addCurve(sink, before, getDisc(points[index - 1]), end);
}
