import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { PressTarget } from '@/components/ui/PressTarget';
import { useColors } from '@/hooks/useColors';
import { radius, spacing } from '@/theme/tokens';

const HIT_SLOP = { top: 6, bottom: 6 };
/** Both tabs and the search button share one line of a small phone. */
const MAX_FONT_SCALE = 1.2;

interface LibraryTabProps {
  title: string;
  count: number;
  isSelected: boolean;
  onSelect(): void;
}

export function LibraryTab({ title, count, isSelected, onSelect }: LibraryTabProps) {
  const colors = useColors();
  return (
    <PressTarget
      role="tab"
      aria-label={`${title}, ${count}`}
      aria-selected={isSelected}
      hitSlop={HIT_SLOP}
      onPress={onSelect}
      style={[styles.tab, isSelected && { backgroundColor: colors.placeholder }]}
    >
      <AppText
        variant="button"
        color={isSelected ? 'text' : 'secondaryText'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText color="secondaryText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {count}
      </AppText>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  tab: {
    height: 36,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
  title: { flexShrink: 1 },
});
