import { findBox, readPayload, requireBox, type Box } from './box';
import type { ByteSource } from './byteSource';
import { ContainerError } from './containerError';
import { getUint64 } from './dataView';
import { checkLimit, getMaxSampleCount } from './limits';
import { readTable } from './table';

/** In `stsz` and `stz2`: the version and flags, the size field, and the sample count. */
const SIZE_HEADER_BYTES = 12;
const SAMPLE_TO_CHUNK_ENTRY_BYTES = 12;

/** Returns the width of one entry: 0 when all samples share one size. */
function getEntryBits(sizeBox: Box, header: DataView): number {
  if (sizeBox.type === 'stsz') return header.getUint32(4) === 0 ? 32 : 0;
  const entryBits = header.getUint8(7);
  if (![4, 8, 16].includes(entryBits)) throw new ContainerError(`stz2 has fieldSize=${entryBits}`);
  return entryBits;
}

function getSampleSize(payload: DataView, entryBits: number, sampleIndex: number): number {
  if (entryBits === 0) return payload.getUint32(4);
  const offset = SIZE_HEADER_BYTES + Math.floor((sampleIndex * entryBits) / 8);
  if (entryBits === 32) return payload.getUint32(offset);
  if (entryBits === 16) return payload.getUint16(offset);
  const byte = payload.getUint8(offset);
  if (entryBits === 8) return byte;
  return sampleIndex % 2 === 0 ? Math.floor(byte / 16) : byte % 16;
}

/** Reads only the header of the size table. */
export async function readSampleCount(source: ByteSource, sampleTableBoxes: Box[]) {
  const sizeBox = findBox(sampleTableBoxes, 'stsz', 'stz2');
  if (!sizeBox) return 0;
  const header = await readPayload(source, sizeBox, SIZE_HEADER_BYTES);
  const sampleCount = header.getUint32(8);
  const entryBits = getEntryBits(sizeBox, header);
  const tableBits = (sizeBox.endOffset - sizeBox.payloadOffset - SIZE_HEADER_BYTES) * 8;
  const capacity = entryBits === 0 ? Infinity : Math.floor(tableBits / entryBits);
  const limit = Math.min(capacity, getMaxSampleCount(source.sizeBytes));
  checkLimit(`${sizeBox.type} sampleCount`, sampleCount, limit);
  return sampleCount;
}

/** Counts the samples, in decode order, before the first one whose data is not all in the file. */
export async function countStoredSamples(
  source: ByteSource,
  sampleTableBoxes: Box[],
  sampleCount: number,
): Promise<number> {
  if (sampleCount === 0) return 0;
  const sizeBox = requireBox(sampleTableBoxes, 'stsz', 'stz2');
  const sizes = await readPayload(source, sizeBox);
  const entryBits = getEntryBits(sizeBox, sizes);
  const chunkBox = requireBox(sampleTableBoxes, 'stco', 'co64');
  const hasLargeOffsets = chunkBox.type === 'co64';
  const chunks = await readTable(source, chunkBox, hasLargeOffsets ? 8 : 4);
  const runBox = requireBox(sampleTableBoxes, 'stsc');
  const runs = await readTable(source, runBox, SAMPLE_TO_CHUNK_ENTRY_BYTES);

  let sampleIndex = 0;
  let samplesPerChunk = 0;
  let runOffset = 0;
  for (let chunkIndex = 0; chunkIndex < chunks.entryCount; chunkIndex += 1) {
    // `stsc` numbers chunks from 1.
    if (
      runOffset < runs.entries.byteLength &&
      runs.entries.getUint32(runOffset) <= chunkIndex + 1
    ) {
      samplesPerChunk = runs.entries.getUint32(runOffset + 4);
      runOffset += SAMPLE_TO_CHUNK_ENTRY_BYTES;
    }
    let dataOffset = hasLargeOffsets
      ? getUint64(chunks.entries, chunkIndex * 8)
      : chunks.entries.getUint32(chunkIndex * 4);
    const chunkEndIndex = Math.min(sampleIndex + samplesPerChunk, sampleCount);
    for (; sampleIndex < chunkEndIndex; sampleIndex += 1) {
      dataOffset += getSampleSize(sizes, entryBits, sampleIndex);
      if (dataOffset > source.sizeBytes) return sampleIndex;
    }
  }
  return sampleIndex;
}
