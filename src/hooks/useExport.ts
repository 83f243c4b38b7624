import { useRef, useState } from 'react';
import type { ExportOutcome } from '@/device/Export';
import { describeCopyFailure } from '@/services/checkCopySource';
import type { ExportDestination } from '@/services/exportFile';
import { useShowToast } from './appContexts';

const MESSAGES = {
  // The system's share sheet gives its own confirmation.
  shareFile: { completed: null, failed: "Couldn't share." },
  saveToPhotos: { completed: 'Saved to Photos', failed: "Couldn't save to Photos." },
  saveToFiles: { completed: 'Saved to Files', failed: "Couldn't save to Files." },
};

export interface ExportControl {
  busyDestination: ExportDestination | null;
  isPhotoAccessDenied: boolean;
  /** Ignored while another export runs. Reports its result in a toast, which outlives the screen. */
  startExport(destination: ExportDestination): Promise<void>;
  dismissDenial(): void;
}

/** `onFinished` is called after every export that the user did not cancel. */
export function useExport(
  runExport: (destination: ExportDestination) => Promise<ExportOutcome>,
  onFinished?: () => void,
): ExportControl {
  const showToast = useShowToast();
  const [busyDestination, setBusyDestination] = useState<ExportDestination | null>(null);
  const [isPhotoAccessDenied, setIsPhotoAccessDenied] = useState(false);
  const isRunning = useRef(false);

  async function startExport(destination: ExportDestination) {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusyDestination(destination);
    const messages = MESSAGES[destination];
    try {
      const outcome = await runExport(destination);
      if (outcome === 'cancelled') return;
      if (outcome === 'denied') setIsPhotoAccessDenied(true);
      else if (messages.completed) showToast(messages.completed);
    } catch (error) {
      showToast(`${messages.failed} ${describeCopyFailure(error)}`, 'error');
    } finally {
      isRunning.current = false;
      setBusyDestination(null);
    }
    onFinished?.();
  }

  return {
    busyDestination,
    isPhotoAccessDenied,
    startExport,
    dismissDenial: () => setIsPhotoAccessDenied(false),
  };
}
