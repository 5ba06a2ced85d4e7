import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 60_000;

/** Polls `condition` until it is truthy. Throws after `TIMEOUT_MS`. */
export async function waitUntil(condition: () => unknown): Promise<void> {
  const timeout = AbortSignal.timeout(TIMEOUT_MS);
  while (!(await condition())) {
    if (timeout.aborted) throw new Error(`Still false after ${TIMEOUT_MS} ms: ${condition}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
