import { findStorageBlocker } from '@/domain/recording/recordingLimits';
import type { RecordingEvent } from '@/domain/recording/recordingState';
import type { ServiceContext } from './serviceContext';

type PreparationResult = Extract<
  RecordingEvent,
  { type: 'blocked' | 'consentGranted' | 'consentDenied' }
>;

/**
 * Checks storage, then asks for the microphone, then for capture consent, and ends at the first
 * that fails. After `consentGranted` the caller must start the recording or release the consent.
 */
export async function prepareRecording(
  { device }: ServiceContext,
  options: { videoBitRate: number; isLowStorageAccepted: boolean },
): Promise<PreparationResult> {
  const blocker = findStorageBlocker(await device.fileSystem.getFreeBytes(), options.videoBitRate);
  const isBlockerAccepted = blocker?.kind === 'lowStorage' && options.isLowStorageAccepted;
  if (blocker && !isBlockerAccepted) return { type: 'blocked', blocker };

  if ((await device.permissions.requestPermission('microphone')) === 'denied') {
    return { type: 'blocked', blocker: { kind: 'microphoneDenied' } };
  }

  const consent = await device.screenRecorder.requestConsent();
  return { type: consent === 'granted' ? 'consentGranted' : 'consentDenied' };
}
