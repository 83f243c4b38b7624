import fc from 'fast-check';
import { buildScatteredStrokes, buildStroke } from '@test/fakes/buildStrokes';
import { decodeStrokes, encodeStrokes, StrokeBlobError } from './strokeCodec';

const SEED = 20_270_111;

const createNumber = (min, max) => fc.double({ min, max, noNaN: true });
const strokeArbitrary = fc.record({
  tool: fc.constantFrom('fountain', 'marker', 'pencil'),
  color: fc.stringMatching(/^#[0-9A-F]{8}$/),
  width: createNumber(0.0001, 0.5),
  points: fc.array(
    fc.record({
      x: createNumber(-2, 3),
      y: createNumber(-2, 3),
      pressure: createNumber(0, 1),
      tilt: createNumber(0, Math.PI / 2),
      t: fc.nat(3_600_000),
    }),
    { minLength: 1 },
  ),
});

// prettier-ignore
const VERSION_1_BLOB = Uint8Array.of(
  0x43, 0x48, 0x4b, 0x53, 1, 0, 1, 0, 0, 0,
  2, 0x11, 0x22, 0x33, 0xff, 0, 0, 0, 0x3e, 1, 0, 0, 0,
  0, 0, 0, 0x3f, 0, 0, 0x80, 0x3e, 0x88, 0x13, 0x10, 0x27, 0x2c, 1, 0, 0,
);
const VERSION_1_STROKE = {
  tool: 'pencil',
  color: '#112233FF',
  width: 0.125,
  points: [{ x: 0.5, y: 0.25, pressure: 0.5, tilt: 1, t: 300 }],
};

function changeBlob(offset, ...bytes) {
  const blob = VERSION_1_BLOB.slice();
  blob.set(bytes, offset);
  return blob;
}

test('writes the frozen version 1 layout', () => {
  expect(encodeStrokes([VERSION_1_STROKE])).toEqual(VERSION_1_BLOB);
});

test('reads the frozen version 1 layout from a view into a larger buffer', () => {
  const blob = Uint8Array.of(9, 9, 9, ...VERSION_1_BLOB, 9).subarray(3, -1);
  expect(decodeStrokes(blob)).toEqual([VERSION_1_STROKE]);
});

test('round-trips any strokes within the precision of the format', () => {
  fc.assert(
    fc.property(fc.array(strokeArbitrary), strokes => {
      expect(decodeStrokes(encodeStrokes(strokes))).toEqual(
        strokes.map(stroke => ({
          ...stroke,
          width: expect.closeTo(stroke.width, 7),
          points: stroke.points.map(point => ({
            x: expect.closeTo(point.x, 6),
            y: expect.closeTo(point.y, 6),
            pressure: expect.closeTo(point.pressure, 3.9),
            tilt: expect.closeTo(point.tilt, 3.9),
            t: point.t,
          })),
        })),
      );
    }),
    { seed: SEED },
  );
});

test('loses nothing more when decoded strokes are encoded again', () => {
  fc.assert(
    fc.property(fc.array(strokeArbitrary), strokes => {
      const blob = encodeStrokes(strokes);
      const copies = decodeStrokes(blob).map(stroke => ({ ...stroke }));
      expect(encodeStrokes(copies)).toEqual(blob);
    }),
    { seed: SEED },
  );
});

test.each([
  ['an empty blob', new Uint8Array(), /blob header/],
  ['another signature', changeBlob(0, 0x7b), /signature/],
  ['a newer version', changeBlob(4, 2), /version 2/],
  ['four billion strokes', changeBlob(6, 255, 255, 255, 255), /stroke header/],
  ['four billion points', changeBlob(19, 255, 255, 255, 255), /bytes of points/],
  ['an unknown tool', changeBlob(10, 3), /Invalid tool/],
  ['a zero width', changeBlob(18, 0), /Invalid width/],
  ['a position that is not a number', changeBlob(25, 0xc0, 0x7f), /Invalid points/],
  ['a pressure above 1', changeBlob(31, 0x11, 0x27), /Invalid points/],
  ['a stroke without points', encodeStrokes([buildStroke([])]), /at least one point/],
  ['trailing bytes', Uint8Array.of(...VERSION_1_BLOB, 0), /follow the last/],
])('rejects %s', (_, blob, message) => {
  expect(() => decodeStrokes(blob)).toThrow(message);
});

test('rejects every truncation of a blob', () => {
  const blob = encodeStrokes(buildScatteredStrokes(3, 4));
  for (let length = 0; length < blob.length; length += 1) {
    expect(() => decodeStrokes(blob.subarray(0, length))).toThrow(StrokeBlobError);
  }
});

test('answers a mutated blob with finite strokes or a StrokeBlobError', () => {
  const validBlob = encodeStrokes(buildScatteredStrokes(4, 3));
  const mutation = fc.tuple(fc.nat(validBlob.length - 1), fc.nat(255));
  fc.assert(
    fc.property(fc.array(mutation, { minLength: 1, maxLength: 8 }), mutations => {
      const blob = validBlob.slice();
      mutations.forEach(([offset, byte]) => (blob[offset] = byte));
      try {
        return decodeStrokes(blob)
          .flatMap(stroke => [stroke.width, ...stroke.points.flatMap(Object.values)])
          .every(Number.isFinite);
      } catch (error) {
        return error instanceof StrokeBlobError;
      }
    }),
    { seed: SEED, numRuns: 5000 },
  );
});
