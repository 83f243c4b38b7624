import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withSpring,
  type DerivedValue,
} from 'react-native-reanimated';
import { useColors } from '@/hooks/useColors';
import { motion } from '@/theme/tokens';

const WIDTH = 7;
const OVERHANG = 5;
const DRAG_SCALE = 1.18;

interface FilmstripPlayheadProps {
  x: DerivedValue<number>;
  /** The height of the pictures. */
  height: number;
  isDragging: DerivedValue<boolean>;
}

export function FilmstripPlayhead({ x, height, isDragging }: FilmstripPlayheadProps) {
  const colors = useColors();
  const scale = useDerivedValue(() =>
    withSpring(isDragging.get() ? DRAG_SCALE : 1, motion.pressSpring),
  );
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { scale: scale.get() }],
  }));

  return (
    <Animated.View
      testID="filmstrip-playhead"
      style={[
        styles.playhead,
        {
          height: height + 2 * OVERHANG,
          backgroundColor: colors.mainAction,
          borderColor: colors.background,
        },
        positionStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  playhead: {
    position: 'absolute',
    top: -OVERHANG,
    left: -WIDTH / 2,
    width: WIDTH,
    borderWidth: 1.5,
    borderRadius: WIDTH / 2,
    pointerEvents: 'none',
  },
});
