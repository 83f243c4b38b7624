import { readFileSync } from 'node:fs';
import { box, int32, largeBoxHeader, text, zeros } from '@test/fixtures/mp4/boxes';
import { buildMovie, buildMp4, createBFrameTrack, FILE_TYPE } from '@test/fixtures/mp4/buildMp4';
import { createVirtualSource } from '@test/fixtures/mp4/createVirtualSource';
import { getFrameTimeMs } from '@/domain/frames/frameTable';
import { parseVideo } from './parseVideo';

const parse = (...parts) => parseVideo(createVirtualSource(...parts));
const DEFAULT_TIMES_US = Float64Array.of(0, 40_000, 80_000, 120_000);

describe('files written by FFmpeg', () => {
  // The expected values are ffprobe's.
  test.each([
    ['30fps.mp4', 300, 30, 10_000, 0],
    ['29.97fps.mp4', 300, 29.97, 10_010, 0],
    ['240fps.mp4', 480, 240, 2000, 0],
    ['rotated.mov', 180, 60, 3000, 0],
    ['trimmed.mp4', 150, 25, 6000, 0],
    ['delayed.mp4', 150, 30, 5000, 1_000_000],
  ])('%s has %d frames at %d fps', async (name, frameCount, fps, durationMs, firstTimeUs) => {
    const video = await parse(readFileSync(`test/fixtures/stamped/${name}`));

    expect(video).toMatchObject({ fps, durationMs, displaySize: { width: 640, height: 360 } });
    expect(video.frameTable.frameTimesUs).toHaveLength(frameCount);
    expect(video.frameTable.frameTimesUs[0]).toBe(firstTimeUs);
  });
});

describe('file layout', () => {
  test('reads a moov that follows 5 GiB of media data, without reading the data', async () => {
    const dataBytes = 5 * 1024 ** 3;
    const header = largeBoxHeader('mdat', dataBytes);
    const source = createVirtualSource(FILE_TYPE, header, dataBytes, buildMovie([{}]));

    const video = await parseVideo(source);

    expect(video.frameTable.frameTimesUs).toEqual(DEFAULT_TIMES_US);
    expect(source.readCount).toBe(2);
    expect(source.readByteCount).toBeLessThan(10_000);
  });

  test('reads a moov that follows an mdat whose 32-bit size is above 2 GiB', async () => {
    const dataBytes = 3 * 1024 ** 3;
    const video = await parse(int32(dataBytes + 8), text('mdat'), dataBytes, buildMovie([{}]));

    expect(video.frameTable.frameTimesUs).toEqual(DEFAULT_TIMES_US);
  });

  test('reads a QuickTime file without ftyp', async () => {
    const video = await parse(box('wide'), box('mdat', zeros(40)), buildMovie([{}]));

    expect(video.frameTable.frameTimesUs).toEqual(DEFAULT_TIMES_US);
  });

  test.each([
    ['text', text('a trailer that some cameras append')],
    ['zeros', zeros(100)],
    ['three bytes', zeros(3)],
    ['half of a large header', Buffer.concat([int32(1), text('free'), zeros(4)])],
  ])('ignores %s after the last box', async (_name, trailer) => {
    const video = await parse(buildMp4({}), trailer);

    expect(video.frameTable.frameTimesUs).toEqual(DEFAULT_TIMES_US);
    expect(video.isTruncated).toBe(false);
  });

  test('uses the first of two moov boxes', async () => {
    const video = await parse(buildMp4({}), buildMovie([{ codec: 'hvc1' }]));

    expect(video.codec).toBe('avc1');
  });

  test('passes on the error of a failed read', async () => {
    const error = new Error('EIO');

    await expect(
      parseVideo({ sizeBytes: 100, readBytes: () => Promise.reject(error) }),
    ).rejects.toBe(error);
  });
});

describe('track selection', () => {
  test.each([
    ['an audio track', { handler: 'soun' }],
    ['a disabled track', { isEnabled: false }],
    ['cover art', { durations: [[1, 1000]] }],
    ['a track without samples', { durations: [] }],
  ])('skips %s that comes first', async (_name, firstTrack) => {
    expect((await parse(buildMp4(firstTrack, { codec: 'hvc1' }))).codec).toBe('hvc1');
  });

  test('uses the first of two enabled tracks', async () => {
    expect((await parse(buildMp4({}, { codec: 'hvc1' }))).codec).toBe('avc1');
  });

  test('uses a disabled track when there is no other', async () => {
    expect((await parse(buildMp4({ isEnabled: false }))).durationMs).toBe(160);
  });

  test('reads a video of one frame', async () => {
    const video = await parse(buildMp4({ durations: [[1, 500]] }));

    expect(video).toMatchObject({ fps: 2, durationMs: 500 });
  });

  test('reports a file with only audio', async () => {
    await expect(parse(buildMp4({ handler: 'soun' }))).rejects.toMatchObject({
      reason: 'noVideoTrack',
    });
  });
});

describe('an hour at 29.97 fps with B-frames', () => {
  const file = buildMp4(createBFrameTrack(107_893, 30_000, 1001), { handler: 'soun' });

  test('gives the last frame its exact time', async () => {
    const { frameTable, fps } = await parse(file);

    expect(frameTable.frameTimesUs).toHaveLength(107_893);
    // 107,892 × 1001 / 30,000 = 3,599.9964 s
    expect(frameTable.frameTimesUs[107_892]).toBe(3_599_996_400);
    expect(getFrameTimeMs(frameTable, 107_892)).toBe(3_599_996);
    expect(fps).toBe(29.97);
  });

  test('reads only the timing tables, in few reads', async () => {
    const source = createVirtualSource(file);

    await parseVideo(source);

    const compositionTableBytes = file.readUInt32BE(file.indexOf('ctts') - 4);
    expect(source.readCount).toBeLessThanOrEqual(8);
    expect(source.readByteCount).toBeLessThan(compositionTableBytes + 32_768);
  });
});
