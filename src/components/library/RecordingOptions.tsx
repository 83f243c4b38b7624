import { PhotoAccessDialog } from '@/components/export/PhotoAccessDialog';
import { SaveRows } from '@/components/export/SaveRows';
import { ShareButton } from '@/components/export/ShareButton';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import type { Recording } from '@/domain/recording/recording';
import { useServiceContext } from '@/hooks/appContexts';
import { useLibraryStore } from '@/hooks/library/libraryContext';
import { useExport } from '@/hooks/useExport';
import type { OptionsPanelProps } from '@/hooks/library/useItemOptions';
import { exportRecording } from '@/services/exportFile';
import { RecordingDialogs } from './RecordingDialogs';

export function RecordingOptions(props: OptionsPanelProps<Recording>) {
  const { item: recording, panel, setPanel } = props;
  const context = useServiceContext();
  const reload = useLibraryStore(state => state.reload);
  // An export can outlast the menu, and must not close a dialog that was opened since.
  const closeMenu = () => setPanel(openPanel => (openPanel === 'menu' ? null : openPanel));
  const exportControl = useExport(
    destination => exportRecording(context, destination, recording),
    closeMenu,
  );
  const isReady = recording.status === 'ready';

  return (
    <>
      <Sheet isOpen={panel === 'menu'} title={recording.title} onClose={closeMenu}>
        {isReady && <ShareButton control={exportControl} />}
        <RowGroup>
          {isReady && <SaveRows control={exportControl} />}
          <Row title="Rename" icon="edit-2" onPress={() => setPanel('rename')} />
          <Row
            title="Delete recording"
            icon="trash-2"
            isDestructive
            onPress={() => setPanel('delete')}
          />
        </RowGroup>
      </Sheet>
      <RecordingDialogs {...props} onRenamed={reload} onDeleted={reload} />
      <PhotoAccessDialog control={exportControl} />
    </>
  );
}
