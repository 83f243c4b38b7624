import { buildStroke } from '@test/fakes/buildStrokes';
import { createHitTester } from './eraser';

const findTouchedStrokes = createHitTester({ width: 1000, height: 500 });

/** 20 pixels wide, from (200, 250) to (800, 250). */
const line = buildStroke(
  [
    [0.2, 0.5],
    [0.8, 0.5],
  ],
  { width: 0.02 },
);

const isTouched = (stroke, [x0, y0], [x1, y1], radius) =>
  findTouchedStrokes([stroke], { start: { x: x0, y: y0 }, end: { x: x1, y: y1 }, radius }).length >
  0;

test('a fast swipe touches a stroke that lies between its two samples', () => {
  expect(isTouched(line, [500, 0], [500, 500], 1)).toBe(true);
});

test('the reach is the sum of both radii, in media pixels', () => {
  expect(isTouched(line, [500, 264], [500, 264], 5)).toBe(true);
  expect(isTouched(line, [500, 266], [500, 266], 5)).toBe(false);
});

test('a swipe past the end of a stroke misses it', () => {
  expect(isTouched(line, [820, 0], [820, 500], 5)).toBe(false);
});

test('a dot can be erased', () => {
  expect(isTouched(buildStroke([[0.5, 0.5]]), [400, 250], [600, 250], 1)).toBe(true);
});

test('a touch inside a loop misses it', () => {
  const loop = buildStroke([
    [0.2, 0.2],
    [0.8, 0.2],
    [0.8, 0.8],
    [0.2, 0.8],
    [0.2, 0.2],
  ]);
  expect(isTouched(loop, [400, 250], [600, 250], 10)).toBe(false);
});

test('the wide shading of a tilted pencil can be erased at its edge', () => {
  // Lying flat, it is four times as wide: 80 pixels.
  const shading = buildStroke([[0.5, 0.5, 1, Math.PI / 2]], { tool: 'pencil', width: 0.02 });
  expect(isTouched(shading, [500, 294], [500, 294], 5)).toBe(true);
  expect(isTouched(shading, [500, 296], [500, 296], 5)).toBe(false);
});
