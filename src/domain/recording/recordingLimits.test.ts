import { findStorageBlocker, getAvailableMinutes } from './recordingLimits';

const MB = 1024 ** 2;
/** With the audio, this is 60,000,000 bytes a minute. */
const VIDEO_BIT_RATE = 7_872_000;

test.each([
  [500 * MB, undefined],
  [500 * MB - 1, 'lowStorage'],
  [100 * MB + 1, 'lowStorage'],
  [100 * MB, 'storageFull'],
  [0, 'storageFull'],
])('%d free bytes give the blocker %s', (freeBytes, expectedKind) => {
  expect(findStorageBlocker(freeBytes, VIDEO_BIT_RATE)?.kind).toBe(expectedKind);
});

test('the available minutes exclude the last 100 MB, and are rounded down', () => {
  expect(getAvailableMinutes(100 * MB + 179_999_999, VIDEO_BIT_RATE)).toBe(2);
  expect(getAvailableMinutes(100 * MB + 180_000_000, VIDEO_BIT_RATE)).toBe(3);
});

test('the available minutes never exceed the 60-minute limit', () => {
  expect(getAvailableMinutes(64_000 * MB, VIDEO_BIT_RATE)).toBe(60);
});
