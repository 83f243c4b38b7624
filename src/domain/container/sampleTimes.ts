import { findBox, requireBox, type Box } from './box';
import type { ByteSource } from './byteSource';
import { ContainerError } from './containerError';
import type { SampleRun } from './fragment';
import { checkLimit, MAX_SAMPLE_COUNT } from './limits';
import { readTable } from './table';

/** Times are in ticks of the media timescale, before the edit list. */
export interface SampleTimes {
  /** In decode order. */
  presentationTimes: Float64Array;
  /** The decode time of the sample that would follow. */
  nextDecodeTime: number;
  /** The duration of the last sample in decode order. */
  lastDuration: number;
}

/** A sample count and the value that those samples share. */
const RUN_BYTES = 8;

/**
 * Expands `stts` or `ctts` to one value a sample. As in players, values are signed whatever the
 * box version, and a table that ends early repeats its last value.
 */
async function readRunValues(source: ByteSource, box: Box, sampleCount: number) {
  const { entryCount, entries } = await readTable(source, box, RUN_BYTES);
  const values = new Int32Array(sampleCount);
  let sampleIndex = 0;
  let declaredCount = 0;
  let value = 0;
  for (let offset = 0; offset < entryCount * RUN_BYTES; offset += RUN_BYTES) {
    declaredCount += entries.getUint32(offset);
    value = entries.getInt32(offset + 4);
    while (sampleIndex < declaredCount && sampleIndex < sampleCount) values[sampleIndex++] = value;
  }
  checkLimit(`${box.type} sampleCount`, declaredCount, MAX_SAMPLE_COUNT);
  if (box.type === 'stts' && declaredCount === 0) throw new ContainerError('stts has no samples');
  return values.fill(value, sampleIndex);
}

/** Reads the times of the first `sampleCount` samples of a sample table. */
export async function readSampleTimes(
  source: ByteSource,
  sampleTableBoxes: Box[],
  sampleCount: number,
): Promise<SampleTimes> {
  const presentationTimes = new Float64Array(sampleCount);
  if (sampleCount === 0) return { presentationTimes, nextDecodeTime: 0, lastDuration: 0 };

  const durations = await readRunValues(source, requireBox(sampleTableBoxes, 'stts'), sampleCount);
  const offsetBox = findBox(sampleTableBoxes, 'ctts');
  if (offsetBox) presentationTimes.set(await readRunValues(source, offsetBox, sampleCount));

  let decodeTime = 0;
  for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex += 1) {
    presentationTimes[sampleIndex] += decodeTime;
    decodeTime += durations[sampleIndex];
  }
  return {
    presentationTimes,
    nextDecodeTime: decodeTime,
    lastDuration: durations[sampleCount - 1],
  };
}

/** Appends the samples of movie fragments to those of the sample table. */
export function appendRuns(tableTimes: SampleTimes, runs: SampleRun[]): SampleTimes {
  if (runs.length === 0) return tableTimes;
  let sampleIndex = tableTimes.presentationTimes.length;
  const sampleCount = runs.reduce((sum, run) => sum + run.presentationTimes.length, sampleIndex);
  const presentationTimes = new Float64Array(sampleCount);
  presentationTimes.set(tableTimes.presentationTimes);

  let { nextDecodeTime, lastDuration } = tableTimes;
  for (const run of runs) {
    const decodeTime = run.decodeTime ?? nextDecodeTime;
    for (const time of run.presentationTimes) presentationTimes[sampleIndex++] = decodeTime + time;
    nextDecodeTime = decodeTime + run.duration;
    if (run.presentationTimes.length > 0) lastDuration = run.lastDuration;
  }
  return { presentationTimes, nextDecodeTime, lastDuration };
}
