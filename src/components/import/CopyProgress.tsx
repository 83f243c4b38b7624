import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useColors } from '@/hooks/useColors';
import { radius, spacing } from '@/theme/tokens';

interface CopyProgressProps {
  label: string;
  percent: number;
  onCancel(): void;
}

export function CopyProgress({ label, percent, onCancel }: CopyProgressProps) {
  const colors = useColors();
  return (
    <>
      <View style={styles.labels}>
        <AppText variant="row" numberOfLines={1} ellipsizeMode="middle" style={styles.label}>
          {label}
        </AppText>
        <AppText color="secondaryText" isTabular>
          {percent}%
        </AppText>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label="Progress"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.track, { backgroundColor: colors.fillStrong }]}
      >
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.mainAction }]} />
      </View>
      <AppText variant="caption" color="secondaryText">
        Keep Chalkover open until this finishes.
      </AppText>
      <Button label="Cancel" onPress={onCancel} />
    </>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  track: { height: 6, borderRadius: radius.pill, overflow: 'hidden' },
  bar: { flex: 1, borderRadius: radius.pill },
});
