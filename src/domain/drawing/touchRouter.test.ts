import { buildSample } from '@test/fakes/buildStrokes';
import { createTouchRouter } from './touchRouter';

const STYLUS = { id: 7, isStylus: true };
const SECOND_FINGER = { id: 1 };

/** `strokes` holds the x of each sample of the gestures that were kept. */
function createHarness({ isStylusOnly = false } = {}) {
  const result = { strokes: [], scale: 1, panX: 0, isStylusDown: false };
  const router = createTouchRouter({
    isStylusOnly: () => isStylusOnly,
    startTool({ x }) {
      const xs = [x];
      return {
        addSample: sample => xs.push(sample.x),
        finish: () => result.strokes.push(xs),
        cancel() {},
      };
    },
    onToolEnd() {},
    onPinch(from, to, factor) {
      result.scale *= factor;
      result.panX += to.x - from.x;
    },
    onPinchEnd() {},
    setStylusDown: isDown => (result.isStylusDown = isDown),
  });
  const createSender = handler => (x, overrides) => handler(buildSample(x, 0, overrides));
  return {
    result,
    router,
    press: createSender(router.handleDown),
    move: createSender(router.handleMove),
    lift: createSender(router.handleUp),
    cancel: createSender(router.handleCancel),
  };
}

test('one finger draws from its very first sample', () => {
  const { result, press, move, lift } = createHarness();
  press(10);
  move(11);
  lift(11);
  expect(result.strokes).toEqual([[10, 11]]);
});

test('a second finger cancels the new stroke and zooms', () => {
  const { result, press, move, lift } = createHarness();
  press(100);
  press(200, SECOND_FINGER);
  move(300, SECOND_FINGER);
  lift(300, SECOND_FINGER);
  lift(100);
  expect(result).toMatchObject({ strokes: [], scale: 2 });
});

test('the finger that remains after a pinch pans and does not draw', () => {
  const { result, press, move, lift } = createHarness();
  press(100);
  press(200, SECOND_FINGER);
  lift(200, SECOND_FINGER);
  move(130);
  lift(130);
  expect(result).toMatchObject({ strokes: [], scale: 1, panX: 30 });
});

test('a stray second finger does not cancel a long stroke', () => {
  const { result, press, move, lift } = createHarness();
  press(0);
  move(100, { timeMs: 1500 });
  press(300, { ...SECOND_FINGER, timeMs: 1600 });
  move(150, { timeMs: 1700 });
  lift(150);
  expect(result.strokes).toEqual([[0, 100, 150]]);
});

test('a palm and then a stylus give one stroke', () => {
  const { result, press, move, lift } = createHarness();
  press(300);
  move(305);
  press(10, STYLUS);
  move(310);
  move(20, STYLUS);
  lift(20, STYLUS);
  move(320);
  lift(320);
  expect(result).toMatchObject({ strokes: [[10, 20]], panX: 0 });
});

test('fingers do nothing while a stylus is down', () => {
  const { result, press, move, lift } = createHarness();
  press(10, STYLUS);
  press(100);
  press(200, SECOND_FINGER);
  move(300, SECOND_FINGER);
  lift(100);
  expect(result).toEqual({ strokes: [], scale: 1, panX: 0, isStylusDown: true });
});

test('a palm that the system cancels does not end the stroke of the stylus', () => {
  const { result, press, move, lift, cancel } = createHarness();
  press(300);
  press(10, STYLUS);
  cancel(300);
  move(20, STYLUS);
  lift(20, STYLUS);
  expect(result).toMatchObject({ strokes: [[10, 20]], isStylusDown: false });
});

test('a palm that the system cancels leaves no mark', () => {
  const { result, press, cancel } = createHarness();
  press(300);
  cancel(300, { timeMs: 5000 });
  expect(result.strokes).toEqual([]);
});

test('a stylus stroke that the system cancels is kept', () => {
  const { result, press, cancel } = createHarness();
  press(10, STYLUS);
  cancel(10, STYLUS);
  expect(result.strokes).toEqual([[10]]);
});

test('with stylus-only on, one finger pans', () => {
  const { result, press, move, lift } = createHarness({ isStylusOnly: true });
  press(10);
  move(50);
  lift(50);
  expect(result).toMatchObject({ strokes: [], panX: 40, scale: 1 });
});

test('an interruption keeps the stroke so far and ignores the rest', () => {
  const { result, router, press, move, lift } = createHarness();
  press(10);
  move(20);
  router.interrupt();
  move(500);
  lift(500);
  expect(result.strokes).toEqual([[10, 20]]);
});
