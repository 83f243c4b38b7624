import { useEffect, useState } from 'react';
import { ImportSheet } from '@/components/import/ImportSheet';
import { EmptyLibrary } from '@/components/library/EmptyLibrary';
import { LibraryHeader } from '@/components/library/LibraryHeader';
import { LibraryList } from '@/components/library/LibraryList';
import { NewProjectButton } from '@/components/library/NewProjectButton';
import { SafeContent } from '@/components/ui/SafeContent';
import { Screen } from '@/components/ui/Screen';
import type { Project, ProjectMode } from '@/domain/project';
import { useServiceContext } from '@/hooks/appContexts';
import { useLibraryStore } from '@/hooks/libraryContext';
import { createLiveProject } from '@/services/createLiveProject';
import type { ScreenProps } from './routes';

export function LibraryScreen({ navigation }: ScreenProps<'Library'>) {
  const context = useServiceContext();
  const { projects, recordings, reload } = useLibraryStore(state => state);
  const [importKind, setImportKind] = useState<'video' | 'image' | null>(null);
  useEffect(() => navigation.addListener('focus', reload), [navigation, reload]);
  const openProject = (project: Project) =>
    navigation.navigate('Editor', { projectId: project.id });
  const selectMode = (mode: ProjectMode) =>
    mode === 'live' ? openProject(createLiveProject(context)) : setImportKind(mode);

  return (
    <Screen>
      <SafeContent>
        <LibraryHeader />
        {projects.length === 0 ? (
          <EmptyLibrary onSelectMode={selectMode} />
        ) : (
          <>
            <LibraryList
              projects={projects}
              recordings={recordings}
              hasTitles
              onOpenProject={openProject}
              onShowProjectOptions={openProject}
              onOpenRecording={({ id }) =>
                navigation.navigate('RecordingDetail', { recordingId: id })
              }
              onShowRecordingOptions={({ id }) =>
                navigation.navigate('RecordingDetail', { recordingId: id })
              }
            />
            <NewProjectButton onSelectMode={selectMode} />
          </>
        )}
      </SafeContent>
      <ImportSheet
        isOpen={importKind !== null}
        kind={importKind ?? 'video'}
        onClose={() => setImportKind(null)}
        onImported={openProject}
      />
    </Screen>
  );
}
