import type { DecodeOutput } from '@/device/MediaDecoder';
import type { Size } from '@/domain/geometry';
import { useDevice } from '@/hooks/appContexts';
import { useCamera } from './cameraContext';
import { useLatestCallback } from '@/hooks/useLatestCallback';

/** The function writes an upright JPEG of the live camera, and rejects when none is running. */
export function useCaptureCameraStill(): (output: DecodeOutput) => Promise<Size> {
  const { fileSystem, mediaDecoder } = useDevice();
  const { session } = useCamera();

  return useLatestCallback(async output => {
    if (!session) throw new Error('No camera session is running');
    const photoPath = await session.capturePhoto();
    try {
      return await mediaDecoder.decodeImage(photoPath, output);
    } finally {
      await fileSystem.remove(photoPath);
    }
  });
}
