import type { CameraSession } from '@/device/Camera';
import type { CameraAssignment, PipLimitation } from '@/domain/camera/cameraAssignment';
import { createRequiredContext } from '@/hooks/createRequiredContext';

export type CameraProblem = 'denied' | 'noCamera' | 'unavailable';

export interface CameraContextValue {
  assignment: CameraAssignment;
  /** Null while the cameras are released or starting. */
  session: CameraSession | null;
  problem: CameraProblem | null;
  isPermitted: boolean;
  isPipVisible: boolean;
  pipLimitation: PipLimitation | null;
  canFlip: boolean;
  /** In Live it flips the live camera, which swaps it with the PIP's. */
  flipCamera(): void;
  restartCameras(): void;
}

export const [CameraContextProvider, useCamera] =
  createRequiredContext<CameraContextValue>('Camera');
