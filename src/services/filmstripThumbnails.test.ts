import { FakeFileSystem } from '@test/fakes/FakeFileSystem';
import { FakeMediaDecoder } from '@test/fakes/FakeMediaDecoder';
import { loadFilmstripThumbnails, removeFilmstripThumbnails } from './filmstripThumbnails';

async function createFilmstrip() {
  const fileSystem = new FakeFileSystem();
  const thumbnails = new FakeMediaDecoder(fileSystem);
  const videoPath = `${fileSystem.dataDirectory}/media/clip.mp4`;
  await fileSystem.writeBytes(videoPath, Uint8Array.of(1));

  async function loadTiles(overrides = {}) {
    const tileIndexes = [];
    await loadFilmstripThumbnails(
      { fileSystem, thumbnails },
      {
        videoPath,
        startMs: 1000,
        endMs: 5000,
        tileCount: 4,
        signal: new AbortController().signal,
        waitForDecoder: async () => {},
        onThumbnail: tileIndex => tileIndexes.push(tileIndex),
        ...overrides,
      },
    );
    return tileIndexes;
  }

  return { fileSystem, videoPath, loadTiles, decode: jest.spyOn(thumbnails, 'createThumbnail') };
}

test('each tile shows a frame from its own part of the clip', async () => {
  const { loadTiles, decode } = await createFilmstrip();

  await loadTiles();

  expect(decode.mock.calls.map(([, timeMs]) => Math.floor(timeMs / 1000))).toEqual([1, 2, 3, 4]);
});

test('a second opening decodes nothing', async () => {
  const { loadTiles, decode } = await createFilmstrip();
  await loadTiles();
  decode.mockClear();

  expect(await loadTiles()).toEqual([0, 1, 2, 3]);
  expect(decode).not.toHaveBeenCalled();
});

test('each decode waits for the decoder', async () => {
  const { loadTiles, decode } = await createFilmstrip();
  const decodeCounts = [];

  await loadTiles({ waitForDecoder: async () => decodeCounts.push(decode.mock.calls.length) });

  expect(decodeCounts).toEqual([0, 1, 2, 3]);
});

test('a tile that fails does not stop the others', async () => {
  const { loadTiles, decode } = await createFilmstrip();
  decode.mockRejectedValueOnce(new Error('No decoder is free'));

  expect(await loadTiles()).toEqual([1, 2, 3]);
});

test('aborting stops the decoding', async () => {
  const { loadTiles, decode } = await createFilmstrip();
  const abortController = new AbortController();

  await loadTiles({ signal: abortController.signal, onThumbnail: () => abortController.abort() });

  expect(decode).toHaveBeenCalledTimes(1);
});

test('removal leaves no picture in the cache', async () => {
  const { fileSystem, videoPath, loadTiles } = await createFilmstrip();
  await loadTiles();

  await removeFilmstripThumbnails(fileSystem, videoPath);

  expect(await fileSystem.listFiles(fileSystem.cacheDirectory)).toEqual([]);
});
