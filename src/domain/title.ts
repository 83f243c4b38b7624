import { formatCalendarDate, formatClockTime } from './formatDate';
import type { ProjectMode } from './project';

export const MAX_TITLE_LENGTH = 80;

/** Counts code points, as SQLite's `length` does. */
export function getTitleLength(title: string): number {
  return Array.from(title).length;
}

/** Returns the message for an unacceptable trimmed title, or null. */
export function findTitleError(title: string): string | null {
  const length = getTitleLength(title);
  if (length === 0) return 'Enter a name.';
  if (length > MAX_TITLE_LENGTH) return `Use ${MAX_TITLE_LENGTH} characters or fewer.`;
  return null;
}

/** Shortens `base` so that it and the whole of `suffix` fit in a title. */
export function fitTitle(base: string, suffix = ''): string {
  const characters = Array.from(base).slice(0, MAX_TITLE_LENGTH - getTitleLength(suffix));
  return characters.join('').trimEnd() + suffix;
}

const MODE_NAMES: Record<ProjectMode, string> = { video: 'Video', image: 'Image', live: 'Live' };

/** Returns a title such as "Video 11 Jan, 14:05", in local time. */
export function createDefaultTitle(mode: ProjectMode, createdAt: number): string {
  return `${MODE_NAMES[mode]} ${formatCalendarDate(createdAt, createdAt)}, ${formatClockTime(createdAt)}`;
}
