import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/theme/tokens';
import { LayerRows } from './LayerRows';

/** Fills the tablet's side panel. */
export function LayerList({ videoPath }: { videoPath: string }) {
  return (
    <View style={styles.panel}>
      <AppText role="heading" variant="section" style={styles.title}>
        Layers
      </AppText>
      <LayerRows videoPath={videoPath} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, gap: spacing.sm },
  title: { paddingHorizontal: spacing.xs },
});
