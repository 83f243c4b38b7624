import { readFileSync } from 'node:fs';
import { findRecording, insertRecording } from '@/storage/recordingRepository';
import { resolveStoredPath } from '@/storage/storedPaths';
import { buildRecording } from '@test/fakes/buildRows';
import { createFakeContext } from '@test/fakes/createFakeDevice';
import { recoverRecordings } from './recoverRecordings';

const CLIP_BYTES = readFileSync('test/fixtures/stamped/30fps.mp4');

let context;

beforeEach(async () => {
  context = await createFakeContext();
});

/** Returns a function that reads the stored row. Without `fileBytes` there is no file. */
async function storeUnfinishedRecording(status, fileBytes) {
  const { fileSystem } = context.device;
  const recording = buildRecording({ status, durationMs: 0, sizeBytes: 0 });
  insertRecording(context.database, recording);
  if (fileBytes)
    await fileSystem.writeBytes(resolveStoredPath(fileSystem, recording.filePath), fileBytes);
  return () => findRecording(context.database, recording.id);
}

test.each(['recording', 'finalizing'])('a playable file left in %s becomes ready', async status => {
  const readRow = await storeUnfinishedRecording(status, CLIP_BYTES);

  expect(await recoverRecordings(context)).toEqual({ recovered: [readRow()], failed: [] });
  expect(readRow()).toMatchObject({ status: 'ready', durationMs: 10_000 });
});

test.each([
  ['a missing', undefined],
  ['an empty', new Uint8Array()],
  ['a damaged', CLIP_BYTES.subarray(0, 40)],
])('a row with %s file becomes failed', async (_name, fileBytes) => {
  const readRow = await storeUnfinishedRecording('recording', fileBytes);

  expect(await recoverRecordings(context)).toEqual({ recovered: [], failed: [readRow()] });
  expect(readRow().status).toBe('failed');
});

test('a file that cannot be read now is recovered at the next launch', async () => {
  const readRow = await storeUnfinishedRecording('recording', CLIP_BYTES);
  jest.spyOn(context.device.fileSystem, 'readBytes').mockRejectedValueOnce(new Error('EIO'));

  expect(await recoverRecordings(context)).toEqual({ recovered: [], failed: [] });
  await recoverRecordings(context);
  expect(readRow().status).toBe('ready');
});

test.each(['ready', 'failed'])('a %s recording is not reported again', async status => {
  await storeUnfinishedRecording(status, CLIP_BYTES);

  expect(await recoverRecordings(context)).toEqual({ recovered: [], failed: [] });
});
