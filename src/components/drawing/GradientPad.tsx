import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { clamp, type Point } from '@/domain/geometry';
import { useColors } from '@/hooks/useColors';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { radius } from '@/theme/tokens';

const THUMB_SIZE = 28;
const ACCESSIBILITY_STEP = 0.05;

interface GradientPadProps extends Pick<ViewProps, 'aria-label' | 'aria-valuetext'> {
  height: number;
  /** The gradient is drawn this much shorter at the top and the bottom than the touch area. */
  inset?: number;
  /** Fractions of the pad's size, as in `onChange`. */
  position: Point;
  thumbColor: string;
  onChange(position: Point): void;
  /** SVG content that fills the pad. */
  children: ReactNode;
}

/** A gradient with a thumb that follows the pointer. A screen reader moves it horizontally. */
export function GradientPad({
  height,
  inset = 0,
  position,
  thumbColor,
  onChange,
  children,
  ...accessibilityProps
}: GradientPadProps) {
  const colors = useColors();
  const [size, handleLayout] = useLayoutSize();
  const moveThumb = (x: number, y: number) => onChange({ x: clamp(x, 0, 1), y: clamp(y, 0, 1) });

  function handlePointer({ x, y }: Point): void {
    if (size) moveThumb(x / size.width, y / size.height);
  }
  const gesture = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onBegin: handlePointer,
    onUpdate: handlePointer,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        {...accessibilityProps}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) => {
          const direction = actionName === 'increment' ? 1 : -1;
          moveThumb(position.x + direction * ACCESSIBILITY_STEP, position.y);
        }}
        collapsable={false}
        onLayout={handleLayout}
        style={[styles.pad, { height }]}
      >
        <View style={[styles.gradient, { marginVertical: inset }]}>
          <Svg width="100%" height="100%">
            {children}
          </Svg>
        </View>
        <View
          style={[
            styles.thumb,
            { left: `${position.x * 100}%`, top: `${position.y * 100}%` },
            { backgroundColor: thumbColor, borderColor: colors.onMedia },
          ]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pad: { pointerEvents: 'box-only' },
  gradient: { flex: 1, borderRadius: radius.card, overflow: 'hidden' },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    margin: -THUMB_SIZE / 2,
    borderWidth: 3,
    borderRadius: radius.pill,
    boxShadow: '0 0 0 1px rgba(0, 0, 0, 0.35)',
  },
});
