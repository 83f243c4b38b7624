import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createStore } from 'zustand';
import { DeviceProvider, SettingsStoreProvider } from '@/hooks/appContexts';
import { CameraContextProvider } from '@/hooks/camera/cameraContext';
import { RecordingStoreProvider } from '@/hooks/recording/recordingContext';
import { createSettingsStore } from '@/store/settingsStore';
import { createFakeDevice } from '@test/fakes/createFakeDevice';
import { PipInset } from './PipInset';

test('a screen reader action moves the PIP to another corner', async () => {
  const device = await createFakeDevice();
  await render(
    <GestureHandlerRootView>
      <DeviceProvider value={device}>
        <SettingsStoreProvider value={createSettingsStore(device.keyValueStore, () => {})}>
          <RecordingStoreProvider
            value={createStore(() => ({ recordingState: { phase: 'idle' } }))}
          >
            <CameraContextProvider value={{ assignment: { live: null, pip: 'front' } }}>
              <PipInset viewportSize={{ width: 400, height: 200 }} />
            </CameraContextProvider>
          </RecordingStoreProvider>
        </SettingsStoreProvider>
      </DeviceProvider>
    </GestureHandlerRootView>,
  );
  const pip = screen.getByLabelText('Camera window, bottom right');
  const action = pip.props.accessibilityActions.find(({ label }) => label === 'Move to top left');

  await fireEvent(pip, 'accessibilityAction', { nativeEvent: { actionName: action.name } });

  expect(screen.getByLabelText('Camera window, top left')).toBeTruthy();
});
