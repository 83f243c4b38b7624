export interface FrameTable {
  /**
   * Presentation timestamps on the player's timeline, with edit lists applied: whole microseconds,
   * strictly ascending, never empty. The first one is often not zero.
   */
  frameTimesUs: Float64Array;
  /** The end of the last frame, on the same timeline. */
  endTimeUs: number;
  /** True when the timestamps are assumed because the sample tables could not be read. */
  isApproximate: boolean;
}

export function getFrameCount(table: FrameTable): number {
  return table.frameTimesUs.length;
}

/** The time that the readout shows and that layers store: relative to frame 0, floored. */
export function getFrameTimeMs(table: FrameTable, frameIndex: number): number {
  return Math.floor((table.frameTimesUs[frameIndex] - table.frameTimesUs[0]) / 1000);
}

export function getDurationMs(table: FrameTable): number {
  return Math.round((table.endTimeUs - table.frameTimesUs[0]) / 1000);
}

/** Returns the frame that is on screen at `timeUs` of the player's timeline. */
export function findFrameAtPlayerTime(table: FrameTable, timeUs: number): number {
  let low = 0;
  let high = table.frameTimesUs.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (table.frameTimesUs[middle] <= timeUs) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Returns the last frame whose `getFrameTimeMs` is at most `timeMs`. */
export function findFrameAtTimeMs(table: FrameTable, timeMs: number): number {
  return findFrameAtPlayerTime(table, table.frameTimesUs[0] + (timeMs + 1) * 1000 - 1);
}

export function getLastFrameIndex(table: FrameTable): number {
  return table.frameTimesUs.length - 1;
}

/** Returns the player's time halfway through the interval in which the frame is on screen. */
export function getFrameMidpointUs(table: FrameTable, frameIndex: number): number {
  const endTimeUs = table.frameTimesUs[frameIndex + 1] ?? table.endTimeUs;
  return (table.frameTimesUs[frameIndex] + endTimeUs) / 2;
}
