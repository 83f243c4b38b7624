import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DatabaseGate } from '@/components/DatabaseGate';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import type { Device } from '@/device/Device';
import { DeviceProvider } from '@/hooks/appContexts';
import { AppNavigator } from '@/navigation/AppNavigator';

export function App({ device }: { device: Device }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DeviceProvider value={device}>
          <DatabaseGate>
            {/* Inside the gate, so that leaving an error does not repeat the launch tasks. */}
            <ErrorBoundary>
              <AppNavigator />
            </ErrorBoundary>
          </DatabaseGate>
        </DeviceProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
