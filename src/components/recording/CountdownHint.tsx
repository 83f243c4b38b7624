import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useColors } from '@/hooks/useColors';
import { radius, spacing } from '@/theme/tokens';

export function CountdownHint({ icon, text }: { icon: IconName; text: string }) {
  const colors = useColors();
  return (
    <View style={[styles.hint, { backgroundColor: colors.raised }]}>
      <Icon name={icon} size={18} color="secondaryText" />
      <AppText maxFontSizeMultiplier={1.2} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    maxWidth: 300,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  text: { flexShrink: 1 },
});
