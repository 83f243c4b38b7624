import type { DecodeOutput } from '@/device/MediaDecoder';
import type { Stroke } from '@/domain/drawing/stroke';
import { fitRect, limitSize, type Size } from '@/domain/geometry';
import { createCachePath } from '@/storage/storedPaths';
import type { ProjectMedia } from './openProject';
import { renderAnnotatedImage } from './renderAnnotatedImage';
import type { ServiceContext } from './serviceContext';

/** What the viewport shows at one moment, without zoom or PIP. */
export interface Scene {
  media: ProjectMedia;
  frameIndex: number;
  strokes: Stroke[];
  viewportSize: Size;
  captureCameraStill(output: DecodeOutput): Promise<Size>;
}

function getOutputSize({ media, viewportSize }: Scene, maxEdgePx: number): Size {
  const sourceSize =
    media.mode === 'live' ? fitRect(viewportSize, { x: 0, y: 0, ...media.size }) : media.size;
  return limitSize(sourceSize, maxEdgePx);
}

/** Returns the path of the picture under the strokes, which is `output.outputPath` or the image itself. */
async function prepareBackground(
  { device }: ServiceContext,
  { media, frameIndex, captureCameraStill }: Scene,
  output: DecodeOutput,
): Promise<string | null> {
  switch (media.mode) {
    case 'video':
      await device.mediaDecoder.extractFrame(
        media.path,
        media.frameTable.frameTimesUs[frameIndex],
        output,
      );
      return output.outputPath;
    case 'image':
      if (Math.max(media.size.width, media.size.height) <= output.maxEdgePx) return media.path;
      await device.mediaDecoder.decodeImage(media.path, output);
      return output.outputPath;
    case 'live':
      // Without a camera, the viewport shows the strokes on a plain background too.
      return captureCameraStill(output).then(
        () => output.outputPath,
        () => null,
      );
  }
}

/** Writes the scene as a JPEG at the media's resolution, or smaller to fit `output.maxEdgePx`. */
export async function renderScene(
  context: ServiceContext,
  scene: Scene,
  output: DecodeOutput,
): Promise<void> {
  const { fileSystem } = context.device;
  const isPng = scene.media.mode === 'image' && scene.media.path.endsWith('.png');
  const temporaryPath = createCachePath(fileSystem, isPng ? 'png' : 'jpg');
  try {
    const jpegBytes = await renderAnnotatedImage(context, {
      backgroundPath: await prepareBackground(context, scene, {
        ...output,
        outputPath: temporaryPath,
      }),
      mediaSize: scene.media.size,
      strokes: scene.strokes,
      outputSize: getOutputSize(scene, output.maxEdgePx),
    });
    await fileSystem.writeBytes(output.outputPath, jpegBytes);
  } finally {
    await fileSystem.remove(temporaryPath);
  }
}
