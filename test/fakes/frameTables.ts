import type { FrameTable } from '@/domain/frames/frameTable';

/** Returns the table of a clip with a constant frame rate. */
export function buildConstantRateTable(fps: number, frameCount: number, startUs = 0): FrameTable {
  const getTimeUs = (frameIndex: number) => startUs + Math.round((frameIndex * 1e6) / fps);
  return {
    frameTimesUs: new Float64Array(frameCount).map((_, frameIndex) => getTimeUs(frameIndex)),
    endTimeUs: getTimeUs(frameCount),
    isApproximate: false,
  };
}

/** Returns the table of a clip whose frames last `frameDurationsUs`. */
export function buildVariableRateTable(frameDurationsUs: number[], startUs = 0): FrameTable {
  const timesUs = [startUs];
  for (const durationUs of frameDurationsUs) timesUs.push(timesUs[timesUs.length - 1] + durationUs);
  return {
    endTimeUs: timesUs.pop()!,
    frameTimesUs: Float64Array.from(timesUs),
    isApproximate: false,
  };
}
