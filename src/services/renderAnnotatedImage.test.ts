/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { Skia } from '@shopify/react-native-skia';
import { buildStroke } from '@test/fakes/buildStrokes';
import { createFakeContext } from '@test/fakes/createFakeDevice';
import { renderAnnotatedImage } from './renderAnnotatedImage';
import { rasterize } from './rendering/rasterize';

const BACKGROUND_PATH = '/cache/background.png';
const OUTPUT_SIZE = { width: 400, height: 200 };
const RED_DOT = buildStroke([[0.25, 0.4]], { color: '#FF0000FF', width: 0.1 });

/** Returns a function that gives a pixel with each channel rounded to 0 or 1. */
async function renderImage(options, backgroundBytes) {
  const context = await createFakeContext();
  if (backgroundBytes) await context.device.fileSystem.writeBytes(BACKGROUND_PATH, backgroundBytes);
  const bytes = await renderAnnotatedImage(context, {
    backgroundPath: backgroundBytes ? BACKGROUND_PATH : null,
    mediaSize: { width: 1600, height: 800 },
    strokes: [RED_DOT],
    outputSize: OUTPUT_SIZE,
    ...options,
  });
  const pixels = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes)).readPixels();
  return (x, y) =>
    [0, 1, 2].map(channel => Math.round(pixels[4 * (y * OUTPUT_SIZE.width + x) + channel] / 255));
}

test('draws the strokes over a background that covers the output', async () => {
  const background = rasterize(
    { width: 30, height: 30 },
    canvas => canvas.clear(Skia.Color('blue')),
    image => image.encodeToBytes(),
  );
  const getPixel = await renderImage({}, background);
  expect([getPixel(100, 80), getPixel(1, 1), getPixel(398, 198)]).toEqual([
    [1, 0, 0],
    [0, 0, 1],
    [0, 0, 1],
  ]);
});

test('crops a square stroke space to a wide output, on black', async () => {
  const getPixel = await renderImage({ mediaSize: { width: 1000, height: 1000 } });
  expect([getPixel(100, 45), getPixel(100, 90)]).toEqual([
    [1, 0, 0],
    [0, 0, 0],
  ]);
});

test('rejects a background that is not an image', async () => {
  await expect(renderImage({}, Uint8Array.of(1, 2, 3))).rejects.toThrow('Cannot decode');
});
