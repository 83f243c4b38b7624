import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { hasCaptureStarted } from '@/domain/recording/recordingState';
import { useSettingsStore } from '@/hooks/appContexts';
import { useRecordingPhase, useRecordingStore } from '@/hooks/recording/recordingContext';
import { useColors } from '@/hooks/useColors';
import { radius, sizes, spacing } from '@/theme/tokens';
import { ElapsedTime } from './ElapsedTime';

export function RecordingStatus() {
  const colors = useColors();
  const hasStarted = hasCaptureStarted(useRecordingPhase());
  const canHideControls = useSettingsStore(state => state.settings.cleanFeed) && hasStarted;
  const setControlsRevealed = useRecordingStore(state => state.setControlsRevealed);

  return (
    <View style={styles.status}>
      <View
        style={[styles.dot, { backgroundColor: hasStarted ? colors.record : colors.fillStrong }]}
      />
      <ElapsedTime />
      {canHideControls && (
        <IconButton
          label="Hide controls"
          icon="chevron-down"
          hitSlop={2}
          onPress={() => setControlsRevealed(false)}
          style={styles.chevron}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.sm,
  },
  dot: { width: 8, height: 8, marginRight: 5, borderRadius: radius.pill },
  chevron: { width: 44 },
});
