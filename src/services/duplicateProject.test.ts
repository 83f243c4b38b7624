import { listLayerHeaders } from '@/storage/layerRepository';
import { listProjects } from '@/storage/projectRepository';
import { createFakeContext } from '@test/fakes/createFakeDevice';
import { storeProject, VIDEO_BYTES } from '@test/fakes/storeRows';
import { deleteProject } from './deleteProject';
import { duplicateProject } from './duplicateProject';

let context;

beforeEach(async () => {
  context = await createFakeContext();
});

test('a duplicate keeps its media and layers when the original is deleted', async () => {
  const project = await storeProject(context);
  const duplicate = await duplicateProject(context, project);
  await deleteProject(context, project.id, { includesRecordings: false });
  expect(context.device.fileSystem.getContent(`/app/data/${duplicate.mediaPath}`)).toEqual(
    VIDEO_BYTES,
  );
  expect(listLayerHeaders(context.database, duplicate.id).map(layer => layer.startMs)).toEqual([
    0, 2000,
  ]);
});

test('each duplicate gets its own title', async () => {
  const project = await storeProject(context, { title: 'Swing' });
  expect((await duplicateProject(context, project)).title).toBe('Swing copy');
  expect((await duplicateProject(context, project)).title).toBe('Swing copy 2');
});

test('an 80-character title is shortened to fit the suffix', async () => {
  const project = await storeProject(context, { title: '⚽'.repeat(80) });
  expect((await duplicateProject(context, project)).title).toBe(`${'⚽'.repeat(75)} copy`);
});

test('a live project is duplicated without a media file', async () => {
  const project = await storeProject(context, {
    mode: 'live',
    mediaPath: null,
    thumbnailPath: null,
  });
  expect(await duplicateProject(context, project)).toMatchObject({ mode: 'live', mediaPath: null });
});

test('a missing thumbnail does not prevent a duplicate', async () => {
  const project = await storeProject(context);
  await context.device.fileSystem.remove('/app/data/thumbnails');
  expect((await duplicateProject(context, project)).thumbnailPath).toBeNull();
});

test('a duplicate that would not fit says how much space it needs', async () => {
  const project = await storeProject(context);
  context.device.fileSystem.freeBytes = 0;
  await expect(duplicateProject(context, project)).rejects.toThrow('Free up another 1 KB');
});

test.each([0.5, 1])(
  'cancelling at progress %d leaves no project and no file',
  async abortFraction => {
    const project = await storeProject(context);
    const controller = new AbortController();
    const onProgress = fraction => fraction === abortFraction && controller.abort();
    await expect(
      duplicateProject(context, project, { signal: controller.signal, onProgress }),
    ).rejects.toThrow('cancelled');
    expect(listProjects(context.database)).toHaveLength(1);
    expect(context.device.fileSystem.files.size).toBe(2);
  },
);
