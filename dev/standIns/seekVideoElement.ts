import { clamp } from '@/domain/geometry';

/**
 * Chromium and the frame table round the same timestamp separately. A seek aims no further into
 * the frame, because Chromium shifts a clip that is trimmed inside a frame earlier.
 */
export const ROUNDING_MARGIN_US = 100;

const REWIND_SECONDS = 0.05;
/** Playback covers the remaining distance in this time, so it slows as it nears the target. */
const APPROACH_SECONDS = 0.1;
const MIN_PLAYBACK_RATE = 1 / 16;

function seekToTime(video: HTMLVideoElement, timeSeconds: number): Promise<unknown> {
  video.currentTime = timeSeconds;
  return new Promise(resolve => video.addEventListener('seeked', resolve, { once: true }));
}

function isPictureAfter(video: HTMLVideoElement, timeSeconds: number): boolean {
  const frame = new VideoFrame(video);
  const { timestamp } = frame;
  frame.close();
  return timestamp / 1e6 > timeSeconds;
}

async function playToTime(video: HTMLVideoElement, timeSeconds: number, signal?: AbortSignal) {
  video.volume = 0;
  // A pause before playback has started rejects the promise.
  video.play().catch(() => {});
  let remainingSeconds;
  do {
    remainingSeconds = timeSeconds - video.currentTime;
    video.playbackRate = clamp(remainingSeconds / APPROACH_SECONDS, MIN_PLAYBACK_RATE, 1);
    await new Promise(requestAnimationFrame);
  } while (remainingSeconds > 0 && !video.paused && !signal?.aborted);
  video.pause();
  video.playbackRate = video.defaultPlaybackRate;
  video.volume = 1;
}

/** Shows, on a paused element, the frame whose `FrameTable` timestamp is `frameTimeUs`. */
export async function seekVideoElement(
  video: HTMLVideoElement,
  frameTimeUs: number,
  signal?: AbortSignal,
): Promise<void> {
  const targetSeconds = (frameTimeUs + ROUNDING_MARGIN_US) / 1e6;

  // `duration` omits a first frame's offset until a seek makes Chromium read to the end.
  const isClamped = targetSeconds > video.duration;
  video.ondurationchange = isClamped ? () => (video.currentTime = targetSeconds) : null;
  await seekToTime(video, targetSeconds);

  // Chromium chooses the keyframe by decoding time. At a variable rate that can be the one after
  // the target, and the frames just before it can then be reached only by playing.
  let startSeconds = targetSeconds;
  while (startSeconds > 0 && !signal?.aborted && isPictureAfter(video, targetSeconds)) {
    startSeconds -= REWIND_SECONDS;
    await seekToTime(video, startSeconds);
    if (signal?.aborted || isPictureAfter(video, targetSeconds)) continue;
    await playToTime(video, targetSeconds, signal);
  }
}
