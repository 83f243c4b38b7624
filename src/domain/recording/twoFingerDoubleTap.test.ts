import { INITIAL_DOUBLE_TAP_STATE, reduceDoubleTapState } from './twoFingerDoubleTap';

/** The fingers land and lift one at a time, as real ones do. */
function createTap(startMs, { fingerCount = 2, durationMs = 80, distance = 0 } = {}) {
  const fingers = Array.from({ length: fingerCount }, (_, id) => ({ id, x: 100 * id, y: 0 }));
  return [
    ...fingers.map(finger => ({ type: 'down', touches: [finger], timeMs: startMs })),
    { type: 'move', touches: [{ ...fingers[0], y: distance }], timeMs: startMs },
    ...fingers.map(finger => ({ type: 'up', touches: [finger], timeMs: startMs + durationMs })),
  ];
}

const isRecognized = (...taps) =>
  taps.flat().reduce(reduceDoubleTapState, INITIAL_DOUBLE_TAP_STATE).isRecognized;

test('two taps of two fingers are recognised', () => {
  expect(isRecognized(createTap(0), createTap(200))).toBe(true);
});

test('fingers that land and lift in one event are recognised', () => {
  const touches = [0, 1].map(id => ({ id, x: 100 * id, y: 0 }));
  const changes = ['down', 'up', 'down', 'up'].map(type => ({ type, touches, timeMs: 0 }));
  expect(isRecognized(changes)).toBe(true);
});

test('a slight movement is tolerated', () => {
  expect(isRecognized(createTap(0, { distance: 8 }), createTap(200))).toBe(true);
});

test('it is recognised right after a stroke', () => {
  const stroke = createTap(0, { fingerCount: 1, distance: 200 });
  expect(isRecognized(stroke, createTap(100), createTap(300))).toBe(true);
});

const CANCEL = { type: 'cancel', touches: [], timeMs: 0 };

test('a cancel event after the fingers have lifted does not discard the first tap', () => {
  expect(isRecognized(createTap(0), [CANCEL], createTap(200))).toBe(true);
});

test.each([
  ['a cancelled tap', [createTap(0), createTap(200).slice(0, 2), [CANCEL], createTap(300)]],
  ['one tap', [createTap(0)]],
  ['one finger in the first tap', [createTap(0, { fingerCount: 1 }), createTap(200)]],
  ['one finger in the second tap', [createTap(0), createTap(200, { fingerCount: 1 })]],
  ['three fingers', [createTap(0, { fingerCount: 3 }), createTap(200, { fingerCount: 3 })]],
  ['two quick pinches', [createTap(0, { distance: 30 }), createTap(200, { distance: 30 })]],
  ['a long press', [createTap(0), createTap(200, { durationMs: 600 })]],
  ['a long pause', [createTap(0), createTap(600)]],
  ['a dot between the taps', [createTap(0), createTap(100, { fingerCount: 1 }), createTap(200)]],
])('%s is not recognised', (_name, taps) => {
  expect(isRecognized(...taps)).toBe(false);
});
