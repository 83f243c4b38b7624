import { createFakeContext } from '@test/fakes/createFakeDevice';
import { clearCache, measureStorageUsage } from './storageUsage';

let context;

beforeEach(async () => {
  context = await createFakeContext();
  const { files } = context.device.fileSystem;
  files.set('/app/data/media/a.mp4', new Uint8Array(1000));
  files.set('/app/data/thumbnails/a.jpg', new Uint8Array(200));
  files.set('/app/data/recordings/b.mp4', new Uint8Array(30));
  files.set('/app/cache/filmstrip/a/0.jpg', new Uint8Array(4));
});

test('measures each kind', async () => {
  expect(await measureStorageUsage(context)).toMatchObject({
    mediaBytes: 1200,
    recordingBytes: 30,
    cacheBytes: 4,
  });
});

test('clearing the cache frees only the cache', async () => {
  await clearCache(context);
  expect(await measureStorageUsage(context)).toMatchObject({
    mediaBytes: 1200,
    recordingBytes: 30,
    cacheBytes: 0,
  });
});
