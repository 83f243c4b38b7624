/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { readFileSync } from 'node:fs';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { App } from '@/App';
import { createFakeContext } from '@test/fakes/createFakeDevice';
import { FakeVideoPlayer } from '@test/fakes/FakeVideoPlayer';
import { storeRecording } from '@test/fakes/storeRows';

// These tests run the whole app on React Native's own components, which the preview replaces.

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  initialWindowMetrics: {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  },
}));

const CLIP_BYTES = readFileSync('test/fixtures/stamped/30fps.mp4');
const COUNTDOWN_MS = 3000;

let context, device, user, consoleError;

beforeEach(async () => {
  context = await createFakeContext();
  ({ device } = context);
  await device.fileSystem.writeBytes('/picked/clip.mp4', CLIP_BYTES);
  device.mediaImporter.result = {
    status: 'picked',
    file: { location: '/picked/clip.mp4', name: 'Corner kick.mp4', isTemporaryCopy: false },
  };
  device.screenRecorder.fileBytes = CLIP_BYTES;
  jest.useFakeTimers();
  user = userEvent.setup();
  consoleError = jest.spyOn(console, 'error');
});

afterEach(() => {
  jest.useRealTimers();
  expect(consoleError).not.toHaveBeenCalled();
  consoleError.mockRestore();
});

const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));
const findHeading = name => screen.findByRole('heading', { name });

async function pressButtons(...names) {
  for (const name of names) await user.press(await screen.findByRole('button', { name }));
}

async function importClip() {
  await render(<App device={device} />);
  await pressButtons('Import Video', 'Files');
  await screen.findByRole('button', { name: 'Record' });
}

async function startRecording() {
  await pressButtons('Record');
  await advanceTime(COUNTDOWN_MS);
}

test('an imported clip opens in the Editor', async () => {
  await importClip();

  expect(await findHeading('Corner kick')).toBeOnTheScreen();
});

test('a stopped recording opens on its own screen', async () => {
  await importClip();
  await startRecording();

  await pressButtons('Stop recording');

  expect(await screen.findByLabelText('Position')).toHaveProp('accessibilityValue', {
    text: '0:00 of 0:10',
  });
});

test('a clean feed unmounts the controls, so that their canvases are drawn anew', async () => {
  await importClip();
  await startRecording();

  await advanceTime(1000);

  expect(screen.queryByLabelText('Next frame', { includeHiddenElements: true })).toBeNull();
});

test('the live camera opens in the Editor', async () => {
  await render(<App device={device} />);

  await pressButtons('Start Live Camera');

  expect(await screen.findByTestId('live-camera-rear')).toBeOnTheScreen();
});

test('Back closes a sheet in Settings', async () => {
  await render(<App device={device} />);
  await pressButtons('Settings', /^Quality/);
  await findHeading('Quality');

  await act(() => device.systemUi.pressBack());

  expect(screen.queryByRole('heading', { name: 'Quality' })).toBeNull();
});

test("Back ignores a covered screen's dialog", async () => {
  const players = [];
  device.VideoPlayer = props => {
    players.push(props);
    return <FakeVideoPlayer {...props} />;
  };
  await importClip();
  await startRecording();
  await pressButtons('Stop recording');
  await findHeading('Recording');
  await act(() => players[0].onError());

  await act(() => device.systemUi.pressBack());
  await pressButtons('Back');

  expect(await findHeading('The video stopped playing')).toBeOnTheScreen();
});

test('the Library gives a recording the thumbnail that it lacks', async () => {
  await storeRecording(context, { thumbnailPath: null });

  await render(<App device={device} />);
  await advanceTime(0);

  const [{ thumbnailPath }] = context.database.execute('SELECT thumbnailPath FROM recordings');
  expect(await device.fileSystem.exists(`/app/data/${thumbnailPath}`)).toBe(true);
});

test('the app mounts again after Android has destroyed its activity', async () => {
  device.systemUi.hideLaunchScreen = async () => {};
  await importClip();
  await screen.unmount();

  await render(<App device={device} />);

  expect(await screen.findByRole('button', { name: /^Corner kick/ })).toBeOnTheScreen();
});
