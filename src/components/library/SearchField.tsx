import { StyleSheet, TextInput, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { useColors, useIsDark } from '@/hooks/useColors';
import { fonts, radius, spacing } from '@/theme/tokens';

interface SearchFieldProps {
  query: string;
  onChange(query: string): void;
}

export function SearchField({ query, onChange }: SearchFieldProps) {
  const colors = useColors();
  return (
    <View style={[styles.field, { backgroundColor: colors.fill }]}>
      <Icon name="search" size={18} color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label="Search by name"
        placeholder="Search by name"
        placeholderTextColor={colors.secondaryText}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        disableFullscreenUI
        returnKeyType="search"
        keyboardAppearance={useIsDark() ? 'dark' : 'light'}
        maxFontSizeMultiplier={1.5}
        value={query}
        onChangeText={onChange}
        style={[styles.input, { color: colors.text }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
  input: {
    flex: 1,
    minHeight: 44,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
