import { clampPipOrigin, findSnapCorner, getNextPipSize, getPipRect } from './pipGeometry';

const VIEWPORT = { width: 400, height: 200 };
const AT_REST = { x: 0, y: 0 };
const CORNERS = ['tl', 'tr', 'bl', 'br'];
const createRect = (x, y) => ({ x, y, width: 64, height: 64 });

test.each([
  ['tl', 7, 7],
  ['tr', 329, 7],
  ['bl', 7, 129],
  ['br', 329, 129],
])('the %s corner keeps an equal margin to both edges', (corner, x, y) => {
  expect(getPipRect(VIEWPORT, corner, 'm')).toEqual(createRect(x, y));
});

test('the sizes cycle from small to large and back', () => {
  const sizes = ['s', 'm', 'l'];
  expect(sizes.map(getNextPipSize)).toEqual(['m', 'l', 's']);
  expect(sizes.map(size => getPipRect(VIEWPORT, 'tl', size).width)).toEqual([48, 64, 88]);
});

test.each(CORNERS)('a large PIP released at rest in %s stays there', corner => {
  expect(findSnapCorner(VIEWPORT, getPipRect(VIEWPORT, corner, 'l'), AT_REST)).toBe(corner);
});

test("the PIP's centre decides the nearest corner", () => {
  expect(findSnapCorner(VIEWPORT, createRect(167, 67), AT_REST)).toBe('tl');
  expect(findSnapCorner(VIEWPORT, createRect(169, 69), AT_REST)).toBe('br');
});

test('a flick reaches the corner that it points to', () => {
  expect(findSnapCorner(VIEWPORT, createRect(300, 129), { x: -1500, y: 0 })).toBe('bl');
});

test('a drag cannot take the PIP out of the viewport', () => {
  expect(clampPipOrigin(VIEWPORT, createRect(-50, 500))).toEqual({ x: 0, y: 136 });
});
