import { useState, type ReactNode } from 'react';
import {
  ServiceContextProvider,
  SettingsStoreProvider,
  ToastStoreProvider,
} from '@/hooks/appContexts';
import type { ServiceContext } from '@/services/serviceContext';
import { createSettingsStore } from '@/store/settingsStore';
import { createToastStore } from '@/store/toastStore';

/** Creates the stores that live as long as the app. */
export function AppStores({ context, children }: { context: ServiceContext; children: ReactNode }) {
  const [toastStore] = useState(createToastStore);
  const [settingsStore] = useState(() =>
    createSettingsStore(context.device.keyValueStore, toastStore.getState().showToast),
  );

  return (
    <ServiceContextProvider value={context}>
      <ToastStoreProvider value={toastStore}>
        <SettingsStoreProvider value={settingsStore}>{children}</SettingsStoreProvider>
      </ToastStoreProvider>
    </ServiceContextProvider>
  );
}
