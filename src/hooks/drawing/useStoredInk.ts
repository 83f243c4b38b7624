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
    let frameId: number | null = null;

    function cancelFrame(): void {
      if (frameId !== null) cancelAnimationFrame(frameId);
      frameId = null;
    }

    function redraw(): void {
      cancelFrame();
      scheduleOnUI(showPicture, cache.recordStrokes(getVisibleStrokes()));
    }

    redraw();
    const unsubscribe = store.subscribe((state, previous) => {
      if (state.visibleLayers !== previous.visibleLayers) redraw();
      // The UI thread sends eraser samples without waiting, so a redraw for each would fall behind.
      else if (state.erasedStrokes !== previous.erasedStrokes) {
        frameId ??= requestAnimationFrame(redraw);
      }
    });
    return () => {
      unsubscribe();
      cancelFrame();
      cache.dispose();
    };
  }, [store, showPicture]);

  return picture;
}
