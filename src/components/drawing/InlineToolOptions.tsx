import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { PRESET_COLORS } from '@/domain/drawing/tools';
import { useToolStore } from '@/hooks/drawingContext';
import { useColors } from '@/hooks/useColors';
import { useCustomColors } from '@/hooks/useCustomColors';
import { radius, spacing } from '@/theme/tokens';
import { SwatchButton } from './SwatchButton';
import { BUTTON_LENGTH } from './toolbarMetrics';
import { WidthSlider } from './WidthSlider';

/** Width and colour in one strip, because a sheet would cover the picture that is being recorded. */
export function InlineToolOptions({ onClose }: { onClose(): void }) {
  const colors = useColors();
  const colorHex = useToolStore(state => state.colorHex);
  const setColor = useToolStore(state => state.setColor);
  const { customColors } = useCustomColors();
  const choices = [...PRESET_COLORS, ...customColors.map(hex => ({ hex, label: `Colour ${hex}` }))];

  return (
    <View style={[styles.strip, { backgroundColor: colors.raised }]}>
      <View style={styles.width}>
        <WidthSlider hasLabel={false} />
      </View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.colors}>
        {choices.map(({ hex, label }) => (
          <SwatchButton
            key={hex}
            hex={hex}
            label={label}
            isSelected={hex === colorHex}
            onPress={() => setColor(hex)}
            style={styles.swatch}
          />
        ))}
      </ScrollView>
      <IconButton label="Close" icon="x" color="secondaryText" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radius.group,
  },
  width: { flexGrow: 1, flexBasis: 140, marginRight: spacing.sm },
  colors: { flexGrow: 0, flexShrink: 1 },
  swatch: { width: BUTTON_LENGTH },
});
