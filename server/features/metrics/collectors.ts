import { eq } from "drizzle-orm";
import type { FastifyInstance } from "fastify";
import type { Pool } from "pg";
import { Counter, Gauge, Histogram, type Registry } from "prom-client";

import type { Context } from "@/server/context";
import { onlyRow } from "@/server/infrastructure/database/results";
import type { PushSender } from "@/server/infrastructure/pushRelay/sender";
import { pendingPushes } from "@/server/services/push/tables";

const LATENCY_BUCKETS_SECONDS = [0.001, 0.0025, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1, 2.5, 10];

type Counts = Record<string, number>;

interface GaugeOptions {
  name: string;
  help: string;
  labelName: string;
  /** Returns the gauge's value for each value of the label. */
  readCounts(): Promise<Counts>;
}

async function countJobs(pool: Pool): Promise<Counts> {
  const { rows } = await pool.query<Counts>(`
    select
      count(*) filter (where locked_at is not null)::int as running,
      count(*) filter (where locked_at is null and attempts < max_attempts and run_at <= now())::int as due,
      count(*) filter (where locked_at is null and attempts < max_attempts and run_at > now())::int as delayed,
      count(*) filter (where locked_at is null and attempts >= max_attempts)::int as failed
    from graphile_worker.jobs`);
  return onlyRow(rows);
}

/** Adds the gauges that are read on each scrape. */
export function addGauges(registry: Registry, { app, db, pool }: Context): void {
  function addGauge({ name, help, labelName, readCounts }: GaugeOptions): void {
    new Gauge({
      name,
      help,
      labelNames: [labelName],
      registers: [registry],
      async collect() {
        // A database outage omits this gauge instead of failing the whole scrape.
        const counts = await readCounts().catch((error: unknown): Counts => {
          app.log.warn({ err: error, metric: name }, "metric collection failed");
          return {};
        });
        this.reset();
        for (const [label, count] of Object.entries(counts)) this.labels(label).set(count);
      },
    });
  }

  addGauge({
    name: "maido_pool_clients",
    help: "Database connections of this process, and callers waiting for one",
    labelName: "state",
    readCounts: async () => ({
      active: pool.totalCount - pool.idleCount,
      idle: pool.idleCount,
      waiting: pool.waitingCount,
    }),
  });
  addGauge({
    name: "maido_jobs",
    help: "Jobs in the queue that all processes share",
    labelName: "state",
    readCounts: () => countJobs(pool),
  });
  addGauge({
    name: "maido_pending_pushes",
    help: "Pushes in the outbox that all processes share",
    labelName: "lane",
    readCounts: async () => ({
      direct: await db.$count(pendingPushes, eq(pendingPushes.lane, "direct")),
      bulk: await db.$count(pendingPushes, eq(pendingPushes.lane, "bulk")),
    }),
  });
}

export function measureRequests(registry: Registry, app: FastifyInstance): void {
  const durations = new Histogram({
    name: "maido_http_request_duration_seconds",
    help: "Time from the start of a request to the end of its response",
    labelNames: ["method", "route", "status"],
    buckets: LATENCY_BUCKETS_SECONDS,
    registers: [registry],
  });
  app.addHook("onResponse", ({ method, routeOptions }, reply, done) => {
    // The route's pattern holds no id or search text, and has a bounded number of values.
    const route = routeOptions.url ?? "unmatched";
    durations.observe({ method, route, status: reply.statusCode }, reply.elapsedTime / 1000);
    done();
  });
}

/** Returns a sender that counts the results of `sender`. */
export function measurePushes(registry: Registry, sender: PushSender): PushSender {
  const attempts = new Counter({
    name: "maido_push_attempts_total",
    help: "Pushes posted to the relay, by result",
    labelNames: ["platform", "result"],
    registers: [registry],
  });
  return {
    async sendPushes(pushes) {
      const failures = await sender.sendPushes(pushes);
      for (const { id, platform } of pushes) {
        const failure = failures.find(({ push }) => push.id === id);
        attempts.inc({ platform, result: failure?.kind ?? "sent" });
      }
      return failures;
    },
  };
}
