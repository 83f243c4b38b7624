import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from '@/hooks/useColors';
import { radius, spacing } from '@/theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressTarget, type PressTargetProps } from './PressTarget';

const VARIANT_COLORS = {
  main: { background: 'mainAction', foreground: 'onMainAction' },
  secondary: { background: 'fill', foreground: 'text' },
  destructive: { background: 'fill', foreground: 'error' },
} as const;

export interface ButtonProps extends Omit<PressTargetProps, 'children'> {
  label: string;
  icon?: IconName;
  /** A screen or a dialog has at most one `main` button. */
  variant?: keyof typeof VARIANT_COLORS;
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'secondary',
  isBusy,
  disabled,
  style,
  ...pressProps
}: ButtonProps) {
  const colors = useColors();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <PressTarget
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      {...pressProps}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
    >
      {isBusy && <ActivityIndicator size="small" color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} size={19} color={foreground} />}
      <AppText variant="button" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
