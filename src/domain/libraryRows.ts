import type { Project } from './project';
import type { Recording } from './recording/recording';

export interface LibrarySections {
  projects: Project[];
  recordings: Recording[];
  hasTitles: boolean;
}

export interface LibraryColumns {
  projectColumnCount: number;
  recordingColumnCount: number;
}

export type LibraryRow = { key: string } & (
  | { type: 'title'; title: string; count: number }
  | { type: 'projects'; projects: Project[] }
  | { type: 'recordings'; recordings: Recording[] }
);

/** Cards may shrink to this to keep two columns on a small phone. */
const MIN_NARROW_CARD_WIDTH = 144;
const MIN_PHONE_CARD_WIDTH = 190;
const MIN_TABLET_CARD_WIDTH = 240;
const MIN_RECORDING_ROW_WIDTH = 340;
const MAX_FONT_SCALE = 2;

/** Larger text widens the cards, so that their titles stay readable. */
export function getLibraryColumns(
  contentWidth: number,
  fontScale: number,
  isTablet: boolean,
): LibraryColumns {
  const widthScale = (1 + Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE)) / 2;
  const countColumns = (minWidth: number) =>
    Math.max(1, Math.floor(contentWidth / (minWidth * widthScale)));
  return {
    projectColumnCount: Math.max(
      Math.min(2, countColumns(MIN_NARROW_CARD_WIDTH)),
      countColumns(isTablet ? MIN_TABLET_CARD_WIDTH : MIN_PHONE_CARD_WIDTH),
    ),
    recordingColumnCount: countColumns(MIN_RECORDING_ROW_WIDTH),
  };
}

function splitIntoChunks<Item>(items: Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Flattens both sections into the rows of one virtualised list. An empty section has no rows. */
export function buildLibraryRows(
  { projects, recordings, hasTitles }: LibrarySections,
  { projectColumnCount, recordingColumnCount }: LibraryColumns,
): LibraryRow[] {
  const buildTitleRows = (title: string, count: number): LibraryRow[] =>
    hasTitles && count > 0 ? [{ type: 'title', key: title, title, count }] : [];

  return [
    ...buildTitleRows('Projects', projects.length),
    ...splitIntoChunks(projects, projectColumnCount).map((chunk): LibraryRow => ({
      type: 'projects',
      key: chunk[0].id,
      projects: chunk,
    })),
    ...buildTitleRows('Recordings', recordings.length),
    ...splitIntoChunks(recordings, recordingColumnCount).map((chunk): LibraryRow => ({
      type: 'recordings',
      key: chunk[0].id,
      recordings: chunk,
    })),
  ];
}

/** Ignores case and accents, so that "muller" finds "Müller". */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Keeps the items whose title contains every word of `query`. */
export function filterByTitle<Item extends { title: string }>(
  items: Item[],
  query: string,
): Item[] {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter(item => {
    const title = normalizeText(item.title);
    return words.every(word => title.includes(word));
  });
}
