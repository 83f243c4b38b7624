import { getMeterLevel } from './audioRoute';

test.each([
  ['digital silence', 0, 0],
  ['a quiet room at -60 dB', 0.001, 0],
  ['speech at -33.5 dB', 10 ** (-33.5 / 20), 0.5],
  ['full scale', 1, 1],
])('the meter level of %s', (_name, rms, expectedLevel) => {
  expect(getMeterLevel(rms)).toBeCloseTo(expectedLevel);
});
