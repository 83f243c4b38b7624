import { useEffect, useState } from 'react';
import type { Stroke } from '@/domain/drawing/stroke';
import { limitSize } from '@/domain/geometry';
import { LAYER_THUMBNAIL_EDGE_PX } from '@/services/drawing/loadLayerFrame';
import { renderInkThumbnail } from '@/services/rendering/renderInkThumbnail';
import { useDrawingStoreApi } from './drawingContext';

/** A run of strokes is rendered once, after the last of them. */
const EDIT_DEBOUNCE_MS = 400;

/** Returns the URI of a small picture of the layer's strokes, which follows their edits. */
export function useInkThumbnail(layerId: string): string | null {
  const store = useDrawingStoreApi();
  const [thumbnail, setThumbnail] = useState<{ layerId: string; uri: string } | null>(null);

  useEffect(() => {
    const { loadLayer, mediaSize } = store.getState();
    let renderedStrokes: readonly Stroke[] | undefined;

    function renderThumbnail(): void {
      const strokes = loadLayer(layerId)?.strokes;
      if (!strokes || strokes === renderedStrokes) return;
      renderedStrokes = strokes;
      const outputSize = limitSize(mediaSize, LAYER_THUMBNAIL_EDGE_PX);
      setThumbnail({ layerId, uri: renderInkThumbnail(strokes, mediaSize, outputSize) });
    }

    // A timer even for the first picture, so that decoding never delays the list or its scrolling.
    let timer = setTimeout(renderThumbnail, 0);
    const unsubscribe = store.subscribe((state, previous) => {
      if (state.revision === previous.revision) return;
      clearTimeout(timer);
      timer = setTimeout(renderThumbnail, EDIT_DEBOUNCE_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [store, layerId]);

  return thumbnail?.layerId === layerId ? thumbnail.uri : null;
}
