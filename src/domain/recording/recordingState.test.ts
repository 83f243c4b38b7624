import { isActivePhase, reduceRecordingState } from './recordingState';

const LOW_STORAGE = { kind: 'lowStorage', freeBytes: 300e6, availableMinutes: 3 };

const STATES = {
  idle: { phase: 'idle' },
  preparing: { phase: 'preparing', isLowStorageAccepted: false },
  preparingAfterWarning: { phase: 'preparing', isLowStorageAccepted: true },
  lowStorage: { phase: 'blocked', blocker: LOW_STORAGE },
  storageFull: { phase: 'blocked', blocker: { kind: 'storageFull', freeBytes: 1 } },
  microphoneDenied: { phase: 'blocked', blocker: { kind: 'microphoneDenied' } },
  count3: { phase: 'countdown', count: 3 },
  count2: { phase: 'countdown', count: 2 },
  count1: { phase: 'countdown', count: 1 },
  count0: { phase: 'countdown', count: 0 },
  starting: { phase: 'starting' },
  recording: { phase: 'recording', startedAt: 1000 },
  stopping: { phase: 'stopping' },
  finalizing: { phase: 'finalizing', reason: 'lowStorage' },
  ready: { phase: 'ready', reason: 'lowStorage', recordingId: 'id' },
  startFailed: { phase: 'failed', reason: 'error', failure: 'startFailed' },
  unplayableFile: { phase: 'failed', reason: 'lowStorage', failure: 'unplayableFile' },
  finalizeFailed: { phase: 'failed', reason: 'lowStorage', failure: 'finalizeFailed' },
};

const EVENTS = {
  start: { type: 'startRequested' },
  stop: { type: 'stopRequested' },
  continue: { type: 'continueRequested' },
  dismiss: { type: 'dismissed' },
  block: { type: 'blocked', blocker: LOW_STORAGE },
  grant: { type: 'consentGranted' },
  deny: { type: 'consentDenied' },
  tick: { type: 'countdownTicked' },
  captureStarted: { type: 'captureStarted', startedAt: 1000 },
  captureFinished: { type: 'captureFinished', reason: 'lowStorage' },
  saved: { type: 'saved', recordingId: 'id' },
  failed: { type: 'failed', failure: 'startFailed' },
};

const FROM_PREPARING = {
  grant: 'count3',
  deny: 'idle',
  stop: 'idle',
  block: 'lowStorage',
  failed: 'startFailed',
};

/** Every pair that is not listed must leave the state as it is. */
const TRANSITIONS = {
  idle: { start: 'preparing' },
  preparing: FROM_PREPARING,
  preparingAfterWarning: FROM_PREPARING,
  lowStorage: { dismiss: 'idle', continue: 'preparingAfterWarning' },
  storageFull: { dismiss: 'idle' },
  microphoneDenied: { dismiss: 'idle' },
  count3: { tick: 'count2', stop: 'idle' },
  count2: { tick: 'count1', stop: 'idle' },
  count1: { tick: 'count0', stop: 'idle' },
  count0: { tick: 'starting', stop: 'idle' },
  starting: { captureStarted: 'recording', stop: 'stopping', failed: 'startFailed' },
  recording: { stop: 'stopping', captureFinished: 'finalizing' },
  stopping: { captureFinished: 'finalizing', failed: 'idle' },
  finalizing: { saved: 'ready', failed: 'finalizeFailed' },
  ready: { dismiss: 'idle' },
  startFailed: { dismiss: 'idle', continue: 'preparing' },
  unplayableFile: { dismiss: 'idle', continue: 'preparing' },
  finalizeFailed: { dismiss: 'idle', continue: 'finalizing' },
};

describe.each(Object.entries(STATES))('in the state %s', (stateName, state) => {
  const transitions = TRANSITIONS[stateName];

  test.each(Object.entries(transitions))('%s leads to %s', (eventName, nextName) => {
    const expected = STATES[nextName];
    const event =
      eventName === 'failed' && expected.failure
        ? { type: 'failed', failure: expected.failure }
        : EVENTS[eventName];
    expect(reduceRecordingState(state, event)).toEqual(expected);
  });

  test('every other event returns the same state', () => {
    const changingEvents = Object.keys(EVENTS).filter(
      eventName => reduceRecordingState(state, EVENTS[eventName]) !== state,
    );
    expect(changingEvents.sort()).toEqual(Object.keys(transitions).sort());
  });
});

test('a recording is active from the countdown to the end of finalizing', () => {
  const phases = [...new Set(Object.values(STATES).map(({ phase }) => phase))];
  expect(phases.filter(isActivePhase)).toEqual([
    'countdown',
    'starting',
    'recording',
    'stopping',
    'finalizing',
  ]);
});
