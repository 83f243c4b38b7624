import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AngleReadout } from '@/components/drawing/AngleReadout';
import { ScrubSurface } from '@/components/playback/ScrubSurface';
import { useRecordingStore } from '@/hooks/recording/recordingContext';
import { useRecordingUi } from '@/hooks/recording/useRecordingUi';
import { useStopGesture } from '@/hooks/recording/useStopGesture';
import { CleanFeedControls } from './CleanFeedControls';
import { useEditor } from './editorContext';
import { EditorControls } from './EditorControls';
import { MediaViewport } from './MediaViewport';
import { PalmShield } from './PalmShield';
import { Region } from './Region';
import { ViewportMask } from './ViewportMask';

/** The viewport and the controls around it, from bottom to top. */
export function EditorStage({ isLayerPanelOpen }: { isLayerPanelOpen: boolean }) {
  const { session, layout } = useEditor();
  const { areControlsHidden } = useRecordingUi();
  const isStylusDown = useSharedValue(false);
  const stopGesture = useStopGesture(isStylusDown);

  const { width, height } = useSafeAreaFrame();
  const setViewportRect = useRecordingStore(state => state.setViewportRect);
  useEffect(() => {
    setViewportRect(layout.viewport, { width, height });
  }, [setViewportRect, layout.viewport, width, height]);

  return (
    <GestureDetector gesture={stopGesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {areControlsHidden && session.project.mode === 'video' && (
          <ScrubSurface simultaneousWith={stopGesture} />
        )}
        <MediaViewport isStylusDown={isStylusDown} simultaneousWith={stopGesture} />
        <ViewportMask viewport={layout.viewport} />
        <EditorControls isHidden={areControlsHidden} isLayerPanelOpen={isLayerPanelOpen} />
        {areControlsHidden && <CleanFeedControls />}
        <Region rect={layout.notice}>
          <AngleReadout />
        </Region>
        <PalmShield isStylusDown={isStylusDown} />
      </View>
    </GestureDetector>
  );
}
