import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { motion } from '@/theme/tokens';

const DISABLED_OPACITY = 0.35;
const PRESSED_OPACITY = 0.7;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface PressTargetProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The pressable behind every button. It shrinks and dims while pressed. */
export function PressTarget({ style, onPressIn, onPressOut, ...pressableProps }: PressTargetProps) {
  const pressProgress = useSharedValue(0);
  const restingOpacity = pressableProps.disabled ? DISABLED_OPACITY : 1;
  const pressStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity * (1 - (1 - PRESSED_OPACITY) * pressProgress.get()),
    transform: [{ scale: 1 - (1 - motion.pressScale) * pressProgress.get() }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={event => {
        pressProgress.set(withSpring(1, motion.pressSpring));
        onPressIn?.(event);
      }}
      onPressOut={event => {
        pressProgress.set(withSpring(0, motion.pressSpring));
        onPressOut?.(event);
      }}
      style={[style, pressStyle]}
    />
  );
}
