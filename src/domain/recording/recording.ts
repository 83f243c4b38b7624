export type RecordingStatus = 'recording' | 'finalizing' | 'ready' | 'failed';

/** Paths are relative to `FileSystem.dataDirectory`. Dates are Unix epoch milliseconds. */
export interface Recording {
  id: string;
  /** Null once the project is deleted. */
  projectId: string | null;
  title: string;
  filePath: string;
  thumbnailPath: string | null;
  durationMs: number;
  sizeBytes: number;
  width: number;
  height: number;
  /** Name of the microphone that was routed when the recording started. */
  audioSource: string;
  createdAt: number;
  status: RecordingStatus;
}

export type FinishReason =
  | 'user'
  /** A call or another audio session interruption. */
  | 'interruption'
  | 'background'
  /** The system or the user ended screen capture from outside the app. */
  | 'captureRevoked'
  | 'lowStorage'
  | 'maxDuration'
  | 'noFirstFrame'
  /** The encoder, the microphone or the file writer failed. */
  | 'error';
