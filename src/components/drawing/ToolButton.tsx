import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { PressTarget } from '@/components/ui/PressTarget';
import { TOOL_LABELS, type Tool } from '@/domain/drawing/tools';
import { useToolStore } from '@/hooks/drawing/drawingContext';
import { motion, sizes } from '@/theme/tokens';
import { TOOL_ART_LENGTH, ToolArt } from './ToolArt';
import { BUTTON_HIT_SLOP, BUTTON_LENGTH } from './toolbarMetrics';

/** How far a tool is pushed back behind the toolbar's edge. */
const SELECTED_INSET = 6;
const RESTING_INSET = 18;

export function ToolButton({ tool, isVertical }: { tool: Tool; isVertical: boolean }) {
  const isSelected = useToolStore(state => state.tool === tool);
  const colorHex = useToolStore(state => state.colorHex);
  const setTool = useToolStore(state => state.setTool);
  const inset = isSelected ? SELECTED_INSET : RESTING_INSET;
  const offset = isVertical
    ? sizes.touchTarget - TOOL_ART_LENGTH + SELECTED_INSET / 2 - inset
    : inset;
  const slideStyle = useAnimatedStyle(() => {
    const translation = withSpring(offset, motion.moveSpring);
    return { transform: [isVertical ? { translateX: translation } : { translateY: translation }] };
  });

  return (
    <PressTarget
      aria-label={TOOL_LABELS[tool]}
      aria-selected={isSelected}
      hitSlop={BUTTON_HIT_SLOP}
      onPress={() => setTool(tool)}
      style={isVertical ? styles.vertical : styles.horizontal}
    >
      <Animated.View style={[styles.art, slideStyle]}>
        <ToolArt tool={tool} inkColor={colorHex} isPointingRight={isVertical} />
      </Animated.View>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  horizontal: {
    width: BUTTON_LENGTH,
    height: TOOL_ART_LENGTH,
    alignItems: 'center',
    overflow: 'hidden',
  },
  vertical: {
    width: sizes.touchTarget,
    height: BUTTON_LENGTH,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  art: { pointerEvents: 'none' },
});
