import type { Size } from '@/domain/geometry';
import { useCamera } from '@/hooks/camera/cameraContext';
import { PipInset } from './PipInset';

export function PipWindow({ viewportSize }: { viewportSize: Size }) {
  return useCamera().isPipVisible ? <PipInset viewportSize={viewportSize} /> : null;
}
