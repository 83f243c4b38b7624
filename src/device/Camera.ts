import type { ComponentType } from 'react';
import type { CameraCapabilities } from '@/domain/camera/cameraAssignment';
import type { CameraPosition } from '@/domain/settings';

export interface CameraSessionOptions {
  /** One position, or both when `supportsMultiCamera` is true. */
  positions: CameraPosition[];
  /** The camera that `capturePhoto` uses. Null saves the resources of a photo output. */
  photoPosition: CameraPosition | null;
  /** Called with false when the cameras fail or another app takes them, and with true on return. */
  onAvailabilityChange(isAvailable: boolean): void;
}

export interface CameraSession {
  /** Covers its parent, unless the camera is not in this session. The front camera is mirrored. */
  Preview: ComponentType<{ position: CameraPosition }>;
  /** Silently writes a temporary JPEG, which the caller removes, and returns its path. */
  capturePhoto(): Promise<string>;
  close(): Promise<void>;
}

export interface Camera {
  getCapabilities(): Promise<CameraCapabilities>;
  /**
   * Needs the camera permission. The previous session must be closed first: on Android, closing
   * any session releases every camera.
   */
  openSession(options: CameraSessionOptions): Promise<CameraSession>;
}
