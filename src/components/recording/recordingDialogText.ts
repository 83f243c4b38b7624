import type { IconName } from '@/components/ui/Icon';
import { formatBytes } from '@/domain/format';
import { describeAutomaticStop } from '@/domain/recording/finishMessages';
import type { FinishReason } from '@/domain/recording/recording';
import { MIN_FREE_BYTES } from '@/domain/recording/recordingLimits';
import type { RecordingBlocker, RecordingFailure } from '@/domain/recording/recordingState';

interface DialogText {
  icon: IconName;
  title: string;
  message: string;
}

export const MICROPHONE_DENIED_TEXT: DialogText = {
  icon: 'mic-off',
  title: 'Microphone access is off',
  message: 'Chalkover needs the microphone to record your commentary. Turn it on in Settings.',
};

function formatMinutes(minutes: number): string {
  if (minutes === 0) return 'less than a minute';
  return minutes === 1 ? 'about 1 minute' : `about ${minutes} minutes`;
}

export function getBlockerText(blocker: RecordingBlocker): DialogText {
  switch (blocker.kind) {
    case 'microphoneDenied':
      return MICROPHONE_DENIED_TEXT;
    case 'lowStorage':
      return {
        icon: 'hard-drive',
        title: 'Storage is running low',
        message: `You have ${formatBytes(blocker.freeBytes)} free, enough for ${formatMinutes(blocker.availableMinutes)}. When space runs out, the recording stops and is saved.`,
      };
    case 'storageFull':
      return {
        icon: 'hard-drive',
        title: 'Not enough space to record',
        message: `You have ${formatBytes(blocker.freeBytes)} free, and recording needs more than ${formatBytes(MIN_FREE_BYTES)}. Delete old recordings or projects, then try again.`,
      };
  }
}

export function getFailureText(failure: RecordingFailure, reason: FinishReason): DialogText {
  switch (failure) {
    case 'startFailed':
      return {
        icon: 'alert-circle',
        title: "Recording couldn't start",
        message:
          'End any call or other screen recording, check that you have free space, and try again.',
      };
    case 'noFirstFrame':
      return {
        icon: 'video-off',
        title: 'Nothing was recorded',
        message:
          "The screen couldn't be captured. Turn off screen mirroring or casting, and try again.",
      };
    case 'unplayableFile':
      return {
        icon: 'alert-circle',
        title: "This recording can't be played",
        message: `${describeAutomaticStop(reason) ?? 'It ended before any picture was saved.'} Your project and drawings are safe.`,
      };
    case 'finalizeFailed':
      return {
        icon: 'save',
        title: "Your recording isn't in the Library yet",
        message:
          'It is safe on this device. Free some space and try again, or it will be added the next time you open Chalkover.',
      };
  }
}
