import { getDurationMs, getFrameCount, type FrameTable } from '@/domain/frames/frameTable';
import { readBox } from './box';
import { buildFrameTable } from './buildFrameTable';
import { createBufferedSource, type ByteSource } from './byteSource';
import { ContainerError } from './containerError';
import { createFragmentReader, type SampleRun } from './fragment';
import { checkLimit, MAX_TOP_LEVEL_BOX_COUNT } from './limits';
import { readMovie, type Movie } from './movie';
import { countStoredSamples } from './sampleSizes';
import { appendRuns, readSampleTimes } from './sampleTimes';
import type { VideoFormat } from './videoFormat';

export interface VideoFacts extends VideoFormat {
  /** Lists only the frames whose data is in the file. */
  frameTable: FrameTable;
  /** The mean rate, to three decimal places. */
  fps: number;
  durationMs: number;
  /**
   * True when `moov` lists samples that are past the end of the file. A fragmented file that was
   * cut short is only shorter, so it is not truncated.
   */
  isTruncated: boolean;
}

interface FileLayout {
  movie: Movie;
  fragmentRuns: SampleRun[];
  /** False when an `mdat` is missing, open-ended or cut short, so samples may be missing. */
  hasCompleteMediaData: boolean;
}

/** Visits the top-level boxes once, in file order, so that a fragment costs one read. */
async function readFileLayout(source: ByteSource): Promise<FileLayout> {
  let movie: Movie | null = null;
  let readFragment: ReturnType<typeof createFragmentReader> | null = null;
  let hasCompleteMediaData = false;
  const fragmentRuns: SampleRun[] = [];

  let box = await readBox(source, 0, source.sizeBytes);
  for (let boxCount = 1; box; boxCount += 1) {
    checkLimit('topLevelBoxCount', boxCount, MAX_TOP_LEVEL_BOX_COUNT);
    if (box.type === 'moov' && !movie) {
      movie = await readMovie(source, box);
      const { trackId, fragmentDefaults } = movie;
      readFragment = fragmentDefaults && createFragmentReader(source, trackId, fragmentDefaults);
    } else if (box.type === 'moof' && box.extent === 'complete' && readFragment) {
      fragmentRuns.push(...(await readFragment(box)));
    } else if (box.type === 'mdat') {
      hasCompleteMediaData = box.extent === 'complete';
    }
    box = await readBox(source, box.endOffset, source.sizeBytes);
  }
  if (!movie) throw new ContainerError('Required box moov is missing');
  return { movie, fragmentRuns, hasCompleteMediaData };
}

function getMeanFps(table: FrameTable): number {
  const { frameTimesUs, endTimeUs } = table;
  const intervalCount = getFrameCount(table) - 1;
  // The last frame is left out where possible, because an edit often shortens it.
  const meanIntervalUs =
    intervalCount > 0
      ? (frameTimesUs[intervalCount] - frameTimesUs[0]) / intervalCount
      : endTimeUs - frameTimesUs[0];
  return Math.max(1, Math.round(1e9 / meanIntervalUs)) / 1000;
}

async function readVideoFacts(source: ByteSource): Promise<VideoFacts> {
  const { movie, fragmentRuns, hasCompleteMediaData } = await readFileLayout(source);
  const storedCount = hasCompleteMediaData
    ? movie.sampleCount
    : await countStoredSamples(source, movie.sampleTableBoxes, movie.sampleCount);
  const tableTimes = await readSampleTimes(source, movie.sampleTableBoxes, storedCount);
  const frameTable = buildFrameTable(movie, appendRuns(tableTimes, fragmentRuns));
  return {
    ...movie.format,
    frameTable,
    fps: getMeanFps(frameTable),
    durationMs: getDurationMs(frameTable),
    isTruncated: storedCount < movie.sampleCount,
  };
}

/**
 * Reads the main video track of an MP4 or QuickTime file from its sample tables, never its media
 * data. Rejects with `ContainerError` for bad content, and with the error of a failed read.
 */
export async function parseVideo(source: ByteSource): Promise<VideoFacts> {
  try {
    return await readVideoFacts(createBufferedSource(source));
  } catch (error) {
    // Each `DataView` is limited to one payload, so this is a field past the end of its box.
    if (error instanceof RangeError) throw new ContainerError('A box is shorter than its fields');
    throw error;
  }
}
