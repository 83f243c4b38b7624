import { useCallback } from 'react';
import { CameraProvider } from '@/components/camera/CameraProvider';
import { DrawingProvider } from '@/components/drawing/DrawingProvider';
import { Editor } from '@/components/editor/Editor';
import { EditorPlaceholder } from '@/components/editor/EditorPlaceholder';
import { RecordingProvider } from '@/components/recording/RecordingProvider';
import { PlaybackStoreProvider } from '@/hooks/playback/playbackContext';
import { ForceDarkContext } from '@/hooks/useColors';
import { useEditorSession } from '@/hooks/editor/useEditorSession';
import type { ScreenProps } from './routes';

function EditorRoute({ navigation, route }: ScreenProps<'Editor'>) {
  const state = useEditorSession(route.params.projectId);
  const goBack = useCallback(() => navigation.goBack(), [navigation]);
  const openRecording = useCallback(
    (recordingId: string) => navigation.navigate('RecordingDetail', { recordingId }),
    [navigation],
  );

  if (state.status !== 'ready') return <EditorPlaceholder status={state.status} onBack={goBack} />;

  const { project, media, playbackStore } = state.session;
  return (
    <PlaybackStoreProvider value={playbackStore}>
      <DrawingProvider project={project} mediaSize={media.size} playbackStore={playbackStore}>
        <RecordingProvider
          project={project}
          playbackStore={playbackStore}
          onRecordingReady={openRecording}
        >
          <CameraProvider isLive={media.mode === 'live'}>
            <Editor session={state.session} onBack={goBack} onOpenRecording={openRecording} />
          </CameraProvider>
        </RecordingProvider>
      </DrawingProvider>
    </PlaybackStoreProvider>
  );
}

export function EditorScreen(props: ScreenProps<'Editor'>) {
  return (
    <ForceDarkContext value>
      {/* The key discards every store when the route is reused for another project. */}
      <EditorRoute key={props.route.params.projectId} {...props} />
    </ForceDarkContext>
  );
}
