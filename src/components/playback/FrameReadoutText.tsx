import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { formatTimecode } from '@/domain/format';
import { getFrameTimeMs, getLastFrameIndex } from '@/domain/frames/frameTable';
import { usePlaybackStore } from '@/hooks/playback/playbackContext';
import { spacing } from '@/theme/tokens';

const LABEL_PREFIX_WIDTH = 42;
const LABEL_DIGIT_WIDTH = 8;

/** The only part of the readout that renders on every frame. */
export function FrameReadoutText({ isStacked }: { isStacked: boolean }) {
  const frameTable = usePlaybackStore(state => state.frameTable);
  const frameIndex = usePlaybackStore(state => state.frameIndex);
  // Room for the longest number, so that the label does not wrap or push others during playback.
  const minWidth =
    LABEL_PREFIX_WIDTH + LABEL_DIGIT_WIDTH * String(getLastFrameIndex(frameTable)).length;

  return (
    <View testID="frame-readout" style={!isStacked && styles.row}>
      <AppText
        variant="readout"
        numberOfLines={1}
        adjustsFontSizeToFit={isStacked}
        style={isStacked ? styles.stackedTimecode : styles.timecode}
      >
        {formatTimecode(getFrameTimeMs(frameTable, frameIndex))}
      </AppText>
      <AppText
        variant={isStacked ? 'caption' : 'body'}
        color="secondaryText"
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit={isStacked}
        style={!isStacked && [styles.label, { minWidth }]}
      >
        {`Frame ${frameIndex}${frameTable.isApproximate ? ' approx.' : ''}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  timecode: { lineHeight: 26 },
  stackedTimecode: { fontSize: 17, lineHeight: 22 },
  label: { lineHeight: 16 },
});
