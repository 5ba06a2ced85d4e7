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

import type { Job } from "./queue";

const CONCURRENT_JOBS = 4;

export interface JobRunner {
  handle<Payload>(job: Job<Payload>, handler: (payload: Payload) => Promise<void>): void;
  /** Runs `work` at the times of a cron pattern (in UTC), on one server only. */
  schedule(name: string, pattern: string, work: () => Promise<void>): void;
  start(): Promise<void>;
  /** Runs the jobs that are due, then returns. */
  runDue(): Promise<void>;
  stop(): Promise<void>;
}

export function createJobRunner(pool: Pool, log: FastifyBaseLogger): JobRunner {
  const taskList: TaskList = {};
  const timetable: CronItem[] = [];
  const options: RunnerOptions = {
    pgPool: pool,
    taskList,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      if (level === "error") log.error(message);
    }),
  };
  let runner: Runner | undefined;

  const handle: JobRunner["handle"] = (job, handler) => {
    taskList[job.name] = (payload) =>
      handler(job.payload.parse(payload)).catch((error: unknown) => {
        log.error({ err: error, job: job.name }, "job failed");
        // The queue stores and logs what is thrown, and a failed query quotes members' text.
        throw new Error(`${job.name} failed`);
      });
  };

  return {
    handle,
    schedule(name, pattern, work) {
      handle({ name, payload: z.unknown() }, work);
      timetable.push({ task: name, match: pattern, options: { backfillPeriod: 0, jobKey: name } });
    },
    async start() {
      const parsedCronItems = parseCronItems(timetable);
      runner = await run({ ...options, concurrency: CONCURRENT_JOBS, parsedCronItems });
    },
    runDue: () => runOnce({ ...options }),
    stop: async () => runner?.stop(),
  };
}
