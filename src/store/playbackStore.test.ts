import { buildConstantRateTable } from '@test/fakes/frameTables';
import { createPlaybackStore } from './playbackStore';
import { SEEK_IDLE_MS, waitForSeekIdle } from './waitForSeekIdle';

const frameTable = buildConstantRateTable(30, 240);
const settleSeeks = () => jest.advanceTimersByTimeAsync(0);

function createPlayer() {
  const commands = [];
  return {
    commands,
    play: () => commands.push('play'),
    pause: () => commands.push('pause'),
    seekToFrame: async frameIndex => commands.push(`seek ${frameIndex}`),
  };
}

async function openStore(initialFrameIndex = 0) {
  const store = createPlaybackStore({ frameTable, initialFrameIndex });
  const player = createPlayer();
  const actions = store.getState();
  actions.attachPlayer(player);
  await settleSeeks();
  player.commands.length = 0;
  const reportFrame = frameIndex => actions.handleProgress(frameTable.frameTimesUs[frameIndex]);
  return { store, actions, commands: player.commands, reportFrame };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('before the player is ready', () => {
  test('a saved frame beyond the clip is clamped', () => {
    expect(createPlaybackStore({ frameTable, initialFrameIndex: 999 }).getState().frameIndex).toBe(
      239,
    );
  });

  test('a seek and a play wait for it', async () => {
    const actions = createPlaybackStore({ frameTable, initialFrameIndex: 0 }).getState();
    const player = createPlayer();
    actions.seekToFrame(50);
    actions.play();

    actions.attachPlayer(player);
    await settleSeeks();

    expect(player.commands).toEqual(['seek 50', 'play']);
  });
});

describe('while paused', () => {
  test('a step past the end sends no seek', async () => {
    const { actions, commands } = await openStore(239);

    actions.stepFrames(1);

    expect(commands).toEqual([]);
  });

  test('progress does not move the frame', async () => {
    const { store, reportFrame } = await openStore(10);

    reportFrame(20);

    expect(store.getState().frameIndex).toBe(10);
  });

  test('play on the last frame restarts the clip', async () => {
    const { actions, commands } = await openStore(239);

    actions.play();
    await settleSeeks();

    expect(commands).toEqual(['seek 0', 'play']);
  });
});

describe('during playback', () => {
  test('pause stops the player and seeks to the reported frame', async () => {
    const { actions, commands, reportFrame } = await openStore();
    actions.play();
    reportFrame(17);

    actions.pause();

    expect(commands).toEqual(['play', 'pause', 'seek 17']);
  });

  test('progress that arrives after a pause is ignored', async () => {
    const { store, actions, reportFrame } = await openStore();
    actions.play();
    reportFrame(17);
    actions.pause();

    reportFrame(18);

    expect(store.getState().frameIndex).toBe(17);
  });

  test('a player error stops playback', async () => {
    const { store, actions } = await openStore();
    actions.play();

    actions.handleError();

    expect(store.getState()).toMatchObject({ hasError: true, isPlaying: false });
  });
});

describe('with a loop', () => {
  async function openLoop(start, end) {
    const playback = await openStore(120);
    playback.actions.toggleLoop();
    playback.actions.setLoopEdge('end', end);
    playback.actions.setLoopEdge('start', start);
    await settleSeeks();
    playback.commands.length = 0;
    return playback;
  }

  test('playback returns from its end to its start', async () => {
    const { actions, commands, reportFrame } = await openLoop(100, 110);
    actions.play();

    reportFrame(110);
    await settleSeeks();

    expect(commands).toEqual(['play', 'pause', 'seek 100', 'play']);
  });

  test('the end of the clip returns to its start', async () => {
    const { store, actions } = await openLoop(100, 239);
    actions.play();

    actions.handleEnd();

    expect(store.getState()).toMatchObject({ frameIndex: 100, isPlaying: true });
  });

  test('play from outside begins at its start', async () => {
    const { store, actions } = await openLoop(100, 110);
    actions.seekToFrame(20);

    actions.play();

    expect(store.getState().frameIndex).toBe(100);
  });

  test('moving an edge shows that frame', async () => {
    const { actions, commands } = await openLoop(100, 110);

    actions.setLoopEdge('end', 130);

    expect(commands).toEqual(['seek 130']);
  });
});

describe('a jog', () => {
  test.each(['pause', 'play'])('is interrupted by %s', async actionName => {
    const { store, actions } = await openStore();
    const onInterrupt = jest.fn();
    actions.beginJog(onInterrupt);
    actions.jogToFrame(30);

    actions[actionName]();
    actions.jogToFrame(31);

    expect(onInterrupt).toHaveBeenCalledTimes(1);
    expect(store.getState().frameIndex).toBe(30);
  });

  test('is not interrupted by its own next swipe', async () => {
    const { actions } = await openStore();
    const onInterrupt = jest.fn();
    actions.beginJog(onInterrupt);

    actions.beginJog(onInterrupt);

    expect(onInterrupt).not.toHaveBeenCalled();
  });
});

test('waitForSeekIdle waits out a run of seeks', async () => {
  const { store, actions } = await openStore();
  const onIdle = jest.fn();
  void waitForSeekIdle(store).then(onIdle);

  for (let count = 0; count < 5; count += 1) {
    actions.stepFrames(1);
    await jest.advanceTimersByTimeAsync(SEEK_IDLE_MS - 1);
  }
  expect(onIdle).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onIdle).toHaveBeenCalled();
});

describe('a held frame', () => {
  test.each([
    ['play', actions => actions.togglePlayback()],
    ['a seek', actions => actions.seekToFrame(100)],
    ['a step', actions => actions.stepFrames(1)],
    ['a loop edge', actions => actions.setLoopEdge('start', 10)],
  ])('ignores %s', async (_, sendCommand) => {
    const { store, actions, commands } = await openStore(50);
    actions.toggleLoop();
    actions.holdFrame();
    const heldState = store.getState();

    sendCommand(actions);

    expect(store.getState()).toEqual(heldState);
    expect(commands).toEqual([]);
  });

  test('stops playback', async () => {
    const { store, actions } = await openStore(50);
    actions.play();
    actions.holdFrame();
    expect(store.getState().isPlaying).toBe(false);
  });

  test('ends a jog that begins meanwhile, which then stays without effect', async () => {
    const { store, actions } = await openStore(50);
    const onInterrupt = jest.fn();
    actions.holdFrame();
    actions.beginJog(onInterrupt);
    actions.releaseFrame();

    actions.jogToFrame(60);

    expect(onInterrupt).toHaveBeenCalledTimes(1);
    expect(store.getState().frameIndex).toBe(50);
  });

  test('moves again once it is released', async () => {
    const { store, actions } = await openStore(50);
    actions.holdFrame();
    actions.releaseFrame();
    actions.stepFrames(1);
    expect(store.getState().frameIndex).toBe(51);
  });
});

describe('a cancelled hold', () => {
  test.each([true, false])('restores isPlaying to %s', async isPlaying => {
    const { store, actions } = await openStore(50);
    if (isPlaying) actions.play();
    actions.holdFrame();
    actions.cancelHold();
    expect(store.getState()).toMatchObject({ isPlaying, isFrameHeld: false });
  });

  test('does not resume after a pause during the hold, as when the app is hidden', async () => {
    const { store, actions } = await openStore(50);
    actions.play();
    actions.holdFrame();
    actions.pause();
    actions.cancelHold();
    expect(store.getState().isPlaying).toBe(false);
  });
});
