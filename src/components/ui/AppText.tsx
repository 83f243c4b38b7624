import { createContext, useContext } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useColors } from '@/hooks/useColors';
import type { Colors } from '@/theme/colors';
import { typography } from '@/theme/tokens';

/** The largest system font scale that text below the provider follows. */
export const MaxFontScaleContext = createContext(2);

export interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: keyof Colors;
  /** Gives digits equal widths, for times and counts that change. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isTabular,
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={useContext(MaxFontScaleContext)}
      {...textProps}
      style={[typography[variant], { color: colors[color] }, isTabular && styles.tabular, style]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
