import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { PressTarget } from '@/components/ui/PressTarget';
import { formatBytes, formatDuration } from '@/domain/format';
import { formatDay } from '@/domain/formatDate';
import type { Recording } from '@/domain/recording/recording';
import { useOptionsPress } from '@/hooks/library/useOptionsPress';
import { radius, spacing } from '@/theme/tokens';
import { Thumbnail } from './Thumbnail';

interface RecordingRowProps {
  recording: Recording;
  onOpen(recording: Recording): void;
  onShowOptions?(recording: Recording): void;
}

export function RecordingRow({ recording, onOpen, onShowOptions }: RecordingRowProps) {
  const { title, durationMs } = recording;
  const isFailed = recording.status === 'failed';
  const day = formatDay(recording.createdAt, Date.now());
  const details = `${day} · ${isFailed ? "Couldn't be saved" : formatBytes(recording.sizeBytes)}`;
  const optionsProps = useOptionsPress(() => onShowOptions?.(recording));

  return (
    <View style={styles.row}>
      <PressTarget
        testID="recording-row"
        aria-label={`${title}, Recording, ${isFailed ? '' : `${formatDuration(durationMs)}, `}${details}`}
        onPress={() => onOpen(recording)}
        {...(onShowOptions && optionsProps)}
        style={styles.content}
      >
        <Thumbnail
          storedPath={recording.thumbnailPath}
          placeholderIcon={isFailed ? 'alert-triangle' : 'play-circle'}
          durationMs={isFailed ? null : durationMs}
          style={styles.thumbnail}
        />
        <View style={styles.text}>
          <AppText variant="row" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color={isFailed ? 'error' : 'secondaryText'}>
            {details}
          </AppText>
        </View>
      </PressTarget>
      {onShowOptions && (
        <IconButton
          label="Recording options"
          accessibilityHint={title}
          icon="more-vertical"
          color="secondaryText"
          onPress={() => onShowOptions(recording)}
          style={styles.optionsButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 6,
  },
  thumbnail: { width: 112, aspectRatio: 16 / 9, borderRadius: radius.thumbnail },
  text: { flex: 1, gap: 2 },
  optionsButton: { marginRight: -spacing.md },
});
