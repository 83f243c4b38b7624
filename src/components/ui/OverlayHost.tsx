import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { createRequiredContext } from '@/hooks/createRequiredContext';

/** Open overlays by identifier, from bottom to top. */
type OverlayStore = StoreApi<ReadonlyMap<string, { node: ReactNode; isModal: boolean }>>;

const [OverlayStoreProvider, useOverlayStore] = createRequiredContext<OverlayStore>('OverlayHost');
export { useOverlayStore };

function OverlayStack() {
  const overlays = useStore(useOverlayStore());
  return Array.from(overlays, ([id, { node }]) => <Fragment key={id}>{node}</Fragment>);
}

/**
 * Draws sheets and dialogs above `children`, in the same native view tree. With `Modal`, iOS drops
 * a dialog or a system picker that is presented while a sheet is still closing.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [store] = useState<OverlayStore>(() => createStore(() => new Map()));
  const isCovered = useStore(store, overlays =>
    Array.from(overlays.values()).some(overlay => overlay.isModal),
  );
  return (
    <OverlayStoreProvider value={store}>
      <View collapsable={false} aria-hidden={isCovered} style={styles.content}>
        {children}
      </View>
      <OverlayStack />
    </OverlayStoreProvider>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
