import { expect, type Locator, type Page } from '@playwright/test';
import { getButton, getFixturePath, openInEditor } from './app';
import { captureViewport, readStamp } from './pixels';

export function getReadout(page: Page): Locator {
  return page.getByTestId('frame-readout');
}

export async function readFrameIndex(page: Page): Promise<number> {
  return Number(/Frame (\d+)/.exec((await getReadout(page).textContent())!)![1]);
}

export async function waitForPicture(page: Page): Promise<void> {
  await getReadout(page).waitFor();
  await expect(page.getByLabel('Loading video')).toHaveCount(0);
}

export async function openStampedClip(page: Page, name: string, ...fakes: string[]): Promise<void> {
  await openInEditor(page, getFixturePath(`stamped/${name}`), ...fakes);
  await waitForPicture(page);
}

export async function waitForFilmstrip(page: Page): Promise<void> {
  await expect(page.getByTestId('filmstrip-thumbnail')).not.toHaveCount(0);
  const tileCount = await page.getByTestId('filmstrip-tile').count();
  await expect(page.getByTestId('filmstrip-thumbnail')).toHaveCount(tileCount);
}

/** Types a frame number or a time into the readout's dialog. */
export async function goToFrame(page: Page, frameOrTime: number | string): Promise<void> {
  await getReadout(page).click();
  const field = page.getByLabel('Frame or time');
  await field.fill(String(frameOrTime));
  await getButton(page, 'Go').click();
  await expect(field).toHaveCount(0);
}

/** Waits until both the readout and the stamp in the picture show `frameIndex`. */
export async function expectFrame(page: Page, frameIndex: number): Promise<void> {
  await expect
    .poll(
      async () => ({
        readout: await readFrameIndex(page),
        picture: readStamp(await captureViewport(page)),
      }),
      { intervals: [20] },
    )
    .toEqual({ readout: frameIndex, picture: frameIndex });
}

/** Longer than the slowest tick of a jog's momentum. */
const STABLE_DURATION_MS = 300;

/** Returns the readout's frame once it has stopped changing. */
export function waitForStableFrame(page: Page): Promise<number> {
  return getReadout(page)
    .evaluate(async (readout, stableDurationMs) => {
      let text = readout.textContent;
      let changeTimeMs = performance.now();
      // Counting display frames too keeps a stalled page from passing as a stable one.
      for (
        let count = 0;
        count < 10 || performance.now() - changeTimeMs < stableDurationMs;
        count++
      ) {
        await new Promise(requestAnimationFrame);
        if (readout.textContent === text) continue;
        [text, changeTimeMs, count] = [readout.textContent, performance.now(), 0];
      }
    }, STABLE_DURATION_MS)
    .then(() => readFrameIndex(page));
}

export interface Drag {
  /** Points from the control's left edge. */
  fromX: number;
  toX: number;
  /** Points from its top edge. The default is its middle. */
  y?: number;
  /** Points a second. */
  speed: number;
  /** Otherwise the pointer rests before it lifts. */
  isFling?: boolean;
}

const SAMPLE_INTERVAL_MS = 16;

/** Drags along a control. Events carry their own timestamps, so load does not change the speed. */
export async function dragControl(
  page: Page,
  testId: string,
  { fromX, toX, y, speed, isFling = false }: Drag,
): Promise<void> {
  const box = (await page.getByTestId(testId).boundingBox())!;
  const session = await page.context().newCDPSession(page);
  const startTimeMs = Date.now();
  const sendEvent = (
    type: 'mousePressed' | 'mouseMoved' | 'mouseReleased',
    x: number,
    elapsedMs: number,
  ) =>
    session.send('Input.dispatchMouseEvent', {
      type,
      x: box.x + x,
      y: box.y + (y ?? box.height / 2),
      button: 'left',
      buttons: type === 'mouseReleased' ? 0 : 1,
      clickCount: 1,
      timestamp: (startTimeMs + elapsedMs) / 1000,
    });

  const sampleCount = Math.ceil((Math.abs(toX - fromX) / speed) * (1000 / SAMPLE_INTERVAL_MS));
  await sendEvent('mousePressed', fromX, 0);
  for (let index = 1; index <= sampleCount; index += 1) {
    const x = fromX + ((toX - fromX) * index) / sampleCount;
    await sendEvent('mouseMoved', x, index * SAMPLE_INTERVAL_MS);
  }
  await sendEvent('mouseReleased', toX, sampleCount * SAMPLE_INTERVAL_MS + (isFling ? 0 : 200));
  await session.detach();
}

export interface PresentedFrame {
  readout: number;
  picture: number;
}

/** Defines `readVideoStamp(video)` in the page, for runs of frames too long for screenshots. */
async function defineStampReader(page: Page): Promise<void> {
  await page.evaluate(() => {
    const context = new OffscreenCanvas(16, 4).getContext('2d', { willReadFrequently: true })!;
    context.imageSmoothingEnabled = false;
    window.readVideoStamp = video => {
      context.drawImage(video, 0, 0, 16, 4);
      const { data } = context.getImageData(0, 0, 16, 1);
      let stamp = 0;
      for (let bit = 0; bit < 16; bit += 1) if (data[4 * bit] > 127) stamp += 2 ** bit;
      return stamp;
    };
  });
}

declare global {
  interface Window {
    readVideoStamp(video: HTMLVideoElement): number;
  }
}

/** Presses a step button `stepCount` times, and returns the picture's stamp after each step. */
export async function stepAndReadStamps(
  page: Page,
  buttonName: 'Next frame' | 'Previous frame',
  stepCount: number,
): Promise<number[]> {
  await defineStampReader(page);
  return getButton(page, buttonName).evaluate(async (button: HTMLElement, count) => {
    const video = document.querySelector('video')!;
    const stamps: number[] = [];
    while (stamps.length < count) {
      button.click();
      // The browser player reaches some frames by seeking earlier and playing up to them.
      do {
        const eventName = video.paused ? 'seeked' : 'pause';
        await new Promise(resolve => video.addEventListener(eventName, resolve, { once: true }));
      } while (video.seeking || !video.paused);
      stamps.push(window.readVideoStamp(video));
    }
    return stamps;
  }, stepCount);
}

/** Samples the picture and the readout at each presented frame. Returns a reader of the samples. */
export async function recordPresentedFrames(page: Page): Promise<() => Promise<PresentedFrame[]>> {
  await defineStampReader(page);
  const samples = await getReadout(page).evaluateHandle(readoutElement => {
    const video = document.querySelector('video')!;
    const frames: PresentedFrame[] = [];
    video.requestVideoFrameCallback(function sampleFrame() {
      video.requestVideoFrameCallback(sampleFrame);
      const picture = window.readVideoStamp(video);
      frames.push({ picture, readout: Number(/Frame (\d+)/.exec(readoutElement.textContent)![1]) });
    });
    return frames;
  });
  return () => samples.jsonValue();
}
