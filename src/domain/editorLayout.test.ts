import fc from 'fast-check';
import { computeEditorLayout } from './editorLayout';

const inset = fc.double({ min: 0, max: 62, noNaN: true });
const mediaEdge = fc.integer({ min: 16, max: 4096 });

const layoutInput = fc
  .record({
    shortEdge: fc.integer({ min: 320, max: 1032 }),
    longEdge: fc.integer({ min: 568, max: 1376 }),
    isLandscape: fc.boolean(),
    insets: fc.record({ top: inset, right: inset, bottom: inset, left: inset }),
    mode: fc.constantFrom('video', 'image', 'live'),
    mediaSize: fc.record({ width: mediaEdge, height: mediaEdge }),
    isLayerPanelOpen: fc.boolean(),
  })
  .map(({ shortEdge, longEdge, isLandscape, ...rest }) => ({
    ...rest,
    isTablet: Math.min(shortEdge, longEdge) >= 600,
    windowSize: isLandscape
      ? { width: longEdge, height: shortEdge }
      : { width: shortEdge, height: longEdge },
  }));

function assertForAllLayouts(assertLayout) {
  fc.assert(
    fc.property(layoutInput, input => assertLayout(computeEditorLayout(input), input)),
    { seed: 1, numRuns: 1000 },
  );
}

function listControlRects({ bands, notice, inlineOptions, stopHandle, cleanFeedHint }) {
  return [...Object.values(bands), notice, inlineOptions, stopHandle, cleanFeedHint];
}

function getOverlapArea(first, second) {
  const width =
    Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const height =
    Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  return Math.max(0, width) * Math.max(0, height);
}

test('no control area overlaps the viewport', () => {
  assertForAllLayouts(layout => {
    for (const rect of listControlRects(layout))
      expect(getOverlapArea(rect, layout.viewport)).toBeCloseTo(0);
  });
});

test('every control area is clear of the insets', () => {
  assertForAllLayouts((layout, { windowSize, insets }) => {
    const safeArea = {
      x: insets.left,
      y: insets.top,
      width: windowSize.width - insets.left - insets.right,
      height: windowSize.height - insets.top - insets.bottom,
    };
    for (const rect of listControlRects(layout)) {
      expect(getOverlapArea(rect, safeArea)).toBeCloseTo(rect.width * rect.height);
    }
  });
});

const PHONE = {
  windowSize: { width: 400, height: 850 },
  insets: { top: 50, right: 0, bottom: 30, left: 0 },
  isTablet: false,
  mediaSize: { width: 1600, height: 800 },
  isLayerPanelOpen: true,
};

test('a wide clip spans an upright phone at its own aspect ratio', () => {
  const { viewport } = computeEditorLayout({ ...PHONE, mode: 'video' });
  expect(viewport).toMatchObject({ x: 0, width: 400, height: 200 });
});

test('the live camera fills everything between the top and bottom controls', () => {
  const { viewport, bands } = computeEditorLayout({ ...PHONE, mode: 'live' });
  const top = bands.top.y + bands.top.height;
  expect(viewport).toEqual({ x: 0, y: top, width: 400, height: bands.bottom.y - top });
});
