import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { useColors } from '@/hooks/useColors';
import { motion, radius } from '@/theme/tokens';
import { Row, type RowProps } from './Row';

const THUMB_TRAVEL = 18;

interface SwitchRowProps extends Pick<RowProps, 'title' | 'description' | 'icon'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, motion.pressSpring) }],
  }));
  const trackColor = isOn ? colors.mainAction : colors.fillStrong;
  const thumbColor = isOn ? colors.onMainAction : colors.secondaryText;

  return (
    <Row
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, { backgroundColor: trackColor }]}>
          <Animated.View style={[styles.thumb, { backgroundColor: thumbColor }, thumbStyle]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 46, height: 28, padding: 4, borderRadius: radius.pill },
  thumb: { width: 20, height: 20, borderRadius: radius.pill },
});
