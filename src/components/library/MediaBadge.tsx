import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useColors } from '@/hooks/useColors';
import { fonts, radius, spacing } from '@/theme/tokens';

interface MediaBadgeProps {
  label: string;
  icon?: IconName;
  style: StyleProp<ViewStyle>;
}

/** A label over a thumbnail. `style` sets its corner. */
export function MediaBadge({ label, icon, style }: MediaBadgeProps) {
  return (
    <View style={[styles.badge, { backgroundColor: useColors().mediaBadge }, style]}>
      {icon && <Icon name={icon} size={11} color="onMedia" />}
      <AppText color="onMedia" maxFontSizeMultiplier={1.3} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    margin: 6,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.thumbnail,
  },
  label: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 16 },
});
