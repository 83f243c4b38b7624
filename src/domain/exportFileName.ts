/** Reserved by Android, iOS or the FAT and NTFS drives that a file may be copied to. */
const RESERVED_CHARACTERS = /[/\\:*?"<>|%#\s\p{Cc}\p{Cs}]+/gu;
/** Leaves room in a 255-byte name for the extension and a counter such as " (2)". */
const MAX_BASE_BYTES = 240;
const FALLBACK_BASE_NAME = 'Chalkover';

/** Percent-encoding writes each UTF-8 byte as one character or one escape. */
const countUtf8Bytes = (text: string): number =>
  encodeURIComponent(text).replace(/%../g, '_').length;

/** Turns a title into a visible file name that has no path separator and fits every file system. */
export function createExportFileName(title: string, extension: string): string {
  const characters = Array.from(title.replace(RESERVED_CHARACTERS, ' '));
  while (countUtf8Bytes(characters.join('')) > MAX_BASE_BYTES) characters.pop();
  const baseName = characters.join('').replace(/^[. ]+|[. ]+$/g, '');
  return `${baseName || FALLBACK_BASE_NAME}.${extension}`;
}
