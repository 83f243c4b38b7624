import type { PipLimitation } from '@/domain/camera/cameraAssignment';
import type { CameraProblem } from '@/hooks/camera/cameraContext';

export const CAMERA_PROBLEM_TEXT: Record<CameraProblem, { title: string; message: string }> = {
  denied: {
    title: 'Camera access is off',
    message: 'Turn it on in Settings to draw over a live picture.',
  },
  noCamera: {
    title: 'No camera found',
    message: 'Import a video or an image to draw on instead.',
  },
  unavailable: {
    title: "The camera isn't available",
    message: 'Another app may be using it. Close that app or leave split screen, and try again.',
  },
};

export const PIP_LIMITATION_TEXT: Record<PipLimitation, string> = {
  liveDenied: 'Turn on camera access in Settings first.',
  noCamera: 'This device has no camera.',
  singleCamera: 'Live is using the only camera on this device.',
  noMultiCamera: "This device can't run both cameras at once.",
};
