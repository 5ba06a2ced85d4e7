/**
 * Returns a function that runs `work` without overlap. Calls during a run resolve at once and cause
 * one more run. The call that started the first run waits for all of them, and rejects if any failed.
 */
export function coalesceCalls(work: () => Promise<void>): () => Promise<void> {
  let isRunning = false;
  let isRequested = false;

  return async () => {
    isRequested = true;
    if (isRunning) return;
    isRunning = true;
    let lastError: unknown;
    while (isRequested) {
      isRequested = false;
      try {
        await work();
      } catch (error) {
        lastError = error;
      }
    }
    isRunning = false;
    if (lastError) throw lastError;
  };
}
