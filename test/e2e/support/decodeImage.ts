import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';
import type { Bitmap } from './pixels';

/** Decodes a JPEG with the browser's decoder. */
export async function decodeImage(page: Page, bytes: Buffer): Promise<Bitmap> {
  const pngUrl = await page.evaluate(async base64 => {
    const image = Object.assign(new Image(), { src: `data:image/jpeg;base64,${base64}` });
    await image.decode();
    const canvas = Object.assign(document.createElement('canvas'), {
      width: image.width,
      height: image.height,
    });
    canvas.getContext('2d')!.drawImage(image, 0, 0);
    return canvas.toDataURL();
  }, bytes.toString('base64'));
  return PNG.sync.read(Buffer.from(pngUrl.split(',')[1], 'base64'));
}
