import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { box, fullBox, int32, text, zeros } from '@test/fixtures/mp4/boxes';
import { buildFragment, buildInitialization } from '@test/fixtures/mp4/buildFragments';
import { buildMp4, FILE_TYPE } from '@test/fixtures/mp4/buildMp4';
import { createVirtualSource } from '@test/fixtures/mp4/createVirtualSource';
import { ContainerError } from './containerError';
import { parseVideo } from './parseVideo';

const BILLION = 1e9;
const FOUR_GIB = 4 * 1024 ** 3;

/** Overwrites 32-bit fields, starting `fieldOffset` bytes into the payload of a box. */
function overwriteFields(file, boxType, fieldOffset, ...values) {
  const copy = Buffer.from(file);
  int32(...values).copy(copy, copy.indexOf(boxType) + 4 + fieldOffset);
  return copy;
}

/** Resolves with the result or the error, and the bytes of the typed arrays made for samples. */
async function parseAndCountAllocations(source) {
  const originals = { Float64Array, Int32Array };
  let allocatedBytes = 0;
  for (const [name, arrayType] of Object.entries(originals)) {
    globalThis[name] = new Proxy(arrayType, {
      construct(target, [length]) {
        allocatedBytes += length * target.BYTES_PER_ELEMENT;
        return new target(length);
      },
    });
  }
  const outcome = await parseVideo(source).catch(error => error);
  Object.assign(globalThis, originals);
  return { outcome, allocatedBytes };
}

describe('a table that declares a billion entries', () => {
  const file = buildMp4({ compositionOffsets: [[4, 0]], edits: [[160, 0]] });
  const fragmented = Buffer.concat([buildInitialization({}), buildFragment(4)]);

  test.each([
    ['stsz sampleCount', overwriteFields(file, 'stsz', 4, 0, BILLION)],
    ['stsz sampleCount', overwriteFields(file, 'stsz', 4, 1, BILLION)],
    ['stts entryCount', overwriteFields(file, 'stts', 4, BILLION)],
    ['stts sampleCount', overwriteFields(file, 'stts', 8, BILLION)],
    ['ctts entryCount', overwriteFields(file, 'ctts', 4, BILLION)],
    ['ctts sampleCount', overwriteFields(file, 'ctts', 8, BILLION)],
    ['elst entryCount', overwriteFields(file, 'elst', 4, BILLION)],
    ['trun sampleCount', overwriteFields(fragmented, 'trun', 4, BILLION)],
  ])('is refused by %s, without allocating for it', async (fieldName, bytes) => {
    const { outcome, allocatedBytes } = await parseAndCountAllocations(
      createVirtualSource(bytes, FOUR_GIB),
    );

    expect(outcome).toBeInstanceOf(ContainerError);
    expect(outcome.message).toContain(`${fieldName}=${BILLION}`);
    expect(allocatedBytes).toBeLessThan(1000);
  });
});

describe('a malformed file', () => {
  const file = buildMp4({});
  const repeatedEdits = { durations: [[1000, 1]], edits: Array(5000).fill([1000, 0]) };

  test.each([
    ['is empty', zeros(0), 'moov is missing'],
    ['is text', text('This is not a video file.'), 'moov is missing'],
    [
      'has no moov',
      Buffer.concat([FILE_TYPE, int32(0), text('mdat'), zeros(99)]),
      'moov is missing',
    ],
    ['ends inside moov', file.subarray(0, 300), 'moov is truncated'],
    ['has no track', box('moov', fullBox('mvhd', 0, 0, zeros(96))), 'trak is missing'],
    ['has a timescale of zero', overwriteFields(file, 'mdhd', 12, 0), 'timescale=0'],
    [
      'has a short hdlr',
      box('moov', box('trak', box('mdia', box('hdlr')))),
      'shorter than its fields',
    ],
    [
      'has more samples than bytes',
      overwriteFields(file, 'stsz', 4, 1, 100_000),
      'sampleCount=100000',
    ],
    ['has endless empty boxes', box('moov', ...Array(5000).fill(box('free'))), 'childBoxCount'],
    ['multiplies its frames by edits', buildMp4(repeatedEdits), 'frameCount=5000000'],
  ])('is refused when it %s', async (_name, bytes, message) => {
    const parsing = parseVideo(createVirtualSource(bytes));

    await expect(parsing).rejects.toThrow(ContainerError);
    await expect(parsing).rejects.toThrow(message);
  });
});

describe('seeded mutations', () => {
  const stampedFile = readFileSync('test/fixtures/stamped/delayed.mp4');
  const fields = fc.oneof(
    fc.uint8Array({ minLength: 1, maxLength: 4 }),
    fc.constantFrom(0, 1, 8, 1000, 2 ** 31 - 1, 2 ** 31, 2 ** 32 - 1).map(value => int32(value)),
  );

  // The time cap is Jest's timeout, which one unchecked 32-bit count would exceed.
  test.each([
    ['a file written by FFmpeg', stampedFile],
    [
      'version 1 boxes and edits',
      buildMp4({
        version: 1,
        edits: [
          [40, -1],
          [80, 0],
          [80, 80],
        ],
      }),
    ],
    ['fragments', Buffer.concat([buildInitialization({}), buildFragment(3, 0), buildFragment(3)])],
  ])('of %s give a valid table or a ContainerError, in bounded memory', async (_name, file) => {
    const movieOffset = file.indexOf('moov') - 4;
    const offsets = fc.integer({
      min: movieOffset,
      max: Math.min(movieOffset + 4000, file.length - 4),
    });
    const mutations = fc.array(fc.tuple(offsets, fields), { minLength: 1, maxLength: 3 });
    const lengths = fc.oneof(fc.constant(file.length), fc.nat(file.length));

    await fc.assert(
      fc.asyncProperty(mutations, lengths, async (changes, length) => {
        const bytes = Buffer.from(file);
        for (const [offset, field] of changes) bytes.set(field, offset);
        const source = createVirtualSource(bytes.subarray(0, length));

        const { outcome, allocatedBytes } = await parseAndCountAllocations(source);

        expect(allocatedBytes).toBeLessThan(64 * file.length);
        if (outcome instanceof ContainerError) return;
        const { frameTimesUs, endTimeUs } = outcome.frameTable;
        const timesUs = [...frameTimesUs, endTimeUs];
        expect(frameTimesUs.length).toBeGreaterThan(0);
        expect(timesUs.every(Number.isSafeInteger)).toBe(true);
        expect(timesUs.every((timeUs, index) => timeUs > (timesUs[index - 1] ?? -1))).toBe(true);
        expect(outcome.fps).toBeGreaterThan(0);
      }),
      { seed: 1, numRuns: 1500 },
    );
  });
});
