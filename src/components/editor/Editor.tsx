import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { InlineToolOptions } from '@/components/drawing/InlineToolOptions';
import { LayerSheet } from '@/components/drawing/LayerSheet';
import { ToolSheet } from '@/components/drawing/ToolSheet';
import { ExportSheet } from '@/components/export/ExportSheet';
import { RecordingOverlays } from '@/components/recording/RecordingOverlays';
import { MaxFontScaleContext } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { Toast } from '@/components/ui/Toast';
import { useServiceContext } from '@/hooks/appContexts';
import { useEditorLayout } from '@/hooks/editor/useEditorLayout';
import type { EditorSession } from '@/hooks/editor/useEditorSession';
import { useProjectThumbnail } from '@/hooks/editor/useProjectThumbnail';
import { useRecordingUi } from '@/hooks/recording/useRecordingUi';
import { useSavedFramePosition } from '@/hooks/editor/useSavedFramePosition';
import { useSceneSnapshot } from '@/hooks/editor/useSceneSnapshot';
import { renderExportImage } from '@/services/renderExportImage';
import { EditorProvider, type EditorContextValue } from './editorContext';
import { EditorStage } from './EditorStage';
import { PlaybackErrorDialog } from './PlaybackErrorDialog';
import { getRectStyle, Region } from './Region';

/** The controls have fixed heights, so that the picture never moves. Sheets scale fully. */
const MAX_CONTROL_FONT_SCALE = 1.2;

type Panel = 'toolSheet' | 'layerSheet' | 'exportSheet' | 'inlineToolOptions';

interface EditorProps {
  session: EditorSession;
  onBack(): void;
  onOpenRecording(recordingId: string): void;
}

export function Editor({ session, onBack, onOpenRecording }: EditorProps) {
  const context = useServiceContext();
  const isFocused = useIsFocused();
  const { isActive: isRecording, areControlsHidden } = useRecordingUi();
  const [openPanel, setOpenPanel] = useState<Panel | null>(null);
  const [isLayerPanelOpen, setIsLayerPanelOpen] = useState(true);
  const layout = useEditorLayout(session.media, isLayerPanelOpen, isRecording);
  const getScene = useSceneSnapshot(session, layout.viewport);
  useProjectThumbnail(session.project, getScene);
  useSavedFramePosition(session);

  // A sheet would cover the viewport, so a recording allows only the inline options.
  const canShowPanel =
    openPanel === 'inlineToolOptions' ? isRecording && !areControlsHidden : !isRecording;
  if (openPanel !== null && !canShowPanel) setOpenPanel(null);
  const closePanel = () => setOpenPanel(null);

  const editor = useMemo<EditorContextValue>(
    () => ({
      session,
      layout,
      isRecording,
      onBack,
      onOpenToolOptions: () => setOpenPanel(isRecording ? 'inlineToolOptions' : 'toolSheet'),
      onOpenLayers: () =>
        layout.arrangement === 'panels'
          ? setIsLayerPanelOpen(isOpen => !isOpen)
          : setOpenPanel('layerSheet'),
      onOpenExport: () => {
        session.playbackStore?.getState().pause();
        setOpenPanel('exportSheet');
      },
    }),
    [session, layout, isRecording, onBack],
  );

  return (
    <EditorProvider value={editor}>
      <Screen toastOffset={null}>
        <MaxFontScaleContext value={MAX_CONTROL_FONT_SCALE}>
          <EditorStage isLayerPanelOpen={isLayerPanelOpen} />
          {openPanel === 'inlineToolOptions' && (
            <Region rect={layout.inlineOptions}>
              <InlineToolOptions onClose={closePanel} />
            </Region>
          )}
        </MaxFontScaleContext>
        <ToolSheet isOpen={openPanel === 'toolSheet'} onClose={closePanel} />
        {session.media.mode === 'video' && (
          <LayerSheet
            isOpen={openPanel === 'layerSheet'}
            videoPath={session.media.path}
            onClose={closePanel}
          />
        )}
        <ExportSheet
          isOpen={openPanel === 'exportSheet'}
          onClose={closePanel}
          project={session.project}
          renderImage={() => renderExportImage(context, getScene())}
          onOpenRecording={onOpenRecording}
        />
        {session.project.mode === 'video' && <PlaybackErrorDialog />}
        <RecordingOverlays />
      </Screen>
      <MaxFontScaleContext value={MAX_CONTROL_FONT_SCALE}>
        {isFocused && <Toast style={getRectStyle(layout.notice)} />}
      </MaxFontScaleContext>
    </EditorProvider>
  );
}
