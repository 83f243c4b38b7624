import { BLUETOOTH_INPUT, BUILT_IN_INPUT, FakeAudioInputs } from '@test/fakes/FakeAudioInputs';
import { createAudioStore } from './audioStore';
import { createSettingsStore } from './settingsStore';

const USB_INPUT = { id: 'usb', name: 'USB microphone', kind: 'wired' };
const JACK_INPUT = { id: 'jack', name: 'Headphones', kind: 'wired' };

async function observeInputs(
  inputs,
  audioSource = 'automatic',
  audioInputs = new FakeAudioInputs(),
) {
  audioInputs.setInputs(inputs);
  const keyValueStore = { getString: () => JSON.stringify({ audioSource }), setString() {} };
  const settingsStore = createSettingsStore(keyValueStore, () => {});
  const messages = [];
  const store = createAudioStore(audioInputs, settingsStore, message => messages.push(message));
  store.getState().observeRoute();
  await audioInputs.getRoute();
  return { audioInputs, settingsStore, store, messages };
}

test('the built-in preference wins over a connected headset', async () => {
  const { store } = await observeInputs([BUILT_IN_INPUT, BLUETOOTH_INPUT], 'builtin');

  expect(store.getState().routedInput).toEqual(BUILT_IN_INPUT);
});

test('a preferred kind is applied when its input connects later', async () => {
  const { store, audioInputs } = await observeInputs([BUILT_IN_INPUT], 'wired');
  audioInputs.setInputs([BUILT_IN_INPUT, USB_INPUT, BLUETOOTH_INPUT]);

  expect(store.getState().routedInput).toEqual(USB_INPUT);
});

test("Automatic clears the previous Editor's preference from the device", async () => {
  const audioInputs = new FakeAudioInputs();
  audioInputs.setPreferredInput(BUILT_IN_INPUT.id);
  const { store } = await observeInputs(
    [BUILT_IN_INPUT, BLUETOOTH_INPUT],
    'automatic',
    audioInputs,
  );

  expect(store.getState().routedInput).toEqual(BLUETOOTH_INPUT);
});

test('selecting one of two wired inputs routes it and stores its kind', async () => {
  const { store, settingsStore } = await observeInputs([USB_INPUT, JACK_INPUT, BUILT_IN_INPUT]);
  store.getState().selectInput(JACK_INPUT);

  expect(store.getState().routedInput).toEqual(JACK_INPUT);
  expect(settingsStore.getState().settings.audioSource).toBe('wired');
});

test('the routed input is reported, not a preferred headset that the system did not route', async () => {
  const audioInputs = Object.assign(new FakeAudioInputs(), { setPreferredInput() {} });
  const { store } = await observeInputs(
    [BLUETOOTH_INPUT, BUILT_IN_INPUT],
    'bluetooth',
    audioInputs,
  );

  expect(store.getState()).toMatchObject({
    preferredInputId: BLUETOOTH_INPUT.id,
    routedInput: BUILT_IN_INPUT,
  });
});

test('a Bluetooth disconnect falls back to the built-in input, with one message', async () => {
  const { store, audioInputs, messages } = await observeInputs(
    [BUILT_IN_INPUT, BLUETOOTH_INPUT],
    'bluetooth',
  );
  audioInputs.setInputs([BUILT_IN_INPUT]);

  expect(store.getState().routedInput).toEqual(BUILT_IN_INPUT);
  expect(messages).toEqual(['Bluetooth disconnected. Now using the built-in microphone.']);
});

test('a disconnect is still reported when no input is routed in between', async () => {
  const { audioInputs, messages } = await observeInputs([BUILT_IN_INPUT, BLUETOOTH_INPUT]);
  audioInputs.setInputs([]);
  audioInputs.setInputs([BUILT_IN_INPUT]);

  expect(messages).toEqual(['Bluetooth disconnected. Now using the built-in microphone.']);
});

test('a headset that takes over is not reported as a disconnect', async () => {
  const { audioInputs, messages } = await observeInputs([BUILT_IN_INPUT]);
  audioInputs.setInputs([BUILT_IN_INPUT, BLUETOOTH_INPUT]);

  expect(messages).toEqual(['Now using the Bluetooth microphone.']);
});
