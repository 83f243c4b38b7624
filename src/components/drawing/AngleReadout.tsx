import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useToolStore } from '@/hooks/drawingContext';
import { useColors } from '@/hooks/useColors';
import { radius, spacing } from '@/theme/tokens';

export function AngleReadout() {
  const colors = useColors();
  const lineAngle = useToolStore(state => state.lineAngle);
  if (lineAngle === null) return null;

  return (
    <View testID="angle-readout" style={[styles.pill, { backgroundColor: colors.placeholder }]}>
      <AppText variant="section" isTabular>
        {lineAngle}°
      </AppText>
      <AppText variant="caption" color="secondaryText">
        from horizontal
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
});
