import { formatBytes, formatDuration, formatElapsedTime, formatTimecode } from './format';

test.each([
  [1033, '00:01.033'],
  [3_599_999, '59:59.999'],
  [3_601_033, '1:00:01.033'],
])('the timecode of %d ms is %s', (timeMs, expected) => {
  expect(formatTimecode(timeMs)).toBe(expected);
});

test.each([
  [999, '0:00'],
  [42_900, '0:42'],
  [3_723_000, '1:02:03'],
])('an elapsed time of %d ms is %s', (timeMs, expected) => {
  expect(formatElapsedTime(timeMs)).toBe(expected);
});

test('a clip that is shorter than a second has a duration of 0:01', () => {
  expect(formatDuration(300)).toBe('0:01');
});

test.each([
  [1, '1 KB'],
  [1024 ** 2 - 1, '1 MB'],
  [38 * 1024 ** 2, '38 MB'],
  [1.4 * 1024 ** 3, '1.4 GB'],
])('%d bytes is %s', (sizeBytes, expected) => {
  expect(formatBytes(sizeBytes)).toBe(expected);
});
