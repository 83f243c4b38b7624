import { useLayoutEffect, useRef, useState } from 'react';
import type { VideoPlayerHandle } from '@/device/VideoPlayer';
import { useDevice } from '@/hooks/appContexts';
import { usePlaybackStore, usePlaybackStoreApi } from '@/hooks/playback/playbackContext';

/** The device's player, which the playback store controls from the moment it is ready. */
export function AttachedPlayer({ uri }: { uri: string }) {
  const { VideoPlayer } = useDevice();
  const { frameTable, attachPlayer, detachPlayer, handleProgress, handleEnd, handleError, pause } =
    usePlaybackStoreApi().getState();
  const rate = usePlaybackStore(state => state.rate);
  const isMuted = usePlaybackStore(state => state.isMuted);
  const playerRef = useRef<VideoPlayerHandle>(null);
  const [isReady, setIsReady] = useState(false);

  // A layout effect, so that no command reaches a player whose native view is gone.
  useLayoutEffect(() => {
    if (!isReady || playerRef.current === null) return;
    attachPlayer(playerRef.current);
    return detachPlayer;
  }, [isReady, attachPlayer, detachPlayer]);

  return (
    <VideoPlayer
      ref={playerRef}
      uri={uri}
      frameTable={frameTable}
      rate={rate}
      isMuted={isMuted}
      onReady={() => setIsReady(true)}
      onProgress={handleProgress}
      onEnd={handleEnd}
      onInterruption={pause}
      onError={handleError}
    />
  );
}
