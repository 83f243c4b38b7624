import { Text, type SkFont } from '@shopify/react-native-skia';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { JOG_TICK_SPACING } from '@/domain/frames/scrubbing';

interface JogRulerLabelProps {
  font: SkFont;
  /** The frame at x = 0 of the enclosing group. */
  firstFrameIndex: DerivedValue<number>;
  frameOffset: number;
  lastFrameIndex: number;
  y: number;
}

/** The number centred under one tick. It is empty outside the clip. */
export function JogRulerLabel({
  font,
  firstFrameIndex,
  frameOffset,
  lastFrameIndex,
  y,
}: JogRulerLabelProps) {
  const text = useDerivedValue(() => {
    const frameIndex = firstFrameIndex.get() + frameOffset;
    return frameIndex >= 0 && frameIndex <= lastFrameIndex ? String(frameIndex) : ' ';
  });
  const x = useDerivedValue(() => {
    const glyphWidths = font.getGlyphWidths(font.getGlyphIDs(text.get()));
    return frameOffset * JOG_TICK_SPACING - glyphWidths.reduce((sum, width) => sum + width, 0) / 2;
  });
  return <Text font={font} text={text} x={x} y={y} />;
}
