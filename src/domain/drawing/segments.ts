import { clamp, type Point } from '@/domain/geometry';

export function getDistance(first: Point, second: Point): number {
  'worklet';
  return Math.hypot(second.x - first.x, second.y - first.y);
}

export function getDistanceToSegment(point: Point, start: Point, end: Point): number {
  'worklet';
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const projection = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  const fraction = clamp(projection / (deltaX ** 2 + deltaY ** 2 || 1), 0, 1);
  return Math.hypot(start.x + deltaX * fraction - point.x, start.y + deltaY * fraction - point.y);
}

/** True when `first` and `second` lie on opposite sides of the line through `start` and `end`. */
function areOnOppositeSides(first: Point, second: Point, start: Point, end: Point): boolean {
  const getSide = (point: Point): number =>
    (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
  return getSide(first) * getSide(second) < 0;
}

export function getDistanceBetweenSegments(
  firstStart: Point,
  firstEnd: Point,
  secondStart: Point,
  secondEnd: Point,
): number {
  const isCrossing =
    areOnOppositeSides(firstStart, firstEnd, secondStart, secondEnd) &&
    areOnOppositeSides(secondStart, secondEnd, firstStart, firstEnd);
  if (isCrossing) return 0;
  return Math.min(
    getDistanceToSegment(firstStart, secondStart, secondEnd),
    getDistanceToSegment(firstEnd, secondStart, secondEnd),
    getDistanceToSegment(secondStart, firstStart, firstEnd),
    getDistanceToSegment(secondEnd, firstStart, firstEnd),
  );
}
