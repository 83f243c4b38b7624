import fc from 'fast-check';
import { convertHexToHsv, convertHsvToHex, parseHexColor } from './color';

test.each([
  ['#7b61ff', '#7B61FF'],
  [' 7B61FF ', '#7B61FF'],
  ['#0af', '#00AAFF'],
  ['#7B61F', null],
  ['green', null],
  ['', null],
])('parses %j as %s', (text, expected) => {
  expect(parseHexColor(text)).toBe(expected);
});

test.each([
  [{ hue: 0, saturation: 1, value: 1 }, '#FF0000'],
  [{ hue: 360, saturation: 1, value: 1 }, '#FF0000'],
  [{ hue: 210, saturation: 0.5, value: 0.8 }, '#6699CC'],
])('converts %j to %s', (hsv, expected) => {
  expect(convertHsvToHex(hsv)).toBe(expected);
});

test('any colour survives conversion to HSV and back', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^#[0-9A-F]{6}$/),
      hex => convertHsvToHex(convertHexToHsv(hex)) === hex,
    ),
    { seed: 1, numRuns: 1000 },
  );
});
