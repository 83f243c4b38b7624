import type { CameraPosition } from '@/domain/settings';

export interface CameraCapabilities {
  positions: CameraPosition[];
  /** Whether the front and rear cameras can run together. */
  supportsMultiCamera: boolean;
}

/** A camera for each view, or null where the view is off. */
export interface CameraAssignment {
  live: CameraPosition | null;
  pip: CameraPosition | null;
}

export type PipLimitation = 'noCamera' | 'singleCamera' | 'noMultiCamera' | 'liveDenied';

export function getOppositePosition(position: CameraPosition): CameraPosition {
  return position === 'front' ? 'rear' : 'front';
}

/** Returns why the device cannot show the PIP, or null if it can. */
export function findPipLimitation(
  { positions, supportsMultiCamera }: CameraCapabilities,
  isLive: boolean,
): PipLimitation | null {
  if (positions.length === 0) return 'noCamera';
  if (!isLive) return null;
  if (positions.length === 1) return 'singleCamera';
  return supportsMultiCamera ? null : 'noMultiCamera';
}

/** Replaces a missing camera with the other. Over Live, the PIP has the camera that Live has not. */
export function assignCameras(
  capabilities: CameraCapabilities,
  requested: CameraAssignment,
): CameraAssignment {
  const { positions } = capabilities;
  const findAvailable = (position: CameraPosition | null) =>
    position && (positions.includes(position) ? position : (positions[0] ?? null));

  const live = findAvailable(requested.live);
  const hasPip =
    requested.pip !== null && !findPipLimitation(capabilities, requested.live !== null);
  if (!hasPip) return { live, pip: null };
  return { live, pip: live ? getOppositePosition(live) : findAvailable(requested.pip) };
}
