import { useEffect, useImperativeHandle, useRef, type CSSProperties } from 'react';
import type { VideoPlayerProps } from '@/device/VideoPlayer';
import { getFrameMidpointUs } from '@/domain/frames/frameTable';

/** `mediaTime` and the frame table round the same timestamp separately. */
const ROUNDING_MARGIN_US = 100;

const VIDEO_STYLE: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };

export function BrowserVideoPlayer({
  ref,
  uri,
  frameTable,
  rate,
  isMuted,
  onReady,
  onProgress,
  onEnd,
  onError,
}: VideoPlayerProps) {
  const videoRef = useRef<HTMLVideoElement>(null);

  useImperativeHandle(ref, () => {
    const video = videoRef.current!;
    return {
      // A pause before playback has started rejects the promise.
      play: () => video.play().catch(() => {}),
      pause: () => video.pause(),
      seekToFrame: frameIndex =>
        new Promise(resolve => {
          video.onseeked = () => resolve();
          video.currentTime = getFrameMidpointUs(frameTable, frameIndex) / 1e6;
        }),
    };
  }, [frameTable]);

  useEffect(() => {
    videoRef.current!.playbackRate = rate;
  }, [rate]);

  useEffect(() => {
    const video = videoRef.current!;
    let callbackId = video.requestVideoFrameCallback(function reportFrame(_, { mediaTime }) {
      callbackId = video.requestVideoFrameCallback(reportFrame);
      // The callback for a frame from before a seek can arrive after that seek has completed.
      const isStale = mediaTime > video.currentTime + 0.05;
      if (!isStale) onProgress(mediaTime * 1e6 + ROUNDING_MARGIN_US);
    });
    return () => video.cancelVideoFrameCallback(callbackId);
  }, [onProgress]);

  return (
    <video
      ref={videoRef}
      src={uri}
      preload="auto"
      muted={isMuted}
      style={VIDEO_STYLE}
      onLoadedData={onReady}
      onEnded={onEnd}
      onError={event => onError(new Error(event.currentTarget.error?.message))}
    />
  );
}
