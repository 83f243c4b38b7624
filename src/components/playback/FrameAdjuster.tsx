import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { formatTimecode } from '@/domain/format';
import { getFrameTimeMs } from '@/domain/frames/frameTable';
import { usePlaybackStore } from '@/hooks/playback/playbackContext';
import type { PlaybackState } from '@/store/playbackStore';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface FrameAdjusterProps {
  label: string;
  /** Returns null during playback, when a value would be stale before it was spoken. */
  selectFrameIndex(state: PlaybackState): number | null;
  onAdjust(frameCount: 1 | -1): void;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** What a screen reader finds in place of a drag: a frame that it adjusts by one. */
export function FrameAdjuster({
  label,
  selectFrameIndex,
  onAdjust,
  ...viewProps
}: FrameAdjusterProps) {
  const frameTable = usePlaybackStore(state => state.frameTable);
  const frameIndex = usePlaybackStore(selectFrameIndex);
  const valueText =
    frameIndex === null
      ? 'Playing'
      : `Frame ${frameIndex}, ${formatTimecode(getFrameTimeMs(frameTable, frameIndex))}`;

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      {...viewProps}
    />
  );
}
