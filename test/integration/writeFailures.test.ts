import { readFileSync } from 'node:fs';
import { deleteProject } from '@/services/deleteProject';
import { deleteRecording } from '@/services/deleteRecording';
import { duplicateProject } from '@/services/duplicateProject';
import { finalizeRecording } from '@/services/finalizeRecording';
import { importMedia } from '@/services/importMedia';
import { openServiceContext } from '@/services/openServiceContext';
import { startRecording } from '@/services/startRecording';
import { listLayerHeaders, readLayerStrokes } from '@/storage/layerRepository';
import { listProjects } from '@/storage/projectRepository';
import { listRecordings } from '@/storage/recordingRepository';
import { createLibraryStore } from '@/store/libraryStore';
import { createFakeContext } from '@test/fakes/createFakeDevice';
import { injectWriteFailure } from '@test/fakes/injectWriteFailure';
import { storeProject, storeRecording } from '@test/fakes/storeRows';

const CLIP_BYTES = readFileSync(`${__dirname}/../fixtures/import/1080p.mp4`);
const IMAGE_BYTES = readFileSync(`${__dirname}/../fixtures/import/board.png`);
const CAPTURE_FORMAT = {
  outputSize: { width: 1920, height: 1080 },
  cropRect: { x: 0, y: 0, width: 1, height: 1 },
  frameRate: 30,
  videoBitRate: 8e6,
};

const createImport = (kind, name, isTemporaryCopy) => context =>
  importMedia(context, kind, { location: `/picked/${name}`, name, isTemporaryCopy });

/** Resolves once the capture has started: from then on, no failure may lose it. */
async function record(context, { project }) {
  const { screenRecorder } = context.device;
  screenRecorder.fileBytes = CLIP_BYTES;
  await screenRecorder.requestConsent();
  const { recording } = await startRecording(context, project, CAPTURE_FORMAT);
  screenRecorder.stopRecording();
  await finalizeRecording(context, recording).catch(() => {});
}

const OPERATIONS = {
  'importing a video': createImport('video', 'clip.mp4', false),
  "importing a picker's copy": createImport('video', 'clip.mp4', true),
  'importing an image': createImport('image', 'board.png', false),
  'duplicating a project': (context, { project }) => duplicateProject(context, project),
  'deleting a project': (context, { project }) =>
    deleteProject(context, project.id, { includesRecordings: false }),
  'deleting a project and its recordings': (context, { project }) =>
    deleteProject(context, project.id, { includesRecordings: true }),
  'deleting a recording': (context, { recording }) => deleteRecording(context, recording),
  recording: record,
};

/** Describes the user's work without identifiers. It throws when a row's file is missing. */
function describeWork({ device: { fileSystem }, database }) {
  const readFile = storedPath =>
    Buffer.from(fileSystem.getContent(`/app/data/${storedPath}`)).toString('base64');
  return {
    projects: listProjects(database).map(({ id, title, mediaPath }) => ({
      title,
      media: readFile(mediaPath),
      layers: listLayerHeaders(database, id).map(layer => readLayerStrokes(database, layer.id)),
    })),
    // A capture that never started may remain as a failed row, which the user is told about.
    recordings: listRecordings(database)
      .filter(({ status }) => status !== 'failed')
      .map(({ title, status, projectId, filePath }) => ({
        title,
        status,
        hasProject: projectId !== null,
        video: readFile(filePath),
      })),
  };
}

function listInconsistentPaths({ device: { fileSystem }, database }) {
  const recordings = listRecordings(database);
  const rowPaths = [...listProjects(database), ...recordings]
    .flatMap(row => [row.mediaPath, row.filePath, row.thumbnailPath])
    .filter(Boolean)
    .map(storedPath => `/app/data/${storedPath}`);
  const failedPaths = recordings
    .filter(row => row.status === 'failed')
    .map(row => `/app/data/${row.filePath}`);
  const filePaths = [...fileSystem.files.keys()].filter(path => path.startsWith('/app/'));
  return {
    orphanPaths: filePaths.filter(path => !rowPaths.includes(path)),
    missingPaths: rowPaths.filter(path => !filePaths.includes(path) && !failedPaths.includes(path)),
  };
}

/** Runs `operation` on a small library with one injected failure, then relaunches. */
async function runAndRelaunch(operation, failure) {
  const context = await createFakeContext();
  const project = await storeProject(context);
  const recording = await storeRecording(context, { projectId: project.id });
  context.device.fileSystem.files.set('/picked/clip.mp4', CLIP_BYTES);
  context.device.fileSystem.files.set('/picked/board.png', IMAGE_BYTES);
  const initialWork = describeWork(context);

  const endProcess = injectWriteFailure(context, failure);
  const [{ status }] = await Promise.allSettled([operation(context, { project, recording })]);
  const writeCount = endProcess();

  const relaunched = await openServiceContext(context.device);
  await createLibraryStore(relaunched).getState().runLaunchTasks();
  return {
    writeCount,
    isCompleted: status === 'fulfilled',
    initialWork,
    work: describeWork(relaunched),
    ...listInconsistentPaths(relaunched),
  };
}

describe.each(Object.entries(OPERATIONS))('%s', (_name, operation) => {
  test.each([
    ['a refused write', false],
    ['a kill', true],
  ])('loses nothing and orphans nothing after %s at each write', async (_cause, isKill) => {
    const cleanRun = await runAndRelaunch(operation, { writeIndex: Infinity, isKill });
    expect(cleanRun.work).not.toEqual(cleanRun.initialWork);
    expect(cleanRun.writeCount).toBeGreaterThanOrEqual(3);

    for (let writeIndex = 0; writeIndex < cleanRun.writeCount; writeIndex += 1) {
      const run = await runAndRelaunch(operation, { writeIndex, isKill });
      const { work, orphanPaths, missingPaths } = run;
      expect({ writeIndex, work, orphanPaths, missingPaths }).toEqual({
        writeIndex,
        work: run.isCompleted ? cleanRun.work : run.initialWork,
        orphanPaths: [],
        missingPaths: [],
      });
    }
  });
});
