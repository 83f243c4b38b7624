import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useWindowClass } from '@/hooks/useWindowClass';
import { spacing } from '@/theme/tokens';
import { Logo } from './Logo';

/** `children` are the trailing buttons. */
export function LibraryHeader({ children }: { children?: ReactNode }) {
  const isShort = useWindowClass() === 'phoneLandscape';
  return (
    <View style={[styles.header, isShort && styles.shortHeader]}>
      <Logo size={32} />
      <AppText
        role="heading"
        variant="title"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        Chalkover
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: 68,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
  },
  shortHeader: { height: 52 },
  title: { flex: 1, marginLeft: 10 },
});
