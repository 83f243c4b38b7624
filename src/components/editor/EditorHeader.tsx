import { StyleSheet, View } from 'react-native';
import { PipButtons } from '@/components/camera/PipButtons';
import { PipToggle } from '@/components/camera/PipToggle';
import { ZoomResetButton } from '@/components/drawing/ZoomResetButton';
import { RecordingStatus } from '@/components/recording/RecordingStatus';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { describeProject } from '@/domain/describeProject';
import { spacing } from '@/theme/tokens';
import { controlStyles } from './controlStyles';
import { useEditor } from './editorContext';
import { Region } from './Region';

export function EditorHeader() {
  const { session, layout, isRecording, onBack, onOpenLayers, onOpenExport } = useEditor();
  const { project } = session;

  if (isRecording) {
    return (
      <Region rect={layout.bands.top} style={[controlStyles.row, styles.recordingRow]}>
        <View style={controlStyles.leading}>
          <RecordingStatus />
        </View>
        <ZoomResetButton />
        <PipButtons />
        <PipToggle />
      </Region>
    );
  }

  return (
    <Region rect={layout.bands.top}>
      <ScreenHeader title={project.title} subtitle={describeProject(project)} onBack={onBack}>
        <ZoomResetButton />
        <PipToggle />
        {project.mode === 'video' && (
          <IconButton label="Layers" icon="layers" onPress={onOpenLayers} />
        )}
        <IconButton label="Export" icon="share" onPress={onOpenExport} />
      </ScreenHeader>
    </Region>
  );
}

const styles = StyleSheet.create({
  recordingRow: { paddingLeft: spacing.gutter, paddingRight: spacing.xs },
});
