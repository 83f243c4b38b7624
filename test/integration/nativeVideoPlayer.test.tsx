import { connectSimulator } from '@test/fakes/players/videoManagerModule';
import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { VideoSurface } from '@/components/playback/VideoSurface';
import { SEEK_TIMEOUT_MS } from '@/domain/frames/SeekQueue';
import { DeviceProvider } from '@/hooks/appContexts';
import { PlaybackStoreProvider } from '@/hooks/playback/playbackContext';
import { SURFACE_DELAY_MS } from '@/hooks/playback/usePauseWhileHidden';
import { NativeVideoPlayer } from '@/native/NativeVideoPlayer';
import { createPlaybackStore } from '@/store/playbackStore';
import { buildConstantRateTable, buildVariableRateTable } from '@test/fakes/frameTables';
import { AndroidPlayerSimulator } from '@test/fakes/players/AndroidPlayerSimulator';
import { IosPlayerSimulator } from '@test/fakes/players/IosPlayerSimulator';
import { SEEK_DURATION_MS } from '@test/fakes/players/PlayerSimulator';

const FRAME_RATES = [24000 / 1001, 25, 30000 / 1001, 30, 50, 60000 / 1001, 120, 240];
const TEN_SECONDS = buildConstantRateTable(30, 300);

const PLATFORMS = {
  android: { os: 'android', createSimulator: (...args) => new AndroidPlayerSimulator(...args) },
  ios: { os: 'ios', createSimulator: (...args) => new IosPlayerSimulator(...args) },
  'ios with a rounding timescale': {
    os: 'ios',
    createSimulator: (...args) =>
      Object.assign(new IosPlayerSimulator(...args), { roundToTimescale: Math.round }),
  },
};

const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));
/** Far shorter than the seek timeout, so a missing event fails the test. */
const waitForSeeks = (seekCount = 1) => advanceTime(seekCount * (SEEK_DURATION_MS + 15));
const getNativeProps = () => screen.container.queryAll(node => node.type === 'RCTVideo')[0].props;

async function mountPlayer(platformName, frameTable, initialFrameIndex = 0) {
  const { os, createSimulator } = PLATFORMS[platformName];
  jest.replaceProperty(Platform, 'OS', os);
  const store = createPlaybackStore({ frameTable, initialFrameIndex });
  const player = createSimulator(frameTable, (name, nativeEvent) =>
    getNativeProps()[name]({ nativeEvent }),
  );
  connectSimulator(player);
  await render(
    <NavigationContainer>
      <DeviceProvider value={{ VideoPlayer: NativeVideoPlayer }}>
        <PlaybackStoreProvider value={store}>
          <VideoSurface uri="file:///data/media/clip.mp4" />
        </PlaybackStoreProvider>
      </DeviceProvider>
    </NavigationContainer>,
  );
  return { store, player, actions: store.getState() };
}

async function openPlayer(...args) {
  const { store, player, actions } = await mountPlayer(...args);
  await act(() => getNativeProps().onVideoLoad({ nativeEvent: {} }));
  await waitForSeeks();

  function expectSettledOn(frameIndex) {
    const { frameIndex: readout, isSeeking } = store.getState();
    expect({
      readout,
      picture: player.shownFrameIndex,
      isSeeking,
      isPaused: player.isPaused,
    }).toEqual({ readout: frameIndex, picture: frameIndex, isSeeking: false, isPaused: true });
  }

  async function expectExactSteps(stepCount, direction) {
    const { frameIndex } = store.getState();
    const { seekCount } = player;
    for (let count = 1; count <= stepCount; count += 1) {
      actions.stepFrames(direction);
      await waitForSeeks();
      expectSettledOn(frameIndex + count * direction);
    }
    expect(player.seekCount - seekCount).toBe(stepCount);
  }

  return { store, player, actions, expectSettledOn, expectExactSteps };
}

const setAppState = appState => act(() => AppState.addEventListener.mock.calls.at(-1)[1](appState));

// The test renderer has no native tags.
jest.spyOn(require('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

describe.each(Object.keys(PLATFORMS))('on %s', platformName => {
  describe.each(FRAME_RATES.map(fps => [Number(fps.toFixed(3)), fps]))('at %d fps', (_, fps) => {
    test.each([
      { position: 'from the start', startSeconds: 0, firstTimestampUs: 0 },
      {
        position: 'after a first timestamp of 66.733 ms',
        startSeconds: 0,
        firstTimestampUs: 66_733,
      },
      { position: 'an hour into the clip', startSeconds: 3600, firstTimestampUs: 1_021_333 },
    ])('100 steps each way $position take one exact seek each', async clip => {
      const startIndex = Math.round(clip.startSeconds * fps);
      const table = buildConstantRateTable(fps, startIndex + 101, clip.firstTimestampUs);
      const { expectExactSteps } = await openPlayer(platformName, table, startIndex);

      await expectExactSteps(100, 1);
      await expectExactSteps(100, -1);
    });

    test('the first step after a pause moves the picture by one frame', async () => {
      const table = buildConstantRateTable(fps, Math.round(20 * fps), 66_733);
      const { store, actions, expectSettledOn, expectExactSteps } = await openPlayer(
        platformName,
        table,
      );

      for (let pauseIndex = 0; pauseIndex < 12; pauseIndex += 1) {
        actions.play();
        await advanceTime(200 + 7 * pauseIndex);
        const { frameIndex } = store.getState();
        actions.pause();
        await waitForSeeks();
        expectSettledOn(frameIndex);
        await expectExactSteps(1, pauseIndex % 2 === 0 ? 1 : -1);
      }
    });
  });

  test('stepping visits every frame of a variable-rate clip once', async () => {
    const durationsUs = [33_333, 4_167, 4_166, 250_000, 16_683, 8_333, 41_708, 4_167, 1_000_000];
    const table = buildVariableRateTable([...durationsUs, ...durationsUs], 21_333);
    const { expectExactSteps } = await openPlayer(platformName, table);

    await expectExactSteps(17, 1);
    await expectExactSteps(17, -1);
  });

  test('a step during playback shows the next frame wherever playback was', async () => {
    const { store, actions, expectSettledOn } = await openPlayer(platformName, TEN_SECONDS);

    for (let playDurationMs = 20; playDurationMs < 150; playDurationMs += 3) {
      actions.play();
      await advanceTime(playDurationMs);
      const { frameIndex } = store.getState();
      actions.stepFrames(1);
      await waitForSeeks(2);
      expectSettledOn(frameIndex + 1);
    }
  });

  test('ten quick steps move ten frames with two seeks', async () => {
    const { player, actions, expectSettledOn } = await openPlayer(platformName, TEN_SECONDS);
    const { seekCount } = player;

    for (let count = 0; count < 10; count += 1) actions.stepFrames(1);
    await waitForSeeks(2);

    expectSettledOn(10);
    expect(player.seekCount - seekCount).toBe(2);
  });

  test.each([1, 0.5, 0.25])(
    'the readout stays within a frame of the picture at %d×',
    async rate => {
      const { store, player, actions } = await openPlayer(platformName, TEN_SECONDS, 30);
      await act(() => actions.setRate(rate));
      player.rate = getNativeProps().rate;

      actions.play();
      for (let elapsedMs = 0; elapsedMs < 2000; elapsedMs += 10) {
        await advanceTime(10);
        expect([0, 1]).toContain(player.shownFrameIndex - store.getState().frameIndex);
      }

      expect(Math.abs(store.getState().frameIndex - (30 + 60 * rate))).toBeLessThanOrEqual(1);
    },
  );

  test('playback ends on the last frame', async () => {
    const { actions, expectSettledOn } = await openPlayer(platformName, TEN_SECONDS, 290);

    actions.play();
    await advanceTime(500);

    expectSettledOn(299);
  });

  test('a pause before the clock has moved settles on the same frame', async () => {
    const { actions, expectSettledOn } = await openPlayer(platformName, TEN_SECONDS, 40);

    actions.play();
    actions.pause();
    await waitForSeeks();

    expectSettledOn(40);
  });

  test('no seek is sent before the player has loaded', async () => {
    const { player, actions } = await mountPlayer(platformName, TEN_SECONDS, 40);

    actions.stepFrames(1);
    await advanceTime(SEEK_TIMEOUT_MS);

    expect(player.seekCount).toBe(0);
  });

  test('backgrounding pauses, and the return shows the same frame', async () => {
    const { store, actions, expectSettledOn } = await openPlayer(platformName, TEN_SECONDS);
    actions.play();
    await advanceTime(500);
    const { frameIndex } = store.getState();

    await setAppState('background');
    await advanceTime(500);
    await setAppState('active');
    await advanceTime(SURFACE_DELAY_MS);
    await waitForSeeks();

    expectSettledOn(frameIndex);
  });
});

test.each([0, 40])('Android restores frame %d after its surface is replaced', async frameIndex => {
  const { player, expectSettledOn } = await openPlayer('android', TEN_SECONDS, frameIndex);

  player.replaceSurface();
  await setAppState('active');
  await advanceTime(SURFACE_DELAY_MS);
  await waitForSeeks();

  expectSettledOn(frameIndex);
});

test('the event of an interrupted iOS seek does not complete the newer seek', async () => {
  const { store, actions } = await openPlayer('ios', TEN_SECONDS);

  actions.seekToFrame(100);
  await act(async () => getNativeProps().onVideoSeek({ nativeEvent: { seekTime: 0.017 } }));

  expect(store.getState().isSeeking).toBe(true);
});

test('disconnecting headphones pauses playback', async () => {
  const { store, actions } = await openPlayer('ios', TEN_SECONDS);
  actions.play();

  await act(() => getNativeProps().onVideoAudioBecomingNoisy());

  expect(store.getState().isPlaying).toBe(false);
});

test('after a player error, a retry returns to the same frame', async () => {
  const { store, actions, expectSettledOn } = await openPlayer('android', TEN_SECONDS, 40);

  await act(() =>
    getNativeProps().onVideoError({ nativeEvent: { error: { errorCode: '24003' } } }),
  );
  expect(store.getState().hasError).toBe(true);
  await act(() => actions.clearError());
  await act(() => getNativeProps().onVideoLoad({ nativeEvent: {} }));
  await waitForSeeks();

  expectSettledOn(40);
});

test('unmounting during playback sends no command to the removed view', async () => {
  const { player, actions } = await openPlayer('android', TEN_SECONDS);
  actions.play();
  const { seekCount } = player;

  await screen.unmount();

  expect(player.seekCount).toBe(seekCount);
});
