import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { darkColors } from '@/theme/colors';

const WIDTH = 220;
const HEIGHT = 136;
const LINE_COLOR = '#333338';

/** A tactics board. It is dark in both themes, because the yellow arrow would vanish on white. */
export function PitchIllustration() {
  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <Rect width={WIDTH} height={HEIGHT} rx={16} fill={darkColors.surface} />
      <G fill="none" stroke={LINE_COLOR} strokeWidth={1.5}>
        <Path d="M110 0 V136 M0 38 H32 V98 H0 M220 38 H188 V98 H220" />
        <Circle cx={110} cy={68} r={22} />
      </G>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Circle cx={56} cy={102} r={9} stroke={darkColors.text} strokeWidth={3.5} />
        <Path d="M140 86 L154 100 M154 86 L140 100" stroke={darkColors.text} strokeWidth={3.5} />
        <Path
          d="M70 94 C88 56 124 34 171 36 M158 25 L172 36 L157 46"
          stroke={darkColors.accent}
          strokeWidth={4.5}
        />
      </G>
    </Svg>
  );
}
