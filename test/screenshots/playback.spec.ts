import type { Page } from '@playwright/test';
import { getButton, getSamplePath, openInEditor } from '../e2e/support/app';
import { getProjectCards } from '../e2e/support/library';
import { getReadout, goToFrame, waitForFilmstrip } from '../e2e/support/playback';
import { captureScene } from './captureScene';

async function openClip(page: Page, ...fakes: string[]): Promise<void> {
  await openInEditor(page, getSamplePath('through-ball.mp4'), ...fakes);
  await waitForFilmstrip(page);
}

captureScene('playback-loop', async page => {
  await page.goto('/');
  await getProjectCards(page).filter({ hasText: 'Through ball' }).click();
  await waitForFilmstrip(page);
  await goToFrame(page, 110);
  await getButton(page, 'Loop').click();
  await getButton(page, 'Mute').click();
  await getButton(page, 'Playback speed 1×').click();
  await getButton(page, 'Playback speed 0.5×').click();
});

captureScene('playback-go-to-frame', async page => {
  await openClip(page);
  await getReadout(page).click();
  await page.getByLabel('Frame or time').fill('2:30');
  await getButton(page, 'Go').click();
});

captureScene('playback-approximate', page => openClip(page, 'unreadableFrameTable'));
