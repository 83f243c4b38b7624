import type { Locator, Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { getButton, openApp } from './app';

export const getProjectCards = (page: Page): Locator => page.getByTestId('project-card');
export const getRecordingRows = (page: Page): Locator => page.getByTestId('recording-row');

/** Holds the pointer down until the options sheet has opened. */
export async function openProjectOptions(page: Page, cardIndex = 0): Promise<void> {
  await getProjectCards(page).nth(cardIndex).hover();
  await page.mouse.down();
  await getButton(page, 'Duplicate').waitFor();
  await page.mouse.up();
}

/** Opens the app with one project and its recording, and opens the recording. */
export async function openRecordingDetail(page: Page, ...fakes: string[]): Promise<void> {
  await openApp(page, 'oneRecording', ...fakes);
  await getRecordingRows(page).click();
}

export async function openSettings(page: Page, ...fakes: string[]): Promise<void> {
  await openApp(page, ...fakes);
  await getButton(page, 'Settings').click();
}

/** Lists the paths below `directory` that the preview has stored, as IndexedDB holds them. */
export async function listStoredFiles(page: Page, directory = '/'): Promise<string[]> {
  const paths = await page.evaluate(async () => {
    const getResult = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>(resolve =>
        request.addEventListener('success', () => resolve(request.result)),
      );
    const database = await getResult(indexedDB.open('chalkover-files'));
    return getResult(database.transaction('files').objectStore('files').getAllKeys());
  });
  return paths.map(String).filter(path => path.startsWith(directory));
}

/** Presses an export button, which downloads in the preview. */
export async function exportWith(
  page: Page,
  buttonName: string,
): Promise<{ fileName: string; bytes: Buffer }> {
  const pendingDownload = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  const download = await pendingDownload;
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
