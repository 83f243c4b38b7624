import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { AppText } from '@/components/ui/AppText';
import { motion } from '@/theme/tokens';

const VISIBLE_DURATION_MS = 3000;

export function CleanFeedHint({ hasTimeline }: { hasTimeline: boolean }) {
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    // Reduce Motion would skip the delay of `withDelay`, and the hint with it.
    const timer = setTimeout(
      () => opacity.set(withTiming(0, { duration: motion.fadeOutMs })),
      VISIBLE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [opacity]);

  return (
    <Animated.View style={[styles.hint, fadeStyle]}>
      <AppText variant="caption" color="secondaryText" style={styles.text}>
        {hasTimeline
          ? 'Drag here to scrub · Tap to play or pause'
          : 'Only the picture and your voice are recorded'}
        {'\nDouble-tap with two fingers to stop'}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  hint: { pointerEvents: 'none' },
  text: { textAlign: 'center' },
});
