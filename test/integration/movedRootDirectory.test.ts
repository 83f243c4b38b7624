import { exportRecording } from '@/services/exportFile';
import { importMedia } from '@/services/importMedia';
import { openProject } from '@/services/openProject';
import { openServiceContext } from '@/services/openServiceContext';
import { createLibraryStore } from '@/store/libraryStore';
import { createFakeContext } from '@test/fakes/createFakeDevice';
import { storeRecording } from '@test/fakes/storeRows';
import { readFileSync } from 'node:fs';

/** Imports a clip, stores a recording, moves the app's directory as an iOS update does, and relaunches. */
async function relaunchAfterMove() {
  const context = await createFakeContext();
  const { fileSystem } = context.device;
  fileSystem.files.set(
    '/picked/clip.mp4',
    readFileSync(`${__dirname}/../fixtures/import/1080p.mp4`),
  );
  const file = { location: '/picked/clip.mp4', name: 'clip.mp4', isTemporaryCopy: true };
  const project = await importMedia(context, 'video', file);
  const recording = await storeRecording(context);

  for (const { path } of await fileSystem.listFiles('/app')) {
    await fileSystem.moveFile(path, path.replace('/app/', '/updated-app/'));
  }
  fileSystem.dataDirectory = '/updated-app/data';
  fileSystem.cacheDirectory = '/updated-app/cache';

  const relaunched = await openServiceContext(context.device);
  await createLibraryStore(relaunched).getState().runLaunchTasks();
  return { context: relaunched, fileSystem, project, recording };
}

describe('after the root directory has moved', () => {
  test('a project opens', async () => {
    const { context, project } = await relaunchAfterMove();
    const { media } = await openProject(context, project.id);
    expect(media.frameTable.frameTimesUs).toHaveLength(75);
  });

  test('a recording exports', async () => {
    const { context, recording } = await relaunchAfterMove();
    expect(await exportRecording(context, 'saveToFiles', recording)).toBe('completed');
  });

  test('the launch sweep keeps both videos and both thumbnails', async () => {
    const { fileSystem } = await relaunchAfterMove();
    expect(await fileSystem.listFiles('/updated-app/data')).toHaveLength(4);
  });
});
