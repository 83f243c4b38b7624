import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/tokens';

/** Lays `children` out in `columnCount` equal columns, and leaves any spare ones empty. */
export function GridRow({ columnCount, children }: { columnCount: number; children: ReactNode }) {
  const cells = Children.toArray(children);
  return (
    <View style={styles.row}>
      {Array.from({ length: columnCount }, (_, columnIndex) => (
        <View key={columnIndex} style={styles.cell}>
          {cells[columnIndex]}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1 },
});
