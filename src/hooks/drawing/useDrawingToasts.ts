import { useEffect } from 'react';
import type { DrawingState, DrawingStore } from '@/store/drawingStore';
import { useShowToast } from '@/hooks/appContexts';

type StorageStatus = Pick<DrawingState, 'unreadableLayerCount' | 'hasUnsavedChanges'>;

/** Tells the user when a layer cannot be read, when saving fails, and when it works again. */
export function useDrawingToasts(store: DrawingStore): void {
  const showToast = useShowToast();

  useEffect(() => {
    function reportChange(status: StorageStatus, previous: StorageStatus): void {
      if (status.unreadableLayerCount > previous.unreadableLayerCount) {
        showToast("A layer couldn't be read and is hidden. It hasn't been deleted.", 'error');
      } else if (status.hasUnsavedChanges && !previous.hasUnsavedChanges) {
        showToast("Your drawing isn't saved yet. It will be once you free some space.", 'error');
      } else if (previous.hasUnsavedChanges && !status.hasUnsavedChanges) {
        showToast('Your drawing is saved.');
      }
    }

    reportChange(store.getState(), { unreadableLayerCount: 0, hasUnsavedChanges: false });
    return store.subscribe(reportChange);
  }, [store, showToast]);
}
