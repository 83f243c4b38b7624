import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { VideoSurface } from '@/components/playback/VideoSurface';
import type { Recording } from '@/domain/recording/recording';
import { useDevice } from '@/hooks/appContexts';
import { PlaybackStoreProvider } from '@/hooks/playback/playbackContext';
import { useColors } from '@/hooks/useColors';
import { fitRect } from '@/domain/geometry';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { getStoredUri } from '@/storage/storedPaths';
import type { PlaybackStore } from '@/store/playbackStore';
import { SeekBar } from './SeekBar';

/** Leaves the title and the main action in view below an upright recording. */
const MAX_HEIGHT_FRACTION = 0.45;

interface RecordingPlayerProps {
  recording: Recording;
  /** Null while the file is being read. */
  playbackStore: PlaybackStore | null;
  isBesideDetails: boolean;
}

export function RecordingPlayer({
  recording,
  playbackStore,
  isBesideDetails,
}: RecordingPlayerProps) {
  const { fileSystem } = useDevice();
  const colors = useColors();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const [stageSize, handleStageLayout] = useLayoutSize();
  const pictureRect = stageSize && fitRect(recording, { x: 0, y: 0, ...stageSize });
  const stackedHeight = Math.min(
    (frame.width * recording.height) / recording.width,
    frame.height * MAX_HEIGHT_FRACTION,
  );

  return (
    <PlaybackStoreProvider value={playbackStore}>
      <View style={isBesideDetails && [styles.filling, { paddingBottom: insets.bottom }]}>
        <Pressable
          accessible={false}
          onLayout={handleStageLayout}
          onPress={() => playbackStore?.getState().togglePlayback()}
          style={[
            styles.stage,
            isBesideDetails ? styles.filling : { height: stackedHeight },
            { backgroundColor: colors.mediaBackground },
          ]}
        >
          {playbackStore && pictureRect && (
            <View
              testID="recording-picture"
              style={{ width: pictureRect.width, height: pictureRect.height }}
            >
              <VideoSurface uri={getStoredUri(fileSystem, recording.filePath)} />
            </View>
          )}
        </Pressable>
        <View style={styles.controls}>{playbackStore && <SeekBar />}</View>
      </View>
    </PlaybackStoreProvider>
  );
}

const styles = StyleSheet.create({
  filling: { flex: 1 },
  stage: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  controls: { height: 56 },
});
