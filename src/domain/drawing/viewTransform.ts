import { clamp, type Point, type Size } from '@/domain/geometry';

export const MAX_ZOOM_SCALE = 8;

/** `x` and `y` shift the centre, in fractions of the viewport, so that they survive a resize. */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** Maps media pixels to the viewport: multiply by `scale`, then add `x` and `y`. */
export interface ViewTransform extends Point {
  scale: number;
}

/** Without zoom, the media covers the viewport and is centred in it. */
export function getViewTransform(mediaSize: Size, viewportSize: Size, zoom: Zoom): ViewTransform {
  'worklet';
  const { width, height } = viewportSize;
  const scale = zoom.scale * Math.max(width / mediaSize.width, height / mediaSize.height);
  return {
    scale,
    x: width * (0.5 + zoom.x) - (mediaSize.width * scale) / 2,
    y: height * (0.5 + zoom.y) - (mediaSize.height * scale) / 2,
  };
}

/**
 * Scales by `factor` and moves what was at the viewport point `from` to `to`, as far as the
 * picture can go while it still covers the viewport.
 */
export function applyPinch(
  zoom: Zoom,
  viewportSize: Size,
  from: Point,
  to: Point,
  factor: number,
): Zoom {
  'worklet';
  const scale = clamp(zoom.scale * factor, 1, MAX_ZOOM_SCALE);
  const maxShift = (scale - 1) / 2;
  const getShift = (shift: number, fromFraction: number, toFraction: number): number =>
    clamp(
      toFraction - 0.5 - ((fromFraction - 0.5 - shift) * scale) / zoom.scale,
      -maxShift,
      maxShift,
    );
  return {
    scale,
    x: getShift(zoom.x, from.x / viewportSize.width, to.x / viewportSize.width),
    y: getShift(zoom.y, from.y / viewportSize.height, to.y / viewportSize.height),
  };
}

export function convertViewportToMedia(point: Point, transform: ViewTransform): Point {
  'worklet';
  return {
    x: (point.x - transform.x) / transform.scale,
    y: (point.y - transform.y) / transform.scale,
  };
}
