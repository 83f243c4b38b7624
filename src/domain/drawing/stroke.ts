import type { Point, Size } from '@/domain/geometry';
import type { InkTool } from './tools';

export const FINGER_PRESSURE = 0.5;
export const MAX_TILT = Math.PI / 2;

/** A pencil that lies flat is this many widths wider than an upright one. */
const TILT_WIDTH_GAIN = 3;

/** `x` and `y` are fractions of the media's size, outside 0 to 1 where a stroke leaves it. */
export interface StrokePoint extends Point {
  /** 0 to 1. */
  pressure: number;
  /** Radians from the vertical. */
  tilt: number;
  /** Whole milliseconds since the stroke's first point. */
  t: number;
}

export interface StrokeStyle {
  tool: InkTool;
  /** #RRGGBBAA, upper case. */
  color: string;
  /** The base width, as a fraction of the media's long edge. */
  width: number;
}

/** Immutable: caches use a stroke's identity as their key. */
export interface Stroke extends StrokeStyle {
  /** Never empty. A single point is a dot. */
  points: readonly StrokePoint[];
}

export function getLongEdge(size: Size): number {
  'worklet';
  return Math.max(size.width, size.height);
}

/** Distances and angles are only meaningful in media pixels, which are square. */
export function convertToMediaPixels(point: Point, mediaSize: Size): Point {
  'worklet';
  return { x: point.x * mediaSize.width, y: point.y * mediaSize.height };
}

export function getRadiusPx(style: StrokeStyle, point: StrokePoint, mediaSize: Size): number {
  'worklet';
  const baseRadius = (style.width * getLongEdge(mediaSize)) / 2;
  if (style.tool === 'marker') return baseRadius;
  const radius = baseRadius * (0.3 + 0.7 * point.pressure);
  if (style.tool === 'fountain') return radius;
  return radius * (1 + TILT_WIDTH_GAIN * (point.tilt / MAX_TILT) ** 2);
}
