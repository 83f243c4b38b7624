import { buildMp4, createBFrameTrack } from '@test/fixtures/mp4/buildMp4';
import { createVirtualSource } from '@test/fixtures/mp4/createVirtualSource';
import { parseVideo } from './parseVideo';

/** Tracks have a timescale of 1,000 unless they say otherwise, so a tick is a millisecond. */
async function readTimeline(track) {
  const { frameTable } = await parseVideo(createVirtualSource(buildMp4(track)));
  return {
    timesMs: Array.from(frameTable.frameTimesUs, timeUs => timeUs / 1000),
    endMs: frameTable.endTimeUs / 1000,
  };
}

describe('sample times', () => {
  test('keeps each timestamp of a variable-rate track', async () => {
    const durations = [
      [2, 40],
      [1, 500],
      [2, 8],
    ];

    expect(await readTimeline({ durations })).toEqual({
      timesMs: [0, 40, 80, 580, 588],
      endMs: 596,
    });
  });

  test('puts B-frames in presentation order', async () => {
    const { timesMs } = await readTimeline(createBFrameTrack(7, 1000, 40));

    expect(timesMs).toEqual([0, 40, 80, 120, 160, 200, 240]);
  });

  test('keeps the composition delay of a track without an edit list', async () => {
    const { timesMs } = await readTimeline({ compositionOffsets: [[4, 80]] });

    expect(timesMs).toEqual([80, 120, 160, 200]);
  });

  test('reads negative composition offsets', async () => {
    const { timesMs } = await readTimeline({
      compositionOffsets: [
        [1, 0],
        [1, 80],
        [2, -40],
      ],
    });

    expect(timesMs).toEqual([0, 40, 80, 120]);
  });

  test('merges frames that share a timestamp', async () => {
    const { timesMs } = await readTimeline({
      durations: [
        [1, 40],
        [1, 0],
        [2, 40],
      ],
    });

    expect(timesMs).toEqual([0, 40, 80]);
  });

  test('gives a last frame without a duration that of the frame before', async () => {
    const { endMs } = await readTimeline({
      durations: [
        [3, 40],
        [1, 0],
      ],
    });

    expect(endMs).toBe(160);
  });

  test('reads version 1 boxes with times above 32 bits', async () => {
    const timeline = await readTimeline({
      version: 1,
      timescale: 1e9,
      durations: [[8, 1e9]],
      edits: [
        [500, -1],
        [2000, 5e9],
      ],
    });

    expect(timeline).toEqual({ timesMs: [500, 1500], endMs: 2500 });
  });
});

describe('edit lists', () => {
  const readEdited = (...edits) => readTimeline({ durations: [[10, 40]], edits });

  test('drops the frames before and after an edit', async () => {
    expect(await readEdited([120, 80])).toEqual({ timesMs: [0, 40, 80], endMs: 120 });
  });

  test('an empty edit delays every frame', async () => {
    expect(await readEdited([1000, -1], [80, 0])).toEqual({ timesMs: [1000, 1040], endMs: 1080 });
  });

  test('an edit that starts inside a frame begins with the next frame, at its offset', async () => {
    expect((await readEdited([110, 10])).timesMs).toEqual([30, 70]);
  });

  test('an edit that ends inside a frame shortens that frame', async () => {
    expect(await readEdited([50, 0])).toEqual({ timesMs: [0, 40], endMs: 50 });
  });

  test('joins several edits, which may go back in the media', async () => {
    const timeline = await readEdited([80, 320], [100, -1], [60, 0]);

    expect(timeline).toEqual({ timesMs: [0, 40, 180, 220], endMs: 240 });
  });

  test('an edit of zero duration runs to the end', async () => {
    expect(await readEdited([0, 320])).toEqual({ timesMs: [0, 40], endMs: 80 });
  });

  test('an edit longer than the media ends with the last frame', async () => {
    expect((await readEdited([5000, 0])).endMs).toBe(400);
  });

  test('an edit list without entries changes nothing', async () => {
    expect((await readEdited()).timesMs).toHaveLength(10);
  });

  test('refuses an edit that shows no frame', async () => {
    await expect(readEdited([100, 9000])).rejects.toThrow('No frame is presented');
  });
});
