import { fullBox, int16, int32, int64, tableBox } from '@test/fixtures/mp4/boxes';
import { buildMp4, SAMPLE_BYTES } from '@test/fixtures/mp4/buildMp4';
import { createVirtualSource } from '@test/fixtures/mp4/createVirtualSource';
import { parseVideo } from './parseVideo';

const parse = file => parseVideo(createVirtualSource(file));

/** Makes `mdat` declare no size, as it does until a writer closes the file. */
function openMediaData(file) {
  file.writeUInt32BE(0, file.indexOf('mdat') - 4);
  return file;
}

test('a file cut inside mdat has only the frames that are whole', async () => {
  const file = buildMp4({ durations: [[100, 40]] });

  const video = await parse(file.subarray(0, -(25 * SAMPLE_BYTES + 1)));

  expect(video.frameTable.frameTimesUs).toHaveLength(74);
  expect(video).toMatchObject({ durationMs: 74 * 40, isTruncated: true });
});

test('an open-ended mdat that holds every sample is not truncated', async () => {
  const video = await parse(openMediaData(buildMp4({})));

  expect(video).toMatchObject({ durationMs: 160, isTruncated: false });
});

test('an open-ended mdat has only the frames that were written', async () => {
  const video = await parse(openMediaData(buildMp4({})).subarray(0, -SAMPLE_BYTES));

  expect(video).toMatchObject({ durationMs: 120, isTruncated: true });
});

test('refuses a file that ends before mdat', async () => {
  const file = buildMp4({});

  await expect(parse(file.subarray(0, file.indexOf('mdat') - 4))).rejects.toThrow('No frame');
});

// Each table but the first has sizes 15, 15, 4 and 6, so 12 bytes less leaves one whole sample.
test.each([
  ['one size for all samples', fullBox('stsz', 0, 0, int32(10, 4)), 2],
  ['16-bit stz2', fullBox('stz2', 0, 0, int32(16, 4), int16(15, 15, 4, 6)), 1],
  ['8-bit stz2', fullBox('stz2', 0, 0, int32(8, 4), Buffer.of(15, 15, 4, 6)), 1],
  ['4-bit stz2', fullBox('stz2', 0, 0, int32(4, 4), Buffer.of(0xff, 0x46)), 1],
])('locates samples through co64 and %s', async (_name, sizeBox, expectedFrameCount) => {
  const file = buildMp4({
    buildLocationBoxes: dataOffset => [
      sizeBox,
      tableBox('stsc', [[1, 4, 1]]),
      fullBox('co64', 0, 0, int32(1), int64(dataOffset)),
    ],
  });

  const video = await parse(file.subarray(0, -12));

  expect(video.frameTable.frameTimesUs).toHaveLength(expectedFrameCount);
});
