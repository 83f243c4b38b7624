import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { usePlaybackStore } from '@/hooks/playback/playbackContext';
import { useColors } from '@/hooks/useColors';
import { radius } from '@/theme/tokens';

export function LoopButton() {
  const colors = useColors();
  const isLooping = usePlaybackStore(state => state.loopRange !== null);
  const toggleLoop = usePlaybackStore(state => state.toggleLoop);
  return (
    <IconButton label={isLooping ? 'Turn loop off' : 'Loop'} onPress={toggleLoop}>
      <View style={[styles.circle, isLooping && { backgroundColor: colors.fill }]}>
        <Icon name="repeat" size={19} color={isLooping ? 'accent' : 'secondaryText'} />
      </View>
    </IconButton>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
