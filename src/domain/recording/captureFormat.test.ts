import {
  getCaptureFormat,
  getOutputSize,
  getVideoBitRate,
  isSharperInLandscape,
  trimToMediaAspect,
} from './captureFormat';

const PORTRAIT = {
  viewportRect: { x: 0, y: 200, width: 400, height: 225 },
  windowSize: { width: 400, height: 800 },
};

test.each([
  ['720', 400, 225, 1280, 720],
  ['1080', 400, 225, 1920, 1080],
  ['1080', 225, 400, 1080, 1920],
  ['native', 400, 225, 1200, 676],
  ['1080', 400, 40, 3840, 384],
  ['native', 400, 0.1, 1200, 2],
])('at %s, %d × %d points at 3× give %d × %d pixels', (quality, width, height, ...expected) => {
  expect(Object.values(getOutputSize({ width, height }, quality, 3))).toEqual(expected);
});

test('clean feed crops to the viewport, as fractions of the window', () => {
  const { cropRect } = getCaptureFormat(PORTRAIT, { cleanFeed: true, quality: '1080' }, 3);
  expect(cropRect).toEqual({ x: 0, y: 0.25, width: 1, height: 0.28125 });
});

test('without clean feed, the crop and the output size are those of the window', () => {
  expect(getCaptureFormat(PORTRAIT, { cleanFeed: false, quality: '720' }, 3)).toMatchObject({
    cropRect: { x: 0, y: 0, width: 1, height: 1 },
    outputSize: { width: 720, height: 1440 },
  });
});

test('a viewport rounded to whole points still gives 1920 × 1080', () => {
  const rect = trimToMediaAspect({ x: 0, y: 0, width: 390, height: 218 }, { width: 16, height: 9 });
  expect(getOutputSize(rect, '1080', 3)).toEqual({ width: 1920, height: 1080 });
});

test('a live viewport is not trimmed', () => {
  const { viewportRect } = PORTRAIT;
  expect(trimToMediaAspect(viewportRect, { width: null, height: null })).toEqual(viewportRect);
});

test('the bit rate is 7.5 Mbit/s at 1080p', () => {
  expect(getVideoBitRate({ width: 1920, height: 1080 }) / 1e6).toBeCloseTo(7.5, 1);
});

test('the bit rate of a tiny picture is 1 Mbit/s', () => {
  expect(getVideoBitRate({ width: 320, height: 180 })).toBe(1_000_000);
});

test.each([
  ['wide media in an upright window', {}, true],
  ['upright media', { viewportRect: { x: 0, y: 0, width: 300, height: 533 } }, false],
  ['a window that is already wide', { windowSize: { width: 800, height: 400 } }, false],
])('whether turning the phone sharpens %s', (_name, changes, expected) => {
  expect(isSharperInLandscape({ ...PORTRAIT, ...changes })).toBe(expected);
});
