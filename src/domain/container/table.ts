import { readPayload, type Box } from './box';
import type { ByteSource } from './byteSource';
import { checkLimit } from './limits';

/** The version, the flags and the entry count. */
const TABLE_HEADER_BYTES = 8;

export interface Table {
  entryCount: number;
  /** Starts at the first entry. */
  entries: DataView;
}

/** Reads a full box that holds an entry count and then entries of `entryBytes` each. */
export async function readTable(source: ByteSource, box: Box, entryBytes: number): Promise<Table> {
  const payload = await readPayload(source, box);
  const entryCount = payload.getUint32(4);
  const capacity = Math.floor((payload.byteLength - TABLE_HEADER_BYTES) / entryBytes);
  checkLimit(`${box.type} entryCount`, entryCount, capacity);
  const entriesOffset = payload.byteOffset + TABLE_HEADER_BYTES;
  return {
    entryCount,
    entries: new DataView(payload.buffer, entriesOffset, entryCount * entryBytes),
  };
}
