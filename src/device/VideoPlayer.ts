import type { ComponentType, Ref } from 'react';
import type { FrameTable } from '@/domain/frames/frameTable';

/**
 * Commands reach the player in call order. A `paused` prop would arrive after a render, so a seek
 * could overtake it and the picture would run on past the target.
 */
export interface VideoPlayerHandle {
  play(): void;
  pause(): void;
  /**
   * Call it only while paused and after `onReady`. Resolves when the player reports the frame. It
   * may never resolve: the caller needs a timeout.
   */
  seekToFrame(frameIndex: number): Promise<void>;
}

export interface VideoPlayerProps {
  ref: Ref<VideoPlayerHandle>;
  uri: string;
  frameTable: FrameTable;
  rate: number;
  isMuted: boolean;
  onReady(): void;
  /** Reports the position on the player's timeline, about once a display frame during playback. */
  onProgress(timeUs: number): void;
  onEnd(): void;
  /** The system paused playback or asks for a pause, as when headphones are disconnected. */
  onInterruption(): void;
  onError(error: Error): void;
}

/** Fills its parent, and starts paused. */
export type VideoPlayer = ComponentType<VideoPlayerProps>;
