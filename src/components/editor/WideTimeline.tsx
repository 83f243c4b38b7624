import { StyleSheet, View } from 'react-native';
import { FrameReadout } from '@/components/playback/FrameReadout';
import { JogRuler } from '@/components/playback/JogRuler';
import { LoopButton } from '@/components/playback/LoopButton';
import { MuteButton } from '@/components/playback/MuteButton';
import { SpeedButton } from '@/components/playback/SpeedButton';
import { TransportButtons } from '@/components/playback/TransportButtons';
import { AudioIndicator } from '@/components/recording/AudioIndicator';
import { RecordButton } from '@/components/recording/RecordButton';
import { FILMSTRIP_HEIGHT } from '@/domain/editorLayout';
import { spacing } from '@/theme/tokens';
import { controlStyles } from './controlStyles';
import { useEditor } from './editorContext';
import { EditorFilmstrip } from './EditorFilmstrip';

/** Below this width, an inline readout would push the transport buttons off centre. */
const INLINE_READOUT_MIN_WIDTH = 960;

export function WideTimeline() {
  const { layout, isRecording } = useEditor();
  return (
    <>
      <View style={[styles.scrubbers, controlStyles.scrubberGutter]}>
        <EditorFilmstrip height={FILMSTRIP_HEIGHT.regular} />
        <JogRuler />
      </View>
      <View style={controlStyles.mainRow}>
        <View style={controlStyles.leading}>
          <View style={styles.readout}>
            <FrameReadout
              isStacked={layout.bands.bottom.width < INLINE_READOUT_MIN_WIDTH}
              isEditable={!isRecording}
            />
          </View>
          <SpeedButton />
          <LoopButton />
          <MuteButton />
        </View>
        <TransportButtons />
        <View style={controlStyles.trailing}>
          <AudioIndicator hasName />
          <RecordButton />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scrubbers: { flex: 1, justifyContent: 'flex-end' },
  readout: { marginRight: spacing.sm },
});
