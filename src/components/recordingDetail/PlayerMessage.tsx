import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { useColors } from '@/hooks/useColors';
import { radius, spacing } from '@/theme/tokens';

const MESSAGES = {
  failed: {
    title: "This recording couldn't be saved",
    message:
      'It ended before any playable video was written. Record it again, then delete this one.',
  },
  missing: {
    title: 'The video file is missing',
    message: "It's no longer on this device. Record it again, then delete this one.",
  },
  unplayable: {
    title: "This recording can't be played",
    message: 'Try again, or save it to Files and open it in another app.',
  },
};

interface PlayerMessageProps {
  reason: keyof typeof MESSAGES;
  onRetry?(): void;
}

/** Takes the player's place when there is nothing to play. */
export function PlayerMessage({ reason, onRetry }: PlayerMessageProps) {
  const { title, message } = MESSAGES[reason];
  return (
    <View style={[styles.card, { backgroundColor: useColors().surface }]}>
      <Icon name="alert-triangle" size={26} color="secondaryText" />
      <AppText role="heading" variant="section" style={styles.text}>
        {title}
      </AppText>
      <AppText color="secondaryText" style={styles.text}>
        {message}
      </AppText>
      {onRetry && <Button label="Try again" onPress={onRetry} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl, borderRadius: radius.group },
  text: { maxWidth: 340, textAlign: 'center' },
  button: { marginTop: spacing.sm },
});
