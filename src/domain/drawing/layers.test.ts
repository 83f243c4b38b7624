import fc from 'fast-check';
import { findVisibleLayers, resolveEndTimes, sortLayers } from './layers';

const SEED = 20_270_111;

const layersArbitrary = fc
  .array(fc.tuple(fc.nat(30), fc.option(fc.integer({ min: 1, max: 15 }), { freq: 2 })))
  .map(ranges =>
    sortLayers(
      ranges.map(([startMs, durationMs], index) => ({
        id: String(index),
        startMs,
        endMs: durationMs && startMs + durationMs,
        sortOrder: index,
      })),
    ),
  );

/** The specification's rule, word for word. */
function isVisible(layer, layers, t) {
  if (layer.endMs !== null) return layer.startMs <= t && t < layer.endMs;
  return (
    layer.startMs <= t && !layers.some(other => layer.startMs < other.startMs && other.startMs <= t)
  );
}

test('a layer is visible within its range, or while it is the latest one without an end', () => {
  fc.assert(
    fc.property(layersArbitrary, fc.nat(50), (layers, timeMs) => {
      expect(findVisibleLayers(layers, timeMs)).toEqual(
        layers.filter(layer => isVisible(layer, layers, timeMs)),
      );
    }),
    { seed: SEED, numRuns: 1000 },
  );
});

test('a resolved range covers exactly the times at which its layer is visible', () => {
  fc.assert(
    fc.property(layersArbitrary, fc.nat(50), (layers, timeMs) => {
      const endTimes = resolveEndTimes(layers);
      return layers.every(
        (layer, index) =>
          isVisible(layer, layers, timeMs) ===
          (layer.startMs <= timeMs && timeMs < (endTimes[index] ?? Infinity)),
      );
    }),
    { seed: SEED, numRuns: 1000 },
  );
});
