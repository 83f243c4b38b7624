import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useColors } from '@/hooks/useColors';
import { radius, spacing } from '@/theme/tokens';

export function SavingIndicator() {
  const colors = useColors();
  return (
    <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
      <View accessible role="alert" style={[styles.card, { backgroundColor: colors.raised }]}>
        <ActivityIndicator color={colors.text} />
        <AppText variant="row">Saving your recording…</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
    borderRadius: radius.group,
  },
});
