import { useId, useLayoutEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useBackListener } from '@/hooks/useBackListener';
import { useColors } from '@/hooks/useColors';
import { useOverlayStore } from './OverlayHost';

interface OverlayProps {
  /** False while the exit animation plays. */
  isOpen: boolean;
  progress: SharedValue<number>;
  onBack(): void;
  onScrimPress?(): void;
  children: ReactNode;
}

/** Renders a scrim and `children` in the screen's `OverlayHost`, and so with the host's contexts. */
export function Overlay({ isOpen, progress, onBack, onScrimPress, children }: OverlayProps) {
  const id = useId();
  const store = useOverlayStore();
  const colors = useColors();
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  useBackListener(isOpen, onBack);

  // Not collapsable, or closing would move every native child to a new parent mid-animation.
  const node = (
    <View
      collapsable={false}
      aria-hidden={!isOpen}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
      >
        <Pressable aria-hidden accessible={false} onPress={onScrimPress} style={styles.scrim} />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );

  useLayoutEffect(() => {
    store.setState(overlays => new Map(overlays).set(id, { node, isModal: isOpen }), true);
  });
  useLayoutEffect(
    () => () =>
      store.setState(overlays => new Map([...overlays].filter(([key]) => key !== id)), true),
    [store, id],
  );
  return null;
}

const styles = StyleSheet.create({
  closing: { pointerEvents: 'none' },
  scrim: { flex: 1 },
  content: { flex: 1, pointerEvents: 'box-none' },
});
