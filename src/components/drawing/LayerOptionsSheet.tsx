import { useState } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import type { LayerHeader, LayerRange } from '@/domain/drawing/layers';
import { formatTimecode } from '@/domain/format';
import { useDrawingStoreApi } from '@/hooks/drawing/drawingContext';

/** The layer and the paused frame's time, as they were when the sheet opened. */
export interface LayerOptionsTarget {
  layer: LayerHeader;
  timeMs: number;
}

interface LayerOptionsSheetProps {
  isOpen: boolean;
  target: LayerOptionsTarget;
  durationMs: number;
  onClose(): void;
}

export function LayerOptionsSheet({
  isOpen,
  target: { layer, timeMs },
  durationMs,
  onClose,
}: LayerOptionsSheetProps) {
  const { setLayerRange, deleteLayer } = useDrawingStoreApi().getState();
  const [refusal, setRefusal] = useState<string | null>(null);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  if (!isOpen && refusal !== null) setRefusal(null);

  function changeRange(changes: Partial<LayerRange>): void {
    const reason = setLayerRange(layer.id, changes);
    if (reason === null) onClose();
    setRefusal(reason);
  }

  function handleDelete(): void {
    setIsConfirmingDelete(false);
    onClose();
    deleteLayer(layer.id);
  }

  const cancelDelete = () => setIsConfirmingDelete(false);
  const deleteDialog = {
    title: 'Delete this layer?',
    message: "Its drawing will be removed. This can't be undone.",
    actions: [
      { label: 'Cancel', onPress: cancelDelete },
      { label: 'Delete', variant: 'destructive' as const, onPress: handleDelete },
    ],
  };

  return (
    <>
      <Sheet isOpen={isOpen} title={`Layer at ${formatTimecode(layer.startMs)}`} onClose={onClose}>
        {refusal !== null && <Notice title="Choose another frame" message={refusal} />}
        <RowGroup>
          <Row
            icon="log-in"
            title="Start at this frame"
            value={formatTimecode(timeMs)}
            onPress={() => changeRange({ startMs: timeMs })}
          />
          <Row
            icon="log-out"
            title="End at this frame"
            value={formatTimecode(timeMs)}
            onPress={() => changeRange({ endMs: timeMs })}
          />
          <Row
            icon="maximize-2"
            title="Show for whole clip"
            description="It stays under later layers."
            onPress={() => changeRange({ startMs: 0, endMs: durationMs })}
          />
          {layer.endMs !== null && (
            <Row
              icon="layers"
              title="Show until next layer"
              onPress={() => changeRange({ endMs: null })}
            />
          )}
        </RowGroup>
        <RowGroup>
          <Row
            icon="trash-2"
            title="Delete layer"
            isDestructive
            onPress={() => setIsConfirmingDelete(true)}
          />
        </RowGroup>
      </Sheet>
      <Dialog content={isConfirmingDelete ? deleteDialog : null} onDismiss={cancelDelete} />
    </>
  );
}
