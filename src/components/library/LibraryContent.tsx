import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import type { ProjectMode } from '@/domain/project';
import { useLibraryStore } from '@/hooks/library/libraryContext';
import { spacing } from '@/theme/tokens';
import { DatabaseErrorMessage } from './DatabaseErrorMessage';
import { EmptyLibrary } from './EmptyLibrary';
import { LibraryList, type LibraryItemHandlers } from './LibraryList';
import { LibrarySkeleton } from './LibrarySkeleton';
import { NewProjectButton } from './NewProjectButton';
import { ProjectModeButtons } from './ProjectModeButtons';
import { TabbedLibrary } from './TabbedLibrary';

/** With more of either, the recordings would be a long scroll away, or hard to find by eye. */
const MAX_STACKED_PROJECT_COUNT = 8;
const MAX_STACKED_RECORDING_COUNT = 20;

interface LibraryContentProps extends LibraryItemHandlers {
  onSelectMode(mode: ProjectMode): void;
}

export function LibraryContent({ onSelectMode, ...handlers }: LibraryContentProps) {
  const { projects, recordings, status, reload } = useLibraryStore(state => state);

  if (status === 'loading') return <LibrarySkeleton />;
  if (status === 'failed') return <DatabaseErrorMessage onRetry={reload} />;
  if (projects.length + recordings.length === 0)
    return <EmptyLibrary onSelectMode={onSelectMode} />;

  const listProps = { projects, recordings, ...handlers };
  if (projects.length === 0) {
    const header = (
      <View style={styles.noProjects}>
        <AppText role="heading" variant="section">
          No projects yet
        </AppText>
        <ProjectModeButtons onSelect={onSelectMode} />
      </View>
    );
    return <LibraryList {...listProps} hasTitles header={header} />;
  }

  const isLong =
    projects.length > MAX_STACKED_PROJECT_COUNT || recordings.length > MAX_STACKED_RECORDING_COUNT;
  return (
    <>
      {isLong ? <TabbedLibrary {...listProps} /> : <LibraryList {...listProps} hasTitles />}
      <NewProjectButton onSelectMode={onSelectMode} />
    </>
  );
}

const styles = StyleSheet.create({
  noProjects: { maxWidth: 400, gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.lg },
});
