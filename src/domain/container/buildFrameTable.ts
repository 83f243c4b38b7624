import type { FrameTable } from '@/domain/frames/frameTable';
import { ContainerError } from './containerError';
import type { Edit } from './editList';
import { checkLimit, MAX_SAMPLE_COUNT } from './limits';
import type { Movie } from './movie';
import type { SampleTimes } from './sampleTimes';

/** The samples that one edit shows, and where they lie on the player's timeline. */
interface Segment {
  sortedTimes: Float64Array;
  mediaTime: number;
  startUs: number;
  endUs: number;
}

/** The duration of a lone frame that declares none. */
const DEFAULT_FRAME_DURATION_US = 33_333;

/** Returns the index of the first element that is at least `time`. */
function findLowerBound(sortedTimes: Float64Array, time: number): number {
  let low = 0;
  let high = sortedTimes.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (sortedTimes[middle] < time) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * The last edit runs to the end of the media when its duration is zero, or when the movie is
 * fragmented: `moov` was written before the fragments were.
 */
function getEffectiveEdits({ edits, fragmentDefaults }: Movie): Edit[] {
  if (edits.every(edit => edit.mediaTime === null)) {
    return [...edits, { durationUs: Infinity, mediaTime: 0 }];
  }
  return edits.map((edit, editIndex) => {
    const isOpenEnded =
      editIndex === edits.length - 1 && (edit.durationUs === 0 || fragmentDefaults !== null);
    return isOpenEnded ? { ...edit, durationUs: Infinity } : edit;
  });
}

/**
 * A frame belongs to the edit in which it starts. When an edit starts inside a frame, the first
 * frame is the next one, and it keeps its offset: Media3 never shows the partial frame, and both
 * it and AVPlayer show the next one at that offset.
 */
function listSegments(movie: Movie, sortedTimes: Float64Array): Segment[] {
  const segments: Segment[] = [];
  let startUs = 0;
  for (const { durationUs, mediaTime } of getEffectiveEdits(movie)) {
    const endUs = startUs + durationUs;
    if (mediaTime !== null) {
      const mediaEndTime = mediaTime + Math.round((durationUs * movie.mediaTimescale) / 1e6);
      const startIndex = findLowerBound(sortedTimes, mediaTime);
      const endIndex = findLowerBound(sortedTimes, mediaEndTime);
      if (startIndex < endIndex) {
        const segmentTimes = sortedTimes.subarray(startIndex, endIndex);
        segments.push({ sortedTimes: segmentTimes, mediaTime, startUs, endUs });
      }
    }
    startUs = endUs;
  }
  return segments;
}

/** Frames that share a timestamp become one, because a seek cannot tell them apart. */
function listFrameTimesUs(segments: Segment[], tickUs: number): Float64Array {
  const maxFrameCount = segments.reduce((sum, segment) => sum + segment.sortedTimes.length, 0);
  checkLimit('frameCount', maxFrameCount, MAX_SAMPLE_COUNT);
  const frameTimesUs = new Float64Array(maxFrameCount);
  let frameCount = 0;
  let previousTimeUs = -Infinity;
  for (const { sortedTimes, mediaTime, startUs } of segments) {
    const sampleCount = sortedTimes.length;
    for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex += 1) {
      const timeUs = Math.round(startUs + (sortedTimes[sampleIndex] - mediaTime) * tickUs);
      if (timeUs > previousTimeUs) {
        frameTimesUs[frameCount++] = timeUs;
        previousTimeUs = timeUs;
      }
    }
  }
  return frameTimesUs.subarray(0, frameCount);
}

/** Sorts `samples.presentationTimes` in place, and applies the edit list. */
export function buildFrameTable(movie: Movie, samples: SampleTimes): FrameTable {
  const sortedTimes = samples.presentationTimes.sort();
  const segments = listSegments(movie, sortedTimes);
  if (segments.length === 0) {
    throw new ContainerError(`No frame is presented, of sampleCount=${sortedTimes.length}`);
  }
  const tickUs = 1e6 / movie.mediaTimescale;
  const frameTimesUs = listFrameTimesUs(segments, tickUs);

  const lastSegment = segments[segments.length - 1];
  const lastFrameTimeUs = frameTimesUs[frameTimesUs.length - 1];
  // Some muxers give the last sample no duration.
  const lastDurationUs =
    samples.lastDuration > 0
      ? samples.lastDuration * tickUs
      : lastFrameTimeUs - frameTimesUs[frameTimesUs.length - 2] || DEFAULT_FRAME_DURATION_US;
  const mediaEndUs =
    lastSegment.startUs +
    (sortedTimes[sortedTimes.length - 1] - lastSegment.mediaTime) * tickUs +
    lastDurationUs;
  const endTimeUs = Math.max(
    Math.round(Math.min(mediaEndUs, lastSegment.endUs)),
    lastFrameTimeUs + 1,
  );
  checkLimit('endTimeUs', endTimeUs, Number.MAX_SAFE_INTEGER);
  return { frameTimesUs, endTimeUs, isApproximate: false };
}
