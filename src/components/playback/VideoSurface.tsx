import { useLayoutEffect, useRef } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { VideoPlayerHandle } from '@/device/VideoPlayer';
import { useDevice } from '@/hooks/appContexts';
import { usePlaybackStore, usePlaybackStoreApi } from '@/hooks/playbackContext';
import { usePauseWhileHidden } from '@/hooks/usePauseWhileHidden';
import { darkColors } from '@/theme/colors';

/** Fills its parent with the picture of the playback store. The screen shows `hasError` itself. */
export function VideoSurface({ uri }: { uri: string }) {
  const { VideoPlayer } = useDevice();
  const store = usePlaybackStoreApi();
  const rate = usePlaybackStore(state => state.rate);
  const isMuted = usePlaybackStore(state => state.isMuted);
  const hasPicture = usePlaybackStore(state => state.hasPicture);
  const hasError = usePlaybackStore(state => state.hasError);
  const playerRef = useRef<VideoPlayerHandle>(null);
  const { frameTable, attachPlayer, detachPlayer, handleProgress, handleEnd, handleError, pause } =
    store.getState();

  usePauseWhileHidden();
  // A layout effect, so that no command reaches a player whose native view is gone.
  useLayoutEffect(() => detachPlayer, [detachPlayer, uri]);

  return (
    <View style={styles.surface}>
      {!hasError && (
        <VideoPlayer
          key={uri}
          ref={playerRef}
          uri={uri}
          frameTable={frameTable}
          rate={rate}
          isMuted={isMuted}
          onReady={() => playerRef.current && attachPlayer(playerRef.current)}
          onProgress={handleProgress}
          onEnd={handleEnd}
          onInterruption={pause}
          onError={handleError}
        />
      )}
      {/* Hides frame 0, which a player shows before its first seek. */}
      {!hasPicture && !hasError && (
        <View style={[styles.surface, styles.cover]}>
          <ActivityIndicator aria-label="Loading video" color={darkColors.secondaryText} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  cover: { justifyContent: 'center', backgroundColor: darkColors.mediaBackground },
});
