import { CopyProgress } from '@/components/import/CopyProgress';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import type { Project } from '@/domain/project';
import { useServiceContext } from '@/hooks/appContexts';
import { useLibraryStore } from '@/hooks/library/libraryContext';
import { useDuplication } from '@/hooks/library/useDuplication';
import type { OptionsPanelProps } from '@/hooks/library/useItemOptions';
import { updateProject } from '@/storage/projectRepository';
import { DeleteProjectDialog } from './DeleteProjectDialog';
import { RenameDialog } from './RenameDialog';

export function ProjectOptions({ item: project, panel, setPanel }: OptionsPanelProps<Project>) {
  const { database } = useServiceContext();
  const reload = useLibraryStore(state => state.reload);
  const closePanel = () => setPanel(null);
  const { percent, startDuplication, cancelDuplication } = useDuplication(closePanel);

  function closeMenu() {
    cancelDuplication();
    closePanel();
  }

  function renameProject(title: string) {
    updateProject(database, project.id, { title });
    reload();
  }

  return (
    <>
      <Sheet
        isOpen={panel === 'menu'}
        title={project.title}
        isScrimDismissible={percent === null}
        onClose={closeMenu}
      >
        {percent === null ? (
          <RowGroup>
            <Row title="Rename" icon="edit-2" onPress={() => setPanel('rename')} />
            <Row title="Duplicate" icon="copy" onPress={() => startDuplication(project)} />
            <Row
              title="Delete project"
              icon="trash-2"
              isDestructive
              onPress={() => setPanel('delete')}
            />
          </RowGroup>
        ) : (
          <CopyProgress label="Duplicating" percent={percent} onCancel={closeMenu} />
        )}
      </Sheet>
      <RenameDialog
        isOpen={panel === 'rename'}
        kind="project"
        currentTitle={project.title}
        onRename={renameProject}
        onClose={closePanel}
      />
      <DeleteProjectDialog isOpen={panel === 'delete'} project={project} onClose={closePanel} />
    </>
  );
}
