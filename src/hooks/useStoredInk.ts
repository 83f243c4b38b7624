import type { SkPicture } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { StrokePictureCache } from '@/services/rendering/StrokePictureCache';
import { useDrawingStoreApi } from './drawingContext';
import { usePictureSlot } from './usePictureSlot';

/** A picture of the visible strokes, which follows the store without a React render. */
export function useStoredInk(): SharedValue<SkPicture> {
  const store = useDrawingStoreApi();
  const { picture, showPicture } = usePictureSlot();

  useEffect(() => {
    const { mediaSize, getVisibleStrokes } = store.getState();
    const cache = new StrokePictureCache(mediaSize);
    const redraw = () => scheduleOnUI(showPicture, cache.recordStrokes(getVisibleStrokes()));

    redraw();
    const unsubscribe = store.subscribe((state, previous) => {
      const hasChanged =
        state.visibleLayers !== previous.visibleLayers ||
        state.erasedStrokes !== previous.erasedStrokes;
      if (hasChanged) redraw();
    });
    return () => {
      unsubscribe();
      cache.dispose();
    };
  }, [store, showPicture]);

  return picture;
}
