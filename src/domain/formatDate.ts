const LOCALE = 'en-GB';
const MINUTE_MS = 60_000;

/** Counts local calendar days, so that a change of daylight saving time does not shift it. */
function countDaysBetween(earlierMs: number, laterMs: number): number {
  const getMidnightMs = (timeMs: number) => new Date(timeMs).setHours(0, 0, 0, 0);
  return Math.round((getMidnightMs(laterMs) - getMidnightMs(earlierMs)) / (24 * 60 * MINUTE_MS));
}

/** Formats as "8 Jan", or "8 Jan 2025" outside the year of `nowMs`. */
export function formatCalendarDate(timeMs: number, nowMs: number): string {
  const date = new Date(timeMs);
  const year = date.getFullYear() === new Date(nowMs).getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString(LOCALE, { day: 'numeric', month: 'short', year });
}

/** Formats as "16:20", in local time. */
export function formatClockTime(timeMs: number): string {
  return new Date(timeMs).toLocaleTimeString(LOCALE, { hour: '2-digit', minute: '2-digit' });
}

/** Formats as "Today", "Yesterday" or a calendar date. */
export function formatDay(timeMs: number, nowMs: number): string {
  const dayCount = countDaysBetween(timeMs, nowMs);
  if (dayCount === 0) return 'Today';
  return dayCount === 1 ? 'Yesterday' : formatCalendarDate(timeMs, nowMs);
}

/** Formats as "just now", "5 min ago", "3 hr ago", "yesterday" or a calendar date. */
export function formatAge(timeMs: number, nowMs: number): string {
  const minuteCount = Math.floor((nowMs - timeMs) / MINUTE_MS);
  if (Math.abs(nowMs - timeMs) < MINUTE_MS) return 'just now';
  // A time in the future means that the device's clock was set back.
  if (minuteCount < 0) return formatCalendarDate(timeMs, nowMs);
  if (minuteCount < 60) return `${minuteCount} min ago`;
  const dayCount = countDaysBetween(timeMs, nowMs);
  if (dayCount === 0) return `${Math.floor(minuteCount / 60)} hr ago`;
  return dayCount === 1 ? 'yesterday' : formatCalendarDate(timeMs, nowMs);
}
