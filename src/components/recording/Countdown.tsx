import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { isSharperInLandscape } from '@/domain/recording/captureFormat';
import { COUNTDOWN_START } from '@/domain/recording/recordingState';
import { useRecordingStore } from '@/hooks/recordingContext';
import { useColors } from '@/hooks/useColors';
import { useWindowClass } from '@/hooks/useWindowClass';
import { radius, spacing } from '@/theme/tokens';
import { CountdownDial } from './CountdownDial';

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
    <SafeAreaView aria-modal style={[styles.countdown, { backgroundColor: colors.mediaBadge }]}>
      <CountdownDial count={count} />
      <Button
        label="Cancel"
        onPress={requestStop}
        style={{ backgroundColor: colors.placeholder }}
      />
      {hasRotationHint && (
        <View style={[styles.hint, { backgroundColor: colors.raised }]}>
          <Icon name="rotate-cw" size={18} color="secondaryText" />
          <AppText color="secondaryText" style={styles.hintText}>
            For a sharper picture, turn your phone sideways before you record.
          </AppText>
        </View>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  countdown: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  hint: {
    maxWidth: 290,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  hintText: { flexShrink: 1 },
});
