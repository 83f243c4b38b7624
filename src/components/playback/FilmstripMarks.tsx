import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { clamp } from '@/domain/geometry';
import { useColors } from '@/hooks/useColors';

export const MARKS_HEIGHT = 10;
const MARK_THICKNESS = 4;
const MARK_GAP = 2;
const MARK_Y = 7;

export interface FilmstripMark {
  id: string;
  startMs: number;
  /** Exclusive. */
  endMs: number;
  isActive: boolean;
}

interface FilmstripMarksProps {
  marks: readonly FilmstripMark[];
  width: number;
  msPerPoint: number;
}

/** Two paths draw every mark, so hundreds of layers cost no more views than one. */
export function FilmstripMarks({ marks, width, msPerPoint }: FilmstripMarksProps) {
  const colors = useColors();

  function buildSegment({ startMs, endMs }: FilmstripMark): string {
    // A round cap extends past each end, and turns a mark that is too short into a dot.
    const capRadius = MARK_THICKNESS / 2;
    const maxX = width - capRadius;
    const startX = Math.min(startMs / msPerPoint + capRadius, maxX);
    const endX = clamp(endMs / msPerPoint - capRadius - MARK_GAP, startX, maxX);
    return `M${startX} ${MARK_Y}H${endX + 0.01}`;
  }

  const buildPath = (isActive: boolean) =>
    marks
      .filter(mark => mark.isActive === isActive)
      .map(buildSegment)
      .join('');

  return (
    <View aria-hidden style={styles.marks}>
      <Svg width={width} height={MARKS_HEIGHT}>
        <G strokeWidth={MARK_THICKNESS} strokeLinecap="round">
          <Path d={buildPath(false)} stroke={colors.secondaryText} opacity={0.7} />
          <Path d={buildPath(true)} stroke={colors.accent} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { pointerEvents: 'none' },
});
