import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { filterByTitle } from '@/domain/libraryRows';
import type { Project } from '@/domain/project';
import type { Recording } from '@/domain/recording/recording';
import { useBackListener } from '@/hooks/useBackListener';
import { spacing } from '@/theme/tokens';
import { LibraryList, type LibraryItemHandlers } from './LibraryList';
import { LibraryTab } from './LibraryTab';
import { SearchField } from './SearchField';

const NO_ITEMS: never[] = [];
const NO_MATCHES = { icon: 'search', message: 'Check the spelling, or try fewer words.' } as const;
const NO_RECORDINGS = {
  icon: 'mic',
  title: 'No recordings yet',
  message: 'Open a project and tap the red button to record your drawings and commentary.',
} as const;

interface TabbedLibraryProps extends LibraryItemHandlers {
  projects: Project[];
  recordings: Recording[];
}

/** A long library: each section is one tap away, and both can be searched. */
export function TabbedLibrary({ projects, recordings, ...handlers }: TabbedLibraryProps) {
  const [section, setSection] = useState<'projects' | 'recordings'>('projects');
  const [query, setQuery] = useState<string | null>(null);
  const isSearching = query !== null;
  const matches = useMemo(
    () => ({
      projects: filterByTitle(projects, query ?? ''),
      recordings: filterByTitle(recordings, query ?? ''),
    }),
    [projects, recordings, query],
  );
  useBackListener(isSearching, () => setQuery(null));

  const getTabProps = (tabSection: typeof section) => ({
    count: matches[tabSection].length,
    isSelected: section === tabSection,
    onSelect: () => setSection(tabSection),
  });

  return (
    <>
      <View style={styles.bar}>
        <View role="tablist" style={styles.tabs}>
          <LibraryTab title="Projects" {...getTabProps('projects')} />
          <LibraryTab title="Recordings" {...getTabProps('recordings')} />
        </View>
        <IconButton
          label={isSearching ? 'Close search' : 'Search'}
          icon={isSearching ? 'x' : 'search'}
          onPress={() => setQuery(isSearching ? null : '')}
        />
      </View>
      {isSearching && <SearchField query={query} onChange={setQuery} />}
      {matches[section].length > 0 ? (
        <LibraryList
          // Another section or query starts at the top.
          key={`${section}/${query ?? ''}`}
          projects={section === 'projects' ? matches.projects : NO_ITEMS}
          recordings={section === 'recordings' ? matches.recordings : NO_ITEMS}
          hasTitles={false}
          {...handlers}
        />
      ) : (
        <View style={styles.message}>
          <StatusMessage
            {...(query ? { ...NO_MATCHES, title: `No matching ${section}` } : NO_RECORDINGS)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
    paddingBottom: spacing.xs,
  },
  // Stays in the upper part of the screen, which the keyboard does not cover.
  message: { flex: 1, maxHeight: 280 },
  tabs: { flex: 1, flexDirection: 'row', paddingVertical: 6 },
});
