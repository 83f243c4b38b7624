import { Feather, type FeatherIconName } from '@react-native-vector-icons/feather/static';
import { useColors } from '@/hooks/useColors';
import type { Colors } from '@/theme/colors';
import { sizes } from '@/theme/tokens';

export type IconName = FeatherIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof Colors;
}

/** Decorative: the control that holds it carries the accessible name. */
export function Icon({ name, size = sizes.icon, color = 'text' }: IconProps) {
  return <Feather aria-hidden name={name} size={size} color={useColors()[color]} />;
}
