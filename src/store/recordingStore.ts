import { createStore, type StoreApi } from 'zustand';
import type { Rect, Size } from '@/domain/geometry';
import type { Project } from '@/domain/project';
import {
  getCaptureFormat,
  getCropRect,
  trimToMediaAspect,
  type CaptureFormat,
  type ViewportGeometry,
} from '@/domain/recording/captureFormat';
import type { FinishReason } from '@/domain/recording/recording';
import {
  IDLE_STATE,
  isActivePhase,
  reduceRecordingState,
  type RecordingEvent,
  type RecordingState,
} from '@/domain/recording/recordingState';
import type { Settings } from '@/domain/settings';
import { deleteRecording } from '@/services/deleteRecording';
import { finalizeRecording } from '@/services/finalizeRecording';
import { prepareRecording } from '@/services/prepareRecording';
import type { ServiceContext } from '@/services/serviceContext';
import { startRecording, type Capture } from '@/services/startRecording';
import type { ShowToast } from './toastStore';

/** Indexed by count. Count 0 takes the end of the last second, so capture starts on the beat. */
const COUNT_DURATIONS_MS = [300, 700, 1000, 1000];

export interface RecordingStoreState {
  recordingState: RecordingState;
  /** Null until the Editor's first layout. */
  geometry: ViewportGeometry | null;
  /** The user brought the controls back during a clean feed recording. */
  areControlsRevealed: boolean;
  setControlsRevealed(areControlsRevealed: boolean): void;
  setViewportRect(viewportRect: Rect, windowSize: Size): void;
  requestStart(): void;
  /** Cancels before the capture has started, and saves after. */
  requestStop(): void;
  /** Accepts the low storage warning, or retries after a failure. */
  requestContinue(): void;
  /** Returns to idle from `blocked`, `ready` or `failed`. */
  dismissResult(): void;
}

export type RecordingStore = StoreApi<RecordingStoreState>;

export interface RecordingStoreOptions {
  context: ServiceContext;
  project: Project;
  pixelRatio: number;
  getSettings(): Settings;
  showToast: ShowToast;
}

/** Runs the effects of the recording state machine. They continue after the Editor unmounts. */
export function createRecordingStore(options: RecordingStoreOptions): RecordingStore {
  const { context, project, pixelRatio, getSettings, showToast } = options;
  const { screenRecorder, systemUi } = context.device;
  let countdownTimer: ReturnType<typeof setTimeout> | undefined;
  let preparation = Promise.resolve();
  let capture: Capture;

  const store = createStore<RecordingStoreState>(set => ({
    recordingState: IDLE_STATE,
    geometry: null,
    areControlsRevealed: false,
    setControlsRevealed: areControlsRevealed => set({ areControlsRevealed }),
    setViewportRect(viewportRect, windowSize) {
      set({ geometry: { viewportRect: trimToMediaAspect(viewportRect, project), windowSize } });
      if (getPhase() === 'recording') sendCropRect();
    },
    requestStart: () => dispatchEvent({ type: 'startRequested' }),
    requestStop: () => dispatchEvent({ type: 'stopRequested' }),
    requestContinue: () => dispatchEvent({ type: 'continueRequested' }),
    dismissResult: () => dispatchEvent({ type: 'dismissed' }),
  }));

  const getPhase = () => store.getState().recordingState.phase;

  function getGeometry(): ViewportGeometry {
    const { geometry } = store.getState();
    if (!geometry) throw new Error('setViewportRect was not called before recording');
    return geometry;
  }

  const getFormat = (): CaptureFormat => getCaptureFormat(getGeometry(), getSettings(), pixelRatio);

  function sendCropRect(): void {
    screenRecorder.setCropRect(getCropRect(getGeometry(), getSettings().cleanFeed));
  }

  async function runPreparation(state: RecordingState & { phase: 'preparing' }): Promise<void> {
    const isCancelled = () => store.getState().recordingState !== state;
    if (isCancelled()) return;
    let result: RecordingEvent;
    try {
      const { videoBitRate } = getFormat();
      const { isLowStorageAccepted } = state;
      result = await prepareRecording(context, { videoBitRate, isLowStorageAccepted });
    } catch (error) {
      console.error('Preparing the recording failed:', error);
      result = { type: 'failed', failure: 'startFailed' };
    }
    if (isCancelled()) {
      screenRecorder.releaseConsent();
      return;
    }
    if (result.type === 'consentDenied') showToast('Allow screen capture to record.');
    dispatchEvent(result);
  }

  async function runCapture(): Promise<void> {
    const initialGeometry = getGeometry();
    try {
      capture = await startRecording(context, project, getFormat());
    } catch (error) {
      console.error('Starting the recording failed:', error);
      dispatchEvent({ type: 'failed', failure: 'startFailed' });
      return;
    }
    // The recorder ignored any stop or layout change that came while it was starting.
    if (getPhase() === 'stopping') screenRecorder.stopRecording();
    else if (getGeometry() !== initialGeometry) sendCropRect();
    dispatchEvent({ type: 'captureStarted', startedAt: Date.now() });

    const { reason, errorMessage } = await capture.finish;
    if (errorMessage !== null) console.error('The recorder failed:', errorMessage);
    dispatchEvent({ type: 'captureFinished', reason });
  }

  async function runFinalization(reason: FinishReason): Promise<void> {
    if (reason === 'noFirstFrame') {
      // The next launch marks the row as failed if it cannot be deleted now.
      await deleteRecording(context, capture.recording).catch(() => {});
      dispatchEvent({ type: 'failed', failure: 'noFirstFrame' });
      return;
    }
    const recording = await finalizeRecording(context, capture.recording).catch(() => null);
    if (recording?.status === 'ready') dispatchEvent({ type: 'saved', recordingId: recording.id });
    else
      dispatchEvent({ type: 'failed', failure: recording ? 'unplayableFile' : 'finalizeFailed' });
  }

  function runTransition(previous: RecordingState, next: RecordingState): void {
    clearTimeout(countdownTimer);
    if (isActivePhase(previous.phase) !== isActivePhase(next.phase)) {
      systemUi.setImmersiveMode(isActivePhase(next.phase));
    }
    switch (next.phase) {
      case 'idle':
        if (previous.phase === 'countdown') screenRecorder.releaseConsent();
        break;
      case 'preparing':
        store.setState({ areControlsRevealed: false });
        // A cancelled preparation may still be waiting for a system prompt.
        preparation = preparation.then(() => runPreparation(next));
        break;
      case 'countdown':
        countdownTimer = setTimeout(
          () => dispatchEvent({ type: 'countdownTicked' }),
          COUNT_DURATIONS_MS[next.count],
        );
        break;
      case 'starting':
        void runCapture();
        break;
      case 'stopping':
        screenRecorder.stopRecording();
        break;
      case 'finalizing':
        void runFinalization(next.reason);
        break;
    }
  }

  function dispatchEvent(event: RecordingEvent): void {
    const previous = store.getState().recordingState;
    const next = reduceRecordingState(previous, event);
    if (next === previous) return;
    store.setState({ recordingState: next });
    runTransition(previous, next);
  }

  return store;
}
