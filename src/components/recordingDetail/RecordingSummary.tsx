import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { formatBytes, formatDuration } from '@/domain/format';
import { formatClockTime, formatDay } from '@/domain/formatDate';
import type { Recording } from '@/domain/recording/recording';
import { spacing } from '@/theme/tokens';

function describeRecording({
  status,
  durationMs,
  sizeBytes,
  width,
  height,
  createdAt,
}: Recording): string {
  const date = `${formatDay(createdAt, Date.now())}, ${formatClockTime(createdAt)}`;
  if (status !== 'ready') return date;
  return (
    [formatDuration(durationMs), formatBytes(sizeBytes), `${width} × ${height}`, date]
      // A line may break between the facts, but not inside one.
      .map(fact => fact.replaceAll(' ', '\u00A0'))
      .join(' · ')
  );
}

export function RecordingSummary({
  recording,
  onRename,
}: {
  recording: Recording;
  onRename(): void;
}) {
  return (
    <View>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {recording.title}
        </AppText>
        <IconButton label="Rename" icon="edit-2" color="secondaryText" onPress={onRename} />
      </View>
      <AppText color="secondaryText">{describeRecording(recording)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -spacing.md },
  title: { flex: 1, paddingTop: 10, paddingBottom: spacing.sm },
});
