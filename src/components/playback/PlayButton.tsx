import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { IconButton } from '@/components/ui/IconButton';
import { usePlaybackStore } from '@/hooks/playback/playbackContext';
import { useColors } from '@/hooks/useColors';
import { radius } from '@/theme/tokens';

const PLAY_PATH = 'M8 4.5 20 12 8 19.5Z';
const PAUSE_PATH = 'M6.5 5h2.5v14H6.5ZM15 5h2.5v14H15Z';

export function PlayButton() {
  const colors = useColors();
  const isPlaying = usePlaybackStore(state => state.isPlaying);
  const hasError = usePlaybackStore(state => state.hasError);
  const togglePlayback = usePlaybackStore(state => state.togglePlayback);
  return (
    <IconButton
      label={isPlaying ? 'Pause' : 'Play'}
      disabled={hasError}
      onPress={togglePlayback}
      style={[styles.button, { backgroundColor: colors.mainAction }]}
    >
      <Svg aria-hidden width={24} height={24}>
        <Path
          d={isPlaying ? PAUSE_PATH : PLAY_PATH}
          fill={colors.onMainAction}
          stroke={colors.onMainAction}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </IconButton>
  );
}

const styles = StyleSheet.create({
  button: { width: 56, height: 56, borderRadius: radius.pill },
});
