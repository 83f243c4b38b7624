import type { DecodeOutput, MediaDecoder } from '@/device/MediaDecoder';
import type { Thumbnails } from '@/device/Thumbnails';
import { limitSize, type Size } from '@/domain/geometry';
import type { BrowserFileSystem } from './BrowserFileSystem';
import { seekVideoElement } from './seekVideoElement';

async function openVideo<Result>(
  uri: string,
  readVideo: (video: HTMLVideoElement) => Promise<Result>,
): Promise<Result> {
  const video = Object.assign(document.createElement('video'), {
    muted: true,
    preload: 'auto',
    src: uri,
  });
  try {
    return await new Promise<Result>((resolve, reject) => {
      video.onerror = () => reject(new Error(`Video decoding failed: ${video.error?.message}`));
      video.onloadeddata = () => readVideo(video).then(resolve, reject);
    });
  } finally {
    video.removeAttribute('src');
    video.load();
  }
}

export function createBrowserMediaDecoder(
  fileSystem: BrowserFileSystem,
): MediaDecoder & Thumbnails {
  async function writeImage(
    source: CanvasImageSource,
    sourceSize: Size,
    output: DecodeOutput,
  ): Promise<Size> {
    const size = limitSize(sourceSize, output.maxEdgePx);
    const canvas = new OffscreenCanvas(size.width, size.height);
    const context = canvas.getContext('2d', { willReadFrequently: true })!;
    context.imageSmoothingQuality = 'medium';
    context.drawImage(source, 0, 0, size.width, size.height);
    const type = output.outputPath.endsWith('.png') ? 'image/png' : 'image/jpeg';
    await fileSystem.writeBlob(
      output.outputPath,
      await canvas.convertToBlob({ type, quality: 0.92 }),
    );
    return size;
  }

  function extractFrame(
    videoPath: string,
    frameTimeUs: number,
    output: DecodeOutput,
  ): Promise<Size> {
    return openVideo(fileSystem.getUri(videoPath), async video => {
      // Outside the document, an element presents every frame only while a callback is pending.
      const requestNextFrame = () => video.requestVideoFrameCallback(requestNextFrame);
      requestNextFrame();
      await seekVideoElement(video, frameTimeUs);
      return writeImage(video, { width: video.videoWidth, height: video.videoHeight }, output);
    });
  }

  return {
    extractFrame,
    // With an audio track and no video decoder, the element loads and has no picture.
    canDecodeVideo: location =>
      openVideo(fileSystem.getUri(location), async video => video.videoWidth > 0).catch(
        () => false,
      ),
    async decodeImage(location, output) {
      const bitmap = await createImageBitmap(fileSystem.getBlob(location));
      return writeImage(bitmap, bitmap, output).finally(() => bitmap.close());
    },
    async createThumbnail(videoPath, timeMs, output) {
      await extractFrame(videoPath, timeMs * 1000, output);
    },
  };
}
