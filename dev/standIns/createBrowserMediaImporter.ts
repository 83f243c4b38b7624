import type { MediaImporter } from '@/device/MediaImporter';
import type { BrowserFileSystem } from './BrowserFileSystem';

/** Both sources open the browser's file chooser. */
export function createBrowserMediaImporter(fileSystem: BrowserFileSystem): MediaImporter {
  return {
    pickMedia: kind =>
      new Promise(resolve => {
        const input = Object.assign(document.createElement('input'), {
          type: 'file',
          accept: `${kind}/*`,
        });
        input.oncancel = () => resolve({ status: 'cancelled' });
        input.onchange = () => {
          const [file] = input.files!;
          const location = fileSystem.mountFile(file);
          resolve({
            status: 'picked',
            file: { location, name: file.name, isTemporaryCopy: false },
          });
        };
        input.click();
      }),
    // The file chooser makes no copies.
    async removeTemporaryCopies() {},
  };
}
