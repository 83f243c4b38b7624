/** Longer than a seek into a 4K group of pictures, so a slow seek is rarely interrupted. */
export const SEEK_TIMEOUT_MS = 1500;

interface SeekInFlight {
  frameIndex: number;
  timeoutId: ReturnType<typeof setTimeout>;
}

/**
 * Keeps one seek in flight and only the newest target behind it. A player that receives every
 * target of a drag restarts its decoder each time and shows nothing until the drag ends.
 */
export class SeekQueue {
  private seekInFlight: SeekInFlight | null = null;
  private targetFrameIndex = 0;

  constructor(
    private readonly seekToFrame: (frameIndex: number) => Promise<void>,
    /** Called when the seek to the newest target has completed or timed out. */
    private readonly onSettled: () => void,
  ) {}

  requestSeek(frameIndex: number): void {
    this.targetFrameIndex = frameIndex;
    if (this.seekInFlight === null) this.startSeek();
  }

  cancelSeeks(): void {
    if (this.seekInFlight !== null) clearTimeout(this.seekInFlight.timeoutId);
    this.seekInFlight = null;
  }

  private startSeek(): void {
    const seek: SeekInFlight = {
      frameIndex: this.targetFrameIndex,
      timeoutId: setTimeout(() => this.finishSeek(seek), SEEK_TIMEOUT_MS),
    };
    this.seekInFlight = seek;
    void this.seekToFrame(seek.frameIndex).then(() => this.finishSeek(seek));
  }

  private finishSeek(seek: SeekInFlight): void {
    // A seek can report back after its timeout or its cancellation.
    if (seek !== this.seekInFlight) return;
    clearTimeout(seek.timeoutId);
    this.seekInFlight = null;
    if (seek.frameIndex === this.targetFrameIndex) this.onSettled();
    else this.startSeek();
  }
}
