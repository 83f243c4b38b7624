import { formatTimecode } from '@/domain/format';
import { findFrameAtTimeMs, getDurationMs, getLastFrameIndex, type FrameTable } from './frameTable';

export type FrameInputResult = { frameIndex: number } | { errorMessage: string };

const FORMAT_MESSAGE = 'Type a frame number such as 31, or a time such as 1:05.5 or 12s.';

const DECIMAL = String.raw`(\d+\.?\d*|\.\d+)`;
/** "31", "1,200", "frame31", "#31", "31f" */
const FRAME_PATTERN = /^(?:frame|f|#)?(\d+|[1-9]\d{0,2}(?:,\d{3})+)(?:frames?|f)?$/;
/** "1:05.5", "1:02:03" */
const CLOCK_PATTERN = new RegExp(String.raw`^(?:(\d+):)?(\d+):${DECIMAL}$`);
/** "1.5", "12s", "1m30", "1h5min", "1500ms" */
const UNITS_PATTERN = new RegExp(
  `^(?:${DECIMAL}(?:hours?|hrs?|h))?(?:${DECIMAL}(?:minutes?|mins?|m))?` +
    `(?:${DECIMAL}(seconds?|secs?|s|ms)?)?$`,
);

function sumTimeMs(hours = '0', minutes = '0', seconds = '0'): number {
  return Math.round(((Number(hours) * 60 + Number(minutes)) * 60 + Number(seconds)) * 1000);
}

function resolveTime(table: FrameTable, timeMs: number): FrameInputResult {
  const durationMs = getDurationMs(table);
  return timeMs > durationMs
    ? { errorMessage: `This clip ends at ${formatTimecode(durationMs)}.` }
    : { frameIndex: findFrameAtTimeMs(table, timeMs) };
}

function parseTime(table: FrameTable, text: string): FrameInputResult {
  const clockMatch = CLOCK_PATTERN.exec(text);
  if (clockMatch) {
    const [, hours, minutes, seconds] = clockMatch;
    if (Number(seconds) >= 60) return { errorMessage: 'Seconds go up to 59.' };
    if (hours && Number(minutes) >= 60) return { errorMessage: 'Minutes go up to 59.' };
    return resolveTime(table, sumTimeMs(hours, minutes, seconds));
  }

  const unitsMatch = UNITS_PATTERN.exec(text);
  if (!unitsMatch) return { errorMessage: FORMAT_MESSAGE };
  const [, hours, minutes, lastValue, lastUnit] = unitsMatch;
  if (lastUnit === 'ms') {
    return resolveTime(table, sumTimeMs(hours, minutes) + Math.round(Number(lastValue)));
  }
  const isLastValueMinutes = hours && !minutes && !lastUnit;
  return resolveTime(
    table,
    isLastValueMinutes ? sumTimeMs(hours, lastValue) : sumTimeMs(hours, minutes, lastValue),
  );
}

/** A whole number is a frame. A colon, a decimal separator or a time unit makes it a time. */
export function parseFrameInput(table: FrameTable, input: string): FrameInputResult {
  const text = input.toLowerCase().replace(/\s/g, '');
  // "1 30" could be a time or frame 130.
  if (text === '' || /\d\s+\d/.test(input)) return { errorMessage: FORMAT_MESSAGE };
  if (/^[-−]\d/.test(text)) return { errorMessage: 'This clip starts at frame 0.' };

  const frameMatch = FRAME_PATTERN.exec(text);
  if (!frameMatch) return parseTime(table, text.replace(',', '.'));

  const frameIndex = Number(frameMatch[1].replace(/,/g, ''));
  const lastFrameIndex = getLastFrameIndex(table);
  return frameIndex > lastFrameIndex
    ? { errorMessage: `The last frame is ${lastFrameIndex}.` }
    : { frameIndex };
}
