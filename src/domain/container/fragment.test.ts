import { box, fullBox, int32, int64, zeros } from '@test/fixtures/mp4/boxes';
import {
  buildFragment,
  buildInitialization,
  buildMovieExtends,
} from '@test/fixtures/mp4/buildFragments';
import { buildMovie, FILE_TYPE, SAMPLE_BYTES } from '@test/fixtures/mp4/buildMp4';
import { createVirtualSource } from '@test/fixtures/mp4/createVirtualSource';
import { parseVideo } from './parseVideo';

const initialization = buildInitialization({});

async function readTimesMs(...parts) {
  const { frameTable } = await parseVideo(createVirtualSource(...parts));
  return Array.from(frameTable.frameTimesUs, timeUs => timeUs / 1000);
}

test('a fragment without a decode time continues from the one before', async () => {
  expect(await readTimesMs(initialization, buildFragment(2), buildFragment(2))).toEqual([
    0, 40, 80, 120,
  ]);
});

test('a fragment starts at its own decode time', async () => {
  expect(await readTimesMs(initialization, buildFragment(1, 0), buildFragment(2, 500))).toEqual([
    0, 500, 540,
  ]);
});

test('a run overrides the duration and composition offset of each sample', async () => {
  // Each sample has a duration, a size, flags and a composition offset.
  const samples = int32(10, 1, 0, 0, 20, 1, 0, 50, 30, 1, 0, -10);
  const run = fullBox('trun', 1, 0xf00, int32(3), samples);
  const fragment = box('moof', box('traf', fullBox('tfhd', 0, 0, int32(1)), run));

  expect(await readTimesMs(initialization, fragment)).toEqual([0, 20, 60]);
});

test('the edit list of a fragmented movie sets the start but not the end', async () => {
  const edited = buildInitialization({ edits: [[40, 40]] });

  expect(await readTimesMs(edited, buildFragment(4))).toEqual([0, 40, 80]);
});

test('reads a QuickTime recording: samples in moov, then each mdat before its moof', async () => {
  const mediaData = box('mdat', zeros(2 * SAMPLE_BYTES));
  const movie = buildMovie([{ durations: [[2, 30]] }], FILE_TYPE.length + 8, buildMovieExtends(1));
  const baseDataOffset = FILE_TYPE.length + mediaData.length + movie.length + 8;
  const header = fullBox('tfhd', 0, 0x9, int32(1), int64(baseDataOffset), int32(25));
  const fragment = box('moof', box('traf', header, fullBox('trun', 0, 0, int32(2))));
  const unfinishedData = [int32(0), Buffer.from('mdat'), zeros(7)];

  const timesMs = await readTimesMs(
    FILE_TYPE,
    mediaData,
    movie,
    mediaData,
    fragment,
    ...unfinishedData,
  );

  expect(timesMs).toEqual([0, 30, 60, 85]);
});

describe('a recording that was cut short', () => {
  const firstFragment = buildFragment(2);
  const lastFragment = buildFragment(3);

  test('keeps the whole samples of the last fragment', async () => {
    const source = createVirtualSource(initialization, firstFragment, lastFragment.subarray(0, -1));

    expect(await parseVideo(source)).toMatchObject({ durationMs: 160, isTruncated: false });
  });

  test('drops a last fragment whose moof is incomplete', async () => {
    expect(await readTimesMs(initialization, firstFragment, lastFragment.subarray(0, 30))).toEqual([
      0, 40,
    ]);
  });

  test('finds video data that follows the audio data of the same fragment', async () => {
    const buildHeader = dataOffset =>
      box(
        'moof',
        box('traf', fullBox('tfhd', 0, 0, int32(1)), fullBox('trun', 0, 1, int32(5, dataOffset))),
        box('traf', fullBox('tfhd', 0, 0, int32(2)), fullBox('trun', 0, 0, int32(3))),
      );
    const timesMs = await readTimesMs(
      buildInitialization({ handler: 'soun' }, {}),
      buildHeader(buildHeader(0).length + 8),
      box('mdat', zeros(8 * SAMPLE_BYTES)).subarray(0, -SAMPLE_BYTES),
    );

    expect(timesMs).toEqual([0, 40]);
  });

  test('is refused when it ends before the first fragment', async () => {
    await expect(readTimesMs(initialization)).rejects.toThrow('No frame is presented');
  });
});

test('a fragment costs one read, whatever the size of its data', async () => {
  const fragments = Array.from({ length: 50 }, () => buildFragment(2000));
  const source = createVirtualSource(initialization, ...fragments);

  await parseVideo(source);

  expect(source.readCount).toBeLessThanOrEqual(51);
});
