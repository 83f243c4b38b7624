export interface ByteSource {
  sizeBytes: number;
  /** Returns fewer than `length` bytes at the end of the source. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

/** Covers the `moof` of a two-second fragment and the header of the box after it. */
const MIN_READ_BYTES = 4096;
/** Covers the box headers of a `moov`, which are listed first and revisited later. */
const MAX_CACHED_BLOCK_COUNT = 32;

/** Reads ahead and keeps recent blocks, because each read of `source` is a native round trip. */
export function createBufferedSource(source: ByteSource): ByteSource {
  const blocks: { offset: number; bytes: Uint8Array }[] = [];

  return {
    sizeBytes: source.sizeBytes,
    async readBytes(offset, length) {
      const endOffset = Math.min(offset + length, source.sizeBytes);
      let block = blocks.find(
        cached => cached.offset <= offset && endOffset <= cached.offset + cached.bytes.length,
      );
      if (!block) {
        block = { offset, bytes: await source.readBytes(offset, Math.max(length, MIN_READ_BYTES)) };
        blocks.unshift(block);
        blocks.splice(MAX_CACHED_BLOCK_COUNT);
      }
      return block.bytes.subarray(offset - block.offset, endOffset - block.offset);
    },
  };
}
