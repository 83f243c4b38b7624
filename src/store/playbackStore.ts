import { createStore, type StoreApi } from 'zustand';
import type { VideoPlayerHandle } from '@/device/VideoPlayer';
import {
  findFrameAtPlayerTime,
  getLastFrameIndex,
  type FrameTable,
} from '@/domain/frames/frameTable';
import {
  createLoopRange,
  moveLoopEdge,
  type LoopEdge,
  type LoopRange,
} from '@/domain/frames/loopRange';
import { SeekQueue } from '@/domain/frames/SeekQueue';
import { clamp } from '@/domain/geometry';

export const PLAYBACK_RATES = [1, 0.5, 0.25] as const;
export type PlaybackRate = (typeof PLAYBACK_RATES)[number];

export interface PlaybackState {
  frameTable: FrameTable;
  /** The player follows it while paused, and it follows the player during playback. */
  frameIndex: number;
  /** The user's intent. The player itself runs only while `isSeeking` is false. */
  isPlaying: boolean;
  /** True until the picture shows `frameIndex`. */
  isSeeking: boolean;
  /** False until the player has completed its first seek. */
  hasPicture: boolean;
  hasError: boolean;
  /** While true, commands to play, seek, step, jog or move a loop edge do nothing. */
  isFrameHeld: boolean;
  rate: PlaybackRate;
  isMuted: boolean;
  loopRange: LoopRange | null;

  /** Restarts from the beginning of the clip or the loop when `frameIndex` is at its end. */
  play(): void;
  /** Holds the picture on the current `frameIndex`: stops playback, and a jog with its momentum. */
  pause(): void;
  togglePlayback(): void;
  /** Pauses, and stays on that frame until `releaseFrame`. */
  holdFrame(): void;
  releaseFrame(): void;
  /** Releases the frame, and resumes playback if only `holdFrame` had paused it. */
  cancelHold(): void;
  /** Pauses, and clamps `frameIndex` to the clip. */
  seekToFrame(frameIndex: number): void;
  stepFrames(frameCount: number): void;
  /** Pauses. The next pause, play or seek calls `onInterrupt` and disables `jogToFrame`. */
  beginJog(onInterrupt: () => void): void;
  jogToFrame(frameIndex: number): void;
  /** Seeks again to the paused frame, which a player can lose along with its surface. */
  restorePicture(): void;
  setRate(rate: PlaybackRate): void;
  setMuted(isMuted: boolean): void;
  toggleLoop(): void;
  /** Also seeks to the edge, so that the user sees where the loop starts or ends. */
  setLoopEdge(edge: LoopEdge, frameIndex: number): void;

  /** `player` must be ready. Seeks wait until then. */
  attachPlayer(player: VideoPlayerHandle): void;
  detachPlayer(): void;
  handleProgress(timeUs: number): void;
  handleEnd(): void;
  handleError(): void;
  /** Lets `VideoSurface` mount a new player. */
  clearError(): void;
}

export type PlaybackStore = StoreApi<PlaybackState>;

interface PlaybackOptions {
  frameTable: FrameTable;
  initialFrameIndex: number;
}

export function createPlaybackStore({
  frameTable,
  initialFrameIndex,
}: PlaybackOptions): PlaybackStore {
  const lastFrameIndex = getLastFrameIndex(frameTable);
  const clampFrameIndex = (frameIndex: number) => clamp(Math.round(frameIndex), 0, lastFrameIndex);
  let player: VideoPlayerHandle | null = null;
  let seekQueue: SeekQueue | null = null;
  let onJogInterrupt: (() => void) | null = null;
  let isPausedByHold = false;

  function interruptJog(): void {
    onJogInterrupt?.();
    onJogInterrupt = null;
  }

  return createStore<PlaybackState>((set, get) => {
    const isPlayerRunning = () => get().isPlaying && !get().isSeeking;

    /** Every seek runs on a paused player, because only then do both platforms report it. */
    function showFrame(frameIndex: number, isPlaying: boolean): void {
      if (isPlayerRunning()) player?.pause();
      seekQueue?.requestSeek(frameIndex);
      set({ frameIndex, isPlaying, isSeeking: true });
    }

    function movePausedFrame(frameIndex: number): void {
      const targetFrameIndex = clampFrameIndex(frameIndex);
      if (targetFrameIndex !== get().frameIndex) showFrame(targetFrameIndex, false);
    }

    function handleSeekSettled(): void {
      if (get().isPlaying) player?.play();
      set({ isSeeking: false, hasPicture: true });
    }

    return {
      frameTable,
      frameIndex: clampFrameIndex(initialFrameIndex),
      isPlaying: false,
      isSeeking: true,
      hasPicture: false,
      hasError: false,
      isFrameHeld: false,
      rate: 1,
      isMuted: false,
      loopRange: null,

      play() {
        const { frameIndex, isPlaying, isSeeking, hasError, isFrameHeld, loopRange } = get();
        if (isPlaying || hasError || isFrameHeld) return;
        interruptJog();
        const { start, end } = loopRange ?? { start: 0, end: lastFrameIndex };
        if (frameIndex < start || frameIndex >= end) return showFrame(start, true);
        if (!isSeeking) player?.play();
        set({ isPlaying: true });
      },

      pause() {
        isPausedByHold = false;
        interruptJog();
        // The player has run on since its last report, so it is sought back.
        if (get().isPlaying) showFrame(get().frameIndex, false);
      },

      togglePlayback() {
        if (get().isPlaying) get().pause();
        else get().play();
      },

      holdFrame() {
        const { isPlaying, pause } = get();
        pause();
        isPausedByHold = isPlaying;
        set({ isFrameHeld: true });
      },

      releaseFrame: () => set({ isFrameHeld: false }),

      cancelHold() {
        get().releaseFrame();
        if (isPausedByHold) get().play();
      },

      seekToFrame(frameIndex) {
        if (get().isFrameHeld) return;
        // Pausing has its own seek: Android ignores a target that equals the position where
        // playback happened to stop, although the two can mean different frames.
        get().pause();
        movePausedFrame(frameIndex);
      },

      stepFrames(frameCount) {
        get().seekToFrame(get().frameIndex + frameCount);
      },

      beginJog(onInterrupt) {
        if (get().isFrameHeld) return onInterrupt();
        if (onInterrupt !== onJogInterrupt) get().pause();
        onJogInterrupt = onInterrupt;
      },

      jogToFrame(frameIndex) {
        if (onJogInterrupt !== null) movePausedFrame(frameIndex);
      },

      restorePicture() {
        if (!get().isPlaying) showFrame(get().frameIndex, false);
      },

      setRate: rate => set({ rate }),

      setMuted: isMuted => set({ isMuted }),

      toggleLoop() {
        set({ loopRange: get().loopRange ? null : createLoopRange(frameTable, get().frameIndex) });
      },

      setLoopEdge(edge, frameIndex) {
        const { loopRange: previousRange, isFrameHeld, seekToFrame } = get();
        if (previousRange === null || isFrameHeld) return;
        const loopRange = moveLoopEdge(frameTable, previousRange, edge, frameIndex);
        set({ loopRange });
        seekToFrame(loopRange[edge]);
      },

      attachPlayer(readyPlayer) {
        seekQueue?.cancelSeeks();
        player = readyPlayer;
        seekQueue = new SeekQueue(readyPlayer.seekToFrame, handleSeekSettled);
        showFrame(get().frameIndex, get().isPlaying);
      },

      detachPlayer() {
        seekQueue?.cancelSeeks();
        player = null;
        seekQueue = null;
        set({ isPlaying: false, isSeeking: true, hasPicture: false });
      },

      handleProgress(timeUs) {
        if (!isPlayerRunning()) return;
        const { frameIndex, loopRange } = get();
        const playedFrameIndex = findFrameAtPlayerTime(frameTable, timeUs);
        // Android resumes from its seek target, which lies before the frame on screen.
        if (playedFrameIndex <= frameIndex) return;
        if (loopRange && playedFrameIndex >= loopRange.end) showFrame(loopRange.start, true);
        else set({ frameIndex: playedFrameIndex });
      },

      handleEnd() {
        if (!isPlayerRunning()) return;
        const { loopRange } = get();
        if (loopRange) showFrame(loopRange.start, true);
        else showFrame(lastFrameIndex, false);
      },

      handleError() {
        get().detachPlayer();
        set({ hasError: true });
      },

      clearError: () => set({ hasError: false }),
    };
  });
}
