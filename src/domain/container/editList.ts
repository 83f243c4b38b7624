import { getInt64, getUint64, isVersion1 } from './dataView';
import { checkLimit, MAX_EDIT_COUNT } from './limits';

/** One segment of the player's timeline. */
export interface Edit {
  durationUs: number;
  /** Where the segment starts in the media, in media ticks. Null for an empty edit: a delay. */
  mediaTime: number | null;
}

const EMPTY_EDIT_MEDIA_TIME = -1;

/** Parses `elst`. Each edit's rate is ignored, as in Media3 and FFmpeg. */
export function parseEditList(payload: DataView, movieTimescale: number): Edit[] {
  const editCount = payload.getUint32(4);
  checkLimit('elst entryCount', editCount, MAX_EDIT_COUNT);
  const isLarge = isVersion1(payload);

  return Array.from({ length: editCount }, (_, editIndex) => {
    const offset = 8 + editIndex * (isLarge ? 20 : 12);
    const duration = isLarge ? getUint64(payload, offset) : payload.getUint32(offset);
    const mediaTime = isLarge ? getInt64(payload, offset + 8) : payload.getInt32(offset + 4);
    return {
      durationUs: (duration * 1e6) / movieTimescale,
      mediaTime: mediaTime === EMPTY_EDIT_MEDIA_TIME ? null : mediaTime,
    };
  });
}
