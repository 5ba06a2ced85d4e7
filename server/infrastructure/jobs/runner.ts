import type { FastifyBaseLogger } from "fastify";
import {
  type CronItem,
  Logger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  runOnce,
  type TaskList,
} from "graphile-worker";
import type { Pool } from "pg";
import { z } from "zod";

import { coalesceCalls } from "./coalesce";
import { releaseExpiredLocks, renewLocks } from "./locks";
import { createPollMonitor, type PollMonitor } from "./pollMonitor";
import type { Job } from "./queue";

const CONCURRENT_JOBS = 4;
const LOCK_CHECK_INTERVAL_MS = 5000;

export interface JobRunner {
  handle<Payload>(job: Job<Payload>, handler: (payload: Payload) => Promise<void>): void;
  /**
   * Runs `work` on one server at the times of a cron pattern (in UTC), and when a job called `name`
   * is enqueued. However slow `work` is, it occupies at most one worker of each process.
   */
  schedule(name: string, pattern: string, work: () => Promise<void>): void;
  /** Runs `task` on every server, before `start` polls the queue. */
  addStartupTask(task: () => Promise<void>): void;
  start(): Promise<void>;
  /** True if the last poll of the queue failed, or the runner has stopped. */
  isStalled(): boolean;
  /** Runs the jobs that are due, then returns. */
  runDue(): Promise<void>;
  stop(): Promise<void>;
}

export function createJobRunner(pool: Pool, log: FastifyBaseLogger): JobRunner {
  const taskList: TaskList = {};
  const cronItems: CronItem[] = [];
  const startupTasks: (() => Promise<void>)[] = [];
  const options: RunnerOptions = {
    pgPool: pool,
    taskList,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      if (level === "error") log.error(message);
    }),
  };
  const runningJobIds = new Set<string>();
  let runner: Runner | undefined;
  let lockTimer: ReturnType<typeof setInterval> | undefined;
  let pollMonitor: PollMonitor | undefined;

  async function checkLocks(): Promise<void> {
    try {
      await renewLocks(pool, [...runningJobIds]);
      await releaseExpiredLocks(pool);
    } catch (error) {
      log.error({ err: error }, "job lock check failed");
    }
  }

  const handle: JobRunner["handle"] = (job, handler) => {
    taskList[job.name] = async (payload, { job: { id } }) => {
      runningJobIds.add(id);
      try {
        await handler(job.payload.parse(payload));
      } catch (error) {
        log.error({ err: error, job: job.name }, "job failed");
        // The queue stores and logs what is thrown, and a failed query quotes members' text.
        throw new Error(`${job.name} failed`);
      } finally {
        runningJobIds.delete(id);
      }
    };
  };

  return {
    handle,
    schedule(name, pattern, work) {
      handle({ name, payload: z.unknown() }, coalesceCalls(work));
      // No `jobKey`: the next tick would mark a job that is still running as permanently failed.
      cronItems.push({ task: name, match: pattern, options: { backfillPeriod: 0 } });
    },
    addStartupTask: (task) => startupTasks.push(task),
    async start() {
      for (const task of startupTasks) await task();
      const parsedCronItems = parseCronItems(cronItems);
      pollMonitor = createPollMonitor();
      const { events } = pollMonitor;
      runner = await run({ ...options, concurrency: CONCURRENT_JOBS, parsedCronItems, events });
      await pollMonitor.firstPoll;
      // graphile-worker caches a failure of its first poll, and would never run a job.
      if (pollMonitor.isStalled()) throw new Error("The first poll of the job queue failed.");
      await checkLocks();
      lockTimer = setInterval(checkLocks, LOCK_CHECK_INTERVAL_MS);
    },
    isStalled: () => pollMonitor?.isStalled() ?? false,
    runDue: () => runOnce({ ...options }),
    async stop() {
      clearInterval(lockTimer);
      await runner?.stop();
    },
  };
}
