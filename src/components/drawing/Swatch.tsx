import Svg, { Circle } from 'react-native-svg';
import { useColors } from '@/hooks/useColors';

const RING_WIDTH = 2;
const RING_GAP = 3;

interface SwatchProps {
  hex: string;
  /** Includes the room for the ring. */
  size: number;
  ringColor?: string;
}

/** A faint outline keeps a colour visible on a background of the same colour. */
export function Swatch({ hex, size, ringColor }: SwatchProps) {
  const colors = useColors();
  const center = size / 2;
  const radius = center - RING_WIDTH - RING_GAP;
  return (
    <Svg width={size} height={size} pointerEvents="none">
      <Circle cx={center} cy={center} r={radius} fill={hex} />
      <Circle cx={center} cy={center} r={radius - 0.5} fill="none" stroke={colors.fillStrong} />
      {ringColor !== undefined && (
        <Circle
          cx={center}
          cy={center}
          r={center - RING_WIDTH / 2}
          fill="none"
          stroke={ringColor}
          strokeWidth={RING_WIDTH}
        />
      )}
    </Svg>
  );
}
