import type { Page } from '@playwright/test';
import { getButton, getSamplePath, openInEditor } from '../e2e/support/app';
import { createLinePath, Pointers, reopenProject, type Position } from '../e2e/support/drawing';
import { goToFrame, waitForPicture } from '../e2e/support/playback';
import { startRecording } from '../e2e/support/recording';
import { captureScene } from './captureScene';

const CUSTOM_COLORS = ['#7B61FF', '#00B5A5', '#A3E635'];

const createArc = ([x, y]: Position, [radiusX, radiusY]: Position, turns: number): Position[] =>
  Array.from({ length: 17 }, (_, index) => {
    const angle = (2 * Math.PI * turns * index) / 16;
    return [x + radiusX * Math.cos(angle), y + radiusY * Math.sin(angle)];
  });

async function openClip(page: Page): Promise<Pointers> {
  await openInEditor(page, getSamplePath('through-ball.mp4'));
  await waitForPicture(page);
  return Pointers.attach(page);
}

async function openToolSheet(page: Page, customColors: string[]): Promise<void> {
  await openClip(page);
  await getButton(page, 'Colour and width').click();
  for (const hex of customColors) {
    await getButton(page, 'Add colour').click();
    await page.getByLabel('Hex code').fill(hex);
    await getButton(page, 'Add').click();
  }
  await getButton(page, 'Yellow').click();
}

async function openLayers(page: Page): Promise<void> {
  const isPanelOpen = await page.getByRole('heading', { name: 'Layers', exact: true }).isVisible();
  if (!isPanelOpen) await getButton(page, 'Layers').click();
}

async function drawLayers(page: Page): Promise<void> {
  const pointers = await openClip(page);
  for (const frameIndex of [186, 98, 31]) {
    await goToFrame(page, frameIndex);
    await pointers.drawWithStylus(createArc([0.3 + frameIndex / 500, 0.55], [0.12, 0.14], 0.95));
  }
  await openLayers(page);
}

captureScene('drawing-tools', async page => {
  const pointers = await openClip(page);
  await pointers.drawWithStylus(createArc([0.3, 0.4], [0.2, 0.4], 0.4), { pressure: 0.4 });
  await getButton(page, 'Marker').click();
  await pointers.drawWithStylus(createArc([0.6, 0.5], [0.08, 0.2], 1.1));
  await getButton(page, 'Pencil').click();
  await pointers.drawWithStylus(createLinePath([0.75, 0.3], [0.8, 0.9]));
  await pointers.drawWithStylus(createLinePath([0.85, 0.3], [0.9, 0.9]), { tiltDegrees: 65 });
});

captureScene('drawing-zoom-and-angle', async page => {
  const pointers = await openClip(page);
  await pointers.pinch([0.5, 0.5], 2.5);
  await pointers.pressStylus(createLinePath([0.3, 0.8], [0.6, 0.3]));
  await page.getByTestId('angle-readout').waitFor();
});

captureScene('drawing-tool-sheet', page => openToolSheet(page, CUSTOM_COLORS));

captureScene('drawing-palette-full', async page => {
  await openToolSheet(
    page,
    [...'123456789ABC'].map(digit => `#${digit}8D`),
  );
  await getButton(page, 'Edit my colours').click();
});

captureScene('drawing-color-picker', async page => {
  await openToolSheet(page, []);
  await getButton(page, 'Add colour').click();
  await page.getByLabel('Hex code').fill(CUSTOM_COLORS[0]);
});

captureScene('drawing-layers-empty', async page => {
  await openClip(page);
  await openLayers(page);
});

captureScene('drawing-layers', drawLayers);

captureScene('drawing-layer-refusal', async page => {
  await drawLayers(page);
  await getButton(page, 'Options for layer at 00:03.266').click();
  await page.getByRole('button', { name: 'End at this frame' }).click();
});

captureScene('drawing-inline-options', async page => {
  await openClip(page);
  await startRecording(page);
  await getButton(page, 'Show controls').click();
  await getButton(page, 'Colour and width').click();
});

captureScene('drawing-layer-unreadable', async page => {
  await drawLayers(page);
  await reopenProject(page, 'damagedLayer');
  await waitForPicture(page);
  await openLayers(page);
  await page.getByText("1 layer couldn't be read").waitFor();
});
