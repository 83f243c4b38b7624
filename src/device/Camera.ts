import type { ComponentType, ReactNode } from 'react';
import type { CameraPosition } from '@/domain/settings';

export interface CameraCapabilities {
  positions: CameraPosition[];
  /** Whether the front and rear cameras can run together. */
  supportsMultiCamera: boolean;
}

export interface Camera {
  getCapabilities(): Promise<CameraCapabilities>;
  /** Runs one session for `positions`, and releases the cameras when it is empty or unmounted. */
  Session: ComponentType<{ positions: CameraPosition[]; children: ReactNode }>;
  /** Covers its parent with the feed of one camera of the enclosing `Session`. */
  Preview: ComponentType<{ position: CameraPosition }>;
}
