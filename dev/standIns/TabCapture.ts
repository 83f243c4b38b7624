import { fitRect, type Rect, type Size } from '@/domain/geometry';

/** The pixels of this tab. Whatever overlaps the crop rectangle is captured, as on a phone. */
export class TabCapture {
  /** Normalised to the window. */
  cropRect: Rect = { x: 0, y: 0, width: 1, height: 1 };

  private constructor(
    readonly track: MediaStreamTrack,
    private readonly video: HTMLVideoElement,
  ) {}

  /** Resolves when the first frame has arrived. */
  static async open(): Promise<TabCapture> {
    const options = { video: { frameRate: 30 }, preferCurrentTab: true };
    const srcObject = await navigator.mediaDevices.getDisplayMedia(options);
    const video = Object.assign(document.createElement('video'), { muted: true, srcObject });
    await video.play();
    return new TabCapture(srcObject.getVideoTracks()[0], video);
  }

  /** Crops the newest frame and letterboxes it into `outputSize`. */
  drawFrame(context: CanvasRenderingContext2D, outputSize: Size): void {
    const { video, cropRect } = this;
    const source = {
      x: cropRect.x * video.videoWidth,
      y: cropRect.y * video.videoHeight,
      width: cropRect.width * video.videoWidth,
      height: cropRect.height * video.videoHeight,
    };
    const { x, y, width, height } = fitRect(source, { x: 0, y: 0, ...outputSize });
    context.fillRect(0, 0, outputSize.width, outputSize.height);
    context.drawImage(video, source.x, source.y, source.width, source.height, x, y, width, height);
  }
}
