import { SEEK_TIMEOUT_MS, SeekQueue } from './SeekQueue';

function createQueue() {
  const seeks = [];
  const onSettled = jest.fn();
  const queue = new SeekQueue(
    frameIndex => new Promise(resolve => seeks.push({ frameIndex, resolve })),
    onSettled,
  );
  return {
    queue,
    onSettled,
    getTargets: () => seeks.map(seek => seek.frameIndex),
    completeSeek: async seekIndex => seeks[seekIndex].resolve(),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('only the newest target follows the seek in flight', async () => {
  const { queue, getTargets, completeSeek } = createQueue();
  [1, 2, 3, 4].forEach(frameIndex => queue.requestSeek(frameIndex));
  expect(getTargets()).toEqual([1]);

  await completeSeek(0);

  expect(getTargets()).toEqual([1, 4]);
});

test('the queue settles only on the newest target', async () => {
  const { queue, onSettled, completeSeek } = createQueue();
  queue.requestSeek(1);
  queue.requestSeek(2);

  await completeSeek(0);
  expect(onSettled).not.toHaveBeenCalled();
  await completeSeek(1);

  expect(onSettled).toHaveBeenCalledTimes(1);
});

test('a return to the target in flight needs no second seek', async () => {
  const { queue, getTargets, completeSeek } = createQueue();
  [5, 6, 5].forEach(frameIndex => queue.requestSeek(frameIndex));

  await completeSeek(0);

  expect(getTargets()).toEqual([5]);
});

test('a seek that never reports back times out', () => {
  const { queue, getTargets } = createQueue();
  queue.requestSeek(1);
  queue.requestSeek(2);

  jest.advanceTimersByTime(SEEK_TIMEOUT_MS);

  expect(getTargets()).toEqual([1, 2]);
});

test('a report after the timeout does not complete the next seek', async () => {
  const { queue, onSettled, completeSeek } = createQueue();
  queue.requestSeek(1);
  queue.requestSeek(2);
  jest.advanceTimersByTime(SEEK_TIMEOUT_MS);

  await completeSeek(0);

  expect(onSettled).not.toHaveBeenCalled();
});

test('cancelling drops the waiting target', async () => {
  const { queue, getTargets, completeSeek } = createQueue();
  queue.requestSeek(1);
  queue.requestSeek(2);

  queue.cancelSeeks();
  await completeSeek(0);
  jest.advanceTimersByTime(SEEK_TIMEOUT_MS);

  expect(getTargets()).toEqual([1]);
});
