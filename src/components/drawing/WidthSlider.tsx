import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { MAX_WIDTH_PT, MIN_WIDTH_PT } from '@/domain/drawing/tools';
import { useToolStore } from '@/hooks/drawing/drawingContext';
import { useColors } from '@/hooks/useColors';
import { sizes, spacing } from '@/theme/tokens';

export function WidthSlider({ hasLabel }: { hasLabel: boolean }) {
  const colors = useColors();
  const widthPt = useToolStore(state => state.widthsPt[state.tool]);
  const setWidth = useToolStore(state => state.setWidth);

  return (
    <View style={styles.row}>
      {hasLabel && (
        <AppText aria-hidden variant="caption" color="secondaryText">
          Width
        </AppText>
      )}
      <Slider
        accessibilityLabel="Width"
        minimumValue={MIN_WIDTH_PT}
        maximumValue={MAX_WIDTH_PT}
        step={1}
        value={widthPt}
        tapToSeek
        minimumTrackTintColor={colors.mainAction}
        maximumTrackTintColor={colors.fillStrong}
        thumbTintColor={colors.mainAction}
        onValueChange={setWidth}
        style={styles.slider}
      />
      <AppText variant="button" isTabular style={styles.value}>
        {widthPt} pt
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  slider: { flex: 1, height: sizes.touchTarget },
  value: { minWidth: 42, textAlign: 'right' },
});
