import { buildMp4 } from '@test/fixtures/mp4/buildMp4';
import { createVirtualSource } from '@test/fixtures/mp4/createVirtualSource';
import { parseVideo } from './parseVideo';

const parseTrack = track => parseVideo(createVirtualSource(buildMp4(track)));

test.each([
  [0, 640, 360],
  [90, 360, 640],
  [180, 640, 360],
  [270, 360, 640],
])('a rotation of %d degrees displays at %d × %d', async (rotationDegrees, width, height) => {
  expect(await parseTrack({ rotationDegrees })).toMatchObject({
    rotationDegrees,
    codedSize: { width: 640, height: 360 },
    displaySize: { width, height },
  });
});

test.each([
  ['stretches by pasp', { pixelAspectRatio: [2, 1] }, 1280, 360],
  ['stretches before rotating', { pixelAspectRatio: [2, 1], rotationDegrees: 90 }, 360, 1280],
  ['ignores a pasp with a zero term', { pixelAspectRatio: [1, 0] }, 640, 360],
  ['ignores an absurd pasp', { pixelAspectRatio: [1_000_000, 1] }, 640, 360],
  ['stretches to the track header without pasp', { headerSize: [480, 360] }, 480, 360],
  ['ignores a track header without a size', { headerSize: [0, 0] }, 640, 360],
  [
    'ignores a track header that is already rotated',
    { headerSize: [360, 640], rotationDegrees: 90 },
    360,
    640,
  ],
  ['reads the matrix of a version 1 track header', { version: 1, rotationDegrees: 90 }, 360, 640],
])('%s', async (_name, track, width, height) => {
  expect((await parseTrack(track)).displaySize).toEqual({ width, height });
});

test('refuses a picture without a size', async () => {
  await expect(parseTrack({ size: [0, 360] })).rejects.toThrow('width=0');
});
