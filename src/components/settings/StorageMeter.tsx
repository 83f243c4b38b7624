import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { formatBytes } from '@/domain/format';
import { useColors } from '@/hooks/useColors';
import type { StorageUsage } from '@/services/storageUsage';
import { radius, spacing } from '@/theme/tokens';

const KINDS = [
  { label: 'Media', field: 'mediaBytes', color: '#FFD60A' },
  { label: 'Recordings', field: 'recordingBytes', color: '#32D7FF' },
  { label: 'Cache', field: 'cacheBytes', color: '#7C7C85' },
] as const;

/** `usage` is null while it is being measured. */
export function StorageMeter({ usage }: { usage: StorageUsage | null }) {
  const colors = useColors();
  const segments = KINDS.map(kind => ({ ...kind, sizeBytes: usage?.[kind.field] ?? 0 }));
  const usedBytes = segments.reduce((totalBytes, { sizeBytes }) => totalBytes + sizeBytes, 0);

  return (
    <View
      accessible
      testID="storage-meter"
      style={[styles.meter, { backgroundColor: colors.surface }]}
    >
      <View style={styles.totals}>
        <AppText variant="row">{usage ? `${formatBytes(usedBytes)} used` : 'Measuring…'}</AppText>
        {usage && (
          <AppText variant="caption" color="secondaryText">
            {formatBytes(usage.freeBytes)} free
          </AppText>
        )}
      </View>
      <View style={[styles.bar, usedBytes === 0 && { backgroundColor: colors.placeholder }]}>
        {segments
          .filter(({ sizeBytes }) => sizeBytes > 0)
          .map(({ label, sizeBytes, color }) => (
            <View
              key={label}
              style={[
                styles.segment,
                { flexGrow: (100 * sizeBytes) / usedBytes, backgroundColor: color },
              ]}
            />
          ))}
      </View>
      <View style={styles.legend}>
        {segments.map(({ label, sizeBytes, color }) => (
          <View key={label} style={styles.legendItem}>
            <View style={[styles.dot, { backgroundColor: color }]} />
            <AppText variant="caption" color="secondaryText">
              {usage ? `${label} ${formatBytes(sizeBytes)}` : label}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: 10, padding: spacing.lg },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  bar: { height: 8, flexDirection: 'row', gap: 2, borderRadius: radius.pill, overflow: 'hidden' },
  segment: { flexBasis: 4 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  dot: { width: 7, height: 7, borderRadius: radius.pill },
});
