import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/theme/tokens';

export function SectionTitle({ title, count }: { title: string; count: number }) {
  return (
    <View accessible role="heading" aria-label={`${title}, ${count}`} style={styles.title}>
      <AppText variant="section">{title}</AppText>
      <AppText color="secondaryText">{count}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  title: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
