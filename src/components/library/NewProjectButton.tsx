import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { ProjectMode } from '@/domain/project';
import { spacing } from '@/theme/tokens';
import { ProjectModeButtons } from './ProjectModeButtons';

/** The floating button and the sheet that it opens. */
export function NewProjectButton({ onSelectMode }: { onSelectMode(mode: ProjectMode): void }) {
  const insets = useSafeAreaInsets();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectMode(mode: ProjectMode) {
    setIsSheetOpen(false);
    onSelectMode(mode);
  }

  return (
    <>
      <Button
        label="New project"
        icon="plus"
        variant="main"
        onPress={() => setIsSheetOpen(true)}
        style={[styles.button, { bottom: insets.bottom + spacing.lg }]}
      />
      <Sheet isOpen={isSheetOpen} title="New project" onClose={() => setIsSheetOpen(false)}>
        <ProjectModeButtons onSelect={selectMode} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: spacing.gutter, minHeight: 56, paddingHorizontal: 20 },
});
