const firstRetryDelayMs = 1000;
const maxRetryDelayMs = 60_000;

/**
 * Returns a function that runs `task`, never twice at once. A request made during a run causes
 * one more run. A run that resolves `false` is retried with exponential backoff.
 */
export function createSerialRunner(task: () => Promise<boolean>, signal: AbortSignal): () => void {
  let isRunning = false;
  let isRequested = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(retryTimer));

  async function runWhileRequested(): Promise<void> {
    isRunning = true;
    clearTimeout(retryTimer);
    while (isRequested && !signal.aborted) {
      isRequested = false;
      failureCount = (await task()) ? 0 : failureCount + 1;
    }
    isRunning = false;
    if (failureCount > 0 && !signal.aborted) {
      const delayMs = Math.min(firstRetryDelayMs * 2 ** (failureCount - 1), maxRetryDelayMs);
      // The random factor keeps phones from all returning at once after an outage.
      retryTimer = setTimeout(requestRun, delayMs * (0.5 + Math.random() / 2));
    }
  }

  function requestRun(): void {
    isRequested = true;
    if (!isRunning) {
      runWhileRequested();
    }
  }
  return requestRun;
}
