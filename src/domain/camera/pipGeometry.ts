import { clamp, type Point, type Rect, type Size } from '@/domain/geometry';
import type { Settings } from '@/domain/settings';

export type PipCorner = Settings['pipCorner'];
export type PipSize = Settings['pipSize'];

/** Fractions of the viewport's short edge, so that the PIP looks the same in every recording. */
const EDGE_FRACTIONS: Record<PipSize, number> = { s: 0.24, m: 0.32, l: 0.44 };
const MARGIN_FRACTION = 0.035;
/** A release continues for this long at its velocity, so that a flick reaches the next corner. */
const FLICK_DURATION_S = 0.15;

const NEXT_SIZES: Record<PipSize, PipSize> = { s: 'm', m: 'l', l: 's' };

export function getNextPipSize(size: PipSize): PipSize {
  return NEXT_SIZES[size];
}

/** Returns the PIP's square, in viewport points. */
export function getPipRect(viewportSize: Size, corner: PipCorner, size: PipSize): Rect {
  'worklet';
  const shortEdge = Math.min(viewportSize.width, viewportSize.height);
  const edge = Math.round(shortEdge * EDGE_FRACTIONS[size]);
  const margin = Math.round(shortEdge * MARGIN_FRACTION);
  return {
    x: corner.endsWith('l') ? margin : viewportSize.width - edge - margin,
    y: corner.startsWith('t') ? margin : viewportSize.height - edge - margin,
    width: edge,
    height: edge,
  };
}

/** Returns the nearest origin at which `pipRect` is wholly inside the viewport. */
export function clampPipOrigin(viewportSize: Size, pipRect: Rect): Point {
  'worklet';
  return {
    x: clamp(pipRect.x, 0, viewportSize.width - pipRect.width),
    y: clamp(pipRect.y, 0, viewportSize.height - pipRect.height),
  };
}

/** Returns the corner that a PIP released at `pipRect` snaps to. `velocity` is in points a second. */
export function findSnapCorner(viewportSize: Size, pipRect: Rect, velocity: Point): PipCorner {
  'worklet';
  const centerX = pipRect.x + pipRect.width / 2 + velocity.x * FLICK_DURATION_S;
  const centerY = pipRect.y + pipRect.height / 2 + velocity.y * FLICK_DURATION_S;
  const isLeft = centerX < viewportSize.width / 2;
  if (centerY < viewportSize.height / 2) return isLeft ? 'tl' : 'tr';
  return isLeft ? 'bl' : 'br';
}
