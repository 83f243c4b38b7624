import type { Page } from '@playwright/test';
import path from 'node:path';
import { WINDOW_SIZES } from '../e2e/support/app';
import { test } from '../e2e/support/test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

/** Longer than any spring or fade of the theme. */
const ANIMATION_DURATION_MS = 600;

/**
 * Writes screenshots/<size>/<name>.png at each window size, after `reachState` has run.
 * With `hasLightMode` it also writes <name>-light.png.
 */
export function captureScene(
  name: string,
  reachState: (page: Page) => Promise<unknown>,
  { hasLightMode = false } = {},
): void {
  for (const [sizeName, size] of Object.entries(WINDOW_SIZES)) {
    test(`${name} at ${sizeName}`, async ({ page }) => {
      async function saveScreenshot(fileName: string): Promise<void> {
        await page.waitForTimeout(ANIMATION_DURATION_MS);
        await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, sizeName, `${fileName}.png`) });
      }

      await page.setViewportSize(size);
      await reachState(page);
      await saveScreenshot(name);
      if (hasLightMode) {
        await page.emulateMedia({ colorScheme: 'light' });
        await saveScreenshot(`${name}-light`);
      }
    });
  }
}
