import { StyleSheet, View } from 'react-native';
import { Sheet } from '@/components/ui/Sheet';
import { clamp } from '@/domain/geometry';
import { useDrawingStore } from '@/hooks/drawing/drawingContext';
import { LAYER_ROW_HEIGHT } from './LayerRow';
import { LayerRows } from './LayerRows';

/** The least fits the empty state. The half row of the most shows that the list scrolls. */
const MIN_ROW_COUNT = 3.5;
const MAX_ROW_COUNT = 6.5;

interface LayerSheetProps {
  isOpen: boolean;
  videoPath: string;
  onClose(): void;
}

export function LayerSheet({ isOpen, videoPath, onClose }: LayerSheetProps) {
  const rowCount = useDrawingStore(state =>
    clamp(state.layers.length, MIN_ROW_COUNT, MAX_ROW_COUNT),
  );
  return (
    <Sheet isOpen={isOpen} title="Layers" isScrollable={false} onClose={onClose}>
      <View style={[styles.list, { height: rowCount * LAYER_ROW_HEIGHT }]}>
        <LayerRows videoPath={videoPath} onJump={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, flexShrink: 1 },
});
