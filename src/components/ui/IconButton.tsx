import { StyleSheet } from 'react-native';
import type { Colors } from '@/theme/colors';
import { sizes } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { PressTarget, type PressTargetProps } from './PressTarget';

export interface IconButtonProps extends PressTargetProps {
  label: string;
  /** Omit it to draw `children` instead. */
  icon?: IconName;
  color?: keyof Colors;
}

export function IconButton({
  label,
  icon,
  color,
  style,
  children,
  ...pressProps
}: IconButtonProps) {
  return (
    <PressTarget aria-label={label} {...pressProps} style={[styles.button, style]}>
      {icon ? <Icon name={icon} color={color} /> : children}
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
