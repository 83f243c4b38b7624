import { useImperativeHandle, useMemo, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';
import type { VideoPlayerProps } from '@/device/VideoPlayer';
import { getLastFrameIndex } from '@/domain/frames/frameTable';
import { getAndroidSeekTargetMs, getIosSeekTargetMs } from '@/domain/frames/seekTarget';

/** One display frame. Drawings follow these reports, so a longer interval makes them late. */
const PROGRESS_INTERVAL_MS = 16;

/** Covers a 32-bit float and iOS's truncation. Targets at 240 fps are at least 4 ms apart. */
const SEEK_MATCH_TOLERANCE_MS = 1.5;

interface Seek {
  frameIndex: number;
  targetMs: number;
  resolve(): void;
}

function resolveIfAtTarget(seek: Seek | null, timeSeconds: number): void {
  if (seek && Math.abs(timeSeconds * 1000 - seek.targetMs) < SEEK_MATCH_TOLERANCE_MS)
    seek.resolve();
}

export function NativeVideoPlayer({
  ref,
  uri,
  frameTable,
  rate,
  isMuted,
  onReady,
  onProgress,
  onEnd,
  onInterruption,
  onError,
}: VideoPlayerProps) {
  const isIos = Platform.OS === 'ios';
  const videoRef = useRef<VideoRef>(null);
  /** The newest seek, until playback moves the player away from its target. */
  const seekRef = useRef<Seek | null>(null);
  const source = useMemo(() => ({ uri }), [uri]);

  useImperativeHandle(ref, () => {
    const getSeekTargetMs = isIos ? getIosSeekTargetMs : getAndroidSeekTargetMs;
    const seekToTime = (timeMs: number) => videoRef.current?.seek(timeMs / 1000, 0);

    return {
      play() {
        seekRef.current = null;
        videoRef.current?.resume();
      },
      pause: () => videoRef.current?.pause(),
      seekToFrame: frameIndex =>
        new Promise(resolve => {
          const targetMs = getSeekTargetMs(frameTable, frameIndex);
          const seek = { frameIndex, targetMs, resolve };
          const previousSeek = seekRef.current;
          const isRepeated = previousSeek?.targetMs === targetMs;
          seekRef.current = seek;

          // iOS sends no event for a seek to its position, where playback too may have stopped.
          if (isIos && (isRepeated || previousSeek === null)) {
            videoRef.current?.getCurrentPosition().then(
              timeSeconds => resolveIfAtTarget(seek, timeSeconds),
              // Without a position, the seek's event or its timeout remains.
              () => {},
            );
          }
          // Android decodes nothing for such a seek, yet a new surface shows the next frame.
          if (!isIos && isRepeated) seekToTime(targetMs + 1);
          seekToTime(targetMs);
        }),
    };
  }, [frameTable, isIos]);

  function handleEnd() {
    // Android sends this instead of `onSeek` when a seek reaches the end.
    if (seekRef.current?.frameIndex === getLastFrameIndex(frameTable)) seekRef.current.resolve();
    onEnd();
  }

  return (
    <Video
      ref={videoRef}
      source={source}
      style={StyleSheet.absoluteFill}
      resizeMode="contain"
      // Only the initial state: the handle pauses and resumes.
      paused
      rate={rate}
      muted={isMuted}
      controls={false}
      focusable={false}
      // iOS measures the interval in media time, Android in real time.
      progressUpdateInterval={isIos ? PROGRESS_INTERVAL_MS * rate : PROGRESS_INTERVAL_MS}
      // The app owns the audio session, and a focus request would interrupt its own recording.
      disableAudioSessionManagement
      disableFocus
      // The picture must stay on this screen, under the drawings.
      allowsExternalPlayback={false}
      // The file is local, so playback need not wait for a buffer.
      automaticallyWaitsToMinimizeStalling={false}
      // Otherwise iOS pauses and resumes by itself, behind the playback store.
      playWhenInactive
      onLoad={onReady}
      // iOS also reports a seek that a newer one interrupted.
      onSeek={({ seekTime }) => resolveIfAtTarget(seekRef.current, seekTime)}
      onProgress={({ currentTime }) => onProgress(Math.round(currentTime * 1e6))}
      onEnd={handleEnd}
      onAudioBecomingNoisy={onInterruption}
      onError={({ error }) => onError(new Error(`Playback failed: ${JSON.stringify(error)}`))}
    />
  );
}
