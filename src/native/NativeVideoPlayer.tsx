import { useImperativeHandle, useMemo, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Video, { type OnSeekData, type VideoRef } from 'react-native-video';
import type { VideoPlayerProps } from '@/device/VideoPlayer';
import { getLastFrameIndex } from '@/domain/frames/frameTable';
import { getAndroidSeekTargetMs, getIosSeekTargetMs } from '@/domain/frames/seekTarget';

/** One display frame. Drawings follow these reports, so a longer interval makes them late. */
const PROGRESS_INTERVAL_MS = 16;

/** Android reports the target after rounding it through a 32-bit float. */
const SEEK_MATCH_TOLERANCE_MS = 1.5;

interface Seek {
  frameIndex: number;
  targetMs: number;
  resolve(): void;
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
  const videoRef = useRef<VideoRef>(null);
  /** The newest seek, until playback moves the player away from its target. */
  const seekRef = useRef<Seek | null>(null);
  // A new `source` object would be sent to the native view on every render.
  const source = useMemo(() => ({ uri }), [uri]);

  useImperativeHandle(ref, () => {
    const isIos = Platform.OS === 'ios';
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
          const isAtTarget = seekRef.current?.targetMs === targetMs;
          seekRef.current = { frameIndex, targetMs, resolve };
          // Both players ignore a seek to their position. iOS has kept the picture and would send
          // no event. Android draws the next frame on a new surface, so it has to decode again.
          if (isAtTarget && isIos) return resolve();
          if (isAtTarget) seekToTime(targetMs + 1);
          seekToTime(targetMs);
        }),
    };
  }, [frameTable]);

  function handleSeek({ seekTime }: OnSeekData) {
    const seek = seekRef.current;
    // iOS also reports a seek that a newer one interrupted.
    if (seek && Math.abs(seekTime * 1000 - seek.targetMs) < SEEK_MATCH_TOLERANCE_MS) seek.resolve();
  }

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
      progressUpdateInterval={PROGRESS_INTERVAL_MS}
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
      onSeek={handleSeek}
      onProgress={({ currentTime }) => onProgress(Math.round(currentTime * 1e6))}
      onEnd={handleEnd}
      onAudioBecomingNoisy={onInterruption}
      onError={({ error }) => onError(new Error(`Playback failed: ${JSON.stringify(error)}`))}
    />
  );
}
