import type { Stroke, StrokePoint } from '@/domain/drawing/stroke';
import type { PointerSample } from '@/domain/drawing/toolGesture';

/** Each point is `[x, y]`, with an optional pressure and tilt. */
export function buildStroke(points: number[][], overrides: Partial<Stroke> = {}): Stroke {
  return {
    tool: 'fountain',
    color: '#FFD60AFF',
    width: 1 / 64,
    points: points.map(([x, y, pressure = 1, tilt = 0], index): StrokePoint => ({
      x,
      y,
      pressure,
      tilt,
      t: 8 * index,
    })),
    ...overrides,
  };
}

/** Returns short wavy strokes that are spread evenly over the media, like a full whiteboard. */
export function buildScatteredStrokes(strokeCount: number, pointCount = 50): Stroke[] {
  return Array.from({ length: strokeCount }, (_, strokeIndex) => {
    const left = ((strokeIndex * 0.7549) % 1) * 0.85;
    const top = 0.05 + ((strokeIndex * 0.5698) % 1) * 0.9;
    const points = Array.from({ length: pointCount }, (__, index) => {
      const fraction = index / pointCount;
      return [left + 0.15 * fraction, top + 0.03 * Math.sin(9 * fraction), 0.5];
    });
    return buildStroke(points, { color: '#32D7FFFF', width: 0.004 });
  });
}

export function buildSample(
  x: number,
  y: number,
  overrides: Partial<PointerSample> = {},
): PointerSample {
  return { id: 0, x, y, isStylus: false, pressure: 0.5, tilt: 0, timeMs: 0, ...overrides };
}
