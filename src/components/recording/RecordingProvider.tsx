import { useState, type ReactNode } from 'react';
import { PixelRatio } from 'react-native';
import type { Project } from '@/domain/project';
import { useServiceContext, useSettingsStoreApi, useShowToast } from '@/hooks/appContexts';
import { RecordingStoreProvider } from '@/hooks/recording/recordingContext';
import { useMuteWhileRecording } from '@/hooks/recording/useMuteWhileRecording';
import { useRecordingInterruptions } from '@/hooks/recording/useRecordingInterruptions';
import { useRecordingReady } from '@/hooks/recording/useRecordingReady';
import type { PlaybackStore } from '@/store/playbackStore';
import { createRecordingStore } from '@/store/recordingStore';
import { AudioProvider } from './AudioProvider';

interface RecordingProviderProps {
  project: Project;
  /** Null for an image or a live project. */
  playbackStore: PlaybackStore | null;
  onRecordingReady(recordingId: string): void;
  children: ReactNode;
}

export function RecordingProvider({
  project,
  playbackStore,
  onRecordingReady,
  children,
}: RecordingProviderProps) {
  const context = useServiceContext();
  const settingsStore = useSettingsStoreApi();
  const showToast = useShowToast();
  const [store] = useState(() =>
    createRecordingStore({
      context,
      project,
      pixelRatio: PixelRatio.get(),
      getSettings: () => settingsStore.getState().settings,
      showToast,
    }),
  );

  useMuteWhileRecording(store, playbackStore);
  useRecordingInterruptions(store);
  useRecordingReady(store, onRecordingReady);

  return (
    <RecordingStoreProvider value={store}>
      <AudioProvider>{children}</AudioProvider>
    </RecordingStoreProvider>
  );
}
