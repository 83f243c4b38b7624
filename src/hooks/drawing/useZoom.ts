import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { NO_ZOOM, type Zoom } from '@/domain/drawing/viewTransform';
import { motion } from '@/theme/tokens';
import { useToolStoreApi } from './drawingContext';

/** The picture's zoom. It animates back when the tool store's `zoomScale` is set to 1. */
export function useZoom(): SharedValue<Zoom> {
  const toolStore = useToolStoreApi();
  const zoom = useSharedValue({ ...NO_ZOOM });

  useEffect(
    () =>
      toolStore.subscribe(({ zoomScale }, previous) => {
        if (zoomScale !== 1 || previous.zoomScale === 1) return;
        zoom.set(withTiming({ ...NO_ZOOM }, { duration: motion.fadeOutMs }));
      }),
    [toolStore, zoom],
  );

  return zoom;
}
