import { useEffect, useState } from 'react';
import type { FileSystem } from '@/device/FileSystem';
import type { Recording } from '@/domain/recording/recording';
import { readFrameTable } from '@/services/readFrameTable';
import { resolveStoredPath } from '@/storage/storedPaths';
import { createPlaybackStore, type PlaybackStore } from '@/store/playbackStore';
import { useDevice } from '@/hooks/appContexts';

type PlaybackProblem = 'failed' | 'missing' | 'unplayable';
type LoadState = 'loading' | PlaybackProblem | PlaybackStore;

/** Both `playbackStore` and `problem` are null while the file is being read. */
interface RecordingPlayback {
  playbackStore: PlaybackStore | null;
  problem: PlaybackProblem | null;
  retry(): void;
}

async function loadPlayback(
  fileSystem: FileSystem,
  filePath: string,
  durationMs: number,
): Promise<LoadState> {
  const path = resolveStoredPath(fileSystem, filePath);
  if (!(await fileSystem.exists(path))) return 'missing';
  const frameTable = await readFrameTable(fileSystem, path, durationMs);
  return createPlaybackStore({ frameTable, initialFrameIndex: 0 });
}

export function useRecordingPlayback({
  status,
  filePath,
  durationMs,
}: Recording): RecordingPlayback {
  const { fileSystem } = useDevice();
  const [state, setState] = useState<LoadState>(status === 'failed' ? 'failed' : 'loading');
  const playbackStore = typeof state === 'object' ? state : null;

  useEffect(() => {
    if (state !== 'loading') return;
    loadPlayback(fileSystem, filePath, durationMs).then(setState, () => setState('unplayable'));
  }, [state, fileSystem, filePath, durationMs]);

  useEffect(
    () =>
      playbackStore?.subscribe(({ hasError }) => {
        if (hasError) setState('unplayable');
      }),
    [playbackStore],
  );

  return {
    playbackStore,
    problem: typeof state === 'object' || state === 'loading' ? null : state,
    retry: () => setState('loading'),
  };
}
