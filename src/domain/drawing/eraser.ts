import type { Point, Size } from '@/domain/geometry';
import { getDistanceBetweenSegments } from './segments';
import { convertToMediaPixels, getRadiusPx, MAX_TILT, type Stroke } from './stroke';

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

function isTouching(stroke: Stroke, sweep: EraserSweep, mediaSize: Size): boolean {
  return stroke.points.some((point, index) => {
    const previous = stroke.points[Math.max(0, index - 1)];
    const distance = getDistanceBetweenSegments(
      convertToMediaPixels(previous, mediaSize),
      convertToMediaPixels(point, mediaSize),
      sweep.start,
      sweep.end,
    );
    const strokeRadius = Math.max(
      getRadiusPx(stroke, previous, mediaSize),
      getRadiusPx(stroke, point, mediaSize),
    );
    return distance <= sweep.radius + strokeRadius;
  });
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
    const sweepBounds = getBounds([sweep.start, sweep.end], { width: 1, height: 1 }, sweep.radius);
    return strokes.filter(
      stroke =>
        areOverlapping(getStrokeBounds(stroke), sweepBounds) &&
        isTouching(stroke, sweep, mediaSize),
    );
  };
}
