import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { PressTarget } from '@/components/ui/PressTarget';
import { MAX_CUSTOM_COLOR_COUNT, PRESET_COLORS } from '@/domain/drawing/tools';
import { useColors } from '@/hooks/useColors';
import { useCustomColors } from '@/hooks/drawing/useCustomColors';
import { radius, spacing } from '@/theme/tokens';
import { ColorPickerDialog } from './ColorPickerDialog';
import { SwatchButton } from './SwatchButton';
import { BUTTON_LENGTH } from './toolbarMetrics';

interface ColorPaletteProps {
  /** #RRGGBB. */
  selectedHex: string;
  onSelect(hex: string): void;
}

/** The presets and the user's own colours. It needs no Editor. */
export function ColorPalette({ selectedHex, onSelect }: ColorPaletteProps) {
  const colors = useColors();
  const { customColors, isFull, addColor, removeColor } = useCustomColors();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isRemoving, setIsRemoving] = useState(false);
  if (isRemoving && customColors.length === 0) setIsRemoving(false);
  const isSelected = (hex: string) => hex === selectedHex.toUpperCase();

  function handleAdd(hex: string): void {
    addColor(hex);
    onSelect(hex);
    setIsPickerOpen(false);
  }

  return (
    <View>
      <View style={styles.grid}>
        {PRESET_COLORS.map(({ hex, label }) => (
          <SwatchButton
            key={hex}
            hex={hex}
            label={label}
            isSelected={isSelected(hex)}
            onPress={() => onSelect(hex)}
            style={styles.cell}
          />
        ))}
      </View>

      <View style={styles.header}>
        <AppText variant="caption" color="secondaryText" style={styles.count}>
          My colours · {customColors.length} of {MAX_CUSTOM_COLOR_COUNT}
        </AppText>
        {customColors.length > 0 && (
          <PressTarget
            aria-label={isRemoving ? 'Done' : 'Edit my colours'}
            hitSlop={spacing.lg}
            onPress={() => setIsRemoving(!isRemoving)}
          >
            <AppText variant="label">{isRemoving ? 'Done' : 'Edit'}</AppText>
          </PressTarget>
        )}
      </View>

      <View style={styles.grid}>
        {customColors.map(hex => (
          <SwatchButton
            key={hex}
            hex={hex}
            label={isRemoving ? `Remove colour ${hex}` : `Colour ${hex}`}
            isSelected={!isRemoving && isSelected(hex)}
            hasRemoveBadge={isRemoving}
            onPress={() => (isRemoving ? removeColor(hex) : onSelect(hex))}
            onLongPress={() => setIsRemoving(true)}
            style={styles.cell}
          />
        ))}
        {!isFull && !isRemoving && (
          <IconButton label="Add colour" onPress={() => setIsPickerOpen(true)} style={styles.cell}>
            <View style={[styles.addCircle, { backgroundColor: colors.fill }]}>
              <Icon name="plus" size={18} />
            </View>
          </IconButton>
        )}
      </View>
      {isFull && (
        <AppText variant="caption" color="secondaryText" style={styles.fullNote}>
          Your palette is full. Remove a colour to add another.
        </AppText>
      )}

      <ColorPickerDialog
        isOpen={isPickerOpen}
        initialHex={selectedHex}
        onAdd={handleAdd}
        onCancel={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // It reaches into the gutter, so that eight cells of 44 points fit a 360-point window.
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.md },
  // Just under an eighth, so that rounding never wraps the eighth colour.
  cell: { width: '12.49%', minWidth: BUTTON_LENGTH },
  header: { flexDirection: 'row', alignItems: 'center', marginTop: spacing.md, minHeight: 24 },
  count: { flex: 1 },
  addCircle: { padding: 7, borderRadius: radius.pill },
  fullNote: { marginTop: spacing.xs },
});
