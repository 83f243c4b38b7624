import type { Page } from '@playwright/test';
import { getButton, getViewport } from './support/app';
import { countPixels, decodeRecording, type Area } from './support/decodeRecording';
import { createLinePath, isInk, Pointers } from './support/drawing';
import { getProjectCards } from './support/library';
import { isSimilarColor, type Rgb } from './support/pixels';
import { openStampedClip } from './support/playback';
import {
  openLiveCamera,
  presetSettings,
  recordOneSecond,
  setAppState,
  startRecording,
  stopRecording,
  triggerScenario,
  waitForElapsed,
} from './support/recording';
import { expect, test } from './support/test';

/** Chromium's first synthetic camera, the front one here, is mostly green. Its second is grey. */
const isGreen = ([red, green, blue]: Rgb) => green > red + 60 && green > blue + 60;
const isNotClipGray = (color: Rgb) => !isSimilarColor(color, [128, 128, 128], 16);
const INSIDE_BOTTOM_LEFT_PIP: Area = [0.04, 0.69, 0.18, 0.92];
const RIGHT_OF_PIP: Area = [0.22, 0.28, 0.99, 0.99];

const getPip = (page: Page) => page.getByTestId('pip-window');

async function dragPip(page: Page, [x, y]: [number, number]): Promise<void> {
  const box = (await getViewport(page).boundingBox())!;
  await getPip(page).hover();
  await page.mouse.down();
  await page.mouse.move(box.x + x * box.width, box.y + y * box.height, { steps: 10 });
  await page.mouse.up();
}

/** Returns a function that lists the kinds of the camera and microphone tracks that are open. */
async function observeTracks(page: Page): Promise<() => Promise<string[]>> {
  await page.addInitScript(() => {
    const { mediaDevices } = navigator;
    const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
    const tracks: MediaStreamTrack[] = [];
    Object.assign(window, { tracks });
    mediaDevices.getUserMedia = async constraints => {
      const stream = await getUserMedia(constraints);
      tracks.push(...stream.getTracks());
      return stream;
    };
  });
  return () =>
    page.evaluate(() =>
      window.tracks
        .filter(({ readyState }) => readyState === 'live')
        .map(({ kind }) => kind)
        .sort(),
    );
}

test('Acceptance check 9: PIP', async ({ page }) => {
  await presetSettings(page, { quality: '720' });
  await openStampedClip(page, '30fps.mp4');
  await getButton(page, 'Show camera window').click();
  await page.getByTestId('pip-camera-front').waitFor();
  await dragPip(page, [0.2, 0.7]);
  await expect(getPip(page)).toHaveAccessibleName('Camera window, bottom left');

  await startRecording(page);
  await waitForElapsed(page, 1);
  await getButton(page, 'Show controls').click();
  await getButton(page, 'Flip camera').click();
  await page.getByTestId('pip-camera-rear').waitFor();
  await recordOneSecond(page);
  await stopRecording(page);

  const { frames } = await decodeRecording(page);
  const [firstFrame, lastFrame] = [frames[0], frames.at(-1)!];
  const pipPixelCount = countPixels(firstFrame, INSIDE_BOTTOM_LEFT_PIP, () => true);
  expect(countPixels(firstFrame, INSIDE_BOTTOM_LEFT_PIP, isGreen)).toBeGreaterThan(
    pipPixelCount / 2,
  );
  expect(countPixels(lastFrame, INSIDE_BOTTOM_LEFT_PIP, isGreen)).toBe(0);
  expect(countPixels(lastFrame, INSIDE_BOTTOM_LEFT_PIP, isNotClipGray)).toBeGreaterThan(0);
  for (const frame of frames) expect(countPixels(frame, RIGHT_OF_PIP, isNotClipGray)).toBe(0);
});

test("the PIP's corner, size and camera are remembered after a relaunch", async ({ page }) => {
  await openStampedClip(page, '30fps.mp4');
  await getButton(page, 'Show camera window').click();
  await getButton(page, 'Flip camera').click();
  await getButton(page, 'Enlarge camera window').click();
  await dragPip(page, [0.2, 0.2]);
  await expect(getPip(page)).toHaveAccessibleName('Camera window, top left');

  await page.reload();
  await getProjectCards(page).click();

  await expect(getPip(page)).toHaveAccessibleName('Camera window, top left');
  await expect(page.getByTestId('pip-camera-rear')).toBeVisible();
  await expect(getButton(page, 'Shrink camera window')).toBeVisible();
});

test('dragging or tapping the PIP draws nothing', async ({ page }) => {
  await presetSettings(page, { pipEnabled: true });
  await openStampedClip(page, '30fps.mp4');
  await dragPip(page, [0.2, 0.7]);
  await getButton(page, 'Enlarge camera window').waitFor();
  await getPip(page).click();

  await expect(getButton(page, 'Enlarge camera window')).toBeHidden();
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('with one camera, the PIP uses it and has no flip button', async ({ page }) => {
  await presetSettings(page, { pipEnabled: true, pipCamera: 'rear' });
  await openStampedClip(page, '30fps.mp4', 'singleCamera');

  await expect(page.getByTestId('pip-camera-front')).toBeVisible();
  await expect(getButton(page, 'Flip camera')).toBeHidden();
});

test('with the camera denied, the PIP links to Settings', async ({ page }) => {
  await openStampedClip(page, '30fps.mp4', 'cameraDenied');
  await getButton(page, 'Show camera window').click();

  await expect(getViewport(page).getByRole('button', { name: 'Open Settings' })).toBeVisible();
});

test('Live starts on the rear camera, and a flip swaps it with the PIP', async ({ page }) => {
  await openLiveCamera(page);
  await getButton(page, 'Show camera window').click();
  await expect(page.getByTestId('live-camera-rear')).toBeVisible();
  await expect(page.getByTestId('pip-camera-front')).toBeVisible();

  await getButton(page, 'Flip camera').click();

  await expect(page.getByTestId('live-camera-front')).toBeVisible();
  await expect(page.getByTestId('pip-camera-rear')).toBeVisible();
});

test('Live says why there is no PIP on a device that runs one camera at a time', async ({
  page,
}) => {
  await openLiveCamera(page, 'noMultiCamera');
  await page.getByTestId('live-camera-rear').waitFor();
  await getButton(page, 'Show camera window').click();

  await expect(page.getByTestId('toast')).toContainText("can't run both cameras at once");
  await expect(getPip(page)).toBeHidden();
});

test('a denied Live camera starts on return from Settings', async ({ page }) => {
  await openLiveCamera(page, 'cameraDenied');
  await getButton(page, 'Open Settings').click();
  await setAppState(page, 'background');
  await triggerScenario(page);
  await setAppState(page, 'active');

  await expect(page.getByTestId('live-camera-rear')).toBeVisible();
  await expect(page.getByText('Camera access is off')).toBeHidden();
});

test('a Live recording holds the camera picture and the strokes', async ({ page }) => {
  await presetSettings(page, { quality: 'native' });
  await openLiveCamera(page, 'singleCamera');
  await page.getByTestId('live-camera-front').waitFor();
  await (await Pointers.attach(page)).drawWithStylus(createLinePath([0.2, 0.9], [0.8, 0.9]));
  await startRecording(page);
  await waitForElapsed(page, 1);
  await stopRecording(page);

  const { frames } = await decodeRecording(page);
  const [frame] = frames;
  expect(isInk(frame, [0.5, 0.9])).toBe(true);
  expect(countPixels(frame, [0, 0, 1, 1], isGreen)).toBeGreaterThan(
    (frame.width * frame.height) / 2,
  );
});

test('the camera and the microphone are open only while the Editor is in front', async ({
  page,
}) => {
  const listOpenTracks = await observeTracks(page);
  await presetSettings(page, { quality: 'native' });
  await openLiveCamera(page);
  await expect.poll(listOpenTracks).toEqual(['audio', 'video']);

  await setAppState(page, 'background');
  await expect.poll(listOpenTracks).toEqual([]);
  await setAppState(page, 'active');
  await expect.poll(listOpenTracks).toEqual(['audio', 'video']);

  await startRecording(page);
  await waitForElapsed(page, 1);
  await stopRecording(page);
  await expect.poll(listOpenTracks).toEqual([]);
  await getButton(page, 'Open project').click();
  await expect.poll(listOpenTracks).toEqual(['audio', 'video']);

  await getButton(page, 'Back').click();
  await expect.poll(listOpenTracks).toEqual([]);
});
