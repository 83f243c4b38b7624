import { useMemo } from 'react';
import { resolveEndTimes } from '@/domain/drawing/layers';
import { getDurationMs } from '@/domain/frames/frameTable';
import { useDrawingStore } from './drawingContext';
import { usePlaybackStore } from '@/hooks/playback/playbackContext';

/** One mark for each layer of a video project. `endMs` is exclusive, and at most the duration. */
export function useLayerMarks() {
  const layers = useDrawingStore(state => state.layers);
  const activeLayerId = useDrawingStore(state => state.activeLayerId);
  const durationMs = usePlaybackStore(state => getDurationMs(state.frameTable));

  return useMemo(() => {
    const endTimes = resolveEndTimes(layers);
    return layers.map(({ id, startMs }, index) => ({
      id,
      startMs,
      endMs: Math.min(endTimes[index] ?? durationMs, durationMs),
      isActive: id === activeLayerId,
    }));
  }, [layers, activeLayerId, durationMs]);
}
