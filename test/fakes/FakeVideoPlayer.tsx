import { useEffect, useImperativeHandle } from 'react';
import type { VideoPlayerProps } from '@/device/VideoPlayer';
import { useLatestCallback } from '@/hooks/useLatestCallback';

/** Becomes ready at once, and completes every seek at once. Its clock never advances. */
export function FakeVideoPlayer({ ref, onReady }: VideoPlayerProps) {
  const reportReady = useLatestCallback(onReady);
  useImperativeHandle(ref, () => ({ play() {}, pause() {}, async seekToFrame() {} }), []);
  useEffect(() => {
    reportReady();
  }, [reportReady]);
  return null;
}
