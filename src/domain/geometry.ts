export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

export function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns the largest rectangle with the aspect ratio of `content`, centred in `bounds`. */
export function fitRect(content: Size, bounds: Rect): Rect {
  'worklet';
  const scale = Math.min(bounds.width / content.width, bounds.height / content.height);
  const width = content.width * scale;
  const height = content.height * scale;
  return {
    x: bounds.x + (bounds.width - width) / 2,
    y: bounds.y + (bounds.height - height) / 2,
    width,
    height,
  };
}

/** Scales `size` down, never up, to whole pixels with a long edge of at most `maxEdgePx`. */
export function limitSize(size: Size, maxEdgePx: number): Size {
  const scale = Math.min(1, maxEdgePx / Math.max(size.width, size.height));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}
