import type { WorkerEvents } from "graphile-worker";
import { EventEmitter } from "node:events";

export interface PollMonitor {
  /** To be passed to the runner. */
  events: WorkerEvents;
  /** Resolves once the first poll has succeeded or failed. */
  firstPoll: Promise<void>;
  /** True if the last poll failed or the runner has stopped. */
  isStalled(): boolean;
}

/** Tracks whether a runner is able to fetch jobs from the queue. */
export function createPollMonitor(): PollMonitor {
  const events = new EventEmitter() as WorkerEvents;
  let isPolling = false;

  const firstPoll = new Promise<void>((resolve) => {
    function recordPoll(hasSucceeded: boolean): void {
      isPolling = hasSucceeded;
      resolve();
    }
    events.on("job:start", () => recordPoll(true));
    events.on("worker:getJob:empty", () => recordPoll(true));
    events.on("worker:getJob:error", () => recordPoll(false));
    events.on("stop", () => recordPoll(false));
  });

  return { events, firstPoll, isStalled: () => !isPolling };
}
