import { drizzle } from "drizzle-orm/node-postgres";
import type { Pool, PoolClient } from "pg";

import type { Database } from "./connection";

type RestartHandler = (connection: Database) => Promise<void>;

const restartHandlers = new WeakMap<Pool, RestartHandler>();

/**
 * After PostgreSQL has restarted or failed over, runs `handler` before `pool` hands out a new
 * connection. It must query through its argument: a query through `pool` would wait for it.
 */
export function watchDatabaseRestarts(pool: Pool, handler: RestartHandler): void {
  restartHandlers.set(pool, handler);
}

/** Returns the function that `pool` must await for each new connection. */
export function createRestartCheck(pool: Pool): (client: PoolClient) => Promise<void> {
  let handledStartTime: string | undefined;
  let handlerRun: Promise<void> | undefined;

  async function runHandler(client: PoolClient, startTime: string): Promise<void> {
    await restartHandlers.get(pool)?.(drizzle(client));
    handledStartTime = startTime;
  }

  return async (client) => {
    const { rows } = await client.query("select pg_postmaster_start_time()::text as start_time");
    const startTime: string = rows[0].start_time;
    if (startTime === handledStartTime) return;
    handlerRun ??= runHandler(client, startTime).finally(() => (handlerRun = undefined));
    await handlerRun;
  };
}
