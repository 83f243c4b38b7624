import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useToolStore } from '@/hooks/drawing/drawingContext';
import { useColors } from '@/hooks/useColors';
import { radius, spacing } from '@/theme/tokens';

/** Fills its parent, which hides any control that shares the row. */
export function AngleReadout() {
  const colors = useColors();
  const lineAngle = useToolStore(state => state.lineAngle);
  if (lineAngle === null) return null;

  return (
    <View style={[styles.strip, { backgroundColor: colors.background }]}>
      <View testID="angle-readout" style={[styles.pill, { backgroundColor: colors.placeholder }]}>
        <AppText variant="section" isTabular>
          {lineAngle}°
        </AppText>
        <AppText variant="caption" color="secondaryText">
          from horizontal
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
});
