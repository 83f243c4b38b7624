import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { useStepRepeat } from '@/hooks/playback/useStepRepeat';
import { PlayButton } from './PlayButton';

export function TransportButtons() {
  const previousFrameProps = useStepRepeat(-1);
  const nextFrameProps = useStepRepeat(1);
  return (
    <View style={styles.row}>
      <IconButton label="Previous frame" icon="skip-back" {...previousFrameProps} />
      <PlayButton />
      <IconButton label="Next frame" icon="skip-forward" {...nextFrameProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
