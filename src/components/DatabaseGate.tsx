import { useEffect, useState, type ReactNode } from 'react';
import { useDevice } from '@/hooks/appContexts';
import { openServiceContext } from '@/services/openServiceContext';
import type { ServiceContext } from '@/services/serviceContext';
import { AppStores } from './AppStores';
import { DatabaseErrorMessage } from './library/DatabaseErrorMessage';
import { LibrarySkeleton } from './library/LibrarySkeleton';
import { StartupScreen } from './StartupScreen';

type DatabaseState = 'opening' | 'failed' | ServiceContext;

/** Opens the database, and renders `children` inside the app's stores once it is open. */
export function DatabaseGate({ children }: { children: ReactNode }) {
  const device = useDevice();
  const [state, setState] = useState<DatabaseState>('opening');

  useEffect(() => {
    device.systemUi.hideLaunchScreen();
  }, [device]);
  useEffect(() => {
    if (state === 'opening') openServiceContext(device).then(setState, () => setState('failed'));
  }, [device, state]);

  if (typeof state === 'object') return <AppStores context={state}>{children}</AppStores>;
  return (
    <StartupScreen>
      {state === 'opening' ? (
        <LibrarySkeleton />
      ) : (
        <DatabaseErrorMessage onRetry={() => setState('opening')} />
      )}
    </StartupScreen>
  );
}
