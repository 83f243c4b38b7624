import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { isSharperInLandscape } from '@/domain/recording/captureFormat';
import { COUNTDOWN_START } from '@/domain/recording/recordingState';
import { useRecordingStore } from '@/hooks/recording/recordingContext';
import { useColors } from '@/hooks/useColors';
import { useWindowClass } from '@/hooks/useWindowClass';
import { spacing } from '@/theme/tokens';
import { CountdownDial } from './CountdownDial';
import { CountdownHint } from './CountdownHint';

/** It has no exit animation, which would be in the first frames of the file. */
export function Countdown({ count }: { count: number }) {
  const colors = useColors();
  const requestStop = useRecordingStore(state => state.requestStop);
  const isPhonePortrait = useWindowClass() === 'phonePortrait';
  const hasRotationHint = useRecordingStore(
    ({ geometry }) => isPhonePortrait && geometry !== null && isSharperInLandscape(geometry),
  );

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`Recording starts in ${COUNTDOWN_START} seconds`);
  }, []);

  return (
    <SafeAreaView style={[styles.countdown, { backgroundColor: colors.mediaBadge }]}>
      <CountdownDial count={count} />
      <Button
        label="Cancel"
        onPress={requestStop}
        style={[styles.cancel, { backgroundColor: colors.placeholder }]}
      />
      <View style={styles.hints}>
        {hasRotationHint && (
          <CountdownHint
            icon="rotate-cw"
            text="For a sharper picture, turn your phone sideways before you record."
          />
        )}
        {/* iOS leaves notifications out of the capture by itself. */}
        {Platform.OS === 'android' && (
          <CountdownHint
            icon="bell-off"
            text="Turn on Do Not Disturb to keep notifications out of your recording."
          />
        )}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  countdown: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  cancel: { minWidth: 136 },
  hints: { gap: spacing.sm },
});
