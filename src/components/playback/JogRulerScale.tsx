import {
  Canvas,
  Group,
  LinearGradient,
  Points,
  Rect,
  RoundedRect,
  useFont,
} from '@shopify/react-native-skia';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import labelFontSource from '@/assets/fonts/AtkinsonHyperlegibleNext-Medium.ttf';
import { getLastFrameIndex } from '@/domain/frames/frameTable';
import { JOG_TICK_SPACING } from '@/domain/frames/scrubbing';
import type { Point } from '@/domain/geometry';
import { usePlaybackStore } from '@/hooks/playback/playbackContext';
import { useColors } from '@/hooks/useColors';
import { JogRulerLabel } from './JogRulerLabel';

export const RULER_HEIGHT = 40;
const FRAMES_PER_SECTION = 10;
const SECTION_WIDTH = FRAMES_PER_SECTION * JOG_TICK_SPACING;
const TICK_CENTER_Y = 15;
const LABEL_FONT_SIZE = 10;
const LABEL_BASELINE_Y = 38;
const PLAYHEAD_SIZE = { width: 3, height: 26 };
const FADE_COLORS = ['transparent', 'black', 'black', 'transparent'];
const FADE_POSITIONS = [0, 0.25, 0.75, 1];

/** Returns both ends of each tick. Separate lines cost the GPU far less than one stroked path. */
function buildTickPoints(tickCount: number, spacing: number, length: number): Point[] {
  return Array.from({ length: tickCount }, (_, index) => index * spacing).flatMap(x => [
    { x, y: TICK_CENTER_Y - length / 2 },
    { x, y: TICK_CENTER_Y + length / 2 },
  ]);
}

interface JogRulerScaleProps {
  width: number;
  /** The fractional frame under the playhead. */
  position: DerivedValue<number>;
}

/** Draws only the sections that fit `width`, and shifts them by the position within a section. */
export function JogRulerScale({ width, position }: JogRulerScaleProps) {
  const colors = useColors();
  const font = useFont(labelFontSource, LABEL_FONT_SIZE);
  const lastFrameIndex = usePlaybackStore(state => getLastFrameIndex(state.frameTable));
  const centerX = width / 2;
  const sectionCount = Math.ceil(width / SECTION_WIDTH) + 2;

  const firstFrameIndex = useDerivedValue(() => {
    const leftPosition = position.get() - centerX / JOG_TICK_SPACING;
    return Math.floor(leftPosition / FRAMES_PER_SECTION) * FRAMES_PER_SECTION;
  });
  const transform = useDerivedValue(() => [
    { translateX: centerX + (firstFrameIndex.get() - position.get()) * JOG_TICK_SPACING },
  ]);
  const clipBounds = useDerivedValue(() => {
    const getX = (frameIndex: number) => centerX + (frameIndex - position.get()) * JOG_TICK_SPACING;
    const x = Math.max(0, getX(-0.5));
    const right = Math.min(width, getX(lastFrameIndex + 0.5));
    return { x, y: 0, width: right - x, height: RULER_HEIGHT };
  });

  return (
    <Canvas style={{ width, height: RULER_HEIGHT }}>
      <Group clip={clipBounds}>
        <Group transform={transform} style="stroke" strokeWidth={1.5}>
          <Points
            mode="lines"
            points={buildTickPoints(sectionCount * FRAMES_PER_SECTION, JOG_TICK_SPACING, 10)}
            color={colors.secondaryText}
            opacity={0.65}
          />
          <Points
            mode="lines"
            points={buildTickPoints(sectionCount, SECTION_WIDTH, 18)}
            color={colors.text}
          />
        </Group>
      </Group>
      <Group transform={transform} color={colors.secondaryText}>
        {font &&
          Array.from({ length: sectionCount }, (_, sectionIndex) => (
            <JogRulerLabel
              key={sectionIndex}
              font={font}
              firstFrameIndex={firstFrameIndex}
              frameOffset={sectionIndex * FRAMES_PER_SECTION}
              lastFrameIndex={lastFrameIndex}
              y={LABEL_BASELINE_Y}
            />
          ))}
      </Group>
      <Rect width={width} height={RULER_HEIGHT} blendMode="dstIn">
        <LinearGradient
          start={{ x: 0, y: 0 }}
          end={{ x: width, y: 0 }}
          colors={FADE_COLORS}
          positions={FADE_POSITIONS}
        />
      </Rect>
      <RoundedRect
        {...PLAYHEAD_SIZE}
        x={centerX - PLAYHEAD_SIZE.width / 2}
        y={TICK_CENTER_Y - PLAYHEAD_SIZE.height / 2}
        r={PLAYHEAD_SIZE.width / 2}
        color={colors.accent}
      />
    </Canvas>
  );
}
