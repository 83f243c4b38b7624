/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { buildScatteredStrokes, buildStroke } from '@test/fakes/buildStrokes';
import { createLiveInk } from './liveInk';
import { drawStrokes, rasterize } from './rasterize';
import { StrokePictureCache } from './StrokePictureCache';

const SIZE = { width: 400, height: 200 };
/** 40 pixels. */
const WIDTH = 0.1;

/** Returns the opacity, 0 to 1, of each pixel that `draw` leaves, as rows. */
function renderAlpha(draw) {
  const pixels = rasterize(SIZE, draw, image => image.readPixels());
  return Array.from({ length: SIZE.height }, (_, y) =>
    Array.from({ length: SIZE.width }, (__, x) => pixels[4 * (y * SIZE.width + x) + 3] / 255),
  );
}

const renderStrokes = (...strokes) =>
  renderAlpha(canvas => drawStrokes(canvas, strokes, SIZE, SIZE));
const renderPicture = picture => renderAlpha(canvas => canvas.drawPicture(picture));
const getThickness = (rows, x) => rows.filter(row => row[x] > 0.2).length;

const renderLine = (tool, startPressure, endPressure = startPressure, tilt = 0) =>
  renderStrokes(
    buildStroke(
      [
        [0.2, 0.5, startPressure, tilt],
        [0.8, 0.5, endPressure, tilt],
      ],
      { tool, width: WIDTH },
    ),
  );

describe.each(['fountain', 'pencil'])('the %s', tool => {
  test.each([
    [0, 12],
    [0.5, 26],
    [1, 40],
  ])('at pressure %d is %d pixels wide', (pressure, expected) => {
    const rows = renderLine(tool, pressure);
    expect(rows.filter(row => row.some(alpha => alpha > 0.2))).toHaveLength(expected);
  });
});

test('the width follows the pressure along a stroke', () => {
  const rows = renderLine('fountain', 0, 1);
  expect([140, 200, 260].map(x => getThickness(rows, x))).toEqual([20, 26, 34]);
});

test('the ends of a stroke are round', () => {
  const rows = renderLine('fountain', 1);
  expect([rows[100][62], rows[82][62], rows[100][337], rows[117][337]]).toEqual([1, 0, 1, 0]);
});

test('a tap leaves a dot', () => {
  const rows = renderStrokes(buildStroke([[0.5, 0.5]], { width: WIDTH }));
  const area = rows.flat().reduce((sum, alpha) => sum + alpha);
  expect(area / (Math.PI * 20 ** 2)).toBeCloseTo(1, 1);
});

test('a sharp corner has no gap and is not cut', () => {
  const rows = renderStrokes(
    buildStroke(
      [
        [0.1, 0.2],
        [0.5, 0.2],
        [0.5, 0.9],
      ],
      { width: WIDTH },
    ),
  );
  expect([rows[28][212], rows[40][200], rows[110][217], rows[110][223]]).toEqual([1, 1, 1, 0]);
});

test('sparse samples of a circle are joined by curves', () => {
  const getPoint = (turns, radius) => [
    200 + radius * Math.cos(2 * Math.PI * turns),
    100 + radius * Math.sin(2 * Math.PI * turns),
  ];
  const points = Array.from({ length: 9 }, (_, index) => getPoint(index / 8, 80));
  const rows = renderStrokes(
    buildStroke(
      points.map(([x, y]) => [x / 400, y / 200]),
      { width: 0.015 },
    ),
  );
  // A straight join would pass 6 pixels inside the circle.
  const [x, y] = getPoint(2.5 / 8, 80).map(Math.floor);
  expect(rows[y][x]).toBe(1);
});

test('the marker ignores pressure', () => {
  const rows = renderLine('marker', 0, 1);
  expect([100, 300].map(x => getThickness(rows, x))).toEqual([40, 40]);
});

test('the marker stays at 50% alpha where it crosses itself and at its joins', () => {
  const points = [
    [0.1, 0.1],
    [0.9, 0.9],
    [0.9, 0.1],
    [0.5, 0.5],
    [0.1, 0.9],
  ];
  const rows = renderStrokes(buildStroke(points, { tool: 'marker', width: WIDTH }));
  expect(rows[100][200]).toBeCloseTo(0.5);
  expect(rows.flat().filter(alpha => alpha > 0.51)).toEqual([]);
});

test('the pencil has grain', () => {
  const alphas = renderLine('pencil', 1)[100].slice(100, 300);
  expect(Math.min(...alphas)).toBeLessThan(0.4);
  expect(Math.max(...alphas)).toBe(1);
});

test('tilt widens the pencil', () => {
  const tiltedThickness = getThickness(renderLine('pencil', 1, 1, Math.PI / 3), 200);
  expect(tiltedThickness).toBeGreaterThan(60);
});

test('tilt does not widen the fountain pen', () => {
  expect(getThickness(renderLine('fountain', 1, 1, Math.PI / 3), 200)).toBe(40);
});

describe('live ink', () => {
  function createHarness() {
    let picture;
    const ink = createLiveInk(SIZE, nextPicture => (picture = nextPicture));
    function appendStroke(stroke) {
      stroke.points.forEach((_, index) =>
        ink.showPoints(stroke, stroke.points.slice(0, index + 1), index),
      );
    }
    return { ink, appendStroke, renderInk: () => renderPicture(picture) };
  }

  test.each(['fountain', 'marker', 'pencil'])(
    'of the %s has the pixels of the stored stroke',
    tool => {
      const { appendStroke, renderInk } = createHarness();
      const stroke = { ...buildScatteredStrokes(2)[1], tool, width: 0.03 };
      appendStroke(stroke);
      expect(renderInk()).toEqual(
        renderPicture(new StrokePictureCache(SIZE).recordStrokes([stroke])),
      );
    },
  );

  test('keeps fast successive strokes until each is released', () => {
    const { ink, appendStroke, renderInk } = createHarness();
    const getDots = () => [100, 200, 300].map(x => renderInk()[100][x]);
    for (const x of [0.25, 0.5]) {
      appendStroke(buildStroke([[x, 0.5]]));
      ink.retainStroke();
    }
    appendStroke(buildStroke([[0.75, 0.5]]));
    expect(getDots()).toEqual([1, 1, 1]);
    ink.releaseStroke();
    expect(getDots()).toEqual([0, 1, 1]);
  });
});
