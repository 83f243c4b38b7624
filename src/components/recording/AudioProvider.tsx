import { useEffect, useState, type ReactNode } from 'react';
import { useDevice, useSettingsStoreApi, useShowToast } from '@/hooks/appContexts';
import { AudioStoreProvider, MicrophonePermissionProvider } from '@/hooks/recording/audioContext';
import { useRecordingStoreApi } from '@/hooks/recording/recordingContext';
import { useIsEditorInFront } from '@/hooks/editor/useIsEditorInFront';
import { usePermission } from '@/hooks/usePermission';
import { useRecordingUi } from '@/hooks/recording/useRecordingUi';
import { createAudioStore } from '@/store/audioStore';

/** Keeps the microphone open for the level meter, once permitted and while the Editor is in front. */
export function AudioProvider({ children }: { children: ReactNode }) {
  const { audioInputs } = useDevice();
  const settingsStore = useSettingsStoreApi();
  const recordingStore = useRecordingStoreApi();
  const showToast = useShowToast();
  const [store] = useState(() =>
    createAudioStore(audioInputs, settingsStore, message => {
      if (recordingStore.getState().recordingState.phase === 'recording') showToast(message);
    }),
  );

  const permission = usePermission('microphone');
  const { checkPermission } = permission;
  const isRecordingActive = useRecordingUi().isActive;
  useEffect(() => {
    // Starting a recording asks for the permission by itself.
    if (isRecordingActive) void checkPermission();
  }, [isRecordingActive, checkPermission]);

  const isMonitoring = useIsEditorInFront() && permission.status === 'granted';
  useEffect(() => store.getState().observeRoute(), [store]);
  useEffect(() => {
    if (!isMonitoring) return undefined;
    audioInputs.setMonitoring(true);
    return () => audioInputs.setMonitoring(false);
  }, [audioInputs, isMonitoring]);

  return (
    <AudioStoreProvider value={store}>
      <MicrophonePermissionProvider value={permission}>{children}</MicrophonePermissionProvider>
    </AudioStoreProvider>
  );
}
