import { readFile, writeFile } from 'node:fs/promises';
import { getButton, getFixturePath, getViewport, openInEditor, WINDOW_SIZES } from './support/app';
import {
  createHorizontalPath,
  expectInk,
  measureThickness,
  openBoard,
  Pointers,
} from './support/drawing';
import { captureViewport, getPixel, isSimilarColor } from './support/pixels';
import { openStampedClip, waitForPicture } from './support/playback';
import { expect, test } from './support/test';

/** From the type of a version 0 `tkhd` box. */
const MATRIX_OFFSET = 44;

/** Returns the stamped clip with its track matrix, in 16.16 fixed point, rotated clockwise. */
async function readRotatedClip(degrees) {
  const clip = await readFile(getFixturePath('stamped/30fps.mp4'));
  const offset = clip.indexOf('tkhd') + MATRIX_OFFSET;
  const [cosine, sine] = [Math.cos, Math.sin].map(getValue =>
    Math.round(getValue((degrees * Math.PI) / 180)),
  );
  [cosine, sine, 0, -sine, cosine].forEach((value, index) =>
    clip.writeInt32BE(value * 0x10000, offset + 4 * index),
  );
  return clip;
}

/** The clip's top quarter is black on frame 0. This is its top left corner after each rotation. */
const ROTATED_CORNERS = { 0: [0.08, 0.08], 90: [0.92, 0.08], 180: [0.92, 0.92], 270: [0.08, 0.92] };

for (const [degrees, [x, y]] of Object.entries(ROTATED_CORNERS)) {
  test(`a corner stroke stays in its corner of a clip rotated by ${degrees}°`, async ({
    page,
  }, testInfo) => {
    await writeFile(testInfo.outputPath('rotated.mp4'), await readRotatedClip(Number(degrees)));
    await openInEditor(page, testInfo.outputPath('rotated.mp4'));
    await waitForPicture(page);
    await (await Pointers.attach(page)).drawWithStylus([[x, y]]);

    await page.setViewportSize(WINDOW_SIZES.phoneLandscape);
    await expect(async () => {
      const bitmap = await captureViewport(page);
      expect(bitmap.width / bitmap.height).toBeCloseTo(degrees % 180 ? 9 / 16 : 16 / 9, 1);
      expect(isSimilarColor(getPixel(bitmap, x + 0.06, y + 0.06), [0, 0, 0])).toBe(true);
      expect(isSimilarColor(getPixel(bitmap, 1 - x, 1 - y), [128, 128, 128])).toBe(true);
    }).toPass({ timeout: 20_000 });
    await expectInk(page, [[x, y]]);
  });
}

test('a stroke stays on its media pixel through rotation, a side panel and zoom', async ({
  page,
}) => {
  await openStampedClip(page, '30fps.mp4');
  const pointers = await Pointers.attach(page);
  await pointers.drawWithStylus([[0.4, 0.4]]);

  async function changeLayout(change) {
    const getWidth = async () => (await getViewport(page).boundingBox()).width;
    const previousWidth = await getWidth();
    await change();
    await expect.poll(getWidth).not.toBe(previousWidth);
    await expectInk(page, [[0.4, 0.4]]);
  }
  await changeLayout(() => page.setViewportSize(WINDOW_SIZES.phoneLandscape));
  await changeLayout(() => page.setViewportSize(WINDOW_SIZES.tabletLandscape));
  await changeLayout(() => getButton(page, 'Layers').click());

  // At 1.5× the edge of the black quarter moves from 0.25 to 0.125.
  await pointers.pinch([0.5, 0.5], 1.5);
  await expectInk(page, [[0.35, 0.35]], [[0.4, 0.4]]);
  const bitmap = await captureViewport(page);
  expect([0.115, 0.135].map(y => getPixel(bitmap, 0.5, y)[0] < 60)).toEqual([true, false]);
});

test('a stroke drawn while zoomed lands on the media pixel under the pointer', async ({ page }) => {
  const pointers = await openBoard(page);
  await pointers.pinch([0.5, 0.5], 2);
  await pointers.drawWithStylus([
    [0.1, 0.1],
    [0.1, 0.3],
  ]);
  await getButton(page, 'Reset zoom').click();
  await expectInk(page, [[0.3, 0.35]], [[0.1, 0.2]]);
  await expect(getButton(page, 'Reset zoom')).toHaveCount(0);
});

test('zoom stops at 8×, where a stroke is 8 times as wide and still sharp', async ({ page }) => {
  const pointers = await openBoard(page);
  await pointers.drawWithStylus(createHorizontalPath(0.5));
  await pointers.pinch([0.5, 0.5], 11);
  await expect(getButton(page, 'Reset zoom')).toContainText('8×');
  await expect(async () => {
    const bitmap = await captureViewport(page);
    const countRows = isMatch => measureThickness(bitmap, 0.5, [0.1, 0.9], isMatch);
    expect(Math.abs(countRows(([red]) => red > 140) - 64)).toBeLessThanOrEqual(1);
    expect(countRows(([red]) => red > 50 && red < 235)).toBeLessThanOrEqual(2);
  }).toPass({ timeout: 20_000 });
});

test('a rotation mid-stroke keeps the stroke and adds no stray line', async ({ page }) => {
  const pointers = await openBoard(page);
  await pointers.pressStylus([
    [0.2, 0.3],
    [0.35, 0.1],
    [0.5, 0.3],
  ]);
  await page.setViewportSize(WINDOW_SIZES.phoneLandscape);
  await expect(getButton(page, 'Undo')).toBeEnabled();
  await pointers.moveStylus([[0.5, 0.9]]);
  await pointers.liftStylus([0.5, 0.9]);
  await pointers.drawWithStylus([[0.8, 0.8]]);
  await expectInk(
    page,
    [
      [0.35, 0.1],
      [0.8, 0.8],
    ],
    [[0.5, 0.6]],
  );
});
