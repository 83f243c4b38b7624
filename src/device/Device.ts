import type { AudioInputs } from './AudioInputs';
import type { Camera } from './Camera';
import type { Database } from './Database';
import type { Export } from './Export';
import type { FileSystem } from './FileSystem';
import type { Haptics } from './Haptics';
import type { KeyValueStore } from './KeyValueStore';
import type { MediaDecoder } from './MediaDecoder';
import type { MediaImporter } from './MediaImporter';
import type { Permissions } from './Permissions';
import type { ScreenRecorder } from './ScreenRecorder';
import type { SystemUi } from './SystemUi';
import type { Thumbnails } from './Thumbnails';
import type { VideoPlayer } from './VideoPlayer';

/** Every device capability that the app uses. The entry point passes one to `<App>`. */
export interface Device {
  audioInputs: AudioInputs;
  camera: Camera;
  export: Export;
  fileSystem: FileSystem;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  mediaDecoder: MediaDecoder;
  mediaImporter: MediaImporter;
  /** Rejects when the database file cannot be opened. */
  openDatabase(): Promise<Database>;
  permissions: Permissions;
  screenRecorder: ScreenRecorder;
  systemUi: SystemUi;
  thumbnails: Thumbnails;
  VideoPlayer: VideoPlayer;
}
