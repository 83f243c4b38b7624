import type { RecordingBlocker } from './recordingState';

const MEBIBYTE = 1024 ** 2;
const AUDIO_BIT_RATE = 128_000;

export const MAX_RECORDING_MINUTES = 60;
export const LOW_STORAGE_BYTES = 500 * MEBIBYTE;
/** A recording stops by itself when the free space falls to this. */
export const MIN_FREE_BYTES = 100 * MEBIBYTE;
export const FIRST_FRAME_TIMEOUT_MS = 5000;

/** Returns the whole minutes that can be recorded before an automatic stop. */
export function getAvailableMinutes(freeBytes: number, videoBitRate: number): number {
  const bytesPerMinute = ((videoBitRate + AUDIO_BIT_RATE) / 8) * 60;
  const minutes = Math.floor(Math.max(0, freeBytes - MIN_FREE_BYTES) / bytesPerMinute);
  return Math.min(minutes, MAX_RECORDING_MINUTES);
}

export function findStorageBlocker(
  freeBytes: number,
  videoBitRate: number,
): RecordingBlocker | null {
  if (freeBytes <= MIN_FREE_BYTES) return { kind: 'storageFull', freeBytes };
  if (freeBytes >= LOW_STORAGE_BYTES) return null;
  const availableMinutes = getAvailableMinutes(freeBytes, videoBitRate);
  return { kind: 'lowStorage', freeBytes, availableMinutes };
}
