import Svg, { Path, Rect } from 'react-native-svg';
import { darkColors } from '@/theme/colors';

export function Logo({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 40 40">
      <Rect width={40} height={40} rx={10} fill={darkColors.raised} />
      <Path
        d="M28.5 11.5 A12 12 0 1 0 28.5 28.5"
        fill="none"
        stroke={darkColors.accent}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
      <Path
        d="M16.5 14.5 L26 20 L16.5 25.5 Z"
        fill={darkColors.onMedia}
        stroke={darkColors.onMedia}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
