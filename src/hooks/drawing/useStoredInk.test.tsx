/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { renderHook } from '@testing-library/react-native';
import { StrokePictureCache } from '@/services/rendering/StrokePictureCache';
import { buildStroke } from '@test/fakes/buildStrokes';
import { createProjectDatabase, openDrawing } from '@test/fakes/openDrawing';
import { DrawingStoreProvider } from './drawingContext';
import { useStoredInk } from './useStoredInk';

const DOTS = [0.25, 0.5, 0.75].map(x => buildStroke([[x, 0.5]]));

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('eraser samples that arrive within one frame cause one redraw', async () => {
  const { store, actions } = openDrawing(await createProjectDatabase());
  DOTS.forEach(dot => actions.addStroke(dot, null));
  await renderHook(useStoredInk, {
    wrapper: ({ children }) => (
      <DrawingStoreProvider value={store}>{children}</DrawingStoreProvider>
    ),
  });
  jest.useFakeTimers();
  const recordStrokes = jest.spyOn(StrokePictureCache.prototype, 'recordStrokes');

  for (const x of [400, 800]) {
    actions.sweepEraser({ start: { x, y: 0 }, end: { x, y: 900 }, radius: 1 });
  }
  jest.runOnlyPendingTimers();

  expect(recordStrokes.mock.calls).toEqual([[[DOTS[2]]]]);
});
