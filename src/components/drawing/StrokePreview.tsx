import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';
import { isDarkColor } from '@/domain/drawing/color';
import { getLongEdge, type StrokePoint } from '@/domain/drawing/stroke';
import { useToolStore } from '@/hooks/drawing/drawingContext';
import { useColors } from '@/hooks/useColors';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { usePictureSlot } from '@/hooks/drawing/usePictureSlot';
import { drawEraserRing } from '@/services/rendering/liveInk';
import { drawStrokes } from '@/services/rendering/rasterize';
import { recordPicture } from '@/services/rendering/strokePainter';
import { radius } from '@/theme/tokens';
import { PictureCanvas } from './PictureCanvas';

const SEGMENT_COUNT = 48;

/** One wave, pressed hardest in its middle. */
const SAMPLE_POINTS: StrokePoint[] = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
  const fraction = index / SEGMENT_COUNT;
  return {
    x: 0.11 + 0.78 * fraction,
    y: 0.5 - 0.18 * Math.sin(2 * Math.PI * fraction),
    pressure: Math.sin(Math.PI * fraction),
    tilt: 0,
    t: 0,
  };
});

/** The current tool at its size on the screen. */
export function StrokePreview() {
  const colors = useColors();
  const tool = useToolStore(state => state.tool);
  const colorHex = useToolStore(state => state.colorHex);
  const widthPt = useToolStore(state => state.widthsPt[state.tool]);
  const [size, handleLayout] = useLayoutSize();
  const { picture, showPicture } = usePictureSlot();

  useEffect(() => {
    if (!size) return;
    const preview = recordPicture(canvas => {
      if (tool === 'eraser') {
        drawEraserRing(canvas, { x: size.width / 2, y: size.height / 2 }, widthPt / 2, 1);
      } else {
        const style = { tool, color: `${colorHex}FF`, width: widthPt / getLongEdge(size) };
        drawStrokes(canvas, [{ ...style, points: SAMPLE_POINTS }], size, size);
      }
    });
    scheduleOnUI(showPicture, preview);
  }, [tool, colorHex, widthPt, size, showPicture]);

  const isInkDark = tool !== 'eraser' && isDarkColor(colorHex);
  const backgroundColor = isInkDark ? colors.secondaryText : colors.surface;
  return (
    <View
      aria-hidden
      testID="stroke-preview"
      onLayout={handleLayout}
      style={[styles.preview, { backgroundColor }]}
    >
      <PictureCanvas picture={picture} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { height: 68, borderRadius: radius.card, overflow: 'hidden' },
});
