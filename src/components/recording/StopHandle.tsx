import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useRecordingStore } from '@/hooks/recording/recordingContext';
import { useColors } from '@/hooks/useColors';
import { radius, sizes, spacing } from '@/theme/tokens';
import { ElapsedTime } from './ElapsedTime';
import { RecordGlyph } from './RecordGlyph';

/** The only control of a clean feed recording. The Editor keeps it outside the viewport. */
export function StopHandle({ isVertical }: { isVertical?: boolean }) {
  const colors = useColors();
  const requestStop = useRecordingStore(state => state.requestStop);
  const setControlsRevealed = useRecordingStore(state => state.setControlsRevealed);

  return (
    <View style={[styles.handle, !isVertical && styles.row, { backgroundColor: colors.fill }]}>
      <View style={[styles.time, isVertical ? styles.timeAbove : styles.timeBeside]}>
        <ElapsedTime />
      </View>
      <IconButton label="Stop recording" onPress={requestStop}>
        <RecordGlyph size={38} isStop />
      </IconButton>
      <IconButton
        label="Show controls"
        hitSlop={isVertical ? { bottom: spacing.xs } : { right: spacing.xs }}
        onPress={() => setControlsRevealed(true)}
        style={isVertical ? styles.chevronBelow : styles.chevronBeside}
      >
        <Icon name={isVertical ? 'chevron-left' : 'chevron-up'} size={18} color="secondaryText" />
      </IconButton>
    </View>
  );
}

const styles = StyleSheet.create({
  handle: { alignItems: 'center', borderRadius: radius.pill, opacity: 0.85 },
  row: { flexDirection: 'row' },
  time: { alignItems: 'center', justifyContent: 'center' },
  timeBeside: { width: sizes.touchTarget, paddingLeft: spacing.sm },
  timeAbove: { height: 40, paddingTop: spacing.md },
  chevronBeside: { width: 44 },
  chevronBelow: { height: 44 },
});
