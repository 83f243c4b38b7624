import { useState } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import type { Project } from '@/domain/project';
import { useServiceContext, useShowToast } from '@/hooks/appContexts';
import { useLibraryStore } from '@/hooks/library/libraryContext';
import { deleteProject } from '@/services/deleteProject';
import { DeleteDialog } from './DeleteDialog';

interface DeleteProjectDialogProps {
  isOpen: boolean;
  project: Project;
  onClose(): void;
}

export function DeleteProjectDialog({ isOpen, project, onClose }: DeleteProjectDialogProps) {
  const context = useServiceContext();
  const showToast = useShowToast();
  const reload = useLibraryStore(state => state.reload);
  const recordingCount = useLibraryStore(
    state => state.recordings.filter(recording => recording.projectId === project.id).length,
  );
  const [includesRecordings, setIncludesRecordings] = useState(false);
  const contents =
    project.mode === 'live'
      ? 'its drawings'
      : `its drawings and Chalkover's copy of the ${project.mode}`;

  function closeDialog() {
    setIncludesRecordings(false);
    onClose();
  }

  async function confirmDeletion() {
    await deleteProject(context, project.id, { includesRecordings });
    reload();
    showToast('Project deleted');
  }

  return (
    <DeleteDialog
      isOpen={isOpen}
      title="Delete project?"
      message={`This deletes “${project.title}”, with ${contents}. You can't undo it.`}
      onDelete={confirmDeletion}
      onClose={closeDialog}
    >
      {recordingCount > 0 && (
        <RowGroup>
          <Row
            role="checkbox"
            aria-checked={includesRecordings}
            title={`Also delete its ${recordingCount === 1 ? 'recording' : `${recordingCount} recordings`}`}
            trailing={<Icon name={includesRecordings ? 'check-square' : 'square'} />}
            onPress={() => setIncludesRecordings(!includesRecordings)}
          />
        </RowGroup>
      )}
    </DeleteDialog>
  );
}
