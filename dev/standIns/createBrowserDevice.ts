import type { Device } from '@/device/Device';
import { FakeSystemUi } from '@test/fakes/FakeSystemUi';
import { BrowserAudioInputs } from './BrowserAudioInputs';
import { BrowserFileSystem } from './BrowserFileSystem';
import { browserPermissions } from './browserPermissions';
import { BrowserScreenRecorder } from './BrowserScreenRecorder';
import { BrowserVideoPlayer } from './BrowserVideoPlayer';
import { createBrowserCamera } from './createBrowserCamera';
import { createBrowserExport } from './createBrowserExport';
import { createBrowserMediaDecoder } from './createBrowserMediaDecoder';
import { createBrowserMediaImporter } from './createBrowserMediaImporter';
import { loadBrowserDatabase } from './loadBrowserDatabase';

export type BrowserDevice = Device & { fileSystem: BrowserFileSystem };

export async function createBrowserDevice(): Promise<BrowserDevice> {
  const [fileSystem, database] = await Promise.all([
    BrowserFileSystem.load(),
    loadBrowserDatabase(),
  ]);
  const audioInputs = new BrowserAudioInputs();
  const mediaDecoder = createBrowserMediaDecoder(fileSystem);

  // Escape stands in for Android's Back.
  const systemUi = new FakeSystemUi();
  window.addEventListener('keydown', event => event.key === 'Escape' && systemUi.pressBack(), true);

  return {
    audioInputs,
    camera: createBrowserCamera(fileSystem),
    export: createBrowserExport(fileSystem),
    fileSystem,
    haptics: { playTick() {}, playImpact() {} },
    keyValueStore: {
      getString: key => localStorage.getItem(key) ?? undefined,
      setString: (key, value) => localStorage.setItem(key, value),
    },
    mediaDecoder,
    mediaImporter: createBrowserMediaImporter(fileSystem),
    openDatabase: async () => database,
    permissions: browserPermissions,
    screenRecorder: await BrowserScreenRecorder.load(fileSystem, audioInputs),
    systemUi,
    thumbnails: mediaDecoder,
    VideoPlayer: BrowserVideoPlayer,
  };
}
