import type { Size } from '@/domain/geometry';
import { findBox, listBoxes, readBox, readPayload, requireBox, type Box } from './box';
import type { ByteSource } from './byteSource';
import { ContainerError } from './containerError';
import { isVersion1 } from './dataView';

export interface VideoFormat {
  /** The sample entry type, such as `avc1` or `hvc1`. */
  codec: string;
  /** What the decoder produces. */
  codedSize: Size;
  /** After pixel aspect ratio and rotation. */
  displaySize: Size;
  /** Clockwise: 0, 90, 180 or 270. */
  rotationDegrees: number;
}

const SAMPLE_DESCRIPTION_HEADER_BYTES = 8;
/** The fixed fields of a visual sample entry, which its child boxes follow. */
const VISUAL_SAMPLE_ENTRY_BYTES = 78;
const MATRIX_BYTES = 36;
/** Anamorphic video stretches by 2 at most, and H.264 predefines ratios up to about 3. */
const MAX_STRETCH = 8;

function parseTrackGeometry(trackHeader: DataView): { trackSize: Size; rotationDegrees: number } {
  const matrixOffset = isVersion1(trackHeader) ? 52 : 40;
  const angleRadians = Math.atan2(
    trackHeader.getInt32(matrixOffset + 4),
    trackHeader.getInt32(matrixOffset),
  );
  return {
    // The whole parts of two 16.16 fixed-point numbers.
    trackSize: {
      width: trackHeader.getUint16(matrixOffset + MATRIX_BYTES),
      height: trackHeader.getUint16(matrixOffset + MATRIX_BYTES + 4),
    },
    rotationDegrees: ((Math.round(angleRadians / (Math.PI / 2)) + 4) % 4) * 90,
  };
}

async function readPixelAspectRatio(source: ByteSource, entryBox: Box): Promise<number | null> {
  const extensionBoxes = await listBoxes(source, {
    payloadOffset: entryBox.payloadOffset + VISUAL_SAMPLE_ENTRY_BYTES,
    endOffset: entryBox.endOffset,
  });
  const aspectBox = findBox(extensionBoxes, 'pasp');
  if (!aspectBox) return null;
  const payload = await readPayload(source, aspectBox);
  return payload.getUint32(0) / payload.getUint32(4);
}

/** Without `pasp`, the picture is stretched to the size in the track header. */
function inferPixelAspectRatio(codedSize: Size, trackSize: Size): number {
  // Some muxers write the rotated size there, which is not a stretch.
  const isTransposed = trackSize.width === codedSize.height && trackSize.height === codedSize.width;
  if (isTransposed) return 1;
  return (trackSize.width * codedSize.height) / (trackSize.height * codedSize.width);
}

export async function readVideoFormat(
  source: ByteSource,
  trackHeader: DataView,
  sampleTableBoxes: Box[],
): Promise<VideoFormat> {
  const descriptionBox = requireBox(sampleTableBoxes, 'stsd');
  const entryOffset = descriptionBox.payloadOffset + SAMPLE_DESCRIPTION_HEADER_BYTES;
  const entryBox = await readBox(source, entryOffset, descriptionBox.endOffset);
  if (!entryBox) throw new ContainerError('stsd has no sample entry');

  const entry = await readPayload(source, entryBox, VISUAL_SAMPLE_ENTRY_BYTES);
  const codedSize = { width: entry.getUint16(24), height: entry.getUint16(26) };
  if (codedSize.width === 0 || codedSize.height === 0) {
    throw new ContainerError(`stsd has width=${codedSize.width}, height=${codedSize.height}`);
  }

  const { trackSize, rotationDegrees } = parseTrackGeometry(trackHeader);
  const pixelAspectRatio =
    (await readPixelAspectRatio(source, entryBox)) ?? inferPixelAspectRatio(codedSize, trackSize);
  // A zero term, which means "unspecified", fails this test too.
  const isPlausible = pixelAspectRatio >= 1 / MAX_STRETCH && pixelAspectRatio <= MAX_STRETCH;
  const width = Math.max(1, Math.round(codedSize.width * (isPlausible ? pixelAspectRatio : 1)));
  const { height } = codedSize;
  const displaySize =
    rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width };
  return { codec: entryBox.type, codedSize, displaySize, rotationDegrees };
}
