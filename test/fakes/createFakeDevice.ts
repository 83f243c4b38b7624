import initSqlJs from 'sql.js';
import type { Device } from '@/device/Device';
import { openServiceContext } from '@/services/openServiceContext';
import { FakeAudioInputs } from './FakeAudioInputs';
import { FakeCamera } from './FakeCamera';
import { FakeExport } from './FakeExport';
import { FakeFileSystem } from './FakeFileSystem';
import { FakeMediaDecoder } from './FakeMediaDecoder';
import { FakeMediaImporter } from './FakeMediaImporter';
import { FakePermissions } from './FakePermissions';
import { FakeScreenRecorder } from './FakeScreenRecorder';
import { FakeSystemUi } from './FakeSystemUi';
import { FakeVideoPlayer } from './FakeVideoPlayer';
import { wrapSqlJsDatabase } from './wrapSqlJsDatabase';

/** Returns a device that keeps its files, database and settings across simulated relaunches. */
export async function createFakeDevice(databaseBytes?: Uint8Array) {
  const sqlJs = await initSqlJs();
  const database = wrapSqlJsDatabase(new sqlJs.Database(databaseBytes));
  const fileSystem = new FakeFileSystem();
  const mediaDecoder = new FakeMediaDecoder(fileSystem);
  const storedValues = new Map<string, string>();

  return {
    audioInputs: new FakeAudioInputs(),
    camera: new FakeCamera(fileSystem),
    export: new FakeExport(),
    fileSystem,
    haptics: { playTick() {}, playImpact() {} },
    keyValueStore: {
      getString: key => storedValues.get(key),
      setString: (key, value) => storedValues.set(key, value),
    },
    mediaDecoder,
    mediaImporter: new FakeMediaImporter(),
    openDatabase: async () => database,
    permissions: new FakePermissions(),
    screenRecorder: new FakeScreenRecorder(fileSystem),
    systemUi: new FakeSystemUi(),
    thumbnails: mediaDecoder,
    VideoPlayer: FakeVideoPlayer,
  } satisfies Device;
}

/** Returns a `ServiceContext` on a fake device, with a migrated database. */
export async function createFakeContext() {
  const device = await createFakeDevice();
  const { database } = await openServiceContext(device);
  return { device, database };
}
