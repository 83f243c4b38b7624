import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '@/theme/tokens';

/** A screen's scrolling body: centred at a readable width, and ending above the bottom inset. */
export function ScrollColumn({
  gap = spacing.lg,
  children,
}: {
  gap?: number;
  children: ReactNode;
}) {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xl;
  return (
    <ScrollView contentContainerStyle={[styles.column, { gap, paddingBottom }]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.gutter,
  },
});
