import type { Point, Size } from '@/domain/geometry';
import { getDistanceBetweenSegments } from './segments';
import { convertToMediaPixels, getRadiusPx, type Stroke } from './stroke';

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

function getBounds(points: Point[], margin: number): Bounds {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    bounds.left = Math.min(bounds.left, x - margin);
    bounds.top = Math.min(bounds.top, y - margin);
    bounds.right = Math.max(bounds.right, x + margin);
    bounds.bottom = Math.max(bounds.bottom, y + margin);
  }
  return bounds;
}

function areOverlapping(first: Bounds, second: Bounds): boolean {
  return (
    first.left <= second.right &&
    second.left <= first.right &&
    first.top <= second.bottom &&
    second.top <= first.bottom
  );
}

/** Returns a function that finds the strokes whose ink a sweep touches. */
export function createHitTester(mediaSize: Size) {
  const shapes = new WeakMap<Stroke, { centers: Point[]; radii: number[]; bounds: Bounds }>();

  function getShape(stroke: Stroke) {
    let shape = shapes.get(stroke);
    if (!shape) {
      const centers = stroke.points.map(point => convertToMediaPixels(point, mediaSize));
      const radii = stroke.points.map(point => getRadiusPx(stroke, point, mediaSize));
      const maxRadius = radii.reduce((maximum, radius) => Math.max(maximum, radius));
      shape = { centers, radii, bounds: getBounds(centers, maxRadius) };
      shapes.set(stroke, shape);
    }
    return shape;
  }

  return function findTouchedStrokes(strokes: readonly Stroke[], sweep: EraserSweep): Stroke[] {
    const sweepBounds = getBounds([sweep.start, sweep.end], sweep.radius);
    return strokes.filter(stroke => {
      const { centers, radii, bounds } = getShape(stroke);
      if (!areOverlapping(bounds, sweepBounds)) return false;
      return centers.some((center, index) => {
        const previousIndex = Math.max(0, index - 1);
        const previous = centers[previousIndex];
        const reach = sweep.radius + Math.max(radii[previousIndex], radii[index]);
        return getDistanceBetweenSegments(previous, center, sweep.start, sweep.end) <= reach;
      });
    });
  };
}
