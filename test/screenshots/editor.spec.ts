import type { Page } from '@playwright/test';
import { getButton, getViewport, openApp } from '../e2e/support/app';
import { captureScene } from './captureScene';

/** The filmstrip's thumbnails load one at a time, and nothing on the page marks the last. */
const FILMSTRIP_LOAD_MS = 2500;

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
  await page.waitForTimeout(FILMSTRIP_LOAD_MS);
});

captureScene('editor-image', page => openSample(page, 'Turn 4 racing line'));

captureScene('editor-live', async page => {
  await openApp(page);
  await getButton(page, 'Start Live Camera').click();
  await getViewport(page).locator('video').waitFor();
});
