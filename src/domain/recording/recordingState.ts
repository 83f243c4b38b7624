import type { FinishReason } from './recording';

export const COUNTDOWN_START = 3;

/** A condition that the user must acknowledge or resolve before the countdown. */
export type RecordingBlocker =
  | { kind: 'lowStorage'; freeBytes: number; availableMinutes: number }
  | { kind: 'storageFull'; freeBytes: number }
  | { kind: 'microphoneDenied' };

export type RecordingFailure =
  /** Nothing was captured. */
  | 'startFailed'
  | 'noFirstFrame'
  /** The file holds no playable frame. */
  | 'unplayableFile'
  /** The file is kept, but its row could not be completed. Finalizing can be retried. */
  | 'finalizeFailed';

export type RecordingState =
  | { phase: 'idle' }
  /** The storage check, the microphone permission and the capture consent, in that order. */
  | { phase: 'preparing'; isLowStorageAccepted: boolean }
  | { phase: 'blocked'; blocker: RecordingBlocker }
  /** At `count` 0 the countdown is hidden, and the screen is given time to redraw without it. */
  | { phase: 'countdown'; count: number }
  | { phase: 'starting' }
  | { phase: 'recording'; startedAt: number }
  /** The recorder was asked to stop, and may still be capturing the screen. */
  | { phase: 'stopping' }
  | { phase: 'finalizing'; reason: FinishReason }
  | { phase: 'ready'; reason: FinishReason; recordingId: string }
  | { phase: 'failed'; reason: FinishReason; failure: RecordingFailure };

export type RecordingPhase = RecordingState['phase'];

export type RecordingEvent =
  | { type: 'startRequested' }
  | { type: 'stopRequested' }
  /** The user accepted the low storage warning, or retried after a failure. */
  | { type: 'continueRequested' }
  | { type: 'dismissed' }
  | { type: 'blocked'; blocker: RecordingBlocker }
  | { type: 'consentGranted' }
  | { type: 'consentDenied' }
  | { type: 'countdownTicked' }
  | { type: 'captureStarted'; startedAt: number }
  | { type: 'captureFinished'; reason: FinishReason }
  | { type: 'saved'; recordingId: string }
  | { type: 'failed'; failure: RecordingFailure };

export const IDLE_STATE: RecordingState = { phase: 'idle' };

/** Returns `state` itself for an event that does not apply, such as the second of two taps. */
export function reduceRecordingState(state: RecordingState, event: RecordingEvent): RecordingState {
  switch (state.phase) {
    case 'idle':
      if (event.type === 'startRequested')
        return { phase: 'preparing', isLowStorageAccepted: false };
      return state;

    case 'preparing':
      if (event.type === 'consentGranted') return { phase: 'countdown', count: COUNTDOWN_START };
      if (event.type === 'consentDenied' || event.type === 'stopRequested') return IDLE_STATE;
      if (event.type === 'blocked') return { phase: 'blocked', blocker: event.blocker };
      if (event.type === 'failed')
        return { phase: 'failed', reason: 'error', failure: event.failure };
      return state;

    case 'blocked':
      if (event.type === 'dismissed') return IDLE_STATE;
      if (event.type === 'continueRequested' && state.blocker.kind === 'lowStorage')
        return { phase: 'preparing', isLowStorageAccepted: true };
      return state;

    case 'countdown':
      if (event.type === 'stopRequested') return IDLE_STATE;
      if (event.type === 'countdownTicked')
        return state.count > 0 ? { ...state, count: state.count - 1 } : { phase: 'starting' };
      return state;

    case 'starting':
      if (event.type === 'captureStarted')
        return { phase: 'recording', startedAt: event.startedAt };
      if (event.type === 'stopRequested') return { phase: 'stopping' };
      if (event.type === 'failed')
        return { phase: 'failed', reason: 'error', failure: event.failure };
      return state;

    case 'recording':
      if (event.type === 'stopRequested') return { phase: 'stopping' };
      if (event.type === 'captureFinished') return { phase: 'finalizing', reason: event.reason };
      return state;

    case 'stopping':
      if (event.type === 'captureFinished') return { phase: 'finalizing', reason: event.reason };
      // The stop cancelled a start that was still pending.
      if (event.type === 'failed') return IDLE_STATE;
      return state;

    case 'finalizing':
      if (event.type === 'saved')
        return { phase: 'ready', reason: state.reason, recordingId: event.recordingId };
      if (event.type === 'failed')
        return { phase: 'failed', reason: state.reason, failure: event.failure };
      return state;

    case 'ready':
      return event.type === 'dismissed' ? IDLE_STATE : state;

    case 'failed':
      if (event.type === 'dismissed') return IDLE_STATE;
      if (event.type !== 'continueRequested') return state;
      return state.failure === 'finalizeFailed'
        ? { phase: 'finalizing', reason: state.reason }
        : { phase: 'preparing', isLowStorageAccepted: false };
  }
}

/** From the countdown to the end of finalizing. */
export function isActivePhase(phase: RecordingPhase): boolean {
  return phase === 'countdown' || phase === 'starting' || hasCaptureStarted(phase);
}

/** From the first captured frame to the end of finalizing. */
export function hasCaptureStarted(phase: RecordingPhase): boolean {
  return phase === 'recording' || phase === 'stopping' || phase === 'finalizing';
}
