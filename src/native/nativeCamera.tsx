import { StyleSheet } from 'react-native';
import {
  CommonResolutions,
  NativePreviewView,
  VisionCamera,
  type CameraDevice,
  type CameraDeviceFactory,
  type CameraOutput,
  type CameraSessionConnection,
} from 'react-native-vision-camera';
import type { Camera, CameraSession, CameraSessionOptions } from '@/device/Camera';
import type { CameraPosition } from '@/domain/settings';

const POSITIONS: CameraPosition[] = ['front', 'rear'];
const LIBRARY_POSITIONS = { front: 'front', rear: 'back' } as const;

/** Only the combinations that the device lists can run together. */
function findCameraPair(factory: CameraDeviceFactory): CameraDevice[] | undefined {
  if (!VisionCamera.supportsMultiCamSessions) return undefined;
  const pairs = factory.supportedMultiCamDeviceCombinations.filter(
    devices =>
      devices.length === 2 &&
      devices.some(({ position }) => position === 'front') &&
      devices.some(({ position }) => position === 'back'),
  );
  // The wide-angle pair frames the scene like a single-camera session.
  return pairs.find(devices => devices.every(({ type }) => type === 'wide-angle')) ?? pairs[0];
}

async function findDevices(positions: CameraPosition[]): Promise<CameraDevice[]> {
  const factory = await VisionCamera.createDeviceFactory();
  const pair = positions.length > 1 ? (findCameraPair(factory) ?? []) : null;
  return positions.map(position => {
    const libraryPosition = LIBRARY_POSITIONS[position];
    const device = pair
      ? pair.find(candidate => candidate.position === libraryPosition)
      : factory.getDefaultCamera(libraryPosition);
    if (!device) throw new Error(`No ${position} camera for positions=${positions.join(',')}`);
    return device;
  });
}

function createConnection(input: CameraDevice, outputs: CameraOutput[]): CameraSessionConnection {
  return {
    input,
    outputs: outputs.map(output => ({ output, mirrorMode: 'auto' })),
    constraints: outputs.map(output => ({ resolutionBias: output })),
  };
}

/** It has no audio output, so it leaves the recorder's audio session alone. */
async function openSession(options: CameraSessionOptions): Promise<CameraSession> {
  const { positions, photoPosition, onAvailabilityChange } = options;
  const devices = await findDevices(positions);
  const previewOutputs = positions.map(() => VisionCamera.createPreviewOutput());
  const photoOutput = VisionCamera.createPhotoOutput({
    // Android guarantees no more than this for concurrent cameras.
    targetResolution: positions.length > 1 ? CommonResolutions.HD_4_3 : CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
    quality: 0.9,
    qualityPrioritization: 'balanced',
  });
  const connections = positions.map((position, index) =>
    createConnection(devices[index], [
      previewOutputs[index],
      ...(position === photoPosition ? [photoOutput] : []),
    ]),
  );

  const session = await VisionCamera.createCameraSession(positions.length > 1);
  const subscriptions = [
    session.addOnErrorListener(() => onAvailabilityChange(false)),
    session.addOnInterruptionStartedListener(() => onAvailabilityChange(false)),
    session.addOnInterruptionEndedListener(() => onAvailabilityChange(true)),
  ];

  // A preview follows the interface by itself, but a photo output does not.
  const orientationManager = VisionCamera.createOrientationManager('interface');
  orientationManager.startOrientationUpdates(orientation => {
    photoOutput.outputOrientation = orientation;
  });

  async function closeSession(): Promise<void> {
    orientationManager.stopOrientationUpdates();
    subscriptions.forEach(subscription => subscription.remove());
    await session.stop();
    await session.configure([]);
  }

  try {
    await session.configure(connections);
    await session.start();
  } catch (error) {
    await closeSession();
    throw error;
  }

  return {
    // Android's default SurfaceView cannot be rounded, or layered over the video's.
    Preview: ({ position }) =>
      positions.includes(position) && (
        <NativePreviewView
          previewOutput={previewOutputs[positions.indexOf(position)]}
          implementationMode="compatible"
          resizeMode="cover"
          style={StyleSheet.absoluteFill}
        />
      ),
    async capturePhoto() {
      const photo = await photoOutput.capturePhotoToFile({ enableShutterSound: false }, {});
      return photo.filePath;
    },
    close: closeSession,
  };
}

export const nativeCamera: Camera = {
  async getCapabilities() {
    const factory = await VisionCamera.createDeviceFactory();
    return {
      positions: POSITIONS.filter(position =>
        factory.getDefaultCamera(LIBRARY_POSITIONS[position]),
      ),
      supportsMultiCamera: findCameraPair(factory) !== undefined,
    };
  },
  openSession,
};
