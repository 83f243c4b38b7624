import { createStore, type StoreApi } from 'zustand';
import type { Project } from '@/domain/project';
import type { Recording } from '@/domain/recording/recording';
import { addThumbnail } from '@/services/finalizeRecording';
import { recoverRecordings, type RecoveryResult } from '@/services/recoverRecordings';
import type { ServiceContext } from '@/services/serviceContext';
import { sweepOrphanFiles } from '@/services/sweepOrphanFiles';
import { listProjects } from '@/storage/projectRepository';
import { listFinishedRecordings } from '@/storage/recordingRepository';

interface LibraryContent {
  projects: Project[];
  /** Ready or failed. One that is still being written is left out. */
  recordings: Recording[];
  /** `loading` until the first `reload`. */
  status: 'loading' | 'ready' | 'failed';
}

export interface LibraryState extends LibraryContent {
  /** What this launch did with interrupted recordings, until the user has seen it. */
  recoveryReport: RecoveryResult | null;
  reload(): void;
  /** Retries thumbnails that failed, as on iOS when a recording ends in the background. */
  addMissingThumbnails(): Promise<void>;
  /** Runs once a launch, after the first render. */
  runLaunchTasks(): Promise<void>;
  /** Await it before writing a file or opening a screen that does. It never rejects. */
  waitForSweep(): Promise<unknown>;
  dismissRecoveryReport(): void;
}

function readContent({ database }: ServiceContext): LibraryContent {
  try {
    return {
      projects: listProjects(database),
      recordings: listFinishedRecordings(database),
      status: 'ready',
    };
  } catch {
    return { projects: [], recordings: [], status: 'failed' };
  }
}

export function createLibraryStore(context: ServiceContext): StoreApi<LibraryState> {
  let sweep: Promise<unknown> | undefined;
  let isAddingThumbnails = false;

  return createStore<LibraryState>((set, get) => ({
    projects: [],
    recordings: [],
    status: 'loading',
    recoveryReport: null,
    reload: () => set(readContent(context)),
    waitForSweep: () => (sweep ??= Promise.allSettled([sweepOrphanFiles(context)])),
    dismissRecoveryReport: () => set({ recoveryReport: null }),

    async addMissingThumbnails() {
      const recordings = get().recordings.filter(
        ({ status, thumbnailPath }) => status === 'ready' && thumbnailPath === null,
      );
      if (recordings.length === 0 || isAddingThumbnails) return;
      isAddingThumbnails = true;
      await get().waitForSweep();
      for (const recording of recordings) await addThumbnail(context, recording);
      isAddingThumbnails = false;
      get().reload();
    },
    async runLaunchTasks() {
      // Recovery writes thumbnails, so it must not overlap the sweep.
      await get().waitForSweep();
      // After a failure the rows keep their status, and the next launch tries again.
      const report = await recoverRecordings(context).catch(() => null);
      if (report && report.recovered.length + report.failed.length > 0) {
        set({ ...readContent(context), recoveryReport: report });
      }
    },
  }));
}
