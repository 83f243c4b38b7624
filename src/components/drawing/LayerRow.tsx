import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { PressTarget } from '@/components/ui/PressTarget';
import type { LayerHeader } from '@/domain/drawing/layers';
import { formatTimecode } from '@/domain/format';
import { useDrawingStore } from '@/hooks/drawing/drawingContext';
import { useColors } from '@/hooks/useColors';
import { radius, spacing } from '@/theme/tokens';
import { LayerThumbnail } from './LayerThumbnail';

export const LAYER_ROW_HEIGHT = 62;

interface LayerRowProps {
  layer: LayerHeader;
  endLabel: string;
  videoPath: string;
  isFirst: boolean;
  isLast: boolean;
  onJump(): void;
  onOpenOptions(): void;
}

export function LayerRow({
  layer,
  endLabel,
  videoPath,
  isFirst,
  isLast,
  onJump,
  onOpenOptions,
}: LayerRowProps) {
  const colors = useColors();
  const isActive = useDrawingStore(state => state.activeLayerId === layer.id);
  const startLabel = formatTimecode(layer.startMs);

  return (
    <View
      testID="layer-row"
      style={[
        styles.row,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: isActive ? colors.placeholder : colors.surface },
      ]}
    >
      <PressTarget
        aria-label={`Layer at ${startLabel}, ${endLabel}`}
        aria-selected={isActive}
        onPress={onJump}
        onLongPress={onOpenOptions}
        style={styles.summary}
      >
        <LayerThumbnail layer={layer} videoPath={videoPath} />
        <View style={styles.text}>
          <AppText variant="button" color={isActive ? 'accent' : 'text'} isTabular>
            {startLabel}
          </AppText>
          <AppText variant="caption" color="secondaryText" isTabular>
            {endLabel}
          </AppText>
        </View>
      </PressTarget>
      <IconButton
        label={`Options for layer at ${startLabel}`}
        icon="more-vertical"
        color="secondaryText"
        onPress={onOpenOptions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginBottom: 2 },
  first: { borderTopLeftRadius: radius.group, borderTopRightRadius: radius.group },
  last: { borderBottomLeftRadius: radius.group, borderBottomRightRadius: radius.group },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.sm,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
