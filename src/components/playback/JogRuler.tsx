import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useJogGesture } from '@/hooks/playback/useJogGesture';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { JogRulerScale, RULER_HEIGHT } from './JogRulerScale';

/** One tick a frame under a fixed playhead. A screen reader uses the filmstrip instead. */
export function JogRuler() {
  const [size, handleLayout] = useLayoutSize();
  const { gesture, position } = useJogGesture({ direction: -1, minDistance: 0 });
  return (
    <GestureDetector gesture={gesture}>
      <View
        aria-hidden
        testID="jog-ruler"
        collapsable={false}
        onLayout={handleLayout}
        style={styles.ruler}
      >
        {size && <JogRulerScale width={size.width} position={position} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  ruler: { height: RULER_HEIGHT },
});
