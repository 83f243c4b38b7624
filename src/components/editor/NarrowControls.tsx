import { StyleSheet, View } from 'react-native';
import { CameraFlipButton } from '@/components/camera/CameraFlipButton';
import { FrameReadout } from '@/components/playback/FrameReadout';
import { JogRuler } from '@/components/playback/JogRuler';
import { LoopButton } from '@/components/playback/LoopButton';
import { MuteButton } from '@/components/playback/MuteButton';
import { SpeedButton } from '@/components/playback/SpeedButton';
import { TransportButtons } from '@/components/playback/TransportButtons';
import { AudioIndicator } from '@/components/recording/AudioIndicator';
import { RecordButton } from '@/components/recording/RecordButton';
import { FILMSTRIP_HEIGHT, READOUT_HEIGHT, ROW_HEIGHT } from '@/domain/editorLayout';
import { spacing } from '@/theme/tokens';
import { controlStyles } from './controlStyles';
import { useEditor } from './editorContext';
import { EditorFilmstrip } from './EditorFilmstrip';
import { EditorHeader } from './EditorHeader';
import { Region } from './Region';
import { Toolbar } from './Toolbar';

/** Below this width, the timecode and the frame number do not fit side by side. */
const INLINE_READOUT_MIN_WIDTH = 376;

export function NarrowControls() {
  const { session, layout, isRecording } = useEditor();
  const { mode } = session.project;
  const { bottom } = layout.bands;

  return (
    <>
      <EditorHeader />
      <Region rect={bottom} style={styles.bottom}>
        {mode === 'video' && (
          <>
            <View style={[controlStyles.row, styles.readoutRow]}>
              <View style={controlStyles.leading}>
                <FrameReadout
                  isStacked={bottom.width < INLINE_READOUT_MIN_WIDTH}
                  isEditable={!isRecording}
                />
              </View>
              <SpeedButton />
              <LoopButton />
              <MuteButton />
            </View>
            <View style={controlStyles.scrubberGutter}>
              <EditorFilmstrip height={FILMSTRIP_HEIGHT.compact} />
            </View>
            <JogRuler />
          </>
        )}
        <View style={controlStyles.mainRow}>
          <View style={controlStyles.leading}>
            <AudioIndicator hasName={false} />
          </View>
          {mode === 'video' ? <TransportButtons /> : <RecordButton />}
          <View style={controlStyles.trailing}>
            {mode === 'video' && <RecordButton />}
            {mode === 'live' && <CameraFlipButton />}
          </View>
        </View>
        <View style={[controlStyles.row, styles.toolbarRow]}>
          <Toolbar />
        </View>
      </Region>
    </>
  );
}

const styles = StyleSheet.create({
  bottom: { justifyContent: 'space-between' },
  readoutRow: { height: READOUT_HEIGHT, paddingLeft: spacing.gutter, paddingRight: spacing.xs },
  toolbarRow: { height: ROW_HEIGHT, justifyContent: 'center', paddingHorizontal: spacing.xs },
});
