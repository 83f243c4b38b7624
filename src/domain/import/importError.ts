import { formatBytes } from '@/domain/format';
import type { Size } from '@/domain/geometry';
import type { MediaKind } from '@/domain/project';

export type ImportFailure =
  | { reason: 'wrongType'; kind: MediaKind }
  | { reason: 'noVideoTrack' }
  | { reason: 'resolutionTooHigh'; size: Size }
  | { reason: 'fileTooLarge' }
  | { reason: 'insufficientSpace'; missingBytes: number }
  | { reason: 'unsupportedCodec' }
  | { reason: 'damagedFile'; kind: MediaKind }
  | { reason: 'copyFailed' }
  | { reason: 'cancelled' };

export type ImportErrorReason = ImportFailure['reason'];

function describeFailure(failure: ImportFailure): { title: string; message: string } {
  switch (failure.reason) {
    case 'wrongType':
      return {
        title: 'Wrong file type',
        message:
          failure.kind === 'video'
            ? "This file isn't an MP4 or MOV video. Choose another file."
            : "This file isn't a JPG, PNG or HEIC image. Choose another file.",
      };
    case 'noVideoTrack':
      return {
        title: 'No video in this file',
        message: 'This file has no picture. It may hold only sound. Choose another file.',
      };
    case 'resolutionTooHigh':
      return {
        title: 'Resolution too high',
        message: `This video is ${failure.size.width} × ${failure.size.height}. The limit is 4K (3840 × 2160), so export a smaller copy and import that.`,
      };
    case 'fileTooLarge':
      return {
        title: 'File too large',
        message: 'This file is larger than 4 GB. Trim it or export a smaller copy and import that.',
      };
    case 'insufficientSpace':
      return {
        title: 'Not enough space',
        message: `Free up another ${formatBytes(failure.missingBytes)} on this device, then try again.`,
      };
    case 'unsupportedCodec':
      return {
        title: 'Unsupported video',
        message: "This video can't be played. Try exporting it as MP4/MOV.",
      };
    case 'damagedFile':
      return {
        title: "Can't read this file",
        message:
          failure.kind === 'video'
            ? 'This video is damaged or incomplete. Download or export it again.'
            : "This image is damaged, or this device can't open it. Try exporting it as JPG or PNG.",
      };
    case 'copyFailed':
      return {
        title: 'Import failed',
        message:
          "The file couldn't be copied. Check that it's downloaded and that there's free space, then try again.",
      };
    case 'cancelled':
      return { title: 'Import cancelled', message: 'Nothing was imported.' };
  }
}

/** `title` and `message` are shown to the user. `cause` holds any technical error. */
export class ImportError extends Error {
  override readonly name = 'ImportError';
  readonly reason: ImportErrorReason;
  readonly title: string;

  constructor(failure: ImportFailure, cause?: unknown) {
    const { title, message } = describeFailure(failure);
    super(message, { cause });
    this.reason = failure.reason;
    this.title = title;
  }
}
