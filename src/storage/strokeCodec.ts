/**
 * The `strokesBlob` format, version 1. It is frozen: any change needs a new version number.
 * Numbers are little-endian, and nothing is padded or follows the last stroke.
 *
 *   blob    "CHKS", version u16, strokeCount u32, strokes in drawing order
 *   stroke  tool u8, red u8, green u8, blue u8, alpha u8, width f32, pointCount u32, points
 *   point   x f32, y f32, pressure u16, tilt u16, t u32
 *
 * `pressure` and `tilt` are in ten-thousandths. `Stroke` documents the units.
 */
import { z } from 'zod';
import { MAX_TILT, type Stroke, type StrokePoint } from '@/domain/drawing/stroke';

const MAGIC = 0x43484b53;
const VERSION = 1;
const BLOB_HEADER_SIZE = 10;
const STROKE_HEADER_SIZE = 13;
const POINT_SIZE = 16;
const FIXED_POINT_SCALE = 10_000;
const TOOLS_BY_CODE = ['fountain', 'marker', 'pencil'] as const;

/** Far beyond what a pointer can reach. It bounds the geometry that a damaged blob can ask for. */
const MAX_MAGNITUDE = 1000;
const MAX_STORED_TILT = Math.ceil(MAX_TILT * FIXED_POINT_SCALE) / FIXED_POINT_SCALE;

const isValidPoint = (point: StrokePoint): boolean =>
  Math.abs(point.x) <= MAX_MAGNITUDE &&
  Math.abs(point.y) <= MAX_MAGNITUDE &&
  point.pressure <= 1 &&
  point.tilt <= MAX_STORED_TILT;

const strokeSchema = z.object({
  tool: z.enum(TOOLS_BY_CODE),
  color: z.string(),
  width: z.number().positive().max(MAX_MAGNITUDE),
  // One predicate for the array, because a schema for each point would dominate the decoding time.
  points: z
    .custom<StrokePoint[]>()
    .refine(points => points.length > 0, 'expected at least one point')
    .refine(points => points.every(isValidPoint), 'a position, pressure or tilt is out of range'),
});

export class StrokeBlobError extends Error {
  override name = 'StrokeBlobError';
}

/** Saving a layer encodes only its new stroke, and copies the bytes of the others. */
const encodedStrokes = new WeakMap<Stroke, Uint8Array>();

function encodeStroke(stroke: Stroke): Uint8Array {
  const cachedBytes = encodedStrokes.get(stroke);
  if (cachedBytes) return cachedBytes;

  const bytes = new Uint8Array(STROKE_HEADER_SIZE + stroke.points.length * POINT_SIZE);
  const view = new DataView(bytes.buffer);
  view.setUint8(0, TOOLS_BY_CODE.indexOf(stroke.tool));
  view.setUint32(1, parseInt(stroke.color.slice(1), 16));
  view.setFloat32(5, stroke.width, true);
  view.setUint32(9, stroke.points.length, true);
  stroke.points.forEach((point, index) => {
    const offset = STROKE_HEADER_SIZE + index * POINT_SIZE;
    view.setFloat32(offset, point.x, true);
    view.setFloat32(offset + 4, point.y, true);
    view.setUint16(offset + 8, Math.round(point.pressure * FIXED_POINT_SCALE), true);
    view.setUint16(offset + 10, Math.round(point.tilt * FIXED_POINT_SCALE), true);
    view.setUint32(offset + 12, point.t, true);
  });
  encodedStrokes.set(stroke, bytes);
  return bytes;
}

export function encodeStrokes(strokes: readonly Stroke[]): Uint8Array {
  const records = strokes.map(encodeStroke);
  const blob = new Uint8Array(
    records.reduce((size, { length }) => size + length, BLOB_HEADER_SIZE),
  );
  const view = new DataView(blob.buffer);
  view.setUint32(0, MAGIC);
  view.setUint16(4, VERSION, true);
  view.setUint32(6, strokes.length, true);
  let offset = BLOB_HEADER_SIZE;
  for (const record of records) {
    blob.set(record, offset);
    offset += record.length;
  }
  return blob;
}

/** Runs before each read, so that a count in the blob never drives an allocation by itself. */
function assertRemainingBytes(view: DataView, offset: number, size: number, name: string): void {
  if (offset + size > view.byteLength) {
    throw new StrokeBlobError(
      `Expected ${size} bytes of ${name} at offset ${offset} of a ${view.byteLength}-byte blob`,
    );
  }
}

function decodeStroke(view: DataView, strokeOffset: number): Stroke {
  assertRemainingBytes(view, strokeOffset, STROKE_HEADER_SIZE, 'stroke header');
  const pointsOffset = strokeOffset + STROKE_HEADER_SIZE;
  const pointsSize = view.getUint32(strokeOffset + 9, true) * POINT_SIZE;
  assertRemainingBytes(view, pointsOffset, pointsSize, 'points');

  const points: StrokePoint[] = [];
  for (let offset = pointsOffset; offset < pointsOffset + pointsSize; offset += POINT_SIZE) {
    points.push({
      x: view.getFloat32(offset, true),
      y: view.getFloat32(offset + 4, true),
      pressure: view.getUint16(offset + 8, true) / FIXED_POINT_SCALE,
      tilt: view.getUint16(offset + 10, true) / FIXED_POINT_SCALE,
      t: view.getUint32(offset + 12, true),
    });
  }

  const rgba = view.getUint32(strokeOffset + 1);
  const result = strokeSchema.safeParse({
    tool: TOOLS_BY_CODE[view.getUint8(strokeOffset)],
    color: `#${rgba.toString(16).toUpperCase().padStart(8, '0')}`,
    width: view.getFloat32(strokeOffset + 5, true),
    points,
  });
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new StrokeBlobError(
    `Invalid ${path.join('.')} in the stroke at offset ${strokeOffset}: ${message}`,
  );
}

/** Throws `StrokeBlobError` for anything but a complete, valid blob of a known version. */
export function decodeStrokes(blob: Uint8Array): Stroke[] {
  const view = new DataView(blob.buffer, blob.byteOffset, blob.byteLength);
  assertRemainingBytes(view, 0, BLOB_HEADER_SIZE, 'blob header');
  if (view.getUint32(0) !== MAGIC) throw new StrokeBlobError('Expected the signature "CHKS"');
  const version = view.getUint16(4, true);
  if (version !== VERSION) {
    throw new StrokeBlobError(`Unsupported blob version ${version}; expected ${VERSION}`);
  }

  const strokeCount = view.getUint32(6, true);
  const strokes: Stroke[] = [];
  let offset = BLOB_HEADER_SIZE;
  while (strokes.length < strokeCount) {
    const stroke = decodeStroke(view, offset);
    const endOffset = offset + STROKE_HEADER_SIZE + stroke.points.length * POINT_SIZE;
    encodedStrokes.set(stroke, blob.subarray(offset, endOffset));
    strokes.push(stroke);
    offset = endOffset;
  }
  if (offset !== blob.length) {
    throw new StrokeBlobError(
      `${blob.length - offset} bytes follow the last of ${strokeCount} strokes`,
    );
  }
  return strokes;
}
