import { findBox, listBoxes, readPayload, requireBox, type Box } from './box';
import type { ByteSource } from './byteSource';
import { getUint64, hasFlag, isVersion1 } from './dataView';
import { checkLimit, getMaxSampleCount } from './limits';

export interface SampleDefaults {
  duration: number;
  sizeBytes: number;
}

/** One `trun`. Times are in ticks of the media timescale. */
export interface SampleRun {
  /** The presentation time of each sample whose data is in the file, from the run's start. */
  presentationTimes: number[];
  /** Null when the run continues from the previous one. */
  decodeTime: number | null;
  duration: number;
  lastDuration: number;
}

const HEADER_FLAGS = {
  baseDataOffset: 0x1,
  sampleDescriptionIndex: 0x2,
  defaultDuration: 0x8,
  defaultSize: 0x10,
  defaultBaseIsMoof: 0x20000,
};

const RUN_FLAGS = {
  dataOffset: 0x1,
  firstSampleFlags: 0x4,
  duration: 0x100,
  size: 0x200,
  sampleFlags: 0x400,
  compositionOffset: 0x800,
};

const NO_DEFAULTS: SampleDefaults = { duration: 0, sizeBytes: 0 };

/** Reads the `trex` boxes of `mvex`, by track ID. */
export async function readSampleDefaults(source: ByteSource, extendsBox: Box) {
  const defaultsByTrackId = new Map<number, SampleDefaults>();
  for (const box of await listBoxes(source, extendsBox)) {
    if (box.type !== 'trex') continue;
    const payload = await readPayload(source, box);
    defaultsByTrackId.set(payload.getUint32(4), {
      duration: payload.getUint32(12),
      sizeBytes: payload.getUint32(16),
    });
  }
  return defaultsByTrackId;
}

/** Parses `tfhd`. `implicitBaseOffset` applies when the header gives no base for data offsets. */
function parseFragmentHeader(
  payload: DataView,
  defaultsByTrackId: Map<number, SampleDefaults>,
  fragmentOffset: number,
  implicitBaseOffset: number,
) {
  const trackId = payload.getUint32(4);
  const defaults = { ...(defaultsByTrackId.get(trackId) ?? NO_DEFAULTS) };
  const isBaseMoof = hasFlag(payload, HEADER_FLAGS.defaultBaseIsMoof);
  let baseOffset = isBaseMoof ? fragmentOffset : implicitBaseOffset;
  let offset = 8;
  if (hasFlag(payload, HEADER_FLAGS.baseDataOffset)) {
    baseOffset = getUint64(payload, offset);
    offset += 8;
  }
  if (hasFlag(payload, HEADER_FLAGS.sampleDescriptionIndex)) offset += 4;
  if (hasFlag(payload, HEADER_FLAGS.defaultDuration)) {
    defaults.duration = payload.getUint32(offset);
    offset += 4;
  }
  if (hasFlag(payload, HEADER_FLAGS.defaultSize)) defaults.sizeBytes = payload.getUint32(offset);
  return { trackId, defaults, baseOffset };
}

/** Parses `trun`, whose data starts at `dataOffset`. */
function parseRun(
  payload: DataView,
  defaults: SampleDefaults,
  dataOffset: number,
  fileSizeBytes: number,
) {
  const hasDuration = hasFlag(payload, RUN_FLAGS.duration);
  const hasSize = hasFlag(payload, RUN_FLAGS.size);
  const hasSampleFlags = hasFlag(payload, RUN_FLAGS.sampleFlags);
  const hasCompositionOffset = hasFlag(payload, RUN_FLAGS.compositionOffset);
  let offset = 8;
  if (hasFlag(payload, RUN_FLAGS.dataOffset)) offset += 4;
  if (hasFlag(payload, RUN_FLAGS.firstSampleFlags)) offset += 4;
  const readField = () => {
    offset += 4;
    return payload.getInt32(offset - 4);
  };

  const presentationTimes: number[] = [];
  let duration = 0;
  let lastDuration = 0;
  let dataEndOffset = dataOffset;
  for (let remainingCount = payload.getUint32(4); remainingCount > 0; remainingCount -= 1) {
    lastDuration = hasDuration ? readField() : defaults.duration;
    dataEndOffset += hasSize ? readField() : defaults.sizeBytes;
    if (hasSampleFlags) offset += 4;
    const compositionOffset = hasCompositionOffset ? readField() : 0;
    if (dataEndOffset <= fileSizeBytes) presentationTimes.push(duration + compositionOffset);
    duration += lastDuration;
  }
  return { presentationTimes, duration, lastDuration, dataEndOffset };
}

async function readDecodeTime(source: ByteSource, trackFragmentBoxes: Box[]) {
  const decodeTimeBox = findBox(trackFragmentBoxes, 'tfdt');
  if (!decodeTimeBox) return null;
  const payload = await readPayload(source, decodeTimeBox);
  return isVersion1(payload) ? getUint64(payload, 4) : payload.getUint32(4);
}

/** Returns a function that reads the runs of one track from each `moof` of a file. */
export function createFragmentReader(
  source: ByteSource,
  trackId: number,
  defaultsByTrackId: Map<number, SampleDefaults>,
): (fragmentBox: Box) => Promise<SampleRun[]> {
  // A `trun` of 16 bytes can declare any count, so the limit is on the total of all tracks.
  let totalSampleCount = 0;

  return async fragmentBox => {
    const runs: SampleRun[] = [];
    let dataEndOffset = fragmentBox.offset;
    for (const trackFragmentBox of await listBoxes(source, fragmentBox)) {
      if (trackFragmentBox.type !== 'traf') continue;
      const boxes = await listBoxes(source, trackFragmentBox);
      const headerPayload = await readPayload(source, requireBox(boxes, 'tfhd'));
      const header = parseFragmentHeader(
        headerPayload,
        defaultsByTrackId,
        fragmentBox.offset,
        dataEndOffset,
      );
      let decodeTime = await readDecodeTime(source, boxes);
      dataEndOffset = header.baseOffset;

      // Other tracks are parsed too, because the data of one run may follow that of the last.
      for (const runBox of boxes.filter(box => box.type === 'trun')) {
        const payload = await readPayload(source, runBox);
        totalSampleCount += payload.getUint32(4);
        checkLimit('trun sampleCount', totalSampleCount, getMaxSampleCount(source.sizeBytes));
        const dataOffset = hasFlag(payload, RUN_FLAGS.dataOffset)
          ? header.baseOffset + payload.getInt32(8)
          : dataEndOffset;
        const run = parseRun(payload, header.defaults, dataOffset, source.sizeBytes);
        if (header.trackId === trackId) runs.push({ ...run, decodeTime });
        dataEndOffset = run.dataEndOffset;
        decodeTime = null;
      }
    }
    return runs;
  };
}
