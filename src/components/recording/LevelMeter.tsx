import { useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { getMeterLevel } from '@/domain/recording/audioRoute';
import { useDevice } from '@/hooks/appContexts';
import { LevelBar } from './LevelBar';

const METER_HEIGHT = 16;
const BAR_WIDTH = 3;
const BAR_PITCH = 5;
const BARS = [6, 11, 16, 11, 6].map((height, index) => ({
  x: index * BAR_PITCH,
  y: (METER_HEIGHT - height) / 2,
  width: BAR_WIDTH,
  height,
}));
const METER_WIDTH = (BARS.length - 1) * BAR_PITCH + BAR_WIDTH;
/** The meter rises at once and falls by this much with each report, so a syllable can be seen. */
const DECAY_BAR_COUNT = 0.6;

/** Follows the routed input without re-rendering. */
export function LevelMeter({ isLive }: { isLive: boolean }) {
  const { audioInputs } = useDevice();
  const litBarCount = useSharedValue(0);

  useEffect(() => {
    if (!isLive) return undefined;
    let barCount = 0;
    const unsubscribe = audioInputs.addLevelListener(rms => {
      barCount = Math.max(getMeterLevel(rms) * BARS.length, barCount - DECAY_BAR_COUNT);
      litBarCount.set(barCount);
    });
    return () => {
      unsubscribe();
      litBarCount.set(0);
    };
  }, [audioInputs, isLive, litBarCount]);

  return (
    <Svg testID="level-meter" width={METER_WIDTH} height={METER_HEIGHT}>
      {BARS.map((bounds, index) => (
        <LevelBar key={bounds.x} bounds={bounds} index={index} litBarCount={litBarCount} />
      ))}
    </Svg>
  );
}
