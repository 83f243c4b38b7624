import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import type { Tool } from '@/domain/drawing/tools';

const TOOL_ART_WIDTH = 24;
export const TOOL_ART_LENGTH = 56;

const MATERIALS = {
  steel: '#EDEDEF',
  slit: '#1C1C1F',
  barrel: '#74747C',
  barrelShade: '#5A5A62',
  wood: '#E3C08D',
  rubber: '#FF9BA3',
};

/** Each tool points up, and shows the ink's colour. */
const SHAPES: Record<Tool, (inkColor: string) => ReactNode> = {
  fountain: inkColor => (
    <>
      <Path
        d="M12 0C13.5 6 16.5 11 19 15.5L16 25H8L5 15.5C7.5 11 10.5 6 12 0Z"
        fill={MATERIALS.steel}
      />
      <Path d="M12 3V15" stroke={MATERIALS.slit} strokeWidth={1} />
      <Circle cx={12} cy={16} r={1.7} fill={MATERIALS.slit} />
      <Rect x={5} y={26} width={14} height={32} rx={1.5} fill={MATERIALS.steel} />
      <Rect x={5} y={27} width={14} height={4} fill={inkColor} />
    </>
  ),
  marker: inkColor => (
    <>
      <Path d="M8 6.5L16 2V13H8Z" fill={inkColor} />
      <Path d="M7 13H17L21 24V56H3V24Z" fill={MATERIALS.barrel} />
      <Rect x={3} y={26} width={18} height={4} fill={inkColor} />
    </>
  ),
  pencil: inkColor => (
    <>
      <Path d="M12 1L19 25H5Z" fill={MATERIALS.wood} />
      <Path d="M12 1L14.6 10H9.4Z" fill={inkColor} />
      <Rect x={5} y={25} width={14} height={31} fill={MATERIALS.barrel} />
      <Path d="M9.5 25V56M14.5 25V56" stroke={MATERIALS.barrelShade} strokeWidth={1} />
    </>
  ),
  eraser: () => (
    <>
      <Path d="M3 11Q3 6 8 6H16Q21 6 21 11V21H3Z" fill={MATERIALS.rubber} />
      <Rect x={3} y={21} width={18} height={35} fill={MATERIALS.barrel} />
    </>
  ),
};

interface ToolArtProps {
  tool: Tool;
  inkColor: string;
  isPointingRight: boolean;
}

export function ToolArt({ tool, inkColor, isPointingRight }: ToolArtProps) {
  return (
    <Svg
      width={isPointingRight ? TOOL_ART_LENGTH : TOOL_ART_WIDTH}
      height={isPointingRight ? TOOL_ART_WIDTH : TOOL_ART_LENGTH}
    >
      <G transform={isPointingRight ? `translate(${TOOL_ART_LENGTH} 0) rotate(90)` : undefined}>
        {SHAPES[tool](inkColor)}
      </G>
    </Svg>
  );
}
