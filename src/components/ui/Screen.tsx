import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors, useIsDark } from '@/hooks/useColors';
import { spacing } from '@/theme/tokens';
import { OverlayHost } from './OverlayHost';
import { Toast } from './Toast';

interface ScreenProps {
  /** The toast's distance from the bottom inset. Null when the screen renders its own `Toast`. */
  toastOffset?: number | null;
  children: ReactNode;
}

/** The root of every route: background, status bar, overlays and toast. It applies no insets. */
export function Screen({ toastOffset = spacing.lg, children }: ScreenProps) {
  const colors = useColors();
  const isDark = useIsDark();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      {isFocused && <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />}
      <OverlayHost>{children}</OverlayHost>
      {isFocused && toastOffset !== null && (
        <Toast
          style={{ left: insets.left, right: insets.right, bottom: insets.bottom + toastOffset }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
