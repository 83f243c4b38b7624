import type { Point, Size } from '@/domain/geometry';
import { getDistanceBetweenSegments } from './segments';
import {
  convertToMediaPixels,
  getRadiusPx,
  MAX_TILT,
  type Stroke,
  type StrokePoint,
} from './stroke';

/** The area that the eraser covers between two samples, in media pixels. */
export interface EraserSweep {
  start: Point;
  end: Point;
  radius: number;
}

interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const WIDEST_POINT = { x: 0, y: 0, pressure: 1, tilt: MAX_TILT, t: 0 };
const UNIT_SCALE = { width: 1, height: 1 };

/** Scales the bounds of `points` by `scale`, and then grows them by `margin`. */
function getBounds(points: readonly Point[], scale: Size, margin: number): Bounds {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let index = 0; index < points.length; index += 1) {
    const { x, y } = points[index];
    if (x < left) left = x;
    if (x > right) right = x;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
  }
  return {
    left: left * scale.width - margin,
    top: top * scale.height - margin,
    right: right * scale.width + margin,
    bottom: bottom * scale.height + margin,
  };
}

function areOverlapping(first: Bounds, second: Bounds): boolean {
  return (
    first.left <= second.right &&
    second.left <= first.right &&
    first.top <= second.bottom &&
    second.top <= first.bottom
  );
}

function isTouchingSegment(
  stroke: Stroke,
  start: StrokePoint,
  end: StrokePoint,
  sweep: EraserSweep,
  mediaSize: Size,
): boolean {
  const distance = getDistanceBetweenSegments(
    convertToMediaPixels(start, mediaSize),
    convertToMediaPixels(end, mediaSize),
    sweep.start,
    sweep.end,
  );
  const strokeRadius = Math.max(
    getRadiusPx(stroke, start, mediaSize),
    getRadiusPx(stroke, end, mediaSize),
  );
  return distance <= sweep.radius + strokeRadius;
}

/** Computes the distance only to the segments that come near the sweep. */
function isTouchingStroke(stroke: Stroke, sweep: EraserSweep, mediaSize: Size): boolean {
  const reachPx = sweep.radius + getRadiusPx(stroke, WIDEST_POINT, mediaSize);
  const reach = getBounds([sweep.start, sweep.end], UNIT_SCALE, reachPx);
  const left = reach.left / mediaSize.width;
  const right = reach.right / mediaSize.width;
  const top = reach.top / mediaSize.height;
  const bottom = reach.bottom / mediaSize.height;

  const { points } = stroke;
  let start = points[0];
  for (let index = 0; index < points.length; index += 1) {
    const end = points[index];
    const isOutOfReach =
      (start.x < left && end.x < left) ||
      (start.x > right && end.x > right) ||
      (start.y < top && end.y < top) ||
      (start.y > bottom && end.y > bottom);
    if (!isOutOfReach && isTouchingSegment(stroke, start, end, sweep, mediaSize)) return true;
    start = end;
  }
  return false;
}

/** Returns a function that finds the strokes whose ink a sweep touches. */
export function createHitTester(mediaSize: Size) {
  const boundsByStroke = new WeakMap<Stroke, Bounds>();

  function getStrokeBounds(stroke: Stroke): Bounds {
    let bounds = boundsByStroke.get(stroke);
    if (!bounds) {
      bounds = getBounds(stroke.points, mediaSize, getRadiusPx(stroke, WIDEST_POINT, mediaSize));
      boundsByStroke.set(stroke, bounds);
    }
    return bounds;
  }

  return function findTouchedStrokes(strokes: readonly Stroke[], sweep: EraserSweep): Stroke[] {
    const sweepBounds = getBounds([sweep.start, sweep.end], UNIT_SCALE, sweep.radius);
    return strokes.filter(
      stroke =>
        areOverlapping(getStrokeBounds(stroke), sweepBounds) &&
        isTouchingStroke(stroke, sweep, mediaSize),
    );
  };
}
