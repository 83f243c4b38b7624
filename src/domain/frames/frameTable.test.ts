import { formatTimecode } from '@/domain/format';
import { buildConstantRateTable } from '@test/fakes/frameTables';
import { findFrameAtPlayerTime, findFrameAtTimeMs, getFrameTimeMs } from './frameTable';

test('the last frame of an hour at 29.97 fps has its exact time', () => {
  const table = buildConstantRateTable(30000 / 1001, 107_892);

  // 107,891 × 1001 / 30000 = 3599.96303 s
  expect(formatTimecode(getFrameTimeMs(table, 107_891))).toBe('59:59.963');
});

test('a frame’s time is relative to the first timestamp', () => {
  expect(getFrameTimeMs(buildConstantRateTable(30, 60, 1_000_000), 31)).toBe(1033);
});

test.each([24000 / 1001, 30, 240])('each frame’s time leads back to it at %d fps', fps => {
  const table = buildConstantRateTable(fps, 1000, 66_733);
  const frameIndexes = [...table.frameTimesUs.keys()];

  expect(frameIndexes.map(index => findFrameAtTimeMs(table, getFrameTimeMs(table, index)))).toEqual(
    frameIndexes,
  );
});

test('a player time outside the clip gives its first or last frame', () => {
  const table = buildConstantRateTable(30, 60, 1_000_000);

  expect([0, 9e6].map(timeUs => findFrameAtPlayerTime(table, timeUs))).toEqual([0, 59]);
});
