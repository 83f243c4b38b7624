import { buildSample } from '@test/fakes/buildStrokes';
import { HOLD_DURATION_MS, startPenGesture } from './penGesture';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Draws `path` in a 400 × 225 viewport that shows 16:9 media, and leaves the pointer down. */
function drawPath(path) {
  const [firstSample, ...samples] = path.map(([x, y]) => buildSample(x, y));
  const result = { stroke: null, shape: null, angle: null, shownPointCount: 0 };
  const gesture = startPenGesture(firstSample, {
    style: { tool: 'fountain', color: '#FFD60AFF', width: 0.02 },
    mediaSize: { width: 1600, height: 900 },
    transform: { scale: 0.25, x: 0, y: 0 },
    showPoints: points => (result.shownPointCount = points.length),
    onSnap() {},
    onLineAngleChange: angle => (result.angle = angle),
    onFinish: (stroke, shape) => Object.assign(result, { stroke, shape }),
    onCancel() {},
  });
  samples.forEach(gesture.addSample);
  return { gesture, result };
}

const holdStill = () => jest.advanceTimersByTime(HOLD_DURATION_MS);
const getPath = stroke =>
  stroke.points.map(({ x, y }) => [Math.round(x * 400), Math.round(y * 225)]);
const samplePath = (getPoint, count = 60) =>
  Array.from({ length: count + 1 }, (_, index) => getPoint(index / count));

function drawAndHold(path) {
  const { gesture, result } = drawPath(path);
  holdStill();
  gesture.finish();
  return result;
}

function createLoop(radiusX, radiusY, turns, wobble = 0, rotation = 0) {
  return samplePath(fraction => {
    const angle = 2 * Math.PI * turns * fraction;
    const scale = 1 + wobble * Math.sin(5 * angle);
    const [x, y] = [radiusX * scale * Math.cos(angle), radiusY * scale * Math.sin(angle)];
    const [cosine, sine] = [Math.cos(rotation), Math.sin(rotation)];
    return [200 + x * cosine - y * sine, 110 + x * sine + y * cosine];
  });
}

const WOBBLY_LINE = samplePath(f => [50 + 100 * f + 3 * Math.sin(4 * Math.PI * f), 150 - 100 * f]);

test('a tap gives one point, in fractions of the media', () => {
  const { gesture, result } = drawPath([[100, 45]]);
  gesture.finish();
  expect(result.stroke.points).toEqual([{ x: 0.25, y: 0.2, pressure: 0.5, tilt: 0, t: 0 }]);
});

test("a finger's dot shows only once the finger has lifted", () => {
  const { gesture, result } = drawPath([[100, 45]]);
  expect(result.shownPointCount).toBe(0);
  gesture.finish();
  expect(result.shownPointCount).toBe(1);
});

test('a stroke ends at the last sample, however close it is to the one before', () => {
  const { gesture, result } = drawPath([
    [10, 10],
    [50, 10],
    [51, 10],
  ]);
  gesture.finish();
  expect(getPath(result.stroke).at(-1)).toEqual([51, 10]);
});

test('a nearly straight stroke that is held becomes a line', () => {
  expect(getPath(drawAndHold(WOBBLY_LINE).shape)).toEqual([
    [50, 150],
    [150, 50],
  ]);
});

test('a stroke that is not held stays freehand', () => {
  const { gesture, result } = drawPath(WOBBLY_LINE);
  gesture.finish();
  holdStill();
  expect(result).toMatchObject({ shape: null, angle: null });
});

test('a trembling hand still counts as holding', () => {
  const { gesture, result } = drawPath([
    [50, 150],
    [150, 50],
  ]);
  for (let index = 0; index < 10; index += 1) {
    gesture.addSample(buildSample(150 + (index % 2), 50));
    jest.advanceTimersByTime(HOLD_DURATION_MS / 10);
  }
  expect(result.angle).toBe(45);
});

test('the end of a line follows the pointer, and its angle is that on the screen', () => {
  const { gesture, result } = drawPath(WOBBLY_LINE);
  holdStill();
  expect(result.angle).toBe(45);
  gesture.addSample(buildSample(223, 50));
  expect(result.angle).toBe(30);
  gesture.finish();
  expect(getPath(result.shape)).toEqual([
    [50, 150],
    [223, 50],
  ]);
});

test('the angle disappears when the gesture is cancelled', () => {
  const { gesture, result } = drawPath(WOBBLY_LINE);
  holdStill();
  gesture.cancel();
  expect(result.angle).toBeNull();
});

test.each([
  ['a wobbly circle', 60, 60, 1, 0],
  ['a flat ellipse with a gap', 90, 25, 0.96, 0],
  ['a slanted ellipse with an overlap', 90, 40, 1.1, 0.6],
])('%s that is held becomes an ellipse', (_, radiusX, radiusY, turns, rotation) => {
  const { shape } = drawAndHold(createLoop(radiusX, radiusY, turns, 0.04, rotation));
  const radii = getPath(shape).map(([x, y]) => Math.hypot(x - 200, y - 110));
  expect(Math.max(...radii) / radiusX).toBeCloseTo(1, 0.7);
  expect(Math.min(...radii) / radiusY).toBeCloseTo(1, 0.7);
});

test.each([
  ['an arc', createLoop(80, 80, 0.25)],
  ['a C', createLoop(60, 60, 0.75)],
  ['a double loop', createLoop(60, 60, 2)],
  [
    'an arrow',
    [
      [50, 100],
      [200, 100],
      [185, 92],
      [200, 100],
      [185, 108],
    ],
  ],
  [
    'a square',
    [
      [50, 50],
      [150, 50],
      [150, 150],
      [50, 150],
      [50, 50],
    ],
  ],
  [
    'a triangle',
    [
      [50, 150],
      [100, 60],
      [150, 150],
      [50, 150],
    ],
  ],
  [
    'a line drawn back over itself',
    [
      [50, 50],
      [150, 50],
      [50, 50],
    ],
  ],
  [
    'a short tick',
    [
      [50, 50],
      [60, 55],
    ],
  ],
])('%s that is held is left alone', (_, path) => {
  expect(drawAndHold(path).shape).toBeNull();
});

test('a curve continues after a pause', () => {
  const { gesture, result } = drawPath(createLoop(80, 80, 0.25));
  holdStill();
  gesture.addSample(buildSample(20, 200));
  gesture.finish();
  expect(getPath(result.stroke).at(-1)).toEqual([20, 200]);
});
