import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import type { ProjectMode } from '@/domain/project';
import { spacing } from '@/theme/tokens';

export function ProjectModeButtons({ onSelect }: { onSelect(mode: ProjectMode): void }) {
  return (
    <View style={styles.buttons}>
      <Button label="Import Video" icon="film" variant="main" onPress={() => onSelect('video')} />
      <Button label="Import Image" icon="image" onPress={() => onSelect('image')} />
      <Button label="Start Live Camera" icon="video" onPress={() => onSelect('live')} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
});
