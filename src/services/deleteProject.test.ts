import { listLayerHeaders } from '@/storage/layerRepository';
import { listRecordings } from '@/storage/recordingRepository';
import { createFakeContext } from '@test/fakes/createFakeDevice';
import { storeProject, storeRecording } from '@test/fakes/storeRows';
import { deleteProject } from './deleteProject';

let context;
let project;

beforeEach(async () => {
  context = await createFakeContext();
  project = await storeProject(context);
});

test("removes the project's layers, media file and thumbnail", async () => {
  await deleteProject(context, project.id, { includesRecordings: false });
  expect(listLayerHeaders(context.database, project.id)).toEqual([]);
  expect(context.device.fileSystem.files.size).toBe(0);
});

test('keeps its recordings, detached', async () => {
  const recording = await storeRecording(context, { projectId: project.id });
  await deleteProject(context, project.id, { includesRecordings: false });
  expect(listRecordings(context.database)).toEqual([{ ...recording, projectId: null }]);
  expect(context.device.fileSystem.files.size).toBe(2);
});

test('on request removes its recordings, and no others', async () => {
  await storeRecording(context, { projectId: project.id });
  const otherRecording = await storeRecording(context);
  await deleteProject(context, project.id, { includesRecordings: true });
  expect(listRecordings(context.database)).toEqual([otherRecording]);
  expect(context.device.fileSystem.files.size).toBe(2);
});
