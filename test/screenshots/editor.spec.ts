import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { getButton, getFixturePath, getViewport, openApp, pickFile } from '../e2e/support/app';
import { getProjectCards } from '../e2e/support/library';
import { waitForFilmstrip, waitForPicture } from '../e2e/support/playback';
import { openLiveCamera } from '../e2e/support/recording';
import { captureScene } from './captureScene';

const LONG_TITLE =
  'Driver swing from down the line, second attempt after changing the grip position';

async function openSample(page: Page, title: string): Promise<void> {
  await page.goto('/');
  await page
    .getByRole('button', { name: new RegExp(`^${title}`) })
    .first()
    .click();
  await getViewport(page).waitFor();
}

captureScene('editor-video', async page => {
  await openSample(page, 'Through ball');
  await waitForFilmstrip(page);
});

captureScene('editor-image', page => openSample(page, 'Turn 4 racing line'));

captureScene('editor-live', page => openLiveCamera(page));

captureScene('editor-portrait-clip', async page => {
  const buffer = await readFile(getFixturePath('portrait.mp4'));
  await openApp(page);
  await pickFile(page, 'Video', { name: `${LONG_TITLE}.mp4`, mimeType: 'video/mp4', buffer });
  await waitForFilmstrip(page);
});

captureScene('editor-missing-media', async page => {
  await openApp(page, 'missingMedia');
  await getProjectCards(page).click();
  await page.getByText('The media file is missing').waitFor();
});

captureScene('editor-player-error', async page => {
  await openSample(page, 'Through ball');
  await waitForPicture(page);
  await getViewport(page).locator('video').dispatchEvent('error');
  await getButton(page, 'Try again').waitFor();
});
