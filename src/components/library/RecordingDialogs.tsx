import type { Recording } from '@/domain/recording/recording';
import { useServiceContext, useShowToast } from '@/hooks/appContexts';
import type { OptionsPanelProps } from '@/hooks/library/useItemOptions';
import { deleteRecording } from '@/services/deleteRecording';
import { updateRecording } from '@/storage/recordingRepository';
import { DeleteDialog } from './DeleteDialog';
import { RenameDialog } from './RenameDialog';

interface RecordingDialogsProps extends OptionsPanelProps<Recording> {
  onRenamed(): void;
  onDeleted(): void;
}

/** Renames and deletes a recording, for the Library and for the recording's own screen. */
export function RecordingDialogs({
  item: recording,
  panel,
  setPanel,
  onRenamed,
  onDeleted,
}: RecordingDialogsProps) {
  const context = useServiceContext();
  const showToast = useShowToast();

  function renameRecording(title: string) {
    updateRecording(context.database, recording.id, { title });
    onRenamed();
  }

  async function confirmDeletion() {
    await deleteRecording(context, recording);
    onDeleted();
    showToast('Recording deleted');
  }

  return (
    <>
      <RenameDialog
        isOpen={panel === 'rename'}
        kind="recording"
        currentTitle={recording.title}
        onRename={renameRecording}
        onClose={() => setPanel(null)}
      />
      <DeleteDialog
        isOpen={panel === 'delete'}
        title="Delete recording?"
        message={`This deletes “${recording.title}” from Chalkover. Copies that you saved or shared are kept. You can't undo it.`}
        onDelete={confirmDeletion}
        onClose={() => setPanel(null)}
      />
    </>
  );
}
