import { ImageFormat } from '@shopify/react-native-skia';
import type { Stroke } from '@/domain/drawing/stroke';
import type { Size } from '@/domain/geometry';
import { drawStrokes, rasterize } from './rasterize';

/** As a fraction of the long edge. A thinner stroke would vanish at thumbnail size. */
const MIN_WIDTH = 0.03;
/** Detail beyond this is invisible at thumbnail size, and would only cost time. */
const MAX_POINT_COUNT = 40;

function simplifyStroke(stroke: Stroke): Stroke {
  const stride = Math.ceil(stroke.points.length / MAX_POINT_COUNT);
  const lastIndex = stroke.points.length - 1;
  return {
    ...stroke,
    width: Math.max(stroke.width, MIN_WIDTH),
    points: stroke.points.filter((_, index) => index % stride === 0 || index === lastIndex),
  };
}

/** Returns a data URI of the strokes on a transparent background, so that a row needs no canvas. */
export function renderInkThumbnail(
  strokes: readonly Stroke[],
  mediaSize: Size,
  outputSize: Size,
): string {
  const base64 = rasterize(
    outputSize,
    canvas => drawStrokes(canvas, strokes.map(simplifyStroke), mediaSize, outputSize),
    image => image.encodeToBase64(ImageFormat.PNG),
  );
  return `data:image/png;base64,${base64}`;
}
