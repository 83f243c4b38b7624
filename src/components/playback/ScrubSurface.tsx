import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  useTapGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { usePlaybackStore } from '@/hooks/playback/playbackContext';
import { useJogGesture } from '@/hooks/playback/useJogGesture';

const TOUCH_SLOP = 10;

/** An invisible area where a drag scrubs and a tap plays or pauses. */
export function ScrubSurface({ simultaneousWith }: Pick<PanGestureConfig, 'simultaneousWith'>) {
  const togglePlayback = usePlaybackStore(state => state.togglePlayback);
  const touchCount = useSharedValue(0);

  const { gesture: jogGesture } = useJogGesture({
    direction: 1,
    minDistance: TOUCH_SLOP,
    simultaneousWith,
  });
  const tapGesture = useTapGesture({
    maxDistance: TOUCH_SLOP,
    simultaneousWith,
    onTouchesDown: ({ numberOfTouches }) => {
      'worklet';
      touchCount.set(numberOfTouches);
    },
    onActivate: () => {
      'worklet';
      // A tap gesture also accepts two fingers, which here are half of the stop gesture.
      if (touchCount.get() === 1) scheduleOnRN(togglePlayback);
    },
  });

  return (
    <GestureDetector gesture={useCompetingGestures(jogGesture, tapGesture)}>
      <View testID="scrub-surface" collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
