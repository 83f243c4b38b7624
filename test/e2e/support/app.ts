import type { FileChooser, Locator, Page } from '@playwright/test';
import path from 'node:path';

export const WINDOW_SIZES = {
  smallPhone: { width: 360, height: 640 },
  phonePortrait: { width: 390, height: 844 },
  phoneLandscape: { width: 844, height: 390 },
  tabletPortrait: { width: 834, height: 1194 },
  tabletLandscape: { width: 1194, height: 834 },
};

export const getFixturePath = (name: string): string =>
  path.resolve(__dirname, '../../fixtures', name);
export const getSamplePath = (name: string): string =>
  path.resolve(__dirname, '../../../dev/samples', name);

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getViewport(page: Page): Locator {
  return page.getByTestId('media-viewport');
}

/** Opens the app without sample projects. `fakes` names scenarios of dev/scenarios. */
export async function openApp(page: Page, ...fakes: string[]): Promise<void> {
  await page.goto(`/?samples=0${fakes.map(name => `&fake=${name}`).join('')}`);
}

/** Picks a file from an empty Library. */
export async function pickFile(
  page: Page,
  kind: 'Video' | 'Image',
  file: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  await getButton(page, `Import ${kind}`).click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Files').click();
  await (await fileChooser).setFiles(file);
}

/** Opens the app, imports the video or image, and waits for the Editor. */
export async function openInEditor(
  page: Page,
  filePath: string,
  ...fakes: string[]
): Promise<void> {
  await openApp(page, ...fakes);
  await pickFile(page, /\.(mp4|mov)$/i.test(filePath) ? 'Video' : 'Image', filePath);
  await getViewport(page).waitFor();
}
