import { Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';
import type { Stroke } from '@/domain/drawing/stroke';
import { getViewTransform, NO_ZOOM } from '@/domain/drawing/viewTransform';
import type { Size } from '@/domain/geometry';
import { createStrokePainter } from './strokePainter';

/** Runs `draw` in a coordinate space of `contentSize` that covers `outputSize`, centred. */
export function drawCovering(
  canvas: SkCanvas,
  contentSize: Size,
  outputSize: Size,
  draw: () => void,
): void {
  const { x, y, scale } = getViewTransform(contentSize, outputSize, NO_ZOOM);
  canvas.save();
  canvas.translate(x, y);
  canvas.scale(scale, scale);
  draw();
  canvas.restore();
}

export function drawStrokes(
  canvas: SkCanvas,
  strokes: readonly Stroke[],
  mediaSize: Size,
  outputSize: Size,
): void {
  const painter = createStrokePainter(mediaSize);
  drawCovering(canvas, mediaSize, outputSize, () =>
    strokes.forEach(stroke => painter.drawStroke(canvas, stroke)),
  );
  painter.dispose();
}

/** Draws on a transparent CPU surface, and returns what `encode` makes of the result. */
export function rasterize<Result>(
  size: Size,
  draw: (canvas: SkCanvas) => void,
  encode: (image: SkImage) => Result,
): Result {
  const surface = Skia.Surface.Make(size.width, size.height);
  if (!surface) throw new Error(`Cannot allocate a ${size.width}x${size.height} surface`);
  let image: SkImage | undefined;
  try {
    draw(surface.getCanvas());
    surface.flush();
    image = surface.makeImageSnapshot();
    return encode(image);
  } finally {
    image?.dispose();
    surface.dispose();
  }
}
