import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Filmstrip } from '@/components/playback/Filmstrip';
import { FrameReadout } from '@/components/playback/FrameReadout';
import { JogRuler } from '@/components/playback/JogRuler';
import { LoopButton } from '@/components/playback/LoopButton';
import { TransportButtons } from '@/components/playback/TransportButtons';
import { VideoSurface } from '@/components/playback/VideoSurface';
import { DeviceProvider } from '@/hooks/appContexts';
import { PlaybackStoreProvider } from '@/hooks/playback/playbackContext';
import { createPlaybackStore } from '@/store/playbackStore';
import { createFakeDevice } from '@test/fakes/createFakeDevice';
import { buildConstantRateTable } from '@test/fakes/frameTables';

const frameTable = buildConstantRateTable(30, 240);

async function renderControls() {
  const device = await createFakeDevice();
  const store = createPlaybackStore({ frameTable, initialFrameIndex: 30 });
  const onControlsRender = jest.fn();
  await render(
    <GestureHandlerRootView>
      <NavigationContainer>
        <DeviceProvider value={device}>
          <PlaybackStoreProvider value={store}>
            <FrameReadout />
            <Profiler id="controls" onRender={onControlsRender}>
              <VideoSurface uri="file:///clip.mp4" />
              <Filmstrip videoPath="/clip.mp4" height={36} marks={[]} />
              <JogRuler />
              <TransportButtons />
              <LoopButton />
            </Profiler>
          </PlaybackStoreProvider>
        </DeviceProvider>
      </NavigationContainer>
    </GestureHandlerRootView>,
  );
  await fireEvent(screen.getByTestId('filmstrip'), 'layout', {
    nativeEvent: { layout: { width: 358, height: 46 } },
  });
  return { store, onControlsRender };
}

const getAdjustable = name => screen.getByRole('adjustable', { name });
const adjust = (name, actionName) =>
  fireEvent(getAdjustable(name), 'accessibilityAction', { nativeEvent: { actionName } });

test.each([
  ['increment', 'Frame 31, 00:01.033'],
  ['decrement', 'Frame 29, 00:00.966'],
])('a screen reader’s %s moves the timeline by one frame', async (actionName, text) => {
  await renderControls();

  await adjust('Timeline', actionName);

  expect(getAdjustable('Timeline')).toHaveAccessibilityValue({ text });
});

test('a screen reader moves a loop handle by one frame', async () => {
  const { store } = await renderControls();
  await fireEvent.press(screen.getByRole('button', { name: 'Loop' }));

  await adjust('Loop end', 'increment');

  expect(store.getState().loopRange).toEqual({ start: 0, end: 61 });
});

test('only the readout renders during playback', async () => {
  const { store, onControlsRender } = await renderControls();
  await fireEvent.press(screen.getByRole('button', { name: 'Play' }));
  onControlsRender.mockClear();

  for (let frameIndex = 31; frameIndex <= 40; frameIndex += 1) {
    await act(() => store.getState().handleProgress(frameTable.frameTimesUs[frameIndex]));
  }

  expect(screen.getByText('Frame 40')).toBeOnTheScreen();
  expect(onControlsRender).not.toHaveBeenCalled();
});

test('playback pauses when another screen opens', async () => {
  const store = createPlaybackStore({ frameTable, initialFrameIndex: 0 });
  const Stack = createNativeStackNavigator();
  const navigationRef = createNavigationContainerRef();
  await render(
    <DeviceProvider value={await createFakeDevice()}>
      <PlaybackStoreProvider value={store}>
        <NavigationContainer ref={navigationRef}>
          <Stack.Navigator>
            <Stack.Screen name="Player">
              {() => <VideoSurface uri="file:///clip.mp4" />}
            </Stack.Screen>
            <Stack.Screen name="Other">{() => null}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </PlaybackStoreProvider>
    </DeviceProvider>,
  );
  await act(() => store.getState().play());

  await act(() => navigationRef.navigate('Other'));

  expect(store.getState().isPlaying).toBe(false);
});
