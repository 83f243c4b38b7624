import { useEffect, useImperativeHandle, useRef, type CSSProperties } from 'react';
import type { VideoPlayerProps } from '@/device/VideoPlayer';
import { ROUNDING_MARGIN_US, seekVideoElement } from './seekVideoElement';

const MAX_CLOCK_LAG_SECONDS = 0.05;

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
    let seekController = new AbortController();
    return {
      // A pause before playback has started rejects the promise.
      play: () => video.play().catch(() => {}),
      pause: () => video.pause(),
      seekToFrame(frameIndex) {
        seekController.abort();
        seekController = new AbortController();
        return seekVideoElement(video, frameTable.frameTimesUs[frameIndex], seekController.signal);
      },
    };
  }, [frameTable]);

  useEffect(() => {
    Object.assign(videoRef.current!, { defaultPlaybackRate: rate, playbackRate: rate });
  }, [rate]);

  useEffect(() => {
    const video = videoRef.current!;
    let callbackId = video.requestVideoFrameCallback(function reportFrame(_, { mediaTime }) {
      callbackId = video.requestVideoFrameCallback(reportFrame);
      // The callback for a frame from before a seek can arrive after that seek has completed.
      const isStale = mediaTime > video.currentTime + MAX_CLOCK_LAG_SECONDS;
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
