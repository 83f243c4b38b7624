import type { Export, ExportFile, ExportOutcome } from '@/device/Export';
import type { BrowserFileSystem } from './BrowserFileSystem';

const URL_LIFETIME_MS = 60_000;

/** Every destination is a download. */
export function createBrowserExport(fileSystem: BrowserFileSystem): Export {
  async function downloadFile({ path, fileName, mimeType }: ExportFile): Promise<ExportOutcome> {
    const href = URL.createObjectURL(new Blob([fileSystem.getBlob(path)], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    setTimeout(() => URL.revokeObjectURL(href), URL_LIFETIME_MS);
    return 'completed';
  }
  return { shareFile: downloadFile, saveToPhotos: downloadFile, saveToFiles: downloadFile };
}
