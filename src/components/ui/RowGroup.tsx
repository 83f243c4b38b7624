import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '@/theme/tokens';
import { AppText } from './AppText';

export function RowGroup({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <View>
      {title !== undefined && (
        <AppText role="heading" variant="label" style={styles.title}>
          {title}
        </AppText>
      )}
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  rows: { gap: 2, borderRadius: radius.group, overflow: 'hidden' },
});
