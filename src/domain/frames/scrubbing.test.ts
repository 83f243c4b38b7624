import fc from 'fast-check';
import {
  findLoopEdge,
  findSnapTimeMs,
  getJogEndFrame,
  getLoopHandleChangeMs,
  moveJogPosition,
} from './scrubbing';

const LAST_FRAME_OF_HOUR = 215_999;

describe('the jog', () => {
  test('moves one frame a tick when slow, however long the clip', () => {
    expect(moveJogPosition(1000, 27, 100, LAST_FRAME_OF_HOUR)).toBe(1003);
  });

  test('stays at one frame a tick on a short clip, however fast', () => {
    expect(moveJogPosition(100, 27, 5000, 239)).toBe(103);
  });

  test('snaps to the nearest frame when released slowly', () => {
    expect(getJogEndFrame(41.6, 50, 299)).toBe(42);
  });

  test('continues in the direction of a fling', () => {
    expect(getJogEndFrame(150, -1000, 299)).toBeLessThan(130);
  });

  test('stops at the ends of the clip', () => {
    expect([getJogEndFrame(5, -2000, 299), getJogEndFrame(295, 2000, 299)]).toEqual([0, 299]);
  });

  test('reaches any frame of an hour at 60 fps in at most eight coarse swipes', () => {
    // A thumb picks roughly: one of a few speeds and lengths, or a slow drag of up to 30 ticks.
    const speeds = [300, 600, 900, 1200, 1500, 1800, 2100, 2500];
    const swipes = speeds.flatMap(speed => [80, 160, 280].map(distance => ({ speed, distance })));

    function countSwipes(targetFrameIndex) {
      let position = 0;
      let swipeCount = 1;
      for (; Math.abs(targetFrameIndex - position) > 30 && swipeCount < 99; swipeCount += 1) {
        const sign = Math.sign(targetFrameIndex - position);
        const endFrames = swipes.map(({ speed, distance }) => {
          const released = moveJogPosition(position, sign * distance, speed, LAST_FRAME_OF_HOUR);
          return getJogEndFrame(released, sign * speed, LAST_FRAME_OF_HOUR);
        });
        const getError = frameIndex => Math.abs(frameIndex - targetFrameIndex);
        position = endFrames.sort((first, second) => getError(first) - getError(second))[0];
      }
      return swipeCount;
    }

    fc.assert(
      fc.property(fc.nat(LAST_FRAME_OF_HOUR), frameIndex => countSwipes(frameIndex) <= 8),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('the filmstrip', () => {
  const MS_PER_POINT = 25;

  test('snaps a slow drag to the nearest mark', () => {
    expect(findSnapTimeMs([1000, 1100, 5000], 1070, 40, MS_PER_POINT)).toBe(1100);
  });

  test('does not snap a fast drag', () => {
    expect(findSnapTimeMs([1000], 1010, 600, MS_PER_POINT)).toBeNull();
  });

  test('does not snap to a distant mark', () => {
    expect(findSnapTimeMs([1000], 1400, 40, MS_PER_POINT)).toBeNull();
  });

  test.each([
    [1450, 'start'],
    [4550, 'end'],
    [3000, null],
  ])('gives a touch at %d ms the loop handle %s', (timeMs, expectedEdge) => {
    expect(findLoopEdge({ start: 2000, end: 4000 }, timeMs, MS_PER_POINT)).toBe(expectedEdge);
  });

  test('keeps a loop handle under a fast finger', () => {
    expect(getLoopHandleChangeMs(10, 800, 10_000)).toBeCloseTo(100_000);
  });

  test('moves a loop handle by about a frame a point under a slow finger', () => {
    expect(getLoopHandleChangeMs(10, 20, 10_000)).toBe(300);
  });
});
