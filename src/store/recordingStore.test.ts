import { readFileSync } from 'node:fs';
import { settingsSchema } from '@/domain/settings';
import { recoverRecordings } from '@/services/recoverRecordings';
import { insertProject } from '@/storage/projectRepository';
import { listRecordings } from '@/storage/recordingRepository';
import { buildProject } from '@test/fakes/buildRows';
import { createFakeContext } from '@test/fakes/createFakeDevice';
import { BLUETOOTH_INPUT, BUILT_IN_INPUT } from '@test/fakes/FakeAudioInputs';
import { createRecordingStore } from './recordingStore';

/** Ten seconds at 640 × 360. */
const CLIP_BYTES = readFileSync('test/fixtures/stamped/30fps.mp4');
const MB = 1024 ** 2;
const WINDOW_SIZE = { width: 400, height: 800 };
const VIEWPORT_RECT = { x: 0, y: 200, width: 400, height: 225 };

let context, device, recorder, store, settings, toasts;

beforeEach(async () => {
  context = await createFakeContext();
  ({ device } = context);
  recorder = device.screenRecorder;
  recorder.fileBytes = CLIP_BYTES;
  const project = buildProject();
  insertProject(context.database, project);
  settings = settingsSchema.parse({});
  toasts = [];
  store = createRecordingStore({
    context,
    project,
    pixelRatio: 3,
    getSettings: () => settings,
    showToast: message => toasts.push(message),
  });
  store.getState().setViewportRect(VIEWPORT_RECT, WINDOW_SIZE);
  jest.useFakeTimers();
  jest.spyOn(console, 'error').mockReset().mockImplementation();
});

afterEach(() => jest.useRealTimers());

const getState = () => store.getState().recordingState;
const listRows = () => listRecordings(context.database);

async function runAction(name, elapsedMs = 0) {
  store.getState()[name]();
  await jest.advanceTimersByTimeAsync(elapsedMs);
}

const startRecording = () => runAction('requestStart', 3000);

async function finishRecording(reason, errorMessage?) {
  recorder.finishRecording(reason, errorMessage);
  await jest.advanceTimersByTimeAsync(0);
}

/** Delays every call of a recorder method until the returned function is called. */
function delayRecorderMethod(name) {
  const method = recorder[name].bind(recorder);
  let resolveDelay;
  const delay = new Promise(resolve => (resolveDelay = resolve));
  recorder[name] = (...args) => delay.then(() => method(...args));
  return () => {
    resolveDelay();
    return jest.advanceTimersByTimeAsync(0);
  };
}

/** SQLite refuses every write, as on a full disk. */
const setDatabaseReadOnly = isReadOnly =>
  context.database.execute(`PRAGMA query_only = ${isReadOnly}`);

describe('before the countdown', () => {
  test('storage is checked first, then the microphone, then capture consent', async () => {
    const spies = [
      jest.spyOn(device.fileSystem, 'getFreeBytes'),
      jest.spyOn(device.permissions, 'requestPermission'),
      jest.spyOn(recorder, 'requestConsent'),
    ];
    await runAction('requestStart');

    const [storage, microphone, consent] = spies.map(spy => spy.mock.invocationCallOrder[0]);
    expect(storage).toBeLessThan(microphone);
    expect(microphone).toBeLessThan(consent);
  });

  test('low storage warns before any system prompt', async () => {
    device.fileSystem.freeBytes = 320 * MB;
    device.permissions.statuses.microphone = 'requestable';
    await runAction('requestStart');

    expect(getState().blocker).toMatchObject({ kind: 'lowStorage', availableMinutes: 4 });
    expect(device.permissions.statuses.microphone).toBe('requestable');
  });

  test('an accepted warning does not cover storage that has since filled up', async () => {
    device.fileSystem.freeBytes = 320 * MB;
    await runAction('requestStart');
    device.fileSystem.freeBytes = 50 * MB;
    await runAction('requestContinue');

    expect(getState().blocker.kind).toBe('storageFull');
  });

  test('a denied microphone blocks the start before capture consent', async () => {
    device.permissions.statuses.microphone = 'denied';
    await runAction('requestStart');

    expect(getState().blocker.kind).toBe('microphoneDenied');
    expect(recorder.isCapturing).toBe(false);
  });

  test('denied consent returns to idle with a toast', async () => {
    recorder.consent = 'denied';
    await runAction('requestStart');

    expect(getState().phase).toBe('idle');
    expect(toasts).toEqual(['Allow screen capture to record.']);
  });

  test('unavailable capture is a failure', async () => {
    jest.spyOn(recorder, 'requestConsent').mockRejectedValue(new Error('Unavailable'));
    await runAction('requestStart');

    expect(getState().failure).toBe('startFailed');
  });

  test('consent that arrives after the user has left is released', async () => {
    const answerPrompt = delayRecorderMethod('requestConsent');
    await runAction('requestStart');
    await runAction('requestStop');
    await answerPrompt();

    expect(getState().phase).toBe('idle');
    expect(recorder.isCapturing).toBe(false);
  });

  test("a cancelled request's late consent does not disturb the next request", async () => {
    const answerPrompt = delayRecorderMethod('requestConsent');
    await runAction('requestStart');
    await runAction('requestStop');
    await runAction('requestStart');
    await answerPrompt();
    await jest.advanceTimersByTimeAsync(3000);

    expect(getState().phase).toBe('recording');
  });
});

describe('the countdown', () => {
  test('shows 3, 2 and 1, and is hidden before the capture starts at three seconds', async () => {
    await runAction('requestStart');
    const counts = [getState().count];
    for (const elapsedMs of [1000, 1000, 750]) {
      await jest.advanceTimersByTimeAsync(elapsedMs);
      counts.push(getState().count);
    }
    expect(counts).toEqual([3, 2, 1, 0]);
    expect(recorder.options).toBeNull();

    await jest.advanceTimersByTimeAsync(250);
    expect(getState().phase).toBe('recording');
  });

  test('when cancelled, releases the capture and stores nothing', async () => {
    await runAction('requestStart', 1500);
    await runAction('requestStop', 5000);

    expect(recorder.isCapturing).toBe(false);
    expect(device.systemUi.isImmersive).toBe(false);
    expect(listRows()).toEqual([]);
  });
});

describe('starting', () => {
  test('the row is written before the capture starts', async () => {
    delayRecorderMethod('startRecording');
    await startRecording();

    expect(listRows()).toMatchObject([{ status: 'recording', title: 'Through ball · Take 1' }]);
  });

  test('the recorder gets the crop, the output size and the limits', async () => {
    await startRecording();

    expect(recorder.options).toMatchObject({
      cropRect: { x: 0, y: 0.25, width: 1, height: 0.28125 },
      outputSize: { width: 1920, height: 1080 },
      maxDurationMs: 3_600_000,
      minFreeBytes: 100 * MB,
    });
  });

  test('the row names the routed microphone', async () => {
    device.audioInputs.setInputs([BUILT_IN_INPUT, BLUETOOTH_INPUT]);
    await startRecording();

    expect(listRows()[0].audioSource).toBe('Headset');
  });

  test('a second tap on Record starts no second recording', async () => {
    await runAction('requestStart');
    await startRecording();

    expect(listRows()).toHaveLength(1);
  });

  test('a recorder that cannot start leaves no row and no immersive mode', async () => {
    jest.spyOn(recorder, 'startRecording').mockRejectedValue(new Error('In a call'));
    await startRecording();

    expect(getState().failure).toBe('startFailed');
    expect(listRows()).toEqual([]);
    expect(device.systemUi.isImmersive).toBe(false);
  });

  test('nothing is captured when the row cannot be written', async () => {
    setDatabaseReadOnly(true);
    await startRecording();

    expect(getState().failure).toBe('startFailed');
    expect(recorder.isCapturing).toBe(false);
  });

  test('a stop that comes while the recorder is starting is not lost', async () => {
    const completeStart = delayRecorderMethod('startRecording');
    await startRecording();
    await runAction('requestStop');
    await completeStart();

    expect(getState().phase).toBe('ready');
  });

  test('a layout change that comes while the recorder is starting is not lost', async () => {
    const completeStart = delayRecorderMethod('startRecording');
    await startRecording();
    store.getState().setViewportRect({ ...VIEWPORT_RECT, y: 400 }, WINDOW_SIZE);
    await completeStart();

    expect(recorder.options.cropRect.y).toBe(0.5);
  });
});

describe('recording', () => {
  beforeEach(startRecording);

  test('immersive mode lasts until the recording is saved', async () => {
    expect(device.systemUi.isImmersive).toBe(true);
    await runAction('requestStop');
    expect(device.systemUi.isImmersive).toBe(false);
  });

  test('a resized window sends the crop even when it is unchanged', () => {
    settings = { ...settings, cleanFeed: false };
    const setCropRect = jest.spyOn(recorder, 'setCropRect');
    store.getState().setViewportRect(VIEWPORT_RECT, { width: 400, height: 600 });

    expect(setCropRect).toHaveBeenCalledWith({ x: 0, y: 0, width: 1, height: 1 });
  });

  test("stopping completes the row with the file's facts and a thumbnail", async () => {
    await runAction('requestStop');

    const [row] = listRows();
    expect(getState()).toEqual({ phase: 'ready', reason: 'user', recordingId: row.id });
    expect(row).toMatchObject({
      status: 'ready',
      durationMs: 10_000,
      sizeBytes: CLIP_BYTES.length,
      width: 640,
      height: 360,
    });
    expect(await device.fileSystem.exists(`/app/data/${row.thumbnailPath}`)).toBe(true);
  });

  test('finalizing waits until the recorder has ended the capture', async () => {
    const completeStop = delayRecorderMethod('stopRecording');
    await runAction('requestStop', 5000);
    expect(getState().phase).toBe('stopping');

    await completeStop();
    expect(getState().phase).toBe('ready');
  });

  test.each(['interruption', 'background', 'captureRevoked', 'lowStorage', 'maxDuration', 'error'])(
    'an automatic stop for %s saves the recording and keeps the reason',
    async reason => {
      await finishRecording(reason);

      expect(getState()).toMatchObject({ phase: 'ready', reason });
      expect(listRows()[0].status).toBe('ready');
    },
  );

  test('no first frame is a failure that leaves no row', async () => {
    await finishRecording('noFirstFrame');

    expect(getState().failure).toBe('noFirstFrame');
    expect(listRows()).toEqual([]);
  });

  test('an unplayable file is kept, in a failed row', async () => {
    const { outputPath } = recorder.options;
    await device.fileSystem.writeBytes(outputPath, CLIP_BYTES.subarray(0, 40));
    await finishRecording('error');

    expect(getState().failure).toBe('unplayableFile');
    expect(listRows()).toMatchObject([{ status: 'failed', sizeBytes: 40 }]);
    expect(await device.fileSystem.exists(outputPath)).toBe(true);
  });

  test("the recorder's error message is logged", async () => {
    await finishRecording('error', 'Encoder reclaimed');

    expect(console.error).toHaveBeenCalledWith('The recorder failed:', 'Encoder reclaimed');
  });

  test('a failed thumbnail does not fail the recording', async () => {
    device.mediaDecoder.hasVideoDecoder = false;
    await runAction('requestStop');

    expect(listRows()).toMatchObject([{ status: 'ready', thumbnailPath: null }]);
  });

  test('a failed database write can be retried', async () => {
    setDatabaseReadOnly(true);
    await runAction('requestStop');
    expect(getState().failure).toBe('finalizeFailed');

    setDatabaseReadOnly(false);
    await runAction('requestContinue');
    expect(listRows()[0].status).toBe('ready');
    expect(device.systemUi.isImmersive).toBe(false);
  });

  test('after a failed database write, the next launch recovers the recording', async () => {
    setDatabaseReadOnly(true);
    await runAction('requestStop');
    await runAction('dismissResult');
    setDatabaseReadOnly(false);

    expect((await recoverRecordings(context)).recovered).toMatchObject([{ durationMs: 10_000 }]);
  });
});
