import type { ByteSource } from './byteSource';
import { ContainerError } from './containerError';
import { getFourCc, getUint64, toDataView } from './dataView';
import { checkLimit, MAX_CHILD_BOX_COUNT, MAX_PAYLOAD_BYTES } from './limits';

/** A range of the source that holds a payload or a sequence of boxes. */
export interface PayloadRange {
  payloadOffset: number;
  endOffset: number;
}

/** A box of ISO/IEC 14496-12, which QuickTime calls an atom. It never exceeds its parent. */
export interface Box extends PayloadRange {
  type: string;
  offset: number;
  /** `open`: it declares no size and fills its parent. `truncated`: it declares more than that. */
  extent: 'complete' | 'open' | 'truncated';
}

const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
const OPEN_SIZE = 0;
const LARGE_SIZE = 1;

/** Returns null at the end of the parent, and for padding or junk that is not a box. */
export async function readBox(
  source: ByteSource,
  offset: number,
  parentEndOffset: number,
): Promise<Box | null> {
  const availableBytes = parentEndOffset - offset;
  if (availableBytes < HEADER_BYTES) return null;
  const header = toDataView(
    await source.readBytes(offset, Math.min(availableBytes, LARGE_HEADER_BYTES)),
  );
  const sizeField = header.getUint32(0);
  const headerBytes = sizeField === LARGE_SIZE ? LARGE_HEADER_BYTES : HEADER_BYTES;
  if (availableBytes < headerBytes) return null;
  const sizeBytes = sizeField === LARGE_SIZE ? getUint64(header, HEADER_BYTES) : sizeField;

  const type = getFourCc(header, 4);
  const payloadOffset = offset + headerBytes;
  if (sizeBytes === OPEN_SIZE || sizeBytes > availableBytes) {
    const extent = sizeBytes === OPEN_SIZE ? 'open' : 'truncated';
    return { type, offset, payloadOffset, endOffset: parentEndOffset, extent };
  }
  if (sizeBytes < headerBytes) return null;
  return { type, offset, payloadOffset, endOffset: offset + sizeBytes, extent: 'complete' };
}

export async function listBoxes(source: ByteSource, parent: PayloadRange): Promise<Box[]> {
  const boxes: Box[] = [];
  let box = await readBox(source, parent.payloadOffset, parent.endOffset);
  while (box) {
    boxes.push(box);
    checkLimit('childBoxCount', boxes.length, MAX_CHILD_BOX_COUNT);
    box = await readBox(source, box.endOffset, parent.endOffset);
  }
  return boxes;
}

export function findBox(boxes: Box[], ...types: string[]): Box | undefined {
  return boxes.find(box => types.includes(box.type));
}

export function requireBox(boxes: Box[], ...types: string[]): Box {
  const box = findBox(boxes, ...types);
  if (!box) throw new ContainerError(`Required box ${types.join(' or ')} is missing`);
  return box;
}

/** Reads the first `maxBytes` of the payload. Reading past the view throws a `RangeError`. */
export async function readPayload(
  source: ByteSource,
  box: Box,
  maxBytes = Infinity,
): Promise<DataView> {
  const length = Math.min(box.endOffset - box.payloadOffset, maxBytes);
  checkLimit(`${box.type} payloadBytes`, length, MAX_PAYLOAD_BYTES);
  return toDataView(await source.readBytes(box.payloadOffset, length));
}
