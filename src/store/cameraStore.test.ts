import { FakeCamera } from '@test/fakes/FakeCamera';
import { FakeFileSystem } from '@test/fakes/FakeFileSystem';
import { createCameraStore, NO_CAMERAS } from './cameraStore';

const LIVE_REAR = { live: 'rear', pip: null };
const PIP_FRONT = { live: null, pip: 'front' };

let camera, store;

beforeEach(() => {
  camera = new FakeCamera(new FakeFileSystem());
  store = createCameraStore(camera);
});

const flushPromises = () => new Promise(resolve => setImmediate(resolve));

async function runCameras(...assignments) {
  assignments.forEach(assignment => store.getState().runCameras(assignment));
  await flushPromises();
}

test('Live and the PIP share one session, whose photos come from Live', async () => {
  await runCameras({ live: 'rear', pip: 'front' });

  expect(camera.sessionOptions).toMatchObject({
    positions: ['rear', 'front'],
    photoPosition: 'rear',
  });
});

test('a change closes the previous session before it opens the next', async () => {
  await runCameras(LIVE_REAR);
  await runCameras(PIP_FRONT);

  expect(camera.sessionOptions.positions).toEqual(['front']);
  expect(store.getState().session).not.toBeNull();
});

test('of several quick changes, only the last opens a session', async () => {
  const openSession = jest.spyOn(camera, 'openSession');
  await runCameras(LIVE_REAR, NO_CAMERAS, PIP_FRONT);

  expect(openSession).toHaveBeenCalledTimes(1);
});

test('a session that was still opening on leaving is released', async () => {
  const openSession = camera.openSession.bind(camera);
  camera.openSession = options => {
    store.getState().runCameras(NO_CAMERAS);
    return openSession(options);
  };
  await runCameras(LIVE_REAR);

  expect(camera.sessionOptions).toBeNull();
  expect(store.getState().session).toBeNull();
});

test("a new Editor waits for the previous Editor's session to close", async () => {
  await runCameras(LIVE_REAR);
  store.getState().runCameras(NO_CAMERAS);
  store = createCameraStore(camera);
  await runCameras(PIP_FRONT);

  expect(store.getState().isUnavailable).toBe(false);
  expect(camera.sessionOptions.positions).toEqual(['front']);
});

test('a camera that could not start is unavailable until a restart succeeds', async () => {
  camera.isInUseByAnotherApp = true;
  await runCameras(LIVE_REAR);
  expect(store.getState().isUnavailable).toBe(true);

  camera.isInUseByAnotherApp = false;
  store.getState().restartCameras();
  await flushPromises();
  expect(store.getState().isUnavailable).toBe(false);
  expect(camera.sessionOptions.positions).toEqual(['rear']);
});

test('an interruption makes the camera unavailable until it ends', async () => {
  await runCameras(LIVE_REAR);

  camera.sessionOptions.onAvailabilityChange(false);
  expect(store.getState().isUnavailable).toBe(true);
  camera.sessionOptions.onAvailabilityChange(true);
  expect(store.getState().isUnavailable).toBe(false);
});
