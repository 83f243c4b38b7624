import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import { Rect } from 'react-native-svg';
import { clamp } from '@/domain/geometry';
import { useColors } from '@/hooks/useColors';

const AnimatedRect = Animated.createAnimatedComponent(Rect);

interface LevelBarProps {
  bounds: { x: number; y: number; width: number; height: number };
  index: number;
  /** The bar at `index` lights as this goes from `index` to `index + 1`. */
  litBarCount: SharedValue<number>;
}

export function LevelBar({ bounds, index, litBarCount }: LevelBarProps) {
  const colors = useColors();
  const litProps = useAnimatedProps(() => ({ opacity: clamp(litBarCount.get() - index, 0, 1) }));
  const cornerRadius = bounds.width / 2;
  return (
    <>
      <Rect {...bounds} rx={cornerRadius} fill={colors.fillStrong} />
      <AnimatedRect {...bounds} rx={cornerRadius} fill={colors.level} animatedProps={litProps} />
    </>
  );
}
