import { StyleSheet, View } from 'react-native';
import { CameraFlipButton } from '@/components/camera/CameraFlipButton';
import { AudioIndicator } from '@/components/recording/AudioIndicator';
import { RecordButton } from '@/components/recording/RecordButton';
import { spacing } from '@/theme/tokens';
import { controlStyles } from './controlStyles';
import { useEditor } from './editorContext';
import { EditorHeader } from './EditorHeader';
import { Region } from './Region';
import { Toolbar } from './Toolbar';
import { WideTimeline } from './WideTimeline';

const AUDIO_NAME_MIN_WIDTH = 740;

export function WideControls() {
  const { session, layout } = useEditor();
  const { mode } = session.project;
  const { bottom } = layout.bands;

  return (
    <>
      <EditorHeader />
      <Region rect={bottom}>
        {mode === 'video' && <WideTimeline />}
        <View style={controlStyles.mainRow}>
          <View style={controlStyles.leading}>
            {mode !== 'video' && <AudioIndicator hasName={bottom.width >= AUDIO_NAME_MIN_WIDTH} />}
          </View>
          <Toolbar />
          <View style={[controlStyles.trailing, styles.captureButtons]}>
            {mode === 'live' && <CameraFlipButton />}
            {mode !== 'video' && <RecordButton />}
          </View>
        </View>
      </Region>
    </>
  );
}

const styles = StyleSheet.create({
  captureButtons: { gap: spacing.xs },
});
