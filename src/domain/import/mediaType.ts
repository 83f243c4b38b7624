import { getFourCc, toDataView } from '@/domain/container/dataView';

export type VideoType = 'video/mp4' | 'video/quicktime';
export type ImageType = 'image/jpeg' | 'image/png' | 'image/heic';

/** How much of the start of a file detection needs: enough for every brand in `ftyp`. */
export const SIGNATURE_BYTES = 256;

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const HEIC_BRANDS = ['heic', 'heix', 'heim', 'heis'];
/** HEIF with any codec, HEIF sequences, AVIF and Canon raw share the box structure of MP4. */
const STILL_IMAGE_BRANDS = [...HEIC_BRANDS, 'mif1', 'msf1', 'avif', 'avis', 'crx '];
/** A QuickTime file may have no `ftyp`, and then starts with one of these boxes. */
const QUICKTIME_FIRST_BOX_TYPES = ['moov', 'mdat', 'wide', 'free', 'skip', 'pnot'];

function startsWith(header: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => header[index] === byte);
}

function getFirstBoxType(header: Uint8Array): string {
  return header.length >= 8 ? getFourCc(toDataView(header), 4) : '';
}

/** Returns the major brand of `ftyp` and then its compatible brands. */
function listBrands(header: Uint8Array): string[] {
  if (getFirstBoxType(header) !== 'ftyp') return [];
  const view = toDataView(header);
  const endOffset = Math.min(view.getUint32(0), header.length);
  const fields: string[] = [];
  for (let offset = 8; offset + 4 <= endOffset; offset += 4) fields.push(getFourCc(view, offset));
  // The second field is the minor version.
  return fields.filter((_, index) => index !== 1);
}

/** `header` is the first `SIGNATURE_BYTES` of the file. Returns null for any other format. */
export function detectVideoType(header: Uint8Array): VideoType | null {
  if (QUICKTIME_FIRST_BOX_TYPES.includes(getFirstBoxType(header))) return 'video/quicktime';
  const [majorBrand] = listBrands(header);
  if (majorBrand === undefined || STILL_IMAGE_BRANDS.includes(majorBrand)) return null;
  return majorBrand === 'qt  ' ? 'video/quicktime' : 'video/mp4';
}

/** `header` is the first `SIGNATURE_BYTES` of the file. Returns null for any other format. */
export function detectImageType(header: Uint8Array): ImageType | null {
  if (startsWith(header, JPEG_SIGNATURE)) return 'image/jpeg';
  if (startsWith(header, PNG_SIGNATURE)) return 'image/png';
  return listBrands(header).some(brand => HEIC_BRANDS.includes(brand)) ? 'image/heic' : null;
}
