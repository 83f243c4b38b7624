const padNumber = (value: number, digitCount: number): string =>
  String(value).padStart(digitCount, '0');

function splitTime(timeMs: number): { hours: number; minutes: number; seconds: number } {
  const totalSeconds = Math.floor(timeMs / 1000);
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}

/** Formats whole milliseconds as "00:01.033", or "1:00:01.033" from one hour. */
export function formatTimecode(timeMs: number): string {
  const { hours, minutes, seconds } = splitTime(timeMs);
  const timecode = `${padNumber(minutes, 2)}:${padNumber(seconds, 2)}.${padNumber(timeMs % 1000, 3)}`;
  return hours > 0 ? `${hours}:${timecode}` : timecode;
}

/** Formats as "0:42", or "1:02:03" from one hour. */
export function formatElapsedTime(timeMs: number): string {
  const { hours, minutes, seconds } = splitTime(timeMs);
  const leadingPart = hours > 0 ? `${hours}:${padNumber(minutes, 2)}` : minutes;
  return `${leadingPart}:${padNumber(seconds, 2)}`;
}

/** A clip that is shorter than a second reads "0:01", not "0:00". */
export function formatDuration(durationMs: number): string {
  return formatElapsedTime(Math.max(1000, durationMs));
}

const SIZE_UNITS = ['KB', 'MB', 'GB', 'TB'];

/** Formats as "38 MB" or "1.4 GB", in powers of 1,024 like the import and recording limits. */
export function formatBytes(sizeBytes: number): string {
  let value = sizeBytes / 1024;
  let unitIndex = 0;
  while (Math.round(value) >= 1024 && unitIndex < SIZE_UNITS.length - 1) {
    value /= 1024;
    unitIndex += 1;
  }
  const roundedValue =
    unitIndex === 0 ? Math.ceil(value) : Number(value.toFixed(value < 10 ? 1 : 0));
  return `${roundedValue} ${SIZE_UNITS[unitIndex]}`;
}
