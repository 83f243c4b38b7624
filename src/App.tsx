import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppStores } from '@/components/AppStores';
import type { Device } from '@/device/Device';
import { DeviceProvider } from '@/hooks/appContexts';
import { AppNavigator } from '@/navigation/AppNavigator';
import { openServiceContext } from '@/services/openServiceContext';
import type { ServiceContext } from '@/services/serviceContext';

export function App({ device }: { device: Device }) {
  const [context, setContext] = useState<ServiceContext | null>(null);
  useEffect(() => {
    void openServiceContext(device)
      .then(setContext)
      .finally(() => device.systemUi.hideLaunchScreen());
  }, [device]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DeviceProvider value={device}>
          {context && (
            <AppStores context={context}>
              <AppNavigator />
            </AppStores>
          )}
        </DeviceProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
