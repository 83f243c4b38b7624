import { PaintStyle, Skia, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';
import type { StrokePoint, StrokeStyle } from '@/domain/drawing/stroke';
import { appendOutline } from '@/domain/drawing/strokeOutline';
import type { Point, Size } from '@/domain/geometry';
import { createStrokePainter, recordPicture } from './strokePainter';

const ERASER_RING_WIDTH_PT = 1.5;

/** What the stored strokes do not include yet. It lives on the UI thread. */
export interface LiveInk {
  /** Appends to the outline, unless `firstChangedIndex` is 0, which starts a new one. */
  showPoints(style: StrokeStyle, points: readonly StrokePoint[], firstChangedIndex: number): void;
  showEraser(center: Point, radius: number, scale: number): void;
  clearGesture(): void;
  /** Keeps showing the finished stroke, until `releaseStroke`. */
  retainStroke(): void;
  /** Drops the oldest retained stroke. */
  releaseStroke(): void;
  dispose(): void;
}

/** A light ring on a dark one shows on any picture. `scale` is points for each canvas unit. */
export function drawEraserRing(
  canvas: SkCanvas,
  center: Point,
  radius: number,
  scale: number,
): void {
  'worklet';
  const lineWidth = ERASER_RING_WIDTH_PT / scale;
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(2 * lineWidth);
  paint.setColor(Skia.Color('#00000080'));
  canvas.drawCircle(center.x, center.y, radius, paint);
  paint.setStrokeWidth(lineWidth);
  paint.setColor(Skia.Color('#FFFFFF'));
  canvas.drawCircle(center.x, center.y, radius, paint);
  paint.dispose();
}

/** `showPicture` takes ownership of each picture. */
export function createLiveInk(mediaSize: Size, showPicture: (picture: SkPicture) => void): LiveInk {
  'worklet';
  const painter = createStrokePainter(mediaSize);
  const outline = Skia.PathBuilder.Make();
  const retainedPictures: SkPicture[] = [];
  let drawGesture: ((canvas: SkCanvas) => void) | null = null;

  function redraw(): void {
    showPicture(
      recordPicture(canvas => {
        retainedPictures.forEach(picture => canvas.drawPicture(picture));
        drawGesture?.(canvas);
      }),
    );
  }

  return {
    showPoints(style, points, firstChangedIndex) {
      if (firstChangedIndex === 0) outline.reset();
      for (let index = firstChangedIndex; index < points.length; index += 1) {
        appendOutline(outline, style, points, index, mediaSize);
      }
      drawGesture = canvas => painter.drawOutline(canvas, style, outline);
      redraw();
    },
    showEraser(center, radius, scale) {
      drawGesture = canvas => drawEraserRing(canvas, center, radius, scale);
      redraw();
    },
    clearGesture() {
      drawGesture = null;
      redraw();
    },
    retainStroke() {
      retainedPictures.push(recordPicture(canvas => drawGesture?.(canvas)));
      drawGesture = null;
    },
    releaseStroke() {
      retainedPictures.shift()?.dispose();
      redraw();
    },
    dispose() {
      retainedPictures.splice(0).forEach(picture => picture.dispose());
      outline.dispose();
      painter.dispose();
    },
  };
}
