import { Platform, StyleSheet } from 'react-native';
import { ROW_HEIGHT } from '@/domain/editorLayout';
import { spacing } from '@/theme/tokens';

export const controlStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  /** A row whose middle child is centred by a `leading` and a `trailing` group. */
  mainRow: {
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.gutter,
  },
  leading: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  trailing: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.md,
  },
  /** Android's Back gesture takes a drag that starts within about 30 dp of either side. */
  scrubberGutter: { paddingHorizontal: Platform.OS === 'android' ? spacing.xxl : spacing.gutter },
  centered: { alignItems: 'center', justifyContent: 'center' },
  fill: { flex: 1 },
});
