import { getFrameMidpointUs, type FrameTable } from './frameTable';

/**
 * Players take whole milliseconds through a 32-bit float. Each target is therefore as far as
 * possible from the two times at which the player would show another frame.
 */

/** AVPlayer shows the frame whose interval contains the target. */
export function getIosSeekTargetMs(table: FrameTable, frameIndex: number): number {
  return Math.round(getFrameMidpointUs(table, frameIndex) / 1000);
}

/** Media3 shows the first frame whose timestamp is at or after the target. */
export function getAndroidSeekTargetMs(table: FrameTable, frameIndex: number): number {
  if (frameIndex === 0) return Math.floor(table.frameTimesUs[0] / 1000);
  return Math.round(getFrameMidpointUs(table, frameIndex - 1) / 1000);
}
