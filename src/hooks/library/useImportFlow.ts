import { useEffect, useRef, useState } from 'react';
import type { ImportSource } from '@/device/MediaImporter';
import { ImportError } from '@/domain/import/importError';
import type { MediaKind, Project } from '@/domain/project';
import { importMedia } from '@/services/importMedia';
import { useServiceContext } from '@/hooks/appContexts';
import { useLibraryStore } from './libraryContext';

export type ImportStep =
  | { name: 'choosingSource' }
  | { name: 'picking'; source: ImportSource }
  | { name: 'copying'; fileName: string | null; percent: number }
  | { name: 'denied' }
  | { name: 'failed'; error: ImportError };

export interface ImportFlow {
  step: ImportStep;
  startImport(kind: MediaKind, source: ImportSource): Promise<void>;
  /** Cancels any import in progress, which then leaves no project and no file. */
  resetImport(): void;
}

export function useImportFlow(onImported: (project: Project) => void): ImportFlow {
  const context = useServiceContext();
  const waitForSweep = useLibraryStore(state => state.waitForSweep);
  const [step, setStep] = useState<ImportStep>({ name: 'choosingSource' });
  const activeImport = useRef<AbortController | null>(null);

  useEffect(() => () => activeImport.current?.abort(), []);

  function resetImport() {
    activeImport.current?.abort();
    activeImport.current = null;
    setStep({ name: 'choosingSource' });
  }

  async function startImport(kind: MediaKind, source: ImportSource) {
    if (activeImport.current) return;
    const controller = new AbortController();
    const { signal } = controller;
    activeImport.current = controller;
    const showStep = (nextStep: ImportStep) => {
      if (!signal.aborted) setStep(nextStep);
    };

    try {
      showStep({ name: 'picking', source });
      await waitForSweep();
      if (signal.aborted) return;
      const result = await context.device.mediaImporter.pickMedia(kind, source);
      if (result.status !== 'picked') {
        showStep({ name: result.status === 'denied' ? 'denied' : 'choosingSource' });
        return;
      }
      const onProgress = (fraction: number) =>
        showStep({
          name: 'copying',
          fileName: result.file.name,
          percent: Math.floor(fraction * 100),
        });
      onProgress(0);
      // Called even after a cancellation, because it removes the picker's copy.
      onImported(await importMedia(context, kind, result.file, { signal, onProgress }));
    } catch (cause) {
      const error =
        cause instanceof ImportError ? cause : new ImportError({ reason: 'copyFailed' }, cause);
      showStep({ name: 'failed', error });
    } finally {
      if (activeImport.current === controller) activeImport.current = null;
    }
  }

  return { step, startImport, resetImport };
}
