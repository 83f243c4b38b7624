import {
  Skia,
  type SkCanvas,
  type SkPaint,
  type SkPathBuilder,
  type SkPicture,
} from '@shopify/react-native-skia';
import { getLongEdge, type Stroke, type StrokeStyle } from '@/domain/drawing/stroke';
import { appendOutline } from '@/domain/drawing/strokeOutline';
import type { Size } from '@/domain/geometry';

const MARKER_ALPHA = 0.5;
/** The grain is fixed to the media, like that of paper, so it looks the same at every size. */
const GRAIN_CYCLES_PER_LONG_EDGE = 420;
const GRAIN_CONTRAST = 3.5;
const GRAIN_MEAN_ALPHA = 0.8;

function applyGrain(paint: SkPaint, mediaSize: Size): void {
  'worklet';
  const [red, green, blue] = paint.getColor();
  const frequency = GRAIN_CYCLES_PER_LONG_EDGE / getLongEdge(mediaSize);
  const noise = Skia.Shader.MakeFractalNoise(frequency, frequency, 2, 0, 0, 0);
  // Keeps the stroke's colour, and takes its opacity from the noise, whose mean is 0.5.
  // prettier-ignore
  const tint = Skia.ColorFilter.MakeMatrix([
    0, 0, 0, 0, red,
    0, 0, 0, 0, green,
    0, 0, 0, 0, blue,
    0, 0, 0, GRAIN_CONTRAST, GRAIN_MEAN_ALPHA - GRAIN_CONTRAST / 2,
  ]);
  paint.setShader(noise);
  paint.setColorFilter(tint);
  noise.dispose();
  tint.dispose();
}

function createPaint(style: StrokeStyle, mediaSize: Size): SkPaint {
  'worklet';
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(style.color));
  if (style.tool === 'marker') paint.setAlphaf(paint.getAlphaf() * MARKER_ALPHA);
  if (style.tool === 'pencil') applyGrain(paint, mediaSize);
  return paint;
}

/** The caller disposes of the picture. */
export function recordPicture(draw: (canvas: SkCanvas) => void): SkPicture {
  'worklet';
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording());
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

/** Draws in media pixels. One fill covers a whole stroke, so it never darkens where it crosses. */
export interface StrokePainter {
  drawOutline(canvas: SkCanvas, style: StrokeStyle, outline: SkPathBuilder): void;
  drawStroke(canvas: SkCanvas, stroke: Stroke): void;
  dispose(): void;
}

export function createStrokePainter(mediaSize: Size): StrokePainter {
  'worklet';
  const paints = new Map<string, SkPaint>();

  function drawOutline(canvas: SkCanvas, style: StrokeStyle, outline: SkPathBuilder): void {
    const key = style.tool + style.color;
    const paint = paints.get(key) ?? createPaint(style, mediaSize);
    paints.set(key, paint);
    const path = outline.build();
    canvas.drawPath(path, paint);
    path.dispose();
  }

  return {
    drawOutline,
    drawStroke(canvas, stroke) {
      const outline = Skia.PathBuilder.Make();
      for (let index = 0; index < stroke.points.length; index += 1) {
        appendOutline(outline, stroke, stroke.points, index, mediaSize);
      }
      drawOutline(canvas, stroke, outline);
      outline.dispose();
    },
    dispose() {
      paints.forEach(paint => paint.dispose());
      paints.clear();
    },
  };
}
