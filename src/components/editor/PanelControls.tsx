import { StyleSheet, View } from 'react-native';
import { LayerList } from '@/components/drawing/LayerList';
import { AudioIndicator } from '@/components/recording/AudioIndicator';
import { RecordButton } from '@/components/recording/RecordButton';
import { spacing } from '@/theme/tokens';
import { controlStyles } from './controlStyles';
import { useEditor } from './editorContext';
import { EditorHeader } from './EditorHeader';
import { Region } from './Region';
import { Toolbar } from './Toolbar';
import { WideTimeline } from './WideTimeline';

export function PanelControls({ isLayerPanelOpen }: { isLayerPanelOpen: boolean }) {
  const { session, layout, isRecording } = useEditor();
  const hasTimeline = session.project.mode === 'video';

  return (
    <>
      <EditorHeader />
      <Region rect={layout.bands.left} style={controlStyles.centered}>
        <Toolbar isVertical />
      </Region>
      {session.media.mode === 'video' && isLayerPanelOpen && !isRecording && (
        <Region rect={layout.bands.right} style={styles.layerPanel}>
          <LayerList videoPath={session.media.path} />
        </Region>
      )}
      <Region rect={layout.bands.bottom}>
        {hasTimeline ? (
          <WideTimeline />
        ) : (
          <View style={controlStyles.mainRow}>
            <View style={controlStyles.trailing}>
              <AudioIndicator hasName />
              <RecordButton />
            </View>
          </View>
        )}
      </Region>
    </>
  );
}

const styles = StyleSheet.create({
  layerPanel: { paddingHorizontal: spacing.md },
});
