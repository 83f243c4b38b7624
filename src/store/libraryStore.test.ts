import { createFakeContext } from '@test/fakes/createFakeDevice';
import { storeProject, storeRecording } from '@test/fakes/storeRows';
import { createLibraryStore } from './libraryStore';

let context;
let files;

beforeEach(async () => {
  context = await createFakeContext();
  files = context.device.fileSystem.files;
});

test('lists projects, most recently edited first, while the sweep is still running', async () => {
  await storeProject(context, { title: 'Older', updatedAt: 1 });
  await storeProject(context, { title: 'Newer', updatedAt: 2 });
  context.device.fileSystem.listFiles = () => new Promise(() => {});
  const store = createLibraryStore(context);
  void store.getState().runLaunchTasks();
  store.getState().reload();
  expect(store.getState().projects.map(({ title }) => title)).toEqual(['Newer', 'Older']);
});

test('lists failed recordings, but not one that is being written', async () => {
  await storeRecording(context, { status: 'failed' });
  await storeRecording(context, { status: 'recording' });
  const store = createLibraryStore(context);
  store.getState().reload();
  expect(store.getState().recordings.map(({ status }) => status)).toEqual(['failed']);
});

test("launch removes orphan files and the last export's copy, and keeps the rest", async () => {
  await storeProject(context);
  await storeRecording(context);
  files.set('/app/cache/filmstrip/0.jpg', new Uint8Array(1));
  const expectedPaths = [...files.keys()];
  for (const path of [
    'data/media/a.mp4',
    'data/recordings/b.mp4',
    'data/thumbnails/c.jpg',
    'cache/export/share/d.mp4',
  ]) {
    files.set(`/app/${path}`, new Uint8Array(1));
  }
  await createLibraryStore(context).getState().runLaunchTasks();
  expect([...files.keys()]).toEqual(expectedPaths);
});

test("launch removes the pickers' copies", async () => {
  const removeCopies = jest.spyOn(context.device.mediaImporter, 'removeTemporaryCopies');
  await createLibraryStore(context).getState().runLaunchTasks();
  expect(removeCopies).toHaveBeenCalledTimes(1);
});

test('a file that is written after the sweep, ahead of its row, is kept', async () => {
  const { runLaunchTasks, waitForSweep } = createLibraryStore(context).getState();
  const launchTasks = runLaunchTasks();
  await waitForSweep();
  files.set('/app/data/media/importing.mp4', new Uint8Array(1));
  await launchTasks;
  await waitForSweep();
  expect(files.has('/app/data/media/importing.mp4')).toBe(true);
});

test('a thumbnail that fails again is retried the next time', async () => {
  await storeRecording(context, { thumbnailPath: null });
  const store = createLibraryStore(context);
  store.getState().reload();
  context.device.mediaDecoder.hasVideoDecoder = false;
  await store.getState().addMissingThumbnails();
  context.device.mediaDecoder.hasVideoDecoder = true;
  await store.getState().addMissingThumbnails();
  expect(files.has(`/app/data/${store.getState().recordings[0].thumbnailPath}`)).toBe(true);
});

describe('when the rows cannot be read', () => {
  beforeEach(async () => {
    await storeProject(context);
    context.database.execute('ALTER TABLE projects RENAME TO unreadable');
  });

  test('launch removes no file', async () => {
    await createLibraryStore(context).getState().runLaunchTasks();
    expect(files.size).toBe(2);
  });

  test('the error is reported until a reload succeeds', () => {
    const store = createLibraryStore(context);
    store.getState().reload();
    expect(store.getState().status).toBe('failed');
    context.database.execute('ALTER TABLE unreadable RENAME TO projects');
    store.getState().reload();
    expect(store.getState()).toMatchObject({
      status: 'ready',
      projects: [{ title: 'Through ball' }],
    });
  });
});
