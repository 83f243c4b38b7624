import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import type { ProjectMode } from '@/domain/project';
import { useWindowClass } from '@/hooks/useWindowClass';
import { spacing } from '@/theme/tokens';
import { ProjectModeButtons } from './ProjectModeButtons';
import { PitchIllustration } from './PitchIllustration';

export function EmptyLibrary({ onSelectMode }: { onSelectMode(mode: ProjectMode): void }) {
  const windowClass = useWindowClass();
  const insets = useSafeAreaInsets();
  const isSideBySide = windowClass === 'phoneLandscape';

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[
        styles.content,
        isSideBySide && styles.sideBySide,
        { paddingBottom: insets.bottom + spacing.xl },
      ]}
    >
      <View
        style={[
          styles.introduction,
          windowClass === 'phonePortrait' && styles.growing,
          isSideBySide && styles.column,
        ]}
      >
        <PitchIllustration />
        <AppText
          role="heading"
          variant="heading"
          style={[styles.text, isSideBySide ? styles.compactTitle : styles.title]}
        >
          No projects yet
        </AppText>
        <AppText color="secondaryText" style={styles.text}>
          {'Find the frame, draw on it and talk it through.\nEverything stays on this device.'}
        </AppText>
      </View>
      <View style={[styles.buttons, isSideBySide && styles.column]}>
        <ProjectModeButtons onSelect={onSelectMode} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingHorizontal: spacing.xl,
  },
  sideBySide: { flexDirection: 'row' },
  column: { flex: 1, maxWidth: 340 },
  introduction: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  growing: { flexGrow: 1 },
  title: { marginTop: spacing.xl },
  compactTitle: { marginTop: spacing.sm },
  text: { textAlign: 'center' },
  buttons: { width: '100%', maxWidth: 380 },
});
