import { ContainerError } from './containerError';

/** Over 4 hours at 240 fps, or 37 hours at 30 fps. The frame table is then 32 MB. */
export const MAX_SAMPLE_COUNT = 4_000_000;
/** The largest table that is read has 8 bytes a sample, after its header. */
export const MAX_PAYLOAD_BYTES = 8 * MAX_SAMPLE_COUNT + 16;
/** An hour at 60 fps with a `moof` and an `mdat` for every frame has 432,000. */
export const MAX_TOP_LEVEL_BOX_COUNT = 500_000;
export const MAX_CHILD_BOX_COUNT = 4096;
export const MAX_EDIT_COUNT = 10_000;

/** Every count that the file declares passes through here before it sizes a loop or an array. */
export function checkLimit(name: string, value: number, limit: number): void {
  if (value > limit) throw new ContainerError(`${name}=${value} exceeds the limit of ${limit}`);
}

/** A sample takes at least one byte of the file, so a small file cannot demand a large table. */
export function getMaxSampleCount(fileSizeBytes: number): number {
  return Math.min(MAX_SAMPLE_COUNT, fileSizeBytes);
}
