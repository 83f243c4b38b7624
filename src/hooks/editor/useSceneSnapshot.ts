import type { Size } from '@/domain/geometry';
import type { Scene } from '@/services/renderScene';
import { useDrawingStoreApi } from '@/hooks/drawing/drawingContext';
import { useCaptureCameraStill } from '@/hooks/camera/useCaptureCameraStill';
import type { EditorSession } from './useEditorSession';
import { useLatestCallback } from '@/hooks/useLatestCallback';

/** Returns a stable function that reads what the viewport shows when it is called. */
export function useSceneSnapshot(
  { media, playbackStore }: EditorSession,
  viewportSize: Size,
): () => Scene {
  const drawingStore = useDrawingStoreApi();
  const captureCameraStill = useCaptureCameraStill();
  return useLatestCallback(() => ({
    media,
    frameIndex: playbackStore?.getState().frameIndex ?? 0,
    strokes: drawingStore.getState().getVisibleStrokes(),
    viewportSize,
    captureCameraStill,
  }));
}
