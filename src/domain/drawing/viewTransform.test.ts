import { applyPinch, convertViewportToMedia, getViewTransform, NO_ZOOM } from './viewTransform';

const MEDIA = { width: 1600, height: 900 };
const VIEWPORT = { width: 400, height: 225 };
const CENTER = { x: 200, y: 112.5 };

const getMediaPoint = (point, zoom, viewport = VIEWPORT, media = MEDIA) =>
  convertViewportToMedia(point, getViewTransform(media, viewport, zoom));

test('a pinch keeps the same media pixel under the fingers', () => {
  const to = { x: 150, y: 60 };
  const zoom = applyPinch(NO_ZOOM, VIEWPORT, { x: 100, y: 50 }, to, 3);
  expect(getMediaPoint(to, zoom)).toEqual({ x: expect.closeTo(400), y: expect.closeTo(200) });
});

test.each([
  [20, 8],
  [0.2, 1],
])('a pinch by %d stops at %d×', (factor, expectedScale) => {
  expect(applyPinch(NO_ZOOM, VIEWPORT, CENTER, CENTER, factor).scale).toBe(expectedScale);
});

test("a pan stops at the picture's edge", () => {
  const zoom = applyPinch({ ...NO_ZOOM, scale: 2 }, VIEWPORT, CENTER, { x: 5000, y: 5000 }, 1);
  expect(getMediaPoint({ x: 0, y: 0 }, zoom)).toEqual({ x: 0, y: 0 });
});

test('a zoom shows the same part of the picture in a larger viewport', () => {
  const zoom = { scale: 4, x: 0.5, y: -1 };
  expect(getMediaPoint({ x: 200, y: 100 }, zoom, { width: 800, height: 450 })).toEqual(
    getMediaPoint({ x: 100, y: 50 }, zoom),
  );
});

test('a square stroke space is cropped by a wide viewport, not distorted', () => {
  const square = { width: 1000, height: 1000 };
  expect(getMediaPoint({ x: 0, y: 0 }, NO_ZOOM, { width: 500, height: 250 }, square)).toEqual({
    x: 0,
    y: 250,
  });
});
