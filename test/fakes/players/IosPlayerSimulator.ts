import { PlayerSimulator } from './PlayerSimulator';

/** AVPlayer behind RCTVideo.swift: it shows the frame that contains the target. */
export class IosPlayerSimulator extends PlayerSimulator {
  /** Apple does not document whether `CMTimeMakeWithSeconds` truncates or rounds. */
  roundToTimescale = Math.trunc;
  private requestedSeconds = 0;

  seek(timeSeconds: number, toleranceMs: number): void {
    if (toleranceMs !== 0)
      throw new Error(`toleranceMs is ${toleranceMs}, so the frame is undefined`);
    this.seekCount += 1;
    const targetUs = this.roundToTimescale(Math.fround(timeSeconds) * 1000) * 1000;
    // A seek to the current time sends no event.
    if (targetUs === this.positionUs) return;

    // An interrupted seek sends one.
    if (this.seekTimeoutId !== null) this.reportSeek();
    this.requestedSeconds = timeSeconds;
    this.positionUs = targetUs;
    this.startDecoding(() => {
      this.shownFrameIndex = this.findFrameContaining(targetUs);
      this.reportSeek();
    });
  }

  getReportedSeconds(): number {
    return this.positionUs / 1e6;
  }

  private reportSeek(): void {
    this.sendEvent('onVideoSeek', {
      seekTime: this.requestedSeconds,
      currentTime: Math.fround(this.getReportedSeconds()),
    });
  }
}
