import { Sheet } from '@/components/ui/Sheet';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useDevice } from '@/hooks/appContexts';
import { useMicrophonePermission } from '@/hooks/recording/audioContext';
import { AudioInputList } from './AudioInputList';
import { MICROPHONE_DENIED_TEXT } from './recordingDialogText';

export function AudioInputSheet({ isOpen, onClose }: { isOpen: boolean; onClose(): void }) {
  const { permissions } = useDevice();
  const { status, requestPermission } = useMicrophonePermission();

  return (
    <Sheet isOpen={isOpen} title="Microphone" onClose={onClose}>
      {status === 'granted' && <AudioInputList />}
      {status === 'requestable' && (
        <StatusMessage
          icon="mic"
          title="Check your sound"
          message="Allow the microphone to see its level and choose an input. Your voice stays on this device."
          actions={[{ label: 'Allow microphone', variant: 'main', onPress: requestPermission }]}
        />
      )}
      {status === 'denied' && (
        <StatusMessage
          {...MICROPHONE_DENIED_TEXT}
          actions={[
            { label: 'Open Settings', variant: 'main', onPress: () => permissions.openSettings() },
          ]}
        />
      )}
    </Sheet>
  );
}
