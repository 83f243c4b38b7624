import type { FinishReason } from './recording';
import { MAX_RECORDING_MINUTES } from './recordingLimits';

const STOP_CAUSES: Record<Exclude<FinishReason, 'user'>, string> = {
  interruption: 'a call or another app took the microphone',
  background: 'you left Chalkover',
  captureRevoked: 'screen capture was turned off',
  lowStorage: 'storage is almost full',
  maxDuration: `it reached the ${MAX_RECORDING_MINUTES}-minute limit`,
  noFirstFrame: 'no picture was captured',
  error: 'the recorder had a problem',
};

/** Returns the sentence that tells the user why a recording ended, or null if they ended it. */
export function describeAutomaticStop(reason: FinishReason): string | null {
  return reason === 'user' ? null : `Recording stopped because ${STOP_CAUSES[reason]}.`;
}
