import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useColors, useIsDark } from '@/hooks/useColors';
import { fonts, radius, sizes, spacing } from '@/theme/tokens';
import { AppText } from './AppText';

export interface TextFieldProps extends TextInputProps {
  label: string;
  errorMessage?: string | null;
}

export function TextField({ label, errorMessage, ...inputProps }: TextFieldProps) {
  const colors = useColors();
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="caption" color="secondaryText">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        disableFullscreenUI
        keyboardAppearance={useIsDark() ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.secondaryText}
        {...inputProps}
        style={[styles.input, { backgroundColor: colors.fill, color: colors.text }]}
      />
      {!!errorMessage && (
        <AppText role="alert" aria-live="polite" variant="caption" color="error">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  input: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
    fontFamily: fonts.medium,
    fontSize: 17,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
