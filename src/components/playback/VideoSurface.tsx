import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePlaybackStore } from '@/hooks/playback/playbackContext';
import { usePauseWhileHidden } from '@/hooks/playback/usePauseWhileHidden';
import { darkColors } from '@/theme/colors';
import { AttachedPlayer } from './AttachedPlayer';

/** Fills its parent with the picture of the playback store. The screen shows `hasError` itself. */
export function VideoSurface({ uri }: { uri: string }) {
  const hasPicture = usePlaybackStore(state => state.hasPicture);
  const hasError = usePlaybackStore(state => state.hasError);
  usePauseWhileHidden();
  if (hasError) return null;

  return (
    <View style={styles.surface}>
      <AttachedPlayer key={uri} uri={uri} />
      {/* Hides frame 0, which a player shows before its first seek. */}
      {!hasPicture && (
        <View style={[styles.surface, styles.cover]}>
          <ActivityIndicator
            accessible
            accessibilityLabel="Loading video"
            color={darkColors.secondaryText}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  cover: { justifyContent: 'center', backgroundColor: darkColors.mediaBackground },
});
