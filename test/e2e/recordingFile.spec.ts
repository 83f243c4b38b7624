import { getButton, getViewport } from './support/app';
import { countPixels, decodeRecording, type Area } from './support/decodeRecording';
import { createLinePath, isInk, Pointers } from './support/drawing';
import { listStoredFiles } from './support/library';
import { getPixel, isSimilarColor, readStamp, type Rgb } from './support/pixels';
import { goToFrame, openStampedClip } from './support/playback';
import {
  presetSettings,
  recordOneSecond,
  setAppState,
  startRecording,
  stopRecording,
  triggerScenario,
  waitForElapsed,
} from './support/recording';
import { expect, test } from './support/test';

/** A stamped clip is this grey everywhere below its stamp. */
const CLIP_GRAY: Rgb = [128, 128, 128];
const RECORD_RED: Rgb = [255, 69, 58];
const BELOW_STAMP: Area = [0.01, 0.28, 0.99, 0.99];
/** Chromium's synthetic microphone beeps at about full scale. */
const AUDIBLE_PEAK = 0.1;

const isForeign = (color: Rgb) => !isSimilarColor(color, CLIP_GRAY, 16);

test('Acceptance check 8: Clean-feed recording', async ({ page }) => {
  await openStampedClip(page, '30fps.mp4');
  await goToFrame(page, 45);
  await startRecording(page);
  await waitForElapsed(page, 1);
  const pointers = await Pointers.attach(page);
  await pointers.drawWithStylus(createLinePath([0.2, 0.6], [0.8, 0.6]));
  await recordOneSecond(page);
  await waitForElapsed(page, 10);
  await stopRecording(page);

  const { width, height, durationSeconds, frames, audioPeaks } = await decodeRecording(page);
  expect([width, height]).toEqual([1920, 1080]);
  expect(durationSeconds).toBeGreaterThan(9);
  expect(new Set(frames.map(readStamp))).toEqual(new Set([45]));
  expect(isInk(frames[0], [0.5, 0.6])).toBe(false);
  expect(isInk(frames.at(-1)!, [0.5, 0.6])).toBe(true);
  expect(Math.min(...audioPeaks)).toBeGreaterThan(AUDIBLE_PEAK);
  for (const frame of frames) {
    expect(countPixels(frame, [0.01, 0.28, 0.99, 0.55], isForeign)).toBe(0);
    expect(countPixels(frame, [0.01, 0.65, 0.99, 0.99], isForeign)).toBe(0);
  }
});

test('the file has no control pixels, with the controls revealed and a toast showing', async ({
  page,
}) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await presetSettings(page, { quality: '720' });
  await openStampedClip(page, '30fps.mp4', 'bluetoothHeadset');
  await startRecording(page);
  await getButton(page, 'Show controls').click();
  await triggerScenario(page);
  await expect(page.getByTestId('toast')).toBeVisible();
  await recordOneSecond(page);
  await stopRecording(page);

  const { width, height, frames } = await decodeRecording(page);
  expect([width, height]).toEqual([1280, 720]);
  for (const frame of frames) {
    expect(readStamp(frame)).toBe(0);
    expect(countPixels(frame, BELOW_STAMP, isForeign)).toBe(0);
  }
});

test('with clean feed off, the controls stay and the whole window is in the file', async ({
  page,
}) => {
  await presetSettings(page, { cleanFeed: false, quality: 'native' });
  await openStampedClip(page, '30fps.mp4');
  await startRecording(page);
  await expect(getButton(page, 'Fountain pen')).toBeVisible();
  const stopBox = (await getButton(page, 'Stop recording').boundingBox())!;
  const viewportBox = (await getViewport(page).boundingBox())!;
  await waitForElapsed(page, 2);
  await stopRecording(page);

  const { width, height, frames } = await decodeRecording(page);
  const getCenterPixel = (box: typeof stopBox) =>
    getPixel(frames[2], (box.x + box.width / 2) / width, (box.y + box.height / 2) / height);
  expect([width, height]).toEqual([390, 844]);
  expect(isSimilarColor(getCenterPixel(stopBox), RECORD_RED)).toBe(true);
  expect(isSimilarColor(getCenterPixel(viewportBox), CLIP_GRAY)).toBe(true);
});

test('a window resized mid-recording is cropped to the moved viewport', async ({ page }) => {
  await presetSettings(page, { quality: '720' });
  await openStampedClip(page, '30fps.mp4');
  await startRecording(page);
  await page.setViewportSize({ width: 390, height: 700 });
  await recordOneSecond(page);
  await stopRecording(page);

  const { frames } = await decodeRecording(page);
  expect(countPixels(frames.at(-1)!, BELOW_STAMP, isForeign)).toBe(0);
});

test('Acceptance check 10: Bluetooth drop', async ({ page }) => {
  await presetSettings(page, { quality: '720' });
  await openStampedClip(page, '30fps.mp4', 'bluetoothHeadset');
  await startRecording(page);
  await getButton(page, 'Show controls').click();
  await expect(page.getByLabel('Microphone: Headset')).toBeVisible();

  await triggerScenario(page);
  await expect(page.getByTestId('toast')).toContainText('Bluetooth disconnected');
  await expect(page.getByLabel('Microphone: Built-in microphone')).toBeVisible();
  await recordOneSecond(page);
  await waitForElapsed(page, 5);
  await stopRecording(page);

  const { durationSeconds, audioPeaks } = await decodeRecording(page);
  expect(durationSeconds).toBeGreaterThan(4);
  expect(audioPeaks.at(-1)).toBeGreaterThan(AUDIBLE_PEAK);
});

test('backgrounding mid-recording saves a playable file, and says why on return', async ({
  page,
}) => {
  await presetSettings(page, { quality: '720' });
  await openStampedClip(page, '30fps.mp4');
  await startRecording(page);
  await waitForElapsed(page, 2);

  await setAppState(page, 'background');
  await expect(getButton(page, 'Record')).toBeVisible();
  await setAppState(page, 'active');

  await expect(page.getByTestId('toast')).toContainText('because you left Chalkover');
  const { frames } = await decodeRecording(page);
  expect(countPixels(frames.at(-1)!, BELOW_STAMP, isForeign)).toBe(0);
});

test('a relaunch mid-recording recovers the recording', async ({ page }) => {
  await presetSettings(page, { quality: '720' });
  await openStampedClip(page, '30fps.mp4');
  await goToFrame(page, 45);
  await startRecording(page);
  await expect
    .poll(async () => (await listStoredFiles(page, '/recording-chunks')).length)
    .toBeGreaterThanOrEqual(3);

  await page.reload();
  const dialog = page.getByRole('alertdialog', { name: 'Recording recovered' });
  await dialog.getByRole('button', { name: '30fps · Take 1' }).click();

  const { durationSeconds, frames } = await decodeRecording(page);
  expect(durationSeconds).toBeGreaterThan(1);
  expect(readStamp(frames[0])).toBe(45);
});
