import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { isDarkColor } from '@/domain/drawing/color';
import { useDrawingStore, useDrawingStoreApi, useToolStore } from '@/hooks/drawing/drawingContext';
import { useColors } from '@/hooks/useColors';
import { Swatch } from './Swatch';
import { BUTTON_HIT_SLOP, BUTTON_LENGTH } from './toolbarMetrics';

interface ToolActionsProps {
  isVertical: boolean;
  onOpenOptions(): void;
}

export function ToolActions({ isVertical, onOpenOptions }: ToolActionsProps) {
  const colors = useColors();
  const colorHex = useToolStore(state => state.colorHex);
  const canUndo = useDrawingStore(state => state.canUndo);
  const canRedo = useDrawingStore(state => state.canRedo);
  const canClear = useDrawingStore(state => state.canClear);
  const { undo, redo, clearLayer } = useDrawingStoreApi().getState();
  const buttonProps = {
    hitSlop: BUTTON_HIT_SLOP,
    style: isVertical ? styles.columnButton : styles.rowButton,
  };

  return (
    <View style={isVertical ? styles.column : styles.row}>
      <IconButton label="Colour and width" onPress={onOpenOptions} {...buttonProps}>
        <Swatch
          hex={colorHex}
          size={30}
          ringColor={isDarkColor(colorHex) ? colors.secondaryText : colorHex}
        />
      </IconButton>
      <IconButton
        label="Undo"
        icon="corner-up-left"
        disabled={!canUndo}
        onPress={undo}
        {...buttonProps}
      />
      <IconButton
        label="Redo"
        icon="corner-up-right"
        disabled={!canRedo}
        onPress={redo}
        {...buttonProps}
      />
      <IconButton
        label="Clear layer"
        icon="trash-2"
        disabled={!canClear}
        onPress={clearLayer}
        {...buttonProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { alignItems: 'center' },
  rowButton: { width: BUTTON_LENGTH },
  columnButton: { height: BUTTON_LENGTH },
});
