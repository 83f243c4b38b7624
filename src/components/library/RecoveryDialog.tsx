import { View } from 'react-native';
import { Dialog } from '@/components/ui/Dialog';
import type { DialogContent } from '@/components/ui/DialogCard';
import type { Recording } from '@/domain/recording/recording';
import { useLibraryStore } from '@/hooks/library/libraryContext';
import type { RecoveryResult } from '@/services/recoverRecordings';
import { RecordingRow } from './RecordingRow';

function describeRecovery({ recovered, failed }: RecoveryResult): Omit<DialogContent, 'actions'> {
  const cause = 'Chalkover closed while it was recording.';
  if (failed.length === 0) {
    return {
      icon: 'check-circle',
      title: recovered.length === 1 ? 'Recording recovered' : 'Recordings recovered',
      message: `${cause} What was captured has been saved, though the last few seconds may be missing.`,
    };
  }
  return {
    icon: 'alert-triangle',
    title:
      failed.length === 1 ? "A recording couldn't be saved" : "Some recordings couldn't be saved",
    message: `${cause} Your projects and drawings are safe, so you can record again.`,
  };
}

/** Tells the user what became of recordings that were in progress when the app last ended. */
export function RecoveryDialog({
  onOpenRecording,
}: {
  onOpenRecording(recording: Recording): void;
}) {
  const report = useLibraryStore(state => state.recoveryReport);
  const dismissReport = useLibraryStore(state => state.dismissRecoveryReport);

  function openRecording(recording: Recording) {
    dismissReport();
    onOpenRecording(recording);
  }

  const content: DialogContent | null = report && {
    ...describeRecovery(report),
    actions: [{ label: 'OK', variant: 'main', onPress: dismissReport }],
    children: (
      <View>
        {[...report.recovered, ...report.failed].map(recording => (
          <RecordingRow key={recording.id} recording={recording} onOpen={openRecording} />
        ))}
      </View>
    ),
  };
  return <Dialog content={content} onDismiss={dismissReport} />;
}
