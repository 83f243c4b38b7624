import { ScrollView, StyleSheet } from 'react-native';
import { ToolActions } from '@/components/drawing/ToolActions';
import { ToolPicker } from '@/components/drawing/ToolPicker';
import { useColors } from '@/hooks/useColors';
import { radius, spacing } from '@/theme/tokens';
import { useEditor } from './editorContext';

/** It scrolls only in a window that is too small for its eight buttons. */
export function Toolbar({ isVertical = false }: { isVertical?: boolean }) {
  const colors = useColors();
  const { onOpenToolOptions } = useEditor();
  return (
    <ScrollView
      horizontal={!isVertical}
      bounces={false}
      showsHorizontalScrollIndicator={false}
      showsVerticalScrollIndicator={false}
      style={[
        styles.toolbar,
        isVertical ? styles.vertical : styles.horizontal,
        { backgroundColor: colors.raised },
      ]}
      contentContainerStyle={isVertical ? styles.verticalContent : styles.horizontalContent}
    >
      <ToolPicker isVertical={isVertical} />
      <ToolActions isVertical={isVertical} onOpenOptions={onOpenToolOptions} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexGrow: 0, flexShrink: 1, borderRadius: radius.group },
  horizontal: { width: 374, height: 56 },
  vertical: { width: 56 },
  horizontalContent: { flexGrow: 1, alignItems: 'center', justifyContent: 'space-evenly' },
  verticalContent: { gap: spacing.sm, paddingVertical: spacing.sm },
});
