import type { RecordingFinish, RecordingOptions, ScreenRecorder } from '@/device/ScreenRecorder';
import type { Rect } from '@/domain/geometry';
import type { FinishReason } from '@/domain/recording/recording';
import { createEmitter } from '@test/fakes/createEmitter';
import type { BrowserAudioInputs } from './BrowserAudioInputs';
import type { BrowserFileSystem } from './BrowserFileSystem';
import { joinChunks, writeChunk } from './recordingChunks';
import { TabCapture } from './TabCapture';

const CHUNK_DURATION_MS = 1000;

/** Records this tab and the microphone as a fragmented MP4, and stores it a second at a time. */
export class BrowserScreenRecorder implements ScreenRecorder {
  private readonly finishEmitter = createEmitter<RecordingFinish>();
  private capture: TabCapture | null = null;
  private mediaRecorder: MediaRecorder | null = null;
  private finish: RecordingFinish | null = null;

  addFinishListener = this.finishEmitter.addListener;

  private constructor(
    private readonly fileSystem: BrowserFileSystem,
    private readonly audioInputs: BrowserAudioInputs,
  ) {
    document.addEventListener('visibilitychange', () => {
      if (document.visibilityState === 'hidden') this.finishRecording('background');
    });
  }

  static async load(
    fileSystem: BrowserFileSystem,
    audioInputs: BrowserAudioInputs,
  ): Promise<BrowserScreenRecorder> {
    await joinChunks(fileSystem);
    return new BrowserScreenRecorder(fileSystem, audioInputs);
  }

  async requestConsent(): Promise<'granted' | 'denied'> {
    try {
      this.capture = await TabCapture.open();
    } catch (error) {
      if (error instanceof DOMException && error.name === 'NotAllowedError') return 'denied';
      throw error;
    }
    this.capture.track.addEventListener('ended', () => this.finishRecording('captureRevoked'));
    return 'granted';
  }

  releaseConsent(): void {
    if (!this.mediaRecorder) this.releaseCapture();
  }

  async startRecording(options: RecordingOptions): Promise<void> {
    try {
      if (!this.capture) throw new Error('startRecording was called without consent');
      const audioTrack = await this.audioInputs.openRecorderTrack();
      this.setCropRect(options.cropRect);
      this.startEncoding(this.capture, audioTrack, options);
    } catch (error) {
      this.releaseCapture();
      throw error;
    }
  }

  setCropRect(cropRect: Rect): void {
    if (this.capture) this.capture.cropRect = cropRect;
  }

  stopRecording(): void {
    this.finishRecording('user');
  }

  /** Does nothing unless a recording is being written. */
  finishRecording(reason: FinishReason, errorMessage: string | null = null): void {
    if (!this.mediaRecorder || this.finish) return;
    this.finish = { reason, errorMessage };
    this.mediaRecorder.stop();
  }

  private startEncoding(
    capture: TabCapture,
    audioTrack: MediaStreamTrack,
    options: RecordingOptions,
  ): void {
    const canvas = Object.assign(document.createElement('canvas'), options.outputSize);
    const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true })!;
    const drawFrame = () => capture.drawFrame(context, options.outputSize);
    drawFrame();

    // The MP4 writer emits a chunk only at a keyframe.
    const recorderOptions = {
      mimeType: 'video/mp4;codecs=avc1,opus',
      videoBitsPerSecond: options.videoBitRate,
      videoKeyFrameIntervalDuration: CHUNK_DURATION_MS,
    };
    const tracks = [...canvas.captureStream().getVideoTracks(), audioTrack];
    const mediaRecorder = new MediaRecorder(new MediaStream(tracks), recorderOptions);
    mediaRecorder.start(CHUNK_DURATION_MS);
    this.mediaRecorder = mediaRecorder;

    const frameTimer = setInterval(drawFrame, 1000 / options.frameRate);
    const limitTimer = setTimeout(() => this.finishRecording('maxDuration'), options.maxDurationMs);
    const chunkWrites: Promise<void>[] = [];
    mediaRecorder.ondataavailable = ({ data }) =>
      chunkWrites.push(this.storeChunk(data, chunkWrites.length, options));
    mediaRecorder.onstop = async () => {
      clearInterval(frameTimer);
      clearTimeout(limitTimer);
      this.releaseCapture();
      await Promise.all(chunkWrites);
      // Chunks that cannot be joined now are joined at the next launch.
      await joinChunks(this.fileSystem).catch(() => {});
      const finish = this.finish ?? { reason: 'error', errorMessage: 'MediaRecorder stopped' };
      this.mediaRecorder = null;
      this.finish = null;
      this.finishEmitter.emit(finish);
    };
  }

  private async storeChunk(chunk: Blob, index: number, options: RecordingOptions): Promise<void> {
    try {
      await writeChunk(this.fileSystem, options.outputPath, index, chunk);
      const freeBytes = await this.fileSystem.getFreeBytes();
      if (freeBytes <= options.minFreeBytes) this.finishRecording('lowStorage');
    } catch (error) {
      this.finishRecording('error', String(error));
    }
  }

  private releaseCapture(): void {
    this.capture?.track.stop();
    this.capture = null;
    this.audioInputs.closeRecorderTrack();
  }
}
