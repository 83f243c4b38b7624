import { StyleSheet, View } from 'react-native';
import { PipButtons } from '@/components/camera/PipButtons';
import { PipToggle } from '@/components/camera/PipToggle';
import { ToolActions } from '@/components/drawing/ToolActions';
import { ToolPicker } from '@/components/drawing/ToolPicker';
import { ZoomResetButton } from '@/components/drawing/ZoomResetButton';
import { LoopButton } from '@/components/playback/LoopButton';
import { SpeedButton } from '@/components/playback/SpeedButton';
import { AudioIndicator } from '@/components/recording/AudioIndicator';
import { RecordButton } from '@/components/recording/RecordButton';
import { RecordingStatus } from '@/components/recording/RecordingStatus';
import { IconButton } from '@/components/ui/IconButton';
import { useColors } from '@/hooks/useColors';
import { radius, sizes, spacing } from '@/theme/tokens';
import { controlStyles } from './controlStyles';
import { useEditor } from './editorContext';
import { RailBottomRow } from './RailBottomRow';
import { Region } from './Region';

export function RailControls() {
  const colors = useColors();
  const { session, layout, isRecording, onBack, onOpenToolOptions, onOpenLayers, onOpenExport } =
    useEditor();
  const hasTimeline = session.project.mode === 'video';

  return (
    <>
      <Region rect={layout.bands.left} style={styles.rail}>
        <View style={styles.railRow}>
          {isRecording ? (
            <RecordingStatus />
          ) : (
            <IconButton label="Back" icon="chevron-left" onPress={onBack} />
          )}
          {hasTimeline && !isRecording && (
            <IconButton label="Layers" icon="layers" onPress={onOpenLayers} />
          )}
        </View>
        <View style={controlStyles.row}>
          <View style={[styles.tools, { backgroundColor: colors.raised }]}>
            <ToolPicker isVertical />
          </View>
          <ToolActions isVertical onOpenOptions={onOpenToolOptions} />
        </View>
        <View style={styles.railRow}>
          <ZoomResetButton />
        </View>
      </Region>

      <Region rect={layout.bands.right} style={styles.rail}>
        <View style={styles.railRow}>
          <PipToggle />
          {!isRecording && <IconButton label="Export" icon="share" onPress={onOpenExport} />}
        </View>
        <View style={styles.captureControls}>
          {isRecording && (
            <View style={controlStyles.row}>
              <PipButtons />
            </View>
          )}
          <RecordButton />
          <AudioIndicator hasName={false} />
        </View>
        <View style={styles.railRow}>
          {hasTimeline && <SpeedButton />}
          {hasTimeline && <LoopButton />}
        </View>
      </Region>

      <RailBottomRow />
    </>
  );
}

const styles = StyleSheet.create({
  rail: { alignItems: 'center', justifyContent: 'space-between' },
  railRow: {
    height: sizes.touchTarget,
    minWidth: 2 * sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  tools: { paddingVertical: spacing.xs, borderRadius: radius.group, overflow: 'hidden' },
  captureControls: { alignItems: 'center', gap: spacing.sm },
});
