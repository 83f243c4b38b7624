import {
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';
import type { FileSystem } from '@/device/FileSystem';
import type { Stroke } from '@/domain/drawing/stroke';
import type { Size } from '@/domain/geometry';
import { darkColors } from '@/theme/colors';
import { drawCovering, drawStrokes, rasterize } from './rendering/rasterize';
import type { ServiceContext } from './serviceContext';

const JPEG_QUALITY = 92;

export interface AnnotatedImageOptions {
  /** The absolute path of a JPEG or PNG. Null leaves the background black. */
  backgroundPath: string | null;
  mediaSize: Size;
  strokes: readonly Stroke[];
  /** In whole pixels. The background and the stroke space each cover it. */
  outputSize: Size;
}

async function loadImage(fileSystem: FileSystem, path: string): Promise<SkImage> {
  const bytes = await fileSystem.readBytes(path, 0, await fileSystem.getSizeBytes(path));
  const data = Skia.Data.fromBytes(bytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) throw new Error(`Cannot decode the image at backgroundPath ${path}`);
  return image;
}

function drawBackground(canvas: SkCanvas, image: SkImage, outputSize: Size): void {
  drawCovering(canvas, { width: image.width(), height: image.height() }, outputSize, () =>
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear),
  );
}

/** Returns JPEG bytes. */
export async function renderAnnotatedImage(
  { device }: ServiceContext,
  { backgroundPath, mediaSize, strokes, outputSize }: AnnotatedImageOptions,
): Promise<Uint8Array> {
  const background =
    backgroundPath === null ? null : await loadImage(device.fileSystem, backgroundPath);
  try {
    return rasterize(
      outputSize,
      canvas => {
        canvas.clear(Skia.Color(background ? darkColors.imageBacking : darkColors.mediaBackground));
        if (background) drawBackground(canvas, background, outputSize);
        drawStrokes(canvas, strokes, mediaSize, outputSize);
      },
      image => image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY),
    );
  } finally {
    background?.dispose();
  }
}
