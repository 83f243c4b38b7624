import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';
import {
  getButton,
  getSamplePath,
  getViewport,
  openApp,
  openInEditor,
  pickFile,
  WINDOW_SIZES,
} from './support/app';
import { decodeImage } from './support/decodeImage';
import { createLinePath, findInk, isInk, Pointers } from './support/drawing';
import { exportWith, getProjectCards } from './support/library';
import { captureViewport, getPixel, readStamp } from './support/pixels';
import { expectFrame, goToFrame, openStampedClip } from './support/playback';
import { openLiveCamera } from './support/recording';
import { expect, test } from './support/test';

const COMMON_CONTROLS = [
  'Back',
  'Show camera window',
  'Export',
  'Record',
  'Fountain pen',
  'Marker',
  'Pencil',
  'Eraser',
  'Colour and width',
  'Undo',
  'Redo',
  'Clear layer',
];
const VIDEO_CONTROLS = [
  'Layers',
  'Play',
  'Previous frame',
  'Next frame',
  'Playback speed 1×',
  'Loop',
  'Mute',
];

const MODES = {
  video: {
    openEditor: page => openStampedClip(page, '30fps.mp4'),
    controls: [...COMMON_CONTROLS, ...VIDEO_CONTROLS],
  },
  image: {
    openEditor: page => openInEditor(page, getSamplePath('race-track.png')),
    controls: COMMON_CONTROLS,
  },
  live: { openEditor: page => openLiveCamera(page), controls: COMMON_CONTROLS },
};

async function isOutsideViewport(page: Page, name: string): Promise<boolean> {
  const viewport = (await getViewport(page).boundingBox())!;
  const { x, y, width, height } = (await getButton(page, name).boundingBox())!;
  const isBeside = x + width <= viewport.x || x >= viewport.x + viewport.width;
  return isBeside || y + height <= viewport.y || y >= viewport.y + viewport.height;
}

async function drawCenterLine(page: Page): Promise<void> {
  await (await Pointers.attach(page)).drawWithStylus(createLinePath([0.3, 0.5], [0.7, 0.5]));
  await expect(getButton(page, 'Undo')).toBeEnabled();
}

async function exportImage(page: Page) {
  await getButton(page, 'Export').click();
  return decodeImage(page, (await exportWith(page, 'Save to Files')).bytes);
}

for (const [mode, { openEditor, controls }] of Object.entries(MODES)) {
  test(`every ${mode} control is whole and outside the viewport, in every layout`, async ({
    page,
  }) => {
    await openEditor(page);
    for (const [sizeName, size] of Object.entries(WINDOW_SIZES)) {
      await page.setViewportSize(size);
      for (const name of controls) {
        const message = `${name} at ${sizeName}`;
        await expect(getButton(page, name), message).toBeInViewport({ ratio: 0.99 });
        await expect.poll(() => isOutsideViewport(page, name), { message }).toBe(true);
      }
    }
  });
}

test('a rotation during a seek still lands on the frame', async ({ page }) => {
  await openStampedClip(page, '30fps.mp4');
  await goToFrame(page, 118);
  await getButton(page, 'Next frame').dispatchEvent('click');
  await page.setViewportSize(WINDOW_SIZES.phoneLandscape);
  await expectFrame(page, 119);
});

test('Export gives the exact frame with its drawing, at the resolution of the clip', async ({
  page,
}) => {
  await openStampedClip(page, 'variable.mp4');
  await goToFrame(page, 119);
  await drawCenterLine(page);
  const image = await exportImage(page);
  expect({
    size: [image.width, image.height],
    frameIndex: readStamp(image),
    hasInk: isInk(image, [0.5, 0.5]),
  }).toEqual({ size: [640, 360], frameIndex: 119, hasInk: true });
});

test('Export gives an image with its drawing, at its own resolution', async ({ page }) => {
  await MODES.image.openEditor(page);
  await drawCenterLine(page);
  const image = await exportImage(page);
  expect([image.width, image.height, isInk(image, [0.35, 0.5])]).toEqual([1600, 900, true]);
});

test('Export gives the live picture with its drawing where the viewport shows it', async ({
  page,
}) => {
  await MODES.live.openEditor(page);
  await (await Pointers.attach(page)).drawWithStylus(createLinePath([0.1, 0.1], [0.3, 0.1]));
  expect(isInk(await exportImage(page), [0.2, 0.1])).toBe(true);
});

for (const mode of ['video', 'image', 'live']) {
  test(`the thumbnail of the ${mode} project shows its drawing`, async ({ page }) => {
    await MODES[mode].openEditor(page);
    await drawCenterLine(page);
    await getButton(page, 'Back').click();
    const picture = getProjectCards(page).locator('img');
    await expect(async () => {
      const screenshot = await page.screenshot({ clip: (await picture.boundingBox())! });
      expect(isInk(PNG.sync.read(screenshot), [0.5, 0.5])).toBe(true);
    }).toPass();
  });
}

test('a palm presses no control while a stylus is down', async ({ page }) => {
  await MODES.image.openEditor(page);
  await drawCenterLine(page);
  const viewport = (await getViewport(page).boundingBox())!;
  const button = (await getButton(page, 'Clear layer').boundingBox())!;
  const pointers = await Pointers.attach(page);

  await pointers.pressStylus([[0.3, 0.6], ...createLinePath([0.3, 0.8], [0.7, 0.8])]);
  await expect.poll(() => findInk(page, [0.5, 0.8])).toEqual([true]);
  await pointers.dragFinger([
    [(button.x + 20 - viewport.x) / viewport.width, (button.y + 20 - viewport.y) / viewport.height],
  ]);
  await pointers.liftStylus([0.7, 0.8]);

  await getButton(page, 'Undo').click();
  await expect.poll(() => findInk(page, [0.5, 0.5], [0.5, 0.8])).toEqual([true, false]);
});

test('a transparent image has a light ground in the Editor and in an export', async ({ page }) => {
  const transparentImage = new PNG({ width: 64, height: 64 });
  await openApp(page);
  await pickFile(page, 'Image', {
    name: 'board.png',
    mimeType: 'image/png',
    buffer: PNG.sync.write(transparentImage),
  });
  await expect
    .poll(async () => getPixel(await captureViewport(page), 0.5, 0.5)[0])
    .toBeGreaterThan(150);
  expect(getPixel(await exportImage(page), 0.5, 0.5)[0]).toBeGreaterThan(150);
});

test('a project whose media file is gone says so, and leads back', async ({ page }) => {
  await openApp(page, 'missingMedia');
  await getProjectCards(page).click();
  await expect(page.getByText('The media file is missing')).toBeVisible();
  await getButton(page, 'Go to library').click();
  await expect(getProjectCards(page)).toBeVisible();
});

test('after a player failure, Try again shows the picture', async ({ page }) => {
  await openStampedClip(page, '30fps.mp4');
  await goToFrame(page, 40);
  await getViewport(page).locator('video').dispatchEvent('error');
  await getButton(page, 'Try again').click();
  await expectFrame(page, 40);
});
