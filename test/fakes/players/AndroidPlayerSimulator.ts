import { PlayerSimulator } from './PlayerSimulator';

/** Media3 behind ReactExoplayerView.java: it shows the first frame at or after the target. */
export class AndroidPlayerSimulator extends PlayerSimulator {
  private isFlushed = false;

  seek(timeSeconds: number): void {
    this.seekCount += 1;
    const targetMs = Math.round(Math.fround(Math.fround(timeSeconds) * 1000));
    // A seek to the current millisecond is reported, but decodes nothing.
    if (targetMs !== Math.floor(this.positionUs / 1000)) {
      this.isFlushed = true;
      this.positionUs = targetMs * 1000;
    }

    // Overlapping seeks merge into one event.
    this.startDecoding(() => {
      if (this.isFlushed) this.shownFrameIndex = this.findFirstFrameFrom(this.positionUs);
      this.isFlushed = false;
      // A seek that reaches the end sends no seek event.
      if (this.shownFrameIndex === this.table.frameTimesUs.length - 1) this.sendEvent('onVideoEnd');
      else
        this.sendEvent('onVideoSeek', { seekTime: targetMs / 1000, currentTime: targetMs / 1000 });
    });
  }

  /** A paused player draws its next decoded frame on the surface that replaces a destroyed one. */
  replaceSurface(): void {
    this.shownFrameIndex += 1;
  }

  getReportedSeconds(): number {
    return Math.floor(this.positionUs / 1000) / 1000;
  }

  private findFirstFrameFrom(timeUs: number): number {
    const { frameTimesUs } = this.table;
    const frameIndex = this.findFrameContaining(timeUs);
    if (frameTimesUs[frameIndex] >= timeUs) return frameIndex;
    return Math.min(frameIndex + 1, frameTimesUs.length - 1);
  }
}
