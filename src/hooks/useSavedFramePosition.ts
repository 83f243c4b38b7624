import { useEffect } from 'react';
import { updateProject } from '@/storage/projectRepository';
import { useServiceContext } from './appContexts';
import type { EditorSession } from './useEditorSession';

const SAVE_DELAY_MS = 200;

/** Stores the current frame, so that the project reopens on it even after the app is killed. */
export function useSavedFramePosition({ project, playbackStore }: EditorSession): void {
  const { database } = useServiceContext();

  useEffect(() => {
    if (!playbackStore) return undefined;
    let saveTimer: ReturnType<typeof setTimeout> | undefined;
    let savedFrameIndex = playbackStore.getState().frameIndex;

    const saveFrameIndex = () => {
      clearTimeout(saveTimer);
      const { frameIndex } = playbackStore.getState();
      if (frameIndex === savedFrameIndex) return;
      try {
        updateProject(database, project.id, { lastFrameIndex: frameIndex });
        savedFrameIndex = frameIndex;
      } catch {
        // The position is not the user's work: on a full disk the previous one stays.
      }
    };

    const unsubscribe = playbackStore.subscribe(() => {
      clearTimeout(saveTimer);
      saveTimer = setTimeout(saveFrameIndex, SAVE_DELAY_MS);
    });
    return () => {
      unsubscribe();
      saveFrameIndex();
    };
  }, [database, project.id, playbackStore]);
}
