import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Rect } from '@/domain/geometry';

export function getRectStyle({ x, y, width, height }: Rect): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}

interface RegionProps {
  rect: Rect;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One rectangle of the Editor's layout. It clips, so its content cannot reach the viewport. */
export function Region({ rect, style, children }: RegionProps) {
  return <View style={[getRectStyle(rect), styles.region, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  region: { overflow: 'hidden', pointerEvents: 'box-none' },
});
