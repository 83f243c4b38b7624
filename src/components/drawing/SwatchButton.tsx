import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { PressTarget, type PressTargetProps } from '@/components/ui/PressTarget';
import { useColors } from '@/hooks/useColors';
import { radius, sizes } from '@/theme/tokens';
import { Swatch } from './Swatch';

const SWATCH_SIZE = 40;

interface SwatchButtonProps extends Pick<PressTargetProps, 'onPress' | 'onLongPress' | 'style'> {
  hex: string;
  label: string;
  isSelected: boolean;
  hasRemoveBadge?: boolean;
}

export function SwatchButton({
  hex,
  label,
  isSelected,
  hasRemoveBadge,
  style,
  ...pressProps
}: SwatchButtonProps) {
  const colors = useColors();
  return (
    <PressTarget
      aria-label={label}
      aria-selected={isSelected}
      {...pressProps}
      style={[styles.button, style]}
    >
      <View>
        <Swatch hex={hex} size={SWATCH_SIZE} ringColor={isSelected ? colors.text : undefined} />
        {hasRemoveBadge && (
          <View style={[styles.badge, { backgroundColor: colors.mainAction }]}>
            <Icon name="minus" size={12} color="onMainAction" />
          </View>
        )}
      </View>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: { height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', top: 0, right: 0, padding: 2, borderRadius: radius.pill },
});
