import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import type { Project } from '@/domain/project';
import type { Scene } from '@/services/renderScene';
import { updateProjectThumbnail } from '@/services/updateProjectThumbnail';
import { useServiceContext } from '@/hooks/appContexts';
import { useDrawingStoreApi } from '@/hooks/drawing/drawingContext';
import { useLibraryStore } from '@/hooks/library/libraryContext';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { useRecordingUi } from '@/hooks/recording/useRecordingUi';

/** Long enough for the camera to expose, and for a pause between two strokes. */
const LIVE_CAPTURE_DELAY_MS = 1200;

/**
 * Keeps the project's thumbnail on its last edit. It is rendered on leaving, away from the pen.
 * The live camera is released by then, so a live project also renders after each pause in drawing.
 */
export function useProjectThumbnail(project: Project, getScene: () => Scene): void {
  const context = useServiceContext();
  const drawingStore = useDrawingStoreApi();
  const reloadLibrary = useLibraryStore(state => state.reload);
  const isFocused = useIsFocused();
  const { isActive: isRecording } = useRecordingUi();
  const pendingScene = useRef<Scene | null>(null);

  const renderPendingScene = useLatestCallback(() => {
    const scene = pendingScene.current;
    pendingScene.current = null;
    // On failure the previous thumbnail stays, and the next edit tries again.
    if (scene) updateProjectThumbnail(context, project.id, scene).then(reloadLibrary, () => {});
  });

  useEffect(() => {
    const capturesAfterPause = project.mode === 'live' && isFocused && !isRecording;
    let captureTimer: ReturnType<typeof setTimeout> | undefined;
    const scheduleCapture = () => {
      clearTimeout(captureTimer);
      if (capturesAfterPause) captureTimer = setTimeout(renderPendingScene, LIVE_CAPTURE_DELAY_MS);
    };

    scheduleCapture();
    const unsubscribe = drawingStore.subscribe((state, previousState) => {
      if (state.revision === previousState.revision) return;
      pendingScene.current = getScene();
      scheduleCapture();
    });
    return () => {
      unsubscribe();
      clearTimeout(captureTimer);
    };
  }, [drawingStore, getScene, renderPendingScene, project.mode, isFocused, isRecording]);

  useEffect(() => {
    if (project.thumbnailPath === null) pendingScene.current = getScene();
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'background') renderPendingScene();
    });
    return () => {
      subscription.remove();
      renderPendingScene();
    };
  }, [getScene, renderPendingScene, project.thumbnailPath]);
}
