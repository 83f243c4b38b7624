import type { Camera, CameraSession, CameraSessionOptions } from '@/device/Camera';
import type { FileSystem } from '@/device/FileSystem';
import type { CameraCapabilities } from '@/domain/camera/cameraAssignment';

/** Like a phone, it refuses a second session while one is open. */
export class FakeCamera implements Camera {
  capabilities: CameraCapabilities = { positions: ['front', 'rear'], supportsMultiCamera: true };
  isInUseByAnotherApp = false;
  photoBytes: Uint8Array = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);
  /** Null while the cameras are released. */
  sessionOptions: CameraSessionOptions | null = null;

  constructor(private readonly fileSystem: FileSystem) {}

  async getCapabilities(): Promise<CameraCapabilities> {
    return this.capabilities;
  }

  async openSession(options: CameraSessionOptions): Promise<CameraSession> {
    if (this.sessionOptions || this.isInUseByAnotherApp) throw new Error('The camera is in use');
    this.sessionOptions = options;
    return {
      Preview: () => null,
      capturePhoto: async () => {
        if (!this.sessionOptions?.photoPosition) throw new Error('No photo output is running');
        const photoPath = `${this.fileSystem.cacheDirectory}/photo.jpg`;
        await this.fileSystem.writeBytes(photoPath, this.photoBytes);
        return photoPath;
      },
      close: async () => {
        await Promise.resolve();
        this.sessionOptions = null;
      },
    };
  }
}
