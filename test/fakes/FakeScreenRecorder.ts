import type { FileSystem } from '@/device/FileSystem';
import type { RecordingFinish, RecordingOptions, ScreenRecorder } from '@/device/ScreenRecorder';
import type { Rect } from '@/domain/geometry';
import type { FinishReason } from '@/domain/recording/recording';
import { createEmitter } from './createEmitter';

/** Writes `fileBytes` as the recording. */
export class FakeScreenRecorder implements ScreenRecorder {
  consent: 'granted' | 'denied' = 'granted';
  fileBytes: Uint8Array = new Uint8Array();
  isCapturing = false;
  options: RecordingOptions | null = null;
  private readonly finishEmitter = createEmitter<RecordingFinish>();

  addFinishListener = this.finishEmitter.addListener;

  constructor(private readonly fileSystem: FileSystem) {}

  async requestConsent(): Promise<'granted' | 'denied'> {
    this.isCapturing = this.consent === 'granted';
    return this.consent;
  }

  releaseConsent(): void {
    if (!this.options) this.isCapturing = false;
  }

  async startRecording(options: RecordingOptions): Promise<void> {
    if (!this.isCapturing) throw new Error('startRecording was called without consent');
    await this.fileSystem.writeBytes(options.outputPath, this.fileBytes);
    this.options = options;
  }

  setCropRect(cropRect: Rect): void {
    if (this.options) this.options = { ...this.options, cropRect };
  }

  stopRecording(): void {
    this.finishRecording('user');
  }

  finishRecording(reason: FinishReason, errorMessage: string | null = null): void {
    if (!this.options) return;
    this.options = null;
    this.isCapturing = false;
    this.finishEmitter.emit({ reason, errorMessage });
  }
}
