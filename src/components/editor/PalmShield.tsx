import { StyleSheet } from 'react-native';
import {
  GestureDetector,
  GestureStateManager,
  useManualGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

/**
 * Takes every new touch while a stylus is down, so that the hand holding it presses no control.
 * It waits outside the window otherwise, which needs no render at the start of a stroke.
 */
export function PalmShield({ isStylusDown }: { isStylusDown: SharedValue<boolean> }) {
  const { height } = useSafeAreaFrame();
  // On Android, Gesture Handler looks through a transparent view that has no gesture. This one
  // fails at once, because an activation would cancel the stroke.
  const absorbGesture = useManualGesture({
    onTouchesDown: event => {
      'worklet';
      GestureStateManager.fail(event.handlerTag);
    },
  });
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: isStylusDown.get() ? 0 : -height }],
  }));
  return (
    <GestureDetector gesture={absorbGesture}>
      <Animated.View
        collapsable={false}

        style={[StyleSheet.absoluteFill, positionStyle]}
      />
    </GestureDetector>
  );
}
