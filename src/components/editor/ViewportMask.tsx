import { StyleSheet, View } from 'react-native';
import type { Rect } from '@/domain/geometry';
import { useColors } from '@/hooks/useColors';

/** Covers everything around the viewport: Android's video surface ignores `overflow: hidden`. */
export function ViewportMask({ viewport: { x, y, width, height } }: { viewport: Rect }) {
  const { background } = useColors();
  const sides = [
    { top: 0, left: 0, right: 0, height: y },
    { top: y + height, left: 0, right: 0, bottom: 0 },
    { top: y, left: 0, width: x, height },
    { top: y, left: x + width, right: 0, height },
  ];
  return sides.map((side, index) => (
    <View key={index} style={[styles.side, side, { backgroundColor: background }]} />
  ));
}

const styles = StyleSheet.create({
  side: { position: 'absolute', pointerEvents: 'none' },
});
