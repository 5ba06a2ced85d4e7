import type { FastifyBaseLogger } from "fastify";
import { setTimeout } from "node:timers/promises";

/** Far below the response timeout, so that an unresponsive store cannot fail a committed request. */
const MAX_WAIT_MS = 1000;

/** Logs a failure of `write` instead of rejecting. After `MAX_WAIT_MS` it continues in the background. */
export function waitForStoreWrite(write: Promise<void>, log: FastifyBaseLogger): Promise<void> {
  return Promise.race([
    write.catch((err: unknown) => log.error({ err }, "restore file write failed")),
    setTimeout(MAX_WAIT_MS, undefined, { ref: false }),
  ]);
}
