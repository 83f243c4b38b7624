import { useRef, type ComponentRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { PRESET_COLORS } from '@/domain/drawing/tools';
import { useToolStore } from '@/hooks/drawing/drawingContext';
import { useColors } from '@/hooks/useColors';
import { useCustomColors } from '@/hooks/drawing/useCustomColors';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { radius, spacing } from '@/theme/tokens';
import { SwatchButton } from './SwatchButton';
import { BUTTON_LENGTH } from './toolbarMetrics';
import { WidthSlider } from './WidthSlider';

/** About what the slider and the Close button need. */
const RESERVED_WIDTH = 220;

/** Width and colour in one strip, because a sheet would cover the picture that is being recorded. */
export function InlineToolOptions({ onClose }: { onClose(): void }) {
  const colors = useColors();
  const colorHex = useToolStore(state => state.colorHex);
  const setColor = useToolStore(state => state.setColor);
  const { customColors } = useCustomColors();
  const choices = [...PRESET_COLORS, ...customColors.map(hex => ({ hex, label: `Colour ${hex}` }))];
  const [size, handleLayout] = useLayoutSize();
  const wholeSwatchCount = Math.floor(((size?.width ?? 0) - RESERVED_WIDTH) / BUTTON_LENGTH);
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);

  function scrollToSelectedColor(): void {
    const selectedIndex = choices.findIndex(({ hex }) => hex === colorHex);
    const firstIndex = Math.max(0, selectedIndex - Math.floor(wholeSwatchCount / 2));
    scrollViewRef.current?.scrollTo({ x: firstIndex * BUTTON_LENGTH, animated: false });
  }

  function selectColor(hex: string): void {
    setColor(hex);
    onClose();
  }

  return (
    <View onLayout={handleLayout} style={[styles.strip, { backgroundColor: colors.raised }]}>
      <View style={styles.width}>
        <WidthSlider hasLabel={false} />
      </View>
      {size && (
        <ScrollView
          ref={scrollViewRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          onContentSizeChange={scrollToSelectedColor}
          // Half a swatch at the edge shows that the row scrolls.
          style={[styles.colors, { maxWidth: (wholeSwatchCount + 0.5) * BUTTON_LENGTH }]}
        >
          {choices.map(({ hex, label }) => (
            <SwatchButton
              key={hex}
              hex={hex}
              label={label}
              isSelected={hex === colorHex}
              onPress={() => selectColor(hex)}
              style={styles.swatch}
            />
          ))}
        </ScrollView>
      )}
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
  width: { flex: 1, marginRight: spacing.sm },
  colors: { flexGrow: 0 },
  swatch: { width: BUTTON_LENGTH },
});
