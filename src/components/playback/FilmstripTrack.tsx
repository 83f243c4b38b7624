import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { getFrameTimeMs, getLastFrameIndex } from '@/domain/frames/frameTable';
import { usePlaybackStore } from '@/hooks/playback/playbackContext';
import { useFilmstripGesture } from '@/hooks/playback/useFilmstripGesture';
import { FilmstripMarks, type FilmstripMark } from './FilmstripMarks';
import { FilmstripPlayhead } from './FilmstripPlayhead';
import { FilmstripTiles } from './FilmstripTiles';
import { FrameAdjuster } from './FrameAdjuster';
import { LoopHandles } from './LoopHandles';

export interface FilmstripProps {
  /** An absolute path. */
  videoPath: string;
  height: number;
  marks: readonly FilmstripMark[];
}

export function FilmstripTrack({
  videoPath,
  width,
  height,
  marks,
}: FilmstripProps & { width: number }) {
  const frameTable = usePlaybackStore(state => state.frameTable);
  const stepFrames = usePlaybackStore(state => state.stepFrames);
  // The last frame is at the right edge. A clip of one frame still needs a scale above zero.
  const msPerPoint = Math.max(1, getFrameTimeMs(frameTable, getLastFrameIndex(frameTable))) / width;
  const { gesture, playheadX, isDragging } = useFilmstripGesture({
    width,
    msPerPoint,
    snapTimesMs: marks.map(mark => mark.startMs),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <FrameAdjuster
          label="Timeline"
          selectFrameIndex={state => (state.isPlaying ? null : state.frameIndex)}
          onAdjust={stepFrames}
          style={StyleSheet.absoluteFill}
        />
        <FilmstripTiles videoPath={videoPath} width={width} height={height} />
        <FilmstripMarks marks={marks} width={width} msPerPoint={msPerPoint} />
        <LoopHandles height={height} msPerPoint={msPerPoint} />
        <FilmstripPlayhead x={playheadX} height={height} isDragging={isDragging} />
      </View>
    </GestureDetector>
  );
}
