import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useToastStore } from '@/hooks/appContexts';
import { useColors } from '@/hooks/useColors';
import { motion, radius, spacing } from '@/theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Shows the current toast, centred in an absolute area that `style` positions. Touches pass through. */
export function Toast({ style }: { style: StyleProp<ViewStyle> }) {
  const colors = useColors();
  const toast = useToastStore(state => state.toast);

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  if (!toast) return null;
  const isError = toast.tone === 'error';
  return (
    <View style={[styles.area, style]}>
      <Animated.View
        testID="toast"
        entering={FadeIn.duration(motion.fadeInMs)}
        style={[styles.toast, { backgroundColor: colors.placeholder }]}
      >
        <Icon
          name={isError ? 'alert-circle' : 'info'}
          size={18}
          color={isError ? 'error' : 'text'}
        />
        <AppText variant="label" style={styles.message}>
          {toast.message}
        </AppText>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  toast: {
    minHeight: 48,
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  message: { flexShrink: 1 },
});
