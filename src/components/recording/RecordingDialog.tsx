import { useEffect } from 'react';
import type { ButtonProps } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import type { DialogContent } from '@/components/ui/DialogCard';
import type { RecordingBlocker } from '@/domain/recording/recordingState';
import { useDevice } from '@/hooks/appContexts';
import { useMicrophonePermission } from '@/hooks/recording/audioContext';
import { useRecordingStore } from '@/hooks/recording/recordingContext';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { getBlockerText, getFailureText } from './recordingDialogText';

/** Explains why a recording cannot start, or why it was not saved. */
export function RecordingDialog() {
  const { permissions } = useDevice();
  const recordingState = useRecordingStore(state => state.recordingState);
  const requestContinue = useRecordingStore(state => state.requestContinue);
  const dismissResult = useRecordingStore(state => state.dismissResult);

  const isMicrophoneGranted = useMicrophonePermission().status === 'granted';
  const dismissMicrophoneDenial = useLatestCallback(() => {
    if (recordingState.phase !== 'blocked') return;
    if (recordingState.blocker.kind === 'microphoneDenied') dismissResult();
  });
  useEffect(() => {
    if (isMicrophoneGranted) dismissMicrophoneDenial();
  }, [isMicrophoneGranted, dismissMicrophoneDenial]);

  function createActions(dismissLabel: string, mainAction: ButtonProps): ButtonProps[] {
    return [
      { label: dismissLabel, onPress: dismissResult },
      { ...mainAction, variant: 'main' },
    ];
  }

  function createContent(): DialogContent | null {
    if (recordingState.phase === 'failed') {
      return {
        ...getFailureText(recordingState.failure, recordingState.reason),
        actions: createActions('Close', { label: 'Try again', onPress: requestContinue }),
      };
    }
    if (recordingState.phase !== 'blocked') return null;
    const actionsByBlocker: Record<RecordingBlocker['kind'], ButtonProps[]> = {
      lowStorage: createActions('Cancel', { label: 'Record anyway', onPress: requestContinue }),
      microphoneDenied: createActions('Not now', {
        label: 'Open Settings',
        onPress: () => permissions.openSettings(),
      }),
      storageFull: [{ label: 'OK', variant: 'main', onPress: dismissResult }],
    };
    const { blocker } = recordingState;
    return { ...getBlockerText(blocker), actions: actionsByBlocker[blocker.kind] };
  }

  return <Dialog content={createContent()} onDismiss={dismissResult} />;
}
