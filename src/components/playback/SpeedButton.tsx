import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { usePlaybackStore } from '@/hooks/playback/playbackContext';
import { useColors } from '@/hooks/useColors';
import { PLAYBACK_RATES } from '@/store/playbackStore';
import { radius } from '@/theme/tokens';

/** Each press selects the next slower speed, then full speed again. */
export function SpeedButton() {
  const colors = useColors();
  const rate = usePlaybackStore(state => state.rate);
  const setRate = usePlaybackStore(state => state.setRate);
  const nextRate = PLAYBACK_RATES[(PLAYBACK_RATES.indexOf(rate) + 1) % PLAYBACK_RATES.length];
  return (
    <IconButton
      label={`Playback speed ${rate}×`}
      accessibilityHint={`Changes to ${nextRate}×`}
      onPress={() => setRate(nextRate)}
      style={styles.button}
    >
      <View style={[styles.pill, { backgroundColor: colors.fill }]}>
        <AppText variant="label" numberOfLines={1}>
          {rate}×
        </AppText>
      </View>
    </IconButton>
  );
}

const styles = StyleSheet.create({
  button: { width: 56 },
  pill: {
    width: 52,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
