import { formatTimecode } from '@/domain/format';
import type { Stroke } from './stroke';

/** Times are those of `getFrameTimeMs`. An image or live project has one layer, at 0. */
export interface LayerRange {
  startMs: number;
  /** Exclusive. Null lasts until the next layer starts. */
  endMs: number | null;
}

/** A layer without its strokes, which are decoded only when needed. */
export interface LayerHeader extends LayerRange {
  id: string;
  /** Grows with each new layer of a project, and orders layers that start together. */
  sortOrder: number;
}

export interface Layer extends LayerHeader {
  strokes: readonly Stroke[];
}

/** The other functions of this module expect this order. */
export function sortLayers(layers: readonly LayerHeader[]): LayerHeader[] {
  return [...layers].sort(
    (first, second) => first.startMs - second.startMs || first.sortOrder - second.sortOrder,
  );
}

/** Returns the layer that started most recently at `timeMs`, whether or not it has ended. */
export function findLatestLayer(
  layers: readonly LayerHeader[],
  timeMs: number,
): LayerHeader | null {
  const nextIndex = layers.findIndex(layer => layer.startMs > timeMs);
  return layers[(nextIndex === -1 ? layers.length : nextIndex) - 1] ?? null;
}

/** Returns the layers that show at `timeMs`, the lowest first. */
export function findVisibleLayers(layers: readonly LayerHeader[], timeMs: number): LayerHeader[] {
  const latestStartMs = findLatestLayer(layers, timeMs)?.startMs;
  return layers.filter(({ startMs, endMs }) =>
    endMs === null ? startMs === latestStartMs : startMs <= timeMs && timeMs < endMs,
  );
}

/** Returns the time at which each layer stops showing, or null if it shows until the end. */
export function resolveEndTimes(layers: readonly LayerHeader[]): (number | null)[] {
  let nextIndex = 0;
  return layers.map(layer => {
    while (nextIndex < layers.length && layers[nextIndex].startMs <= layer.startMs) nextIndex += 1;
    return layer.endMs ?? layers[nextIndex]?.startMs ?? null;
  });
}

/** Returns the reason, in the user's words, why a layer cannot have `range`, or null if it can. */
export function getRangeRefusal({ startMs, endMs }: LayerRange): string | null {
  if (endMs === null || startMs < endMs) return null;
  return `A layer must end after it starts. This one would start at ${formatTimecode(startMs)} and end at ${formatTimecode(endMs)}.`;
}

/** `endMs` is the layer's resolved end. */
export function describeLayerEnd(endMs: number | null, durationMs: number): string {
  return endMs === null || endMs >= durationMs ? 'until the end' : `until ${formatTimecode(endMs)}`;
}
