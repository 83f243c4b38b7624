import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { buildLibraryRows, type LibraryRow, type LibrarySections } from '@/domain/libraryRows';
import type { Project } from '@/domain/project';
import type { Recording } from '@/domain/recording/recording';
import { useLibraryColumns } from '@/hooks/library/useLibraryColumns';
import { spacing } from '@/theme/tokens';
import { GridRow } from './GridRow';
import { ProjectCard } from './ProjectCard';
import { RecordingRow } from './RecordingRow';
import { SectionTitle } from './SectionTitle';

/** Lets the last row scroll clear of the floating button. */
const FOOTER_HEIGHT = 96;
/** Otherwise a project that moves to the top would be inserted above the visible rows. */
const SCROLL_ANCHORING = { disabled: true };

export interface LibraryItemHandlers {
  onOpenProject(project: Project): void;
  onShowProjectOptions(project: Project): void;
  onOpenRecording(recording: Recording): void;
  onShowRecordingOptions(recording: Recording): void;
}

interface LibraryListProps extends LibrarySections, LibraryItemHandlers {
  header?: ReactElement;
}

export function LibraryList({
  projects,
  recordings,
  hasTitles,
  header,
  ...handlers
}: LibraryListProps) {
  const insets = useSafeAreaInsets();
  const columns = useLibraryColumns();
  const rows = useMemo(
    () => buildLibraryRows({ projects, recordings, hasTitles }, columns),
    [projects, recordings, hasTitles, columns],
  );

  // Keys are column indexes, so that a recycled row updates its cards instead of remounting them.
  function renderRow({ item: row }: { item: LibraryRow }) {
    switch (row.type) {
      case 'title':
        return <SectionTitle title={row.title} count={row.count} />;
      case 'projects':
        return (
          <GridRow columnCount={columns.projectColumnCount}>
            {row.projects.map((project, columnIndex) => (
              <ProjectCard
                key={columnIndex}
                project={project}
                onOpen={handlers.onOpenProject}
                onShowOptions={handlers.onShowProjectOptions}
              />
            ))}
          </GridRow>
        );
      case 'recordings':
        return (
          <GridRow columnCount={columns.recordingColumnCount}>
            {row.recordings.map((recording, columnIndex) => (
              <RecordingRow
                key={columnIndex}
                recording={recording}
                onOpen={handlers.onOpenRecording}
                onShowOptions={handlers.onShowRecordingOptions}
              />
            ))}
          </GridRow>
        );
    }
  }

  return (
    <FlashList
      testID="library-list"
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: spacing.gutter,
        paddingBottom: insets.bottom + FOOTER_HEIGHT,
      }}
    />
  );
}
