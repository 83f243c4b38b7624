import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PhotoAccessDialog } from '@/components/export/PhotoAccessDialog';
import { SaveRows } from '@/components/export/SaveRows';
import { ShareButton } from '@/components/export/ShareButton';
import { RecordingDialogs } from '@/components/library/RecordingDialogs';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollColumn } from '@/components/ui/ScrollColumn';
import type { Recording } from '@/domain/recording/recording';
import { useServiceContext } from '@/hooks/appContexts';
import { useExport } from '@/hooks/useExport';
import type { OptionsPanel } from '@/hooks/library/useItemOptions';
import { useRecordingPlayback } from '@/hooks/recording/useRecordingPlayback';
import { useWindowClass } from '@/hooks/useWindowClass';
import { exportRecording } from '@/services/exportFile';
import { sizes } from '@/theme/tokens';
import { PlayerMessage } from './PlayerMessage';
import { RecordingPlayer } from './RecordingPlayer';
import { RecordingSummary } from './RecordingSummary';

interface RecordingDetailProps {
  recording: Recording;
  onOpenProject(projectId: string): void;
  onRenamed(): void;
  onDeleted(): void;
}

export function RecordingDetail({
  recording,
  onOpenProject,
  ...dialogProps
}: RecordingDetailProps) {
  const { projectId } = recording;
  const context = useServiceContext();
  const { playbackStore, problem, retry } = useRecordingPlayback(recording);
  const [panel, setPanel] = useState<OptionsPanel>(null);
  const exportControl = useExport(destination => {
    playbackStore?.getState().pause();
    return exportRecording(context, destination, recording);
  });
  const isSideBySide = useWindowClass().endsWith('Landscape') && problem === null;
  const canExport = problem === null || problem === 'unplayable';

  return (
    <View style={[styles.filling, isSideBySide && styles.sideBySide]}>
      {problem === null && (
        <RecordingPlayer
          recording={recording}
          playbackStore={playbackStore}
          isBesideDetails={isSideBySide}
        />
      )}
      <View style={isSideBySide ? styles.sidePanel : styles.filling}>
        <ScrollColumn>
          {problem !== null && (
            <PlayerMessage
              reason={problem}
              onRetry={problem === 'unplayable' ? retry : undefined}
            />
          )}
          <RecordingSummary recording={recording} onRename={() => setPanel('rename')} />
          {canExport && <ShareButton control={exportControl} />}
          {(canExport || projectId !== null) && (
            <RowGroup>
              {canExport && <SaveRows control={exportControl} />}
              {projectId !== null && (
                <Row
                  title="Open project"
                  icon="film"
                  hasChevron
                  onPress={() => onOpenProject(projectId)}
                />
              )}
            </RowGroup>
          )}
          <RowGroup>
            <Row
              title="Delete recording"
              icon="trash-2"
              isDestructive
              onPress={() => setPanel('delete')}
            />
          </RowGroup>
        </ScrollColumn>
      </View>
      <RecordingDialogs item={recording} panel={panel} setPanel={setPanel} {...dialogProps} />
      <PhotoAccessDialog control={exportControl} />
    </View>
  );
}

const styles = StyleSheet.create({
  filling: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  sidePanel: { width: '42%', maxWidth: sizes.sideSheetWidth },
});
