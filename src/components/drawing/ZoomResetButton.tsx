import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { useToolStore } from '@/hooks/drawing/drawingContext';
import { useColors } from '@/hooks/useColors';
import { radius, sizes, spacing } from '@/theme/tokens';

const HEIGHT = 32;

export function ZoomResetButton() {
  const colors = useColors();
  const zoomScale = useToolStore(state => state.zoomScale);
  const setZoomScale = useToolStore(state => state.setZoomScale);
  if (zoomScale === 1) return null;

  return (
    <PressTarget
      aria-label="Reset zoom"
      hitSlop={(sizes.touchTarget - HEIGHT) / 2}
      onPress={() => setZoomScale(1)}
      style={[styles.button, { backgroundColor: colors.raised }]}
    >
      <Icon name="zoom-out" size={15} />
      <AppText variant="label" isTabular>
        {Number(zoomScale.toFixed(1))}×
      </AppText>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 68,
    height: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.pill,
  },
});
