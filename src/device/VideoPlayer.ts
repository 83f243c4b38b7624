import type { ComponentType, Ref } from 'react';
import type { FrameTable } from '@/domain/frames/frameTable';

export interface VideoPlayerHandle {
  /** Resolves when the player reports the frame. It may never resolve: the caller needs a timeout. */
  seekToFrame(frameIndex: number): Promise<void>;
}

export interface VideoPlayerProps {
  ref: Ref<VideoPlayerHandle>;
  uri: string;
  frameTable: FrameTable;
  isPlaying: boolean;
  rate: number;
  isMuted: boolean;
  onReady(): void;
  /** Reports the position on the player's timeline during playback. */
  onProgress(timeUs: number): void;
  onEnd(): void;
  onError(error: Error): void;
}

/** Fills its parent. */
export type VideoPlayer = ComponentType<VideoPlayerProps>;
