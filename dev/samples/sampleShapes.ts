import type { Stroke, StrokeStyle } from '@/domain/drawing/stroke';

/** Fractions of the media's width and height. */
type Position = [x: number, y: number];

const POINT_COUNT = 48;
const SAMPLE_INTERVAL_MS = 8;
const ASPECT_RATIO = 16 / 9;
const ARROW_HEAD = { length: 0.045, halfAngle: 0.55 };

function traceStroke(style: StrokeStyle, getPosition: (progress: number) => Position): Stroke {
  const points = Array.from({ length: POINT_COUNT + 1 }, (_, index) => {
    const progress = index / POINT_COUNT;
    const [x, y] = getPosition(progress);
    const pressure = 0.45 + 0.3 * Math.sin(Math.PI * progress);
    return { x, y, pressure, tilt: 0, t: index * SAMPLE_INTERVAL_MS };
  });
  return { ...style, points };
}

function evaluateBezier(controlPoints: Position[], progress: number): Position {
  if (controlPoints.length === 1) return controlPoints[0];
  const reducedPoints = controlPoints.slice(1).map(([x, y], index): Position => {
    const [previousX, previousY] = controlPoints[index];
    return [previousX + (x - previousX) * progress, previousY + (y - previousY) * progress];
  });
  return evaluateBezier(reducedPoints, progress);
}

export function createCurve(style: StrokeStyle, ...controlPoints: Position[]): Stroke {
  return traceStroke(style, progress => evaluateBezier(controlPoints, progress));
}

export function createEllipse(
  style: StrokeStyle,
  [x, y]: Position,
  [radiusX, radiusY]: Position,
): Stroke {
  return traceStroke(style, progress => [
    x + radiusX * Math.cos(2 * Math.PI * progress),
    y + radiusY * Math.sin(2 * Math.PI * progress),
  ]);
}

export function createArrow(style: StrokeStyle, ...controlPoints: Position[]): Stroke[] {
  const [[fromX, fromY], [tipX, tipY]] = controlPoints.slice(-2);
  const direction = Math.atan2((tipY - fromY) / ASPECT_RATIO, tipX - fromX);
  const headStrokes = [-ARROW_HEAD.halfAngle, ARROW_HEAD.halfAngle].map(angle =>
    createCurve(
      style,
      [tipX, tipY],
      [
        tipX - ARROW_HEAD.length * Math.cos(direction + angle),
        tipY - ARROW_HEAD.length * Math.sin(direction + angle) * ASPECT_RATIO,
      ],
    ),
  );
  return [createCurve(style, ...controlPoints), ...headStrokes];
}
