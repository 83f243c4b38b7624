import { createStore, type StoreApi } from 'zustand';
import type { Camera, CameraSession } from '@/device/Camera';
import type { CameraAssignment, CameraCapabilities } from '@/domain/camera/cameraAssignment';

export interface CameraState {
  /** Null until `loadCapabilities` has finished. */
  capabilities: CameraCapabilities | null;
  /** Null while the cameras are released or starting. */
  session: CameraSession | null;
  /** The cameras could not start, stopped with an error, or are in use by another app. */
  isUnavailable: boolean;
  loadCapabilities(): Promise<void>;
  /** Replaces the session. An assignment without cameras releases them. */
  runCameras(assignment: CameraAssignment): void;
  /** Opens the same cameras again. */
  restartCameras(): void;
}

export const NO_CAMERAS: CameraAssignment = { live: null, pip: null };

/** Shared by the Editors of one camera, because a new Editor may open before the last has closed. */
const pendingUpdates = new WeakMap<Camera, Promise<void>>();

/** Opens and closes sessions one at a time, and skips an assignment that a newer one has replaced. */
export function createCameraStore(camera: Camera): StoreApi<CameraState> {
  let currentAssignment = NO_CAMERAS;
  let requestCount = 0;
  let openSession: CameraSession | null = null;

  return createStore<CameraState>((set, get) => {
    async function replaceSession({ live, pip }: CameraAssignment, requestId: number) {
      const setIfCurrent = (state: Partial<CameraState>) =>
        requestId === requestCount && set(state);
      try {
        const previousSession = openSession;
        openSession = null;
        await previousSession?.close();

        const positions = [live, pip].filter(position => position !== null);
        if (positions.length === 0 || requestId !== requestCount) return;
        openSession = await camera.openSession({
          positions,
          photoPosition: live,
          onAvailabilityChange: isAvailable => setIfCurrent({ isUnavailable: !isAvailable }),
        });
        setIfCurrent({ session: openSession });
      } catch {
        setIfCurrent({ isUnavailable: true });
      }
    }

    return {
      capabilities: null,
      session: null,
      isUnavailable: false,
      async loadCapabilities() {
        // CameraX rejects on a device that has no working camera.
        const noCapabilities = { positions: [], supportsMultiCamera: false };
        set({ capabilities: await camera.getCapabilities().catch(() => noCapabilities) });
      },
      runCameras(assignment) {
        currentAssignment = assignment;
        requestCount += 1;
        const requestId = requestCount;
        set({ session: null, isUnavailable: false });
        const previousUpdate = pendingUpdates.get(camera) ?? Promise.resolve();
        pendingUpdates.set(
          camera,
          previousUpdate.then(() => replaceSession(assignment, requestId)),
        );
      },
      restartCameras: () => get().runCameras(currentAssignment),
    };
  });
}
