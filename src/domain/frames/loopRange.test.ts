import { buildConstantRateTable } from '@test/fakes/frameTables';
import { createLoopRange, moveLoopEdge } from './loopRange';

const EIGHT_SECONDS = buildConstantRateTable(30, 240);

test.each([
  [120, { start: 90, end: 150 }],
  [0, { start: 0, end: 60 }],
  [239, { start: 180, end: 239 }],
])('a new loop lies around frame %d and inside the clip', (frameIndex, expectedRange) => {
  expect(createLoopRange(EIGHT_SECONDS, frameIndex)).toEqual(expectedRange);
});

test('a new loop covers all of a short clip', () => {
  expect(createLoopRange(buildConstantRateTable(30, 20), 5)).toEqual({ start: 0, end: 19 });
});

test('a new loop on a clip of one frame is that frame', () => {
  expect(createLoopRange(buildConstantRateTable(30, 1), 0)).toEqual({ start: 0, end: 0 });
});

test.each([
  ['start', 200, { start: 149, end: 150 }],
  ['end', 10, { start: 90, end: 91 }],
])('the %s edge stops one frame from the other', (edge, frameIndex, expectedRange) => {
  expect(moveLoopEdge(EIGHT_SECONDS, { start: 90, end: 150 }, edge, frameIndex)).toEqual(
    expectedRange,
  );
});
