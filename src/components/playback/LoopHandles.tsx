import { StyleSheet, View } from 'react-native';
import { getFrameTimeMs } from '@/domain/frames/frameTable';
import { usePlaybackStore } from '@/hooks/playback/playbackContext';
import { useColors } from '@/hooks/useColors';
import { FrameAdjuster } from './FrameAdjuster';

const HANDLE_WIDTH = 12;
const HANDLE_RADIUS = 6;
const BORDER_WIDTH = 2;

/** Frames the loop and dims the rest of the strip. The strip's gesture drags the handles. */
export function LoopHandles({ height, msPerPoint }: { height: number; msPerPoint: number }) {
  const colors = useColors();
  const frameTable = usePlaybackStore(state => state.frameTable);
  const loopRange = usePlaybackStore(state => state.loopRange);
  const setLoopEdge = usePlaybackStore(state => state.setLoopEdge);
  if (loopRange === null) return null;

  const startX = getFrameTimeMs(frameTable, loopRange.start) / msPerPoint;
  const endX = getFrameTimeMs(frameTable, loopRange.end) / msPerPoint;
  const handles = [
    { edge: 'start', left: startX - HANDLE_WIDTH },
    { edge: 'end', left: endX },
  ] as const;

  return (
    <View style={[styles.overlay, { height }]}>
      <View style={{ width: startX, backgroundColor: colors.scrim }} />
      <View style={[styles.range, { width: endX - startX, borderColor: colors.accent }]} />
      <View style={[styles.remainder, { backgroundColor: colors.scrim }]} />
      {handles.map(({ edge, left }) => (
        <FrameAdjuster
          key={edge}
          label={`Loop ${edge}`}
          selectFrameIndex={() => loopRange[edge]}
          onAdjust={frameCount => setLoopEdge(edge, loopRange[edge] + frameCount)}
          style={[styles.handle, styles[edge], { left, backgroundColor: colors.accent }]}
        >
          <View style={[styles.grip, { backgroundColor: colors.mediaBackground }]} />
        </FrameAdjuster>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  range: { borderTopWidth: BORDER_WIDTH, borderBottomWidth: BORDER_WIDTH },
  remainder: { flex: 1 },
  handle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: HANDLE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  start: { borderTopLeftRadius: HANDLE_RADIUS, borderBottomLeftRadius: HANDLE_RADIUS },
  end: { borderTopRightRadius: HANDLE_RADIUS, borderBottomRightRadius: HANDLE_RADIUS },
  grip: { width: 2, height: 14, borderRadius: 1 },
});
