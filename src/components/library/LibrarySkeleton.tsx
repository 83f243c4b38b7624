import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useColors } from '@/hooks/useColors';
import { useLibraryColumns } from '@/hooks/library/useLibraryColumns';
import { radius, spacing } from '@/theme/tokens';
import { GridRow } from './GridRow';
import { THUMBNAIL_ASPECT_RATIO } from './Thumbnail';

const ROW_COUNT = 3;
const PULSE_DURATION_MS = 800;
const DIMMED_OPACITY = 0.55;

/** Has the shape of the project grid, so that nothing moves when the cards arrive. */
export function LibrarySkeleton() {
  const fill = { backgroundColor: useColors().placeholder };
  const { projectColumnCount } = useLibraryColumns();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(DIMMED_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  const cards = Array.from({ length: projectColumnCount }, (_, columnIndex) => (
    <View key={columnIndex} style={styles.card}>
      <View style={[styles.thumbnail, fill]} />
      <View style={[styles.line, styles.title, fill]} />
      <View style={[styles.line, styles.caption, fill]} />
    </View>
  ));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading projects"
      style={[styles.grid, pulseStyle]}
    >
      <View style={[styles.line, styles.heading, fill]} />
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <GridRow key={rowIndex} columnCount={projectColumnCount}>
          {cards}
        </GridRow>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, paddingHorizontal: spacing.gutter, overflow: 'hidden' },
  card: { paddingBottom: spacing.lg },
  thumbnail: { aspectRatio: THUMBNAIL_ASPECT_RATIO, borderRadius: radius.card },
  line: { borderRadius: radius.pill },
  heading: { width: 88, height: 14, marginVertical: spacing.md },
  title: { width: '70%', height: 12, marginTop: spacing.md },
  caption: { width: '45%', height: 10, marginTop: spacing.sm },
});
