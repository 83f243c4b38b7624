import type { Rect } from '@/domain/geometry';
import type { CaptureFormat } from '@/domain/recording/captureFormat';
import type { FinishReason } from '@/domain/recording/recording';
import type { Unsubscribe } from './Unsubscribe';

export interface RecordingOptions extends CaptureFormat {
  /** Its directory must exist. */
  outputPath: string;
  maxDurationMs: number;
  minFreeBytes: number;
  firstFrameTimeoutMs: number;
}

export interface RecordingFinish {
  reason: FinishReason;
  /** Technical detail when `reason` is `error`. */
  errorMessage: string | null;
}

export interface ScreenRecorder {
  /** Shows the system's capture prompt. When granted, capture is held open but nothing is written. */
  requestConsent(): Promise<'granted' | 'denied'>;
  /** Ends a capture that was granted but not started. Otherwise it does nothing. */
  releaseConsent(): void;
  /**
   * Starts writing. If it rejects, capture is released and no finish event follows. If it
   * resolves, exactly one finish event follows, after the file is closed.
   */
  startRecording(options: RecordingOptions): Promise<void>;
  /** After the window changes size, the recorder repeats its last frame until this is called. */
  setCropRect(cropRect: Rect): void;
  /** Does nothing unless a recording is being written. */
  stopRecording(): void;
  addFinishListener(listener: (finish: RecordingFinish) => void): Unsubscribe;
}
