import { buildConstantRateTable } from '@test/fakes/frameTables';
import { parseFrameInput } from './parseFrameInput';

const TWO_HOURS = buildConstantRateTable(30, 216_000);

test.each([
  ['31', 31],
  ['0', 0],
  ['031', 31],
  ['Frame 31', 31],
  ['#31', 31],
  ['31f', 31],
  ['1,200', 1200],
  ['215999', 215_999],
])('"%s" is the frame number %d', (input, frameIndex) => {
  expect(parseFrameInput(TWO_HOURS, input)).toEqual({ frameIndex });
});

test.each([
  ['00:01.033', 31],
  ['0:01,5', 45],
  ['1:30', 2700],
  ['1 : 30', 2700],
  ['90:00', 162_000],
  ['1:02:03.5', 111_705],
  ['1.5', 45],
  ['.5', 15],
  ['1,5', 45],
  ['0,500', 15],
  ['12s', 360],
  ['12 seconds', 360],
  ['1500ms', 45],
  ['2 min', 3600],
  ['1m30', 2700],
  ['1m 30s', 2700],
  ['1h30', 162_000],
  ['1.02', 30],
  ['2:00:00', 215_999],
])('the time "%s" is frame %d', (input, frameIndex) => {
  expect(parseFrameInput(TWO_HOURS, input)).toEqual({ frameIndex });
});

test.each([
  ['216000', 'The last frame is 215999.'],
  ['2:00:01', 'This clip ends at 2:00:00.000.'],
  ['-3', 'This clip starts at frame 0.'],
  ['1:75', 'Seconds go up to 59.'],
  ['1:75:00', 'Minutes go up to 59.'],
])('"%s" is refused with its reason', (input, errorMessage) => {
  expect(parseFrameInput(TWO_HOURS, input)).toEqual({ errorMessage });
});

test.each(['', 'abc', '1 30', '1.2.3', '1:', '1e3', 'frame 1.5', '00:00:01:15', 's'])(
  '"%s" is refused with the accepted forms',
  input => {
    expect(parseFrameInput(TWO_HOURS, input).errorMessage).toMatch(/^Type a frame number/);
  },
);
