import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { useColors } from '@/hooks/useColors';
import { motion, radius } from '@/theme/tokens';

/** A ring around a red disc, which shrinks to a square for Stop. */
export function RecordGlyph({ size, isStop }: { size: number; isStop: boolean }) {
  const colors = useColors();
  const discSize = size * 0.75;
  const shapeStyle = useAnimatedStyle(() => ({
    borderRadius: withSpring(discSize * (isStop ? 0.2 : 0.5), motion.moveSpring),
    transform: [{ scale: withSpring(isStop ? 0.54 : 1, motion.moveSpring) }],
  }));

  return (
    <View style={[styles.ring, { width: size, height: size, borderColor: colors.mainAction }]}>
      <Animated.View
        style={[{ width: discSize, height: discSize, backgroundColor: colors.record }, shapeStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2.5,
    borderRadius: radius.pill,
  },
});
