import { useEffect, useImperativeHandle } from 'react';
import type { VideoPlayerProps } from '@/device/VideoPlayer';

/** Becomes ready at once, and completes every seek at once. */
export function FakeVideoPlayer({ ref, onReady }: VideoPlayerProps) {
  useImperativeHandle(ref, () => ({ seekToFrame: async () => {} }), []);
  useEffect(() => onReady(), [onReady]);
  return null;
}
