import { StyleSheet, View } from 'react-native';
import { FrameReadout } from '@/components/playback/FrameReadout';
import { JogRuler } from '@/components/playback/JogRuler';
import { MuteButton } from '@/components/playback/MuteButton';
import { TransportButtons } from '@/components/playback/TransportButtons';
import { AppText } from '@/components/ui/AppText';
import { describeProject } from '@/domain/describeProject';
import { FILMSTRIP_HEIGHT } from '@/domain/editorLayout';
import { spacing } from '@/theme/tokens';
import { controlStyles } from './controlStyles';
import { useEditor } from './editorContext';
import { EditorFilmstrip } from './EditorFilmstrip';
import { Region } from './Region';

/** The timeline in one row, or the title for a project that has no timeline. */
export function RailBottomRow() {
  const { session, layout, isRecording } = useEditor();
  const { project } = session;

  if (project.mode !== 'video') {
    return (
      <Region rect={layout.bands.bottom} style={[controlStyles.centered, styles.titles]}>
        <AppText role="heading" variant="row" numberOfLines={1}>
          {project.title}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {describeProject(project)}
        </AppText>
      </Region>
    );
  }

  return (
    <Region rect={layout.bands.bottom} style={[controlStyles.row, styles.timeline]}>
      <FrameReadout isStacked isEditable={!isRecording} />
      <View style={styles.filmstrip}>
        <EditorFilmstrip height={FILMSTRIP_HEIGHT.compact} />
      </View>
      <View style={styles.jogRuler}>
        <JogRuler />
      </View>
      <MuteButton />
      <TransportButtons />
    </Region>
  );
}

const styles = StyleSheet.create({
  titles: { paddingHorizontal: spacing.gutter },
  timeline: { paddingLeft: spacing.sm },
  filmstrip: { flex: 3, marginHorizontal: spacing.sm },
  jogRuler: { flex: 2 },
});
