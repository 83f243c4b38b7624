import { useEffect } from 'react';
import { updateProject } from '@/storage/projectRepository';
import { useServiceContext } from '@/hooks/appContexts';
import type { EditorSession } from './useEditorSession';

/** Stores each frame that a seek settles on, so that the project reopens there even after a kill. */
export function useSavedFramePosition({ project, playbackStore }: EditorSession): void {
  const { database } = useServiceContext();

  useEffect(() => {
    if (!playbackStore) return undefined;
    let savedFrameIndex = playbackStore.getState().frameIndex;

    const saveFrameIndex = () => {
      const { frameIndex } = playbackStore.getState();
      if (frameIndex === savedFrameIndex) return;
      try {
        updateProject(database, project.id, { lastFrameIndex: frameIndex });
        savedFrameIndex = frameIndex;
      } catch {
        // The position is not the user's work: on a full disk the previous one stays.
      }
    };

    const unsubscribe = playbackStore.subscribe(({ isPlaying, isSeeking }) => {
      if (!isPlaying && !isSeeking) saveFrameIndex();
    });
    return () => {
      unsubscribe();
      saveFrameIndex();
    };
  }, [database, project.id, playbackStore]);
}
