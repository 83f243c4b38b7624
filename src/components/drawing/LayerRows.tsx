import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { describeLayerEnd, resolveEndTimes } from '@/domain/drawing/layers';
import { getDurationMs } from '@/domain/frames/frameTable';
import { useDrawingStore, useDrawingStoreApi } from '@/hooks/drawing/drawingContext';
import { usePlaybackStore } from '@/hooks/playback/playbackContext';
import { spacing } from '@/theme/tokens';
import { LayerOptionsSheet, type LayerOptionsTarget } from './LayerOptionsSheet';
import { LayerRow } from './LayerRow';

interface LayerRowsProps {
  videoPath: string;
  onJump?(): void;
}

/** The layers of a video project, in a list that fills its parent and opens at the active one. */
export function LayerRows({ videoPath, onJump }: LayerRowsProps) {
  const { jumpToLayer, pausePlayback, getTimeMs, activeLayerId } = useDrawingStoreApi().getState();
  const layers = useDrawingStore(state => state.layers);
  const unreadableCount = useDrawingStore(state => state.unreadableLayerCount);
  const durationMs = usePlaybackStore(state => getDurationMs(state.frameTable));
  const endTimes = useMemo(() => resolveEndTimes(layers), [layers]);
  const [initialIndex] = useState(() => layers.findIndex(({ id }) => id === activeLayerId));
  const [optionsTarget, setOptionsTarget] = useState<LayerOptionsTarget | null>(null);
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);

  return (
    <View style={styles.container}>
      {unreadableCount > 0 && (
        <Notice
          title={`${unreadableCount} ${unreadableCount === 1 ? 'layer' : 'layers'} couldn't be read`}
          message="Unreadable layers are hidden. Nothing has been deleted."
        />
      )}
      {layers.length === 0 ? (
        <StatusMessage
          icon="layers"
          title="No layers yet"
          message="Pause on a frame and draw. The drawing shows from there until your next one."
        />
      ) : (
        <FlashList
          data={layers}
          keyExtractor={layer => layer.id}
          initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item: layer, index }) => (
            <LayerRow
              layer={layer}
              endLabel={describeLayerEnd(endTimes[index], durationMs)}
              videoPath={videoPath}
              isFirst={index === 0}
              isLast={index === layers.length - 1}
              onJump={() => {
                jumpToLayer(layer);
                onJump?.();
              }}
              onOpenOptions={() => {
                pausePlayback();
                setOptionsTarget({ layer, timeMs: getTimeMs() });
                setAreOptionsOpen(true);
              }}
            />
          )}
        />
      )}
      {optionsTarget && (
        <LayerOptionsSheet
          isOpen={areOptionsOpen}
          target={optionsTarget}
          durationMs={durationMs}
          onClose={() => setAreOptionsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.md },
});
