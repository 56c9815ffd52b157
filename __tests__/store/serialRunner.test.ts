import { createSerialRunner } from '../../store/sync/serialRunner';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createCountingRunner(succeeds) {
  const lifetime = new AbortController();
  const counter = { runCount: 0, lifetime };
  const requestRun = createSerialRunner(async () => {
    counter.runCount += 1;
    return succeeds;
  }, lifetime.signal);
  return Object.assign(counter, { requestRun });
}

test('requests made during a run cause one more run', async () => {
  const runner = createCountingRunner(true);

  [1, 2, 3].forEach(runner.requestRun);
  await jest.runAllTimersAsync();

  expect(runner.runCount).toBe(2);
});

test('a failing task is retried less and less often', async () => {
  const runner = createCountingRunner(false);

  runner.requestRun();
  await jest.advanceTimersByTimeAsync(31_000);

  expect([6, 7]).toContain(runner.runCount);
});

test('an aborted runner does not retry', async () => {
  const runner = createCountingRunner(false);
  runner.requestRun();

  runner.lifetime.abort();
  await jest.runAllTimersAsync();

  expect(runner.runCount).toBe(1);
});
