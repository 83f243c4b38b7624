import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Sheet } from '@/components/ui/Sheet';
import { TOOL_LABELS } from '@/domain/drawing/tools';
import { useToolStore } from '@/hooks/drawing/drawingContext';
import { spacing } from '@/theme/tokens';
import { ColorPalette } from './ColorPalette';
import { StrokePreview } from './StrokePreview';
import { WidthSlider } from './WidthSlider';

export function ToolSheet({ isOpen, onClose }: { isOpen: boolean; onClose(): void }) {
  const tool = useToolStore(state => state.tool);
  const colorHex = useToolStore(state => state.colorHex);
  const setColor = useToolStore(state => state.setColor);

  return (
    <Sheet isOpen={isOpen} title={TOOL_LABELS[tool]} onClose={onClose}>
      <View style={styles.content}>
        <StrokePreview />
        <WidthSlider hasLabel />
        <ColorPalette selectedHex={colorHex} onSelect={setColor} />
      </View>
      <AppText variant="caption" color="secondaryText">
        {tool === 'eraser'
          ? 'The eraser removes every stroke that it touches.'
          : 'Hold still at the end of a stroke to make a clean line or ellipse.'}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs },
});
