import type { CameraCapabilities } from '@/domain/camera/cameraAssignment';
import type { PermissionName } from '@/device/Permissions';
import type { FinishReason } from '@/domain/recording/recording';
import { BLUETOOTH_INPUT, BUILT_IN_INPUT, FakeAudioInputs } from '@test/fakes/FakeAudioInputs';
import { FakeCamera } from '@test/fakes/FakeCamera';
import { FakePermissions } from '@test/fakes/FakePermissions';
import { FakeScreenRecorder } from '@test/fakes/FakeScreenRecorder';
import type { BrowserScreenRecorder } from '../standIns/BrowserScreenRecorder';
import type { Scenario } from './scenario';

const MEBIBYTE = 1024 ** 2;

/** The X key stands in for something that happens to the phone. */
function addTrigger(listener: () => void): void {
  window.addEventListener('keydown', event => event.key === 'x' && listener());
}

/** The X key grants the permission, as the user would in Settings. */
const denyPermission =
  (name: PermissionName): Scenario =>
  () => {
    const permissions = new FakePermissions({ [name]: 'denied' });
    addTrigger(() => (permissions.statuses[name] = 'granted'));
    return { permissions };
  };

const limitFreeSpace =
  (freeBytes: number): Scenario =>
  ({ fileSystem }) => ({
    fileSystem: Object.assign(fileSystem, { getFreeBytes: async () => freeBytes }),
  });

const finishOnTrigger =
  (reason: FinishReason): Scenario =>
  ({ screenRecorder }) => {
    addTrigger(() => (screenRecorder as BrowserScreenRecorder).finishRecording(reason));
    return {};
  };

const limitCameras =
  (capabilities: CameraCapabilities): Scenario =>
  ({ camera }) => ({ camera: { ...camera, getCapabilities: async () => capabilities } });

export const scenarios: Record<string, Scenario> = {
  /** The X key turns the headset off and on. The recorder keeps the browser's real microphone. */
  bluetoothHeadset() {
    const audioInputs = new FakeAudioInputs();
    audioInputs.setInputs([BUILT_IN_INPUT, BLUETOOTH_INPUT]);
    setInterval(() => audioInputs.levelEmitter.emit(0.03 + 0.03 * Math.random()), 66);
    addTrigger(async () => {
      const isConnected = (await audioInputs.getRoute()).inputs.includes(BLUETOOTH_INPUT);
      audioInputs.setInputs(isConnected ? [BUILT_IN_INPUT] : [BUILT_IN_INPUT, BLUETOOTH_INPUT]);
    });
    return { audioInputs };
  },
  microphoneDenied: denyPermission('microphone'),
  cameraDenied: denyPermission('camera'),
  captureDenied: ({ fileSystem }) => ({
    screenRecorder: Object.assign(new FakeScreenRecorder(fileSystem), { consent: 'denied' }),
  }),
  /** It captures nothing and writes an empty file. */
  blankRecorder: ({ fileSystem }) => ({ screenRecorder: new FakeScreenRecorder(fileSystem) }),
  /** Finalizing never ends. */
  slowFinalizing: ({ thumbnails }) => ({
    thumbnails: {
      createThumbnail: (videoPath, ...options) =>
        videoPath.includes('/recordings/')
          ? new Promise(() => {})
          : thumbnails.createThumbnail(videoPath, ...options),
    },
  }),
  recordingStorageLow: limitFreeSpace(320 * MEBIBYTE),
  recordingStorageFull: limitFreeSpace(90 * MEBIBYTE),
  /** The X key starts the call. */
  incomingCall: finishOnTrigger('interruption'),
  singleCamera: limitCameras({ positions: ['front'], supportsMultiCamera: false }),
  noMultiCamera: limitCameras({ positions: ['front', 'rear'], supportsMultiCamera: false }),
  blankCamera: ({ fileSystem }) => ({ camera: new FakeCamera(fileSystem) }),
  cameraInUse: ({ fileSystem }) => ({
    camera: Object.assign(new FakeCamera(fileSystem), { isInUseByAnotherApp: true }),
  }),
};
