import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '@/components/ui/AppText';
import { COUNTDOWN_START } from '@/domain/recording/recordingState';
import { useColors } from '@/hooks/useColors';
import { radius } from '@/theme/tokens';

const DIAL_SIZE = 136;
const RING_RADIUS = 58;
const RING_WIDTH = 5;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const SEGMENT_PITCH = CIRCUMFERENCE / COUNTDOWN_START;
const SEGMENT_GAP = 14;
const SEGMENT_INDICES = Array.from({ length: COUNTDOWN_START }, (_, index) => index);

/** The count inside a ring with one lit segment for each second that is left. */
export function CountdownDial({ count }: { count: number }) {
  const colors = useColors();
  return (
    <View testID="countdown" style={[styles.dial, { backgroundColor: colors.raised }]}>
      <View style={styles.ring}>
        <Svg width={DIAL_SIZE} height={DIAL_SIZE}>
          {SEGMENT_INDICES.map(index => (
            <Circle
              key={index}
              cx={DIAL_SIZE / 2}
              cy={DIAL_SIZE / 2}
              r={RING_RADIUS}
              fill="none"
              stroke={index < count ? colors.record : colors.fill}
              strokeWidth={RING_WIDTH}
              strokeLinecap="round"
              strokeDasharray={[
                SEGMENT_PITCH - SEGMENT_GAP,
                CIRCUMFERENCE - SEGMENT_PITCH + SEGMENT_GAP,
              ]}
              strokeDashoffset={CIRCUMFERENCE - index * SEGMENT_PITCH - SEGMENT_GAP / 2}
            />
          ))}
        </Svg>
      </View>
      <AppText variant="readout" maxFontSizeMultiplier={1} style={styles.count}>
        {count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {
    width: DIAL_SIZE,
    height: DIAL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  count: { fontSize: 64, lineHeight: 80 },
});
