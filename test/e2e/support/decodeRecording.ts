import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { exportWith } from './library';
import type { Bitmap, Rgb } from './pixels';

const FRAME_WIDTH_PX = 320;
const FRAME_INTERVAL_S = 0.5;

export interface DecodedRecording {
  width: number;
  height: number;
  durationSeconds: number;
  /** Scaled down: the first frame, one every half second, and the last. */
  frames: Bitmap[];
  /** The largest absolute audio sample of each whole two seconds, 0 to 1. */
  audioPeaks: number[];
}

/** Runs in the browser. */
async function decodeFile({ base64, frameWidth, frameInterval }) {
  const bytes = Uint8Array.from(atob(base64), character => character.charCodeAt(0));
  const video = document.createElement('video');
  const waitForEvent = (name: string) =>
    new Promise((resolve, reject) => {
      video.addEventListener(name, resolve, { once: true });
      video.onerror = () => reject(new Error(video.error?.message));
    });
  video.src = URL.createObjectURL(new Blob([bytes]));
  await waitForEvent('loadeddata');

  const { videoWidth: width, videoHeight: height, duration } = video;
  const canvas = Object.assign(document.createElement('canvas'), {
    width: frameWidth,
    height: Math.round((frameWidth * height) / width),
  });
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  const frameUrls: string[] = [];
  for (let time = 0; time < duration + frameInterval; time += frameInterval) {
    video.currentTime = Math.min(time, duration);
    await waitForEvent('seeked');
    context.drawImage(video, 0, 0, canvas.width, canvas.height);
    frameUrls.push(canvas.toDataURL());
  }

  const audio = await new OfflineAudioContext(1, 1, 48_000).decodeAudioData(bytes.buffer);
  const samples = audio.getChannelData(0);
  const windowLength = 2 * audio.sampleRate;
  const audioPeaks = Array.from({ length: Math.floor(samples.length / windowLength) }, (_, index) =>
    samples
      .subarray(index * windowLength, (index + 1) * windowLength)
      .reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0),
  );
  return { width, height, durationSeconds: duration, frameUrls, audioPeaks };
}

/** Saves the open recording to Files, and decodes that file in a page without the app. */
export async function decodeRecording(page: Page): Promise<DecodedRecording> {
  const { bytes } = await exportWith(page, 'Save to Files');
  const decoderPage = await page.context().newPage();
  const { frameUrls, ...facts } = await decoderPage.evaluate(decodeFile, {
    base64: bytes.toString('base64'),
    frameWidth: FRAME_WIDTH_PX,
    frameInterval: FRAME_INTERVAL_S,
  });
  await decoderPage.close();
  const frames = frameUrls.map(url => PNG.sync.read(Buffer.from(url.split(',')[1], 'base64')));
  return { ...facts, frames };
}

/** Fractions of the frame. */
export type Area = [left: number, top: number, right: number, bottom: number];

/** Counts the pixels of `area` whose red, green and blue satisfy `isMatch`. */
export function countPixels(
  { width, height, data }: Bitmap,
  [left, top, right, bottom]: Area,
  isMatch: (color: Rgb) => boolean,
): number {
  let pixelCount = 0;
  for (let row = Math.ceil(top * height); row < Math.floor(bottom * height); row += 1) {
    for (let column = Math.ceil(left * width); column < Math.floor(right * width); column += 1) {
      const offset = 4 * (row * width + column);
      if (isMatch([data[offset], data[offset + 1], data[offset + 2]])) pixelCount += 1;
    }
  }
  return pixelCount;
}
