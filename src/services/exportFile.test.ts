import { createFakeContext } from '@test/fakes/createFakeDevice';
import { storeRecording, VIDEO_BYTES } from '@test/fakes/storeRows';
import { describeCopyFailure } from './checkCopySource';
import { exportRecording } from './exportFile';

let context;
let fileSystem;
let recording;

beforeEach(async () => {
  context = await createFakeContext();
  fileSystem = context.device.fileSystem;
  recording = await storeRecording(context, { title: 'U15: press / cover' });
});

const getFailureMessage = () =>
  exportRecording(context, 'saveToFiles', recording).catch(describeCopyFailure);

test('hands over a copy in the cache that is named after the title', async () => {
  await exportRecording(context, 'shareFile', recording);
  const [{ file }] = context.device.export.exports;
  expect(file.path).toMatch(/^\/app\/cache\/.*\/U15 press cover\.mp4$/);
  expect(fileSystem.getContent(file.path)).toEqual(VIDEO_BYTES);
});

test('only the latest shared copy remains', async () => {
  await exportRecording(context, 'shareFile', recording);
  await exportRecording(context, 'shareFile', { ...recording, title: 'Second' });
  expect(await fileSystem.listFiles('/app/cache')).toEqual([
    { path: expect.stringContaining('Second.mp4'), sizeBytes: VIDEO_BYTES.length },
  ]);
});

test.each(['completed', 'cancelled', 'denied', new Error('Write failed')])(
  'a save that ends with %s keeps the recording and leaves no copy',
  async outcome => {
    context.device.export.outcome = outcome;
    await Promise.allSettled([exportRecording(context, 'saveToPhotos', recording)]);
    expect(fileSystem.getContent(`/app/data/${recording.filePath}`)).toEqual(VIDEO_BYTES);
    expect(await fileSystem.listFiles('/app/cache')).toEqual([]);
  },
);

test('a full disk is reported with the space that is needed', async () => {
  fileSystem.freeBytes = 0;
  expect(await getFailureMessage()).toBe('Free up another 1 KB, then try again.');
});

test('a missing file is reported as missing', async () => {
  await fileSystem.remove('/app/data/recordings');
  expect(await getFailureMessage()).toBe('The file is no longer on this device.');
});
