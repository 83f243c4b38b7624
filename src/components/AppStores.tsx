import { useEffect, useState, type ReactNode } from 'react';
import {
  ServiceContextProvider,
  SettingsStoreProvider,
  ToastStoreProvider,
} from '@/hooks/appContexts';
import { LibraryStoreProvider } from '@/hooks/library/libraryContext';
import type { ServiceContext } from '@/services/serviceContext';
import { createLibraryStore } from '@/store/libraryStore';
import { createSettingsStore } from '@/store/settingsStore';
import { createToastStore } from '@/store/toastStore';

/** Creates the stores that live as long as the app. */
export function AppStores({ context, children }: { context: ServiceContext; children: ReactNode }) {
  const [toastStore] = useState(createToastStore);
  const [settingsStore] = useState(() =>
    createSettingsStore(context.device.keyValueStore, toastStore.getState().showToast),
  );
  const [libraryStore] = useState(() => createLibraryStore(context));

  useEffect(() => {
    void libraryStore.getState().runLaunchTasks();
  }, [libraryStore]);

  return (
    <ServiceContextProvider value={context}>
      <ToastStoreProvider value={toastStore}>
        <SettingsStoreProvider value={settingsStore}>
          <LibraryStoreProvider value={libraryStore}>{children}</LibraryStoreProvider>
        </SettingsStoreProvider>
      </ToastStoreProvider>
    </ServiceContextProvider>
  );
}
