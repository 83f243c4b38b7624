import { FakeFileSystem } from '@test/fakes/FakeFileSystem';
import { buildMp4 } from '@test/fixtures/mp4/buildMp4';
import { readFrameTable } from './readFrameTable';

async function readFromBytes(bytes, fallbackDurationMs) {
  const fileSystem = new FakeFileSystem();
  await fileSystem.writeBytes('/clip.mp4', bytes);
  return readFrameTable(fileSystem, '/clip.mp4', fallbackDurationMs);
}

test("returns the file's own timestamps", async () => {
  expect(await readFromBytes(buildMp4({ durations: [[2, 40]] }), 9000)).toEqual({
    frameTimesUs: Float64Array.of(0, 40_000),
    endTimeUs: 80_000,
    isApproximate: false,
  });
});

test('assumes 30 fps when the table cannot be read', async () => {
  expect(await readFromBytes(new Uint8Array(100), 100)).toEqual({
    frameTimesUs: Float64Array.of(0, 33_333, 66_667),
    endTimeUs: 100_000,
    isApproximate: true,
  });
});

test('an assumed table has a frame even without a duration', async () => {
  expect((await readFromBytes(new Uint8Array(100), 0)).frameTimesUs).toHaveLength(1);
});

test('rejects when the file is missing', async () => {
  await expect(readFrameTable(new FakeFileSystem(), '/clip.mp4', 1000)).rejects.toThrow('No file');
});
