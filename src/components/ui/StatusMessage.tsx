import { ScrollView, StyleSheet, View } from 'react-native';
import { useColors } from '@/hooks/useColors';
import { radius, spacing } from '@/theme/tokens';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';

interface StatusMessageProps {
  icon: IconName;
  title: string;
  message: string;
  actions?: ButtonProps[];
}

/** An empty, denied or error state that fills its parent. */
export function StatusMessage({ icon, title, message, actions = [] }: StatusMessageProps) {
  const colors = useColors();
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <View style={[styles.iconCircle, { backgroundColor: colors.fill }]}>
        <Icon name={icon} size={26} color="secondaryText" />
      </View>
      <AppText role="heading" variant="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText color="secondaryText" style={styles.text}>
        {message}
      </AppText>
      <View style={styles.actions}>
        {actions.map(action => (
          <Button key={action.label} {...action} />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  iconCircle: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radius.pill,
  },
  text: { maxWidth: 340, textAlign: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.md,
  },
});
