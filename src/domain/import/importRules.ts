import type { VideoFormat } from '@/domain/container/videoFormat';
import { ImportError } from './importError';

const MAX_FILE_BYTES = 4 * 1024 ** 3;
const MAX_VIDEO_LONG_EDGE_PX = 3840;
const MAX_VIDEO_SHORT_EDGE_PX = 2160;
const FREE_SPACE_FACTOR = 1.2;

/** A larger image is scaled down to this on import. */
export const MAX_IMAGE_EDGE_PX = 4096;
/** The size of a PNG at that limit that does not compress. */
export const MAX_STORED_IMAGE_BYTES = MAX_IMAGE_EDGE_PX ** 2 * 4;

export function checkFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES) throw new ImportError({ reason: 'fileTooLarge' });
}

/** The limit holds in either orientation, and applies to the decoded pixels, before any stretch. */
export function checkResolution({
  codedSize: { width, height },
  displaySize,
}: Pick<VideoFormat, 'codedSize' | 'displaySize'>): void {
  if (
    Math.max(width, height) > MAX_VIDEO_LONG_EDGE_PX ||
    Math.min(width, height) > MAX_VIDEO_SHORT_EDGE_PX
  ) {
    throw new ImportError({ reason: 'resolutionTooHigh', size: displaySize });
  }
}

export function checkFreeSpace(sizeBytes: number, freeBytes: number): void {
  const missingBytes = Math.ceil(sizeBytes * FREE_SPACE_FACTOR) - freeBytes;
  if (missingBytes > 0) throw new ImportError({ reason: 'insufficientSpace', missingBytes });
}
