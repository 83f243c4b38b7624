import type { Point } from '@/domain/geometry';
import { getDistance, getDistanceToSegment } from './segments';

/** As fractions of the distance between the stroke's ends. */
const MAX_LINE_DEVIATION = 0.06;
const MAX_LINE_DETOUR = 0.15;

/** As fractions of the fitted radius. A square has a mean error of 0.1. */
const MAX_ELLIPSE_MEAN_ERROR = 0.055;
const MAX_ELLIPSE_ERROR = 0.18;
const MIN_ELLIPSE_TURNS = 0.92;
const MAX_ELLIPSE_TURNS = 1.3;
const MIN_ELLIPSE_AXIS_RATIO = 0.15;
const FIT_SAMPLE_COUNT = 48;
const FIT_ROTATION_COUNT = 60;
const ELLIPSE_SEGMENT_COUNT = 72;

interface Ellipse {
  rotation: number;
  /** In the coordinates in which the ellipse is not rotated. */
  center: Point;
  radii: Point;
}

function getPathLength(points: readonly Point[]): number {
  'worklet';
  return points.slice(1).reduce((sum, point, index) => sum + getDistance(points[index], point), 0);
}

function rotatePoint({ x, y }: Point, angle: number): Point {
  'worklet';
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Even spacing keeps the slowly drawn parts of a stroke from dominating a fit. */
function resamplePath(points: readonly Point[], segmentCount: number): Point[] {
  'worklet';
  const spacing = getPathLength(points) / segmentCount;
  const samples: Point[] = [];
  let offset = 0;
  for (let index = 1; index < points.length; index += 1) {
    const start = points[index - 1];
    const end = points[index];
    const length = getDistance(start, end);
    for (; offset < length; offset += spacing) {
      const fraction = offset / length;
      samples.push({
        x: start.x + (end.x - start.x) * fraction,
        y: start.y + (end.y - start.y) * fraction,
      });
    }
    offset -= length;
  }
  return [...samples, points[points.length - 1]];
}

/** Fits the ellipse that has the bounds of `points` at `rotation`. It becomes the unit circle. */
function fitRotatedEllipse(points: readonly Point[], rotation: number) {
  'worklet';
  const alignedPoints = points.map(point => rotatePoint(point, -rotation));
  const xs = alignedPoints.map(point => point.x);
  const ys = alignedPoints.map(point => point.y);
  const corner = { x: Math.min(...xs), y: Math.min(...ys) };
  const radii = { x: (Math.max(...xs) - corner.x) / 2, y: (Math.max(...ys) - corner.y) / 2 };
  const center = { x: corner.x + radii.x, y: corner.y + radii.y };
  const unitPoints = alignedPoints.map(({ x, y }) => ({
    x: (x - center.x) / radii.x,
    y: (y - center.y) / radii.y,
  }));
  const errors = unitPoints.map(({ x, y }) => Math.abs(Math.hypot(x, y) - 1));
  return {
    ellipse: { rotation, center, radii },
    unitPoints,
    meanError: errors.reduce((sum, error) => sum + error) / errors.length,
    maxError: Math.max(...errors),
  };
}

/** Returns how many times `points` go around the origin. */
function getTurnCount(points: readonly Point[]): number {
  'worklet';
  const angle = points.slice(1).reduce((sum, { x, y }, index) => {
    const previous = points[index];
    return sum + Math.atan2(previous.x * y - previous.y * x, previous.x * x + previous.y * y);
  }, 0);
  return Math.abs(angle) / (2 * Math.PI);
}

function sampleEllipse({ rotation, center, radii }: Ellipse): Point[] {
  'worklet';
  return Array.from({ length: ELLIPSE_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / ELLIPSE_SEGMENT_COUNT;
    return rotatePoint(
      { x: center.x + radii.x * Math.cos(angle), y: center.y + radii.y * Math.sin(angle) },
      rotation,
    );
  });
}

/** `points` and `minSize` are in media pixels, here and below. */
export function isNearlyStraight(points: readonly Point[], minSize: number): boolean {
  'worklet';
  const start = points[0];
  const end = points[points.length - 1];
  const length = getDistance(start, end);
  return (
    length >= minSize &&
    getPathLength(points) <= length * (1 + MAX_LINE_DETOUR) &&
    points.every(point => getDistanceToSegment(point, start, end) <= length * MAX_LINE_DEVIATION)
  );
}

/** Returns points along the ellipse that `points` closely follow once around, or null. */
export function fitEllipse(points: readonly Point[], minSize: number): Point[] | null {
  'worklet';
  if (getPathLength(points) < 2 * minSize) return null;
  const samples = resamplePath(points, FIT_SAMPLE_COUNT);
  let best = fitRotatedEllipse(samples, 0);
  for (let index = 1; index < FIT_ROTATION_COUNT; index += 1) {
    const fit = fitRotatedEllipse(samples, (index * Math.PI) / 2 / FIT_ROTATION_COUNT);
    if (fit.meanError < best.meanError) best = fit;
  }

  const { radii } = best.ellipse;
  const turnCount = getTurnCount(best.unitPoints);
  const isClose =
    best.meanError <= MAX_ELLIPSE_MEAN_ERROR &&
    best.maxError <= MAX_ELLIPSE_ERROR &&
    turnCount >= MIN_ELLIPSE_TURNS &&
    turnCount <= MAX_ELLIPSE_TURNS &&
    Math.min(radii.x, radii.y) >= MIN_ELLIPSE_AXIS_RATIO * Math.max(radii.x, radii.y);
  return isClose ? sampleEllipse(best.ellipse) : null;
}

/** Returns whole degrees from the horizontal, 0 to 90. */
export function getLineAngleDegrees(start: Point, end: Point): number {
  'worklet';
  const angle = Math.atan2(Math.abs(end.y - start.y), Math.abs(end.x - start.x));
  return Math.round((angle * 180) / Math.PI);
}
