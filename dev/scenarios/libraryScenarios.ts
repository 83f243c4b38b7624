import type { Device } from '@/device/Device';
import type { FileSystem } from '@/device/FileSystem';
import { FakeExport } from '@test/fakes/FakeExport';
import type { Scenario } from './scenario';
import { seedLibrary, type LibrarySeed } from './seedLibrary';

const LONG_TITLE =
  'Under-15s semi-final, second half: pressing triggers after each switch to a wing';
const DRILL_NAMES = ['Through ball', 'High press', 'Corner routine', 'Counter-attack', 'Back four'];

/** The file system is a class instance, so a spread would drop its methods. */
function overrideFileSystem({ fileSystem }: Device, methods: Partial<FileSystem>): Partial<Device> {
  return { fileSystem: Object.assign(Object.create(fileSystem), methods) };
}

const createSeedScenario =
  (seed: LibrarySeed): Scenario =>
  async device => {
    await seedLibrary(device, seed);
    return {};
  };

const createLargeSeed = (projectCount: number): LibrarySeed => ({
  projects: Array.from({ length: projectCount }, (_, index) => ({
    title: `${DRILL_NAMES[index % DRILL_NAMES.length]} ${index + 1}`,
  })),
  recordings: Array.from({ length: projectCount / 10 }, (_, index) => ({
    title: `Through ball 1 · Take ${projectCount / 10 - index}`,
  })),
});

const lostFile = { filePath: 'recordings/lost.mp4', thumbnailPath: null };

export const scenarios: Record<string, Scenario> = {
  oneRecording: createSeedScenario({ projects: [{}], recordings: [{}] }),
  onlyRecordings: createSeedScenario({ projects: [], recordings: [{}] }),
  projects100: createSeedScenario(createLargeSeed(100)),
  projects1000: createSeedScenario(createLargeSeed(1000)),
  damagedLibrary: createSeedScenario({
    projects: [
      { title: LONG_TITLE },
      { title: 'Lost thumbnail', thumbnailPath: 'thumbnails/lost.jpg' },
      { title: 'Whiteboard', mode: 'live', mediaPath: null, thumbnailPath: null, durationMs: null },
    ],
    recordings: [
      { title: LONG_TITLE },
      { title: 'Failed take', ...lostFile, status: 'failed' },
      { title: 'Missing take', ...lostFile },
    ],
  }),
  killedWhileRecording: createSeedScenario({
    projects: [{}],
    recordings: [{ status: 'recording', durationMs: 0, sizeBytes: 0, thumbnailPath: null }],
  }),
  killedBeforeFirstFrame: createSeedScenario({
    projects: [{}],
    recordings: [{ status: 'recording', ...lostFile }],
  }),

  databaseOpening: () => ({ openDatabase: () => new Promise(() => {}) }),
  databaseFailsOnce: device => {
    let attemptCount = 0;
    return {
      async openDatabase() {
        attemptCount += 1;
        if (attemptCount === 1) throw new Error('SQLITE_CANTOPEN: unable to open database file');
        return device.openDatabase();
      },
    };
  },
  playerCrash: () => ({
    VideoPlayer() {
      throw new Error('VideoPlayer failed to render');
    },
  }),

  photoLibraryDenied: ({ mediaImporter }) => ({
    mediaImporter: {
      ...mediaImporter,
      pickMedia: async (kind, source) =>
        source === 'photoLibrary' ? { status: 'denied' } : mediaImporter.pickMedia(kind, source),
    },
  }),
  pickerFailure: ({ mediaImporter }) => ({
    mediaImporter: {
      ...mediaImporter,
      pickMedia: () =>
        Promise.reject(new Error('The original is in iCloud, and the device is offline')),
    },
  }),
  hugeFile: device => overrideFileSystem(device, { getSizeBytes: async () => 5 * 1024 ** 3 }),
  fullDisk: device => overrideFileSystem(device, { getFreeBytes: async () => 0 }),
  /** A copy leaves a partial file, reports 40%, and then waits until it is cancelled. */
  stalledCopy: device =>
    overrideFileSystem(device, {
      async copyFile(sourceLocation, destinationPath, { onProgress, signal } = {}) {
        await device.fileSystem.writeBytes(destinationPath, new Uint8Array(16));
        onProgress?.(0.405 * (await device.fileSystem.getSizeBytes(sourceLocation)));
        await new Promise((_, reject) => signal?.addEventListener('abort', reject));
      },
    }),

  exportDenied: () => ({ export: new FakeExport('denied') }),
  exportCancelled: () => ({ export: new FakeExport('cancelled') }),
  exportFailure: () => ({ export: new FakeExport(new Error('No space left on device')) }),
};
