import { useEffect, useState } from 'react';
import { getFrameCount } from '@/domain/frames/frameTable';
import { openProject, type OpenedProject } from '@/services/openProject';
import { createPlaybackStore, type PlaybackStore } from '@/store/playbackStore';
import { useServiceContext } from '@/hooks/appContexts';

export interface EditorSession extends OpenedProject {
  /** Null for an image and for the live camera. */
  playbackStore: PlaybackStore | null;
}

type SessionState =
  { status: 'loading' | 'missing' | 'failed' } | { status: 'ready'; session: EditorSession };

function createSession({ project, media }: OpenedProject): EditorSession {
  if (media.mode !== 'video') return { project, media, playbackStore: null };
  const { frameTable } = media;
  const initialFrameIndex = Math.min(project.lastFrameIndex, getFrameCount(frameTable) - 1);
  return { project, media, playbackStore: createPlaybackStore({ frameTable, initialFrameIndex }) };
}

export function useEditorSession(projectId: string): SessionState {
  const context = useServiceContext();
  const [state, setState] = useState<SessionState>({ status: 'loading' });

  useEffect(() => {
    openProject(context, projectId).then(
      opened =>
        setState(
          opened ? { status: 'ready', session: createSession(opened) } : { status: 'missing' },
        ),
      () => setState({ status: 'failed' }),
    );
  }, [context, projectId]);

  return state;
}
