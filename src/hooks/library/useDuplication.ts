import { useRef, useState } from 'react';
import type { Project } from '@/domain/project';
import { describeCopyFailure } from '@/services/checkCopySource';
import { duplicateProject } from '@/services/duplicateProject';
import { useServiceContext, useShowToast } from '@/hooks/appContexts';
import { useLibraryStore } from './libraryContext';

interface Duplication {
  /** Null until the media file starts to be copied. */
  percent: number | null;
  startDuplication(project: Project): Promise<void>;
  cancelDuplication(): void;
}

/** `onFinished` is called after a success or a failure, but not after a cancellation. */
export function useDuplication(onFinished: () => void): Duplication {
  const context = useServiceContext();
  const showToast = useShowToast();
  const reload = useLibraryStore(state => state.reload);
  const waitForSweep = useLibraryStore(state => state.waitForSweep);
  const [percent, setPercent] = useState<number | null>(null);
  const activeCopy = useRef<AbortController | null>(null);

  function cancelDuplication() {
    activeCopy.current?.abort();
    activeCopy.current = null;
    setPercent(null);
  }

  async function startDuplication(project: Project) {
    if (activeCopy.current) return;
    activeCopy.current = new AbortController();
    const { signal } = activeCopy.current;
    const onProgress = (fraction: number) => {
      if (!signal.aborted) setPercent(Math.floor(fraction * 100));
    };

    try {
      await waitForSweep();
      await duplicateProject(context, project, { signal, onProgress });
      reload();
      showToast('Project duplicated');
    } catch (error) {
      if (signal.aborted) return;
      showToast(`Couldn't duplicate. ${describeCopyFailure(error)}`, 'error');
    }
    activeCopy.current = null;
    setPercent(null);
    onFinished();
  }

  return { percent, startDuplication, cancelDuplication };
}
