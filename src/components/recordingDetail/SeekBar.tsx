import Slider from '@react-native-community/slider';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { formatDuration, formatElapsedTime } from '@/domain/format';
import { getDurationMs, getFrameTimeMs, getLastFrameIndex } from '@/domain/frames/frameTable';
import { usePlaybackStore } from '@/hooks/playback/playbackContext';
import { useColors } from '@/hooks/useColors';
import { sizes, spacing } from '@/theme/tokens';

/** The slider builds an array of its steps in each render, which is each frame of playback. */
const MAX_STEP_COUNT = 1000;

export function SeekBar() {
  const colors = useColors();
  const { frameTable, frameIndex, isPlaying, play, togglePlayback, seekToFrame } = usePlaybackStore(
    state => state,
  );
  const wasPlaying = useRef(false);
  const lastFrameIndex = getLastFrameIndex(frameTable);
  const duration = formatDuration(getDurationMs(frameTable));
  const position =
    frameIndex === lastFrameIndex
      ? duration
      : formatElapsedTime(getFrameTimeMs(frameTable, frameIndex));
  const timeProps = {
    variant: 'caption',
    color: 'secondaryText',
    isTabular: true,
    maxFontSizeMultiplier: 1.4,
  } as const;

  function startSeeking() {
    wasPlaying.current = isPlaying;
    seekToFrame(frameIndex);
  }

  function finishSeeking(targetFrameIndex: number) {
    seekToFrame(targetFrameIndex);
    // On the last frame, `play` would restart the recording.
    if (wasPlaying.current && targetFrameIndex < lastFrameIndex) play();
    wasPlaying.current = false;
  }

  return (
    <View style={styles.bar}>
      <IconButton
        label={isPlaying ? 'Pause' : 'Play'}
        icon={isPlaying ? 'pause' : 'play'}
        onPress={togglePlayback}
      />
      <AppText testID="recording-position" {...timeProps}>
        {position}
      </AppText>
      <Slider
        accessibilityLabel="Position"
        accessibilityValue={{ text: `${position} of ${duration}` }}
        tapToSeek
        thumbSize={14}
        step={Math.max(1, Math.ceil(lastFrameIndex / MAX_STEP_COUNT))}
        maximumValue={lastFrameIndex}
        value={frameIndex}
        minimumTrackTintColor={colors.mainAction}
        maximumTrackTintColor={colors.fillStrong}
        thumbTintColor={colors.mainAction}
        onSlidingStart={startSeeking}
        onValueChange={seekToFrame}
        onSlidingComplete={finishSeeking}
        style={styles.slider}
      />
      <AppText {...timeProps}>{duration}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.xs,
    paddingRight: spacing.gutter,
  },
  slider: { flex: 1, height: sizes.touchTarget },
});
