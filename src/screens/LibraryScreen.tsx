import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState, Keyboard } from 'react-native';
import { ImportSheet } from '@/components/import/ImportSheet';
import { LibraryContent } from '@/components/library/LibraryContent';
import { LibraryHeader } from '@/components/library/LibraryHeader';
import { ProjectOptions } from '@/components/library/ProjectOptions';
import { RecordingOptions } from '@/components/library/RecordingOptions';
import { RecoveryDialog } from '@/components/library/RecoveryDialog';
import { IconButton } from '@/components/ui/IconButton';
import { SafeContent } from '@/components/ui/SafeContent';
import { Screen } from '@/components/ui/Screen';
import type { MediaKind, Project, ProjectMode } from '@/domain/project';
import type { Recording } from '@/domain/recording/recording';
import { useServiceContext, useShowToast } from '@/hooks/appContexts';
import { useLibraryStore } from '@/hooks/library/libraryContext';
import { useItemOptions } from '@/hooks/library/useItemOptions';
import { createLiveProject } from '@/services/createLiveProject';
import type { ScreenProps } from './routes';

/** Clears the floating button. */
const TOAST_OFFSET = 84;

export function LibraryScreen({ navigation }: ScreenProps<'Library'>) {
  const context = useServiceContext();
  const showToast = useShowToast();
  const isFocused = useIsFocused();
  const reload = useLibraryStore(state => state.reload);
  const addMissingThumbnails = useLibraryStore(state => state.addMissingThumbnails);
  const waitForSweep = useLibraryStore(state => state.waitForSweep);
  const [importKind, setImportKind] = useState<MediaKind>('video');
  const [isImportOpen, setIsImportOpen] = useState(false);
  const [projectOptions, showProjectOptions] = useItemOptions<Project>();
  const [recordingOptions, showRecordingOptions] = useItemOptions<Recording>();

  useFocusEffect(
    useCallback(() => {
      function refreshLibrary() {
        reload();
        void addMissingThumbnails();
      }
      refreshLibrary();
      // Dates such as "just now" go stale while the app is in the background.
      const subscription = AppState.addEventListener('change', appState => {
        if (appState === 'active') refreshLibrary();
      });
      return () => subscription.remove();
    }, [reload, addMissingThumbnails]),
  );

  /** Other screens write files, so they wait for the sweep. A second tap finds the focus gone. */
  async function leaveLibrary(openScreen: () => void) {
    Keyboard.dismiss();
    await waitForSweep();
    if (navigation.isFocused()) openScreen();
  }

  const openProject = ({ id }: Project) =>
    leaveLibrary(() => navigation.navigate('Editor', { projectId: id }));
  const openRecording = ({ id }: Recording) =>
    leaveLibrary(() => navigation.navigate('RecordingDetail', { recordingId: id }));
  const openSettings = () => leaveLibrary(() => navigation.navigate('Settings'));

  function startLiveCamera() {
    try {
      navigation.navigate('Editor', { projectId: createLiveProject(context).id });
    } catch {
      showToast("Couldn't create the project. Free some space and try again.", 'error');
    }
  }

  function selectMode(mode: ProjectMode) {
    if (mode === 'live') return leaveLibrary(startLiveCamera);
    setImportKind(mode);
    setIsImportOpen(true);
  }

  return (
    <Screen toastOffset={TOAST_OFFSET}>
      <SafeContent>
        <LibraryHeader>
          <IconButton label="Settings" icon="settings" onPress={openSettings} />
        </LibraryHeader>
        <LibraryContent
          onSelectMode={selectMode}
          onOpenProject={openProject}
          onShowProjectOptions={showProjectOptions}
          onOpenRecording={openRecording}
          onShowRecordingOptions={showRecordingOptions}
        />
      </SafeContent>
      <ImportSheet
        isOpen={isImportOpen}
        kind={importKind}
        onClose={() => setIsImportOpen(false)}
        onImported={openProject}
      />
      {projectOptions && <ProjectOptions {...projectOptions} />}
      {recordingOptions && <RecordingOptions {...recordingOptions} />}
      {isFocused && <RecoveryDialog onOpenRecording={openRecording} />}
    </Screen>
  );
}
