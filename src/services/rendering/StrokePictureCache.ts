import type { SkPicture } from '@shopify/react-native-skia';
import type { Stroke } from '@/domain/drawing/stroke';
import type { Size } from '@/domain/geometry';
import { createStrokePainter, recordPicture, type StrokePainter } from './strokePainter';

/** Beyond the visible strokes. It keeps scrubbing between nearby layers, and Undo, fast. */
const MAX_HIDDEN_STROKE_COUNT = 500;

/** Builds the outline of each stroke once, so that an edit only joins existing pictures. */
export class StrokePictureCache {
  /** The least recently drawn first. */
  private readonly pictures = new Map<Stroke, SkPicture>();
  private readonly painter: StrokePainter;

  constructor(mediaSize: Size) {
    this.painter = createStrokePainter(mediaSize);
  }

  /** The caller disposes of the picture, which stays valid after this cache is disposed of. */
  recordStrokes(strokes: readonly Stroke[]): SkPicture {
    const picture = recordPicture(canvas =>
      strokes.forEach(stroke => canvas.drawPicture(this.getPicture(stroke))),
    );
    this.evictPictures(strokes.length + MAX_HIDDEN_STROKE_COUNT);
    return picture;
  }

  dispose(): void {
    this.evictPictures(0);
    this.painter.dispose();
  }

  private getPicture(stroke: Stroke): SkPicture {
    const picture =
      this.pictures.get(stroke) ?? recordPicture(canvas => this.painter.drawStroke(canvas, stroke));
    this.pictures.delete(stroke);
    this.pictures.set(stroke, picture);
    return picture;
  }

  private evictPictures(maxCount: number): void {
    for (const [stroke, picture] of this.pictures) {
      if (this.pictures.size <= maxCount) return;
      picture.dispose();
      this.pictures.delete(stroke);
    }
  }
}
