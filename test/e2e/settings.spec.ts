import type { Page } from '@playwright/test';
import { getButton, getFixturePath, getViewport, pickFile } from './support/app';
import { createLinePath, findInk, isInk, Pointers } from './support/drawing';
import { getProjectCards, listStoredFiles, openSettings } from './support/library';
import { captureViewport } from './support/pixels';
import { waitForFilmstrip } from './support/playback';
import { startRecording, stopRecording, waitForElapsed } from './support/recording';
import { expect, test } from './support/test';

const LINE = createLinePath([0.2, 0.5], [0.8, 0.5]);

async function chooseSetting(page: Page, title: string, choice: string): Promise<void> {
  await page.getByRole('button', { name: title }).click();
  await page.getByRole('radio', { name: choice, exact: true }).click();
}

/** Relaunches first, so that the setting must have been stored. */
async function openBoardAfterRelaunch(page: Page): Promise<void> {
  await page.reload();
  await pickFile(page, 'Image', getFixturePath('import/board.png'));
  await getViewport(page).waitFor();
}

async function recordBoard(page: Page): Promise<void> {
  await openBoardAfterRelaunch(page);
  await startRecording(page);
  await waitForElapsed(page, 1);
  await stopRecording(page);
}

test('the default tool is selected in the Editor', async ({ page }) => {
  await openSettings(page);
  await chooseSetting(page, 'Default tool', 'Marker');
  await openBoardAfterRelaunch(page);
  await expect(getButton(page, 'Marker')).toHaveAttribute('aria-selected', 'true');
});

test('the default colour is the colour of the first stroke', async ({ page }) => {
  await openSettings(page);
  await page.getByRole('button', { name: 'Default colour' }).click();
  await page.getByLabel('Red', { exact: true }).click();
  await openBoardAfterRelaunch(page);
  await (await Pointers.attach(page)).drawWithStylus(LINE);
  await expect
    .poll(async () => isInk(await captureViewport(page), [0.5, 0.5], [255, 69, 58]))
    .toBe(true);
});

test('with stylus only, a stylus draws and a finger does not', async ({ page }) => {
  await openSettings(page);
  await page.getByRole('switch', { name: 'Draw with stylus only' }).click();
  await openBoardAfterRelaunch(page);
  const pointers = await Pointers.attach(page);
  await pointers.dragFinger(createLinePath([0.2, 0.25], [0.8, 0.25]));
  await pointers.drawWithStylus(LINE);
  await expect.poll(() => findInk(page, [0.5, 0.25], [0.5, 0.5])).toEqual([false, true]);
});

test("720p sets the recording's short edge", async ({ page }) => {
  await openSettings(page);
  await chooseSetting(page, 'Quality', '720p');
  await recordBoard(page);
  await expect(page.getByText(/11\d\d\s×\s720/)).toBeVisible();
});

test('with clean feed off, the recording has the shape of the whole window', async ({ page }) => {
  await openSettings(page);
  await page.getByRole('switch', { name: 'Clean feed' }).click();
  await recordBoard(page);
  const [, width, height] = /(\d+)\s×\s(\d+) ·/.exec(await page.getByText(/×.*Today/).innerText())!;
  expect(Number(width) / Number(height)).toBeCloseTo(390 / 844, 2);
});

test('the preferred microphone is used although a headset is connected', async ({ page }) => {
  await openSettings(page, 'bluetoothHeadset');
  await chooseSetting(page, 'Microphone', 'Built-in');
  await openBoardAfterRelaunch(page);
  await startRecording(page);
  await getButton(page, 'Show controls').click();
  await expect(page.getByLabel(/Microphone.*built-in/i)).toBeVisible();
});

test('Clear cache empties the cache, and keeps projects and recordings', async ({ page }) => {
  await openSettings(page, 'oneRecording');
  await getButton(page, 'Back').click();
  await getProjectCards(page).click();
  await waitForFilmstrip(page);
  await getButton(page, 'Back').click();
  await getButton(page, 'Settings').click();
  await expect(page.getByTestId('storage-meter')).toContainText(/Cache [1-9]/);

  await page.getByRole('button', { name: 'Clear cache' }).click();
  await expect(page.getByTestId('storage-meter')).toContainText('Cache 0 KB');
  expect(await listStoredFiles(page, '/cache')).toEqual([]);
  expect(await listStoredFiles(page, '/data')).toEqual(
    expect.arrayContaining(['/data/media/seed.mp4', '/data/recordings/seed.mp4']),
  );
});

test("a library's licence can be read", async ({ page }) => {
  await openSettings(page);
  await getButton(page, 'Open-source licences').click();
  await getButton(page, 'react').click();
  await expect(page.getByRole('dialog')).toContainText('Permission is hereby granted');
});
