/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { Skia } from '@shopify/react-native-skia';
import { scheduleOnRN } from 'react-native-worklets';
import { HOLD_DURATION_MS } from '@/domain/drawing/penGesture';
import { NO_ZOOM } from '@/domain/drawing/viewTransform';
import { rasterize } from '@/services/rendering/rasterize';
import { buildSample } from '@test/fakes/buildStrokes';
import { callRemoteFunction, createUiRuntime } from '@test/fakes/createUiRuntime';
import { createInkSession } from './inkSession';

const SIZE = { width: 400, height: 200 };
const LINE = [100, 150, 200, 250, 300].map(x => buildSample(x, 100));
const CIRCLE = Array.from({ length: 33 }, (_, index) => {
  const angle = (2 * Math.PI * index) / 32;
  return buildSample(200 + 80 * Math.cos(angle), 100 + 80 * Math.sin(angle));
});

function createSharedValue(initialValue) {
  let value = initialValue;
  return { get: () => value, set: nextValue => (value = nextValue) };
}

/** Creates the session as a phone does: on a runtime of its own. */
function createSession(tool) {
  const { copyValue } = createUiRuntime(
    new Map([
      [Skia, Skia],
      [scheduleOnRN, callRemoteFunction],
    ]),
  );
  const picture = createSharedValue(null);
  const isStylusDown = createSharedValue(false);
  const listeners = {
    onToolStart: jest.fn(),
    onToolEnd: jest.fn(),
    onSnap: jest.fn(),
    onLineAngleChange: jest.fn(),
    onStroke: jest.fn(),
    onEraserSweep: jest.fn(),
    onEraserEnd: jest.fn(),
    onZoomEnd: jest.fn(),
  };
  const { router, dispose } = copyValue(createInkSession)({
    mediaSize: SIZE,
    viewportSize: createSharedValue(SIZE),
    settings: createSharedValue({ tool, colorHex: '#FFD60A', widthPt: 20, isZoomable: true }),
    zoom: createSharedValue(NO_ZOOM),
    isStylusDown,
    showPicture: picture.set,
    listeners: copyValue(listeners),
  });

  function drag([firstSample, ...samples], holdDurationMs = 0) {
    router.handleDown(firstSample);
    samples.forEach(router.handleMove);
    jest.advanceTimersByTime(holdDurationMs);
    router.handleUp(samples.at(-1));
  }

  function getAlpha(x, y) {
    const draw = canvas => canvas.drawPicture(picture.get());
    return rasterize(SIZE, draw, image => image.readPixels())[4 * (y * SIZE.width + x) + 3];
  }
  return { router, dispose, isStylusDown, listeners, drag, getAlpha };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('on a separate UI runtime', () => {
  test.each(['fountain', 'marker', 'pencil'])('the %s shows and reports a stroke', tool => {
    const { listeners, drag, getAlpha } = createSession(tool);
    drag(LINE);
    expect(getAlpha(200, 100)).toBeGreaterThan(0);
    expect(listeners.onStroke.mock.calls).toMatchObject([
      [{ tool, points: LINE.map(({ x }) => ({ x: x / 400, y: 0.5 })) }, null],
    ]);
  });

  test('a held line reports its angle until the pointer lifts', () => {
    const { listeners, drag } = createSession('fountain');
    drag(LINE, HOLD_DURATION_MS);
    expect(listeners.onLineAngleChange.mock.calls).toEqual([[0], [null]]);
  });

  test('a held circle becomes a shape', () => {
    const { listeners, drag } = createSession('fountain');
    drag(CIRCLE, HOLD_DURATION_MS);
    expect(listeners.onSnap).toHaveBeenCalledTimes(1);
  });

  test('the eraser reports each sweep and its end', () => {
    const { listeners, drag } = createSession('eraser');
    drag(LINE);
    expect(listeners.onEraserSweep).toHaveBeenCalledTimes(LINE.length);
    expect(listeners.onEraserEnd.mock.calls).toEqual([[true]]);
  });

  test('a pinch reports its scale', () => {
    const { router, listeners } = createSession('fountain');
    router.handleDown(buildSample(100, 100));
    router.handleDown(buildSample(200, 100, { id: 1 }));
    router.handleMove(buildSample(300, 100, { id: 1 }));
    router.interrupt();
    expect(listeners.onZoomEnd.mock.calls).toEqual([[2]]);
  });
});

describe('the end of a tool', () => {
  const STYLUS = buildSample(100, 100, { isStylus: true });

  test.each([
    ['lifts', ({ router }) => router.handleUp(STYLUS)],
    ['is cancelled', ({ router }) => router.handleCancel(STYLUS)],
    ['is interrupted', ({ router }) => router.interrupt()],
    ['outlives the session', ({ dispose }) => dispose()],
  ])('is reported after the stroke when the stylus %s', (_, endStroke) => {
    const session = createSession('fountain');
    const { onStroke, onToolEnd } = session.listeners;
    session.router.handleDown(STYLUS);
    endStroke(session);
    expect(session.isStylusDown.get()).toBe(false);
    expect(onToolEnd.mock.invocationCallOrder).toEqual([onStroke.mock.invocationCallOrder[0] + 1]);
  });

  test('is reported when a second finger turns the stroke into a pinch', () => {
    const { router, listeners } = createSession('fountain');
    router.handleDown(buildSample(100, 100));
    router.handleDown(buildSample(200, 100, { id: 1 }));
    expect(listeners.onToolEnd.mock.calls).toEqual([[false]]);
  });
});
