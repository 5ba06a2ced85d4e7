import { drizzle, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import type { Socket } from "node:net";
import { type Client, type ClientBase, Pool, type PoolClient } from "pg";

import { hasSqlState, isDatabaseUnavailable } from "./errors";
import { createRestartCheck } from "./restarts";

/** The database, or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

interface QueryTimeouts {
  /** PostgreSQL cancels a statement that has waited this long for one lock. */
  lockMs: number;
  /** PostgreSQL cancels a statement that has run this long. */
  statementMs: number;
  /** The pool drops a connection that stopped responding, as after a failover. This cancels nothing. */
  responseMs: number;
}

const CONNECT_TIMEOUT_MS = 5000;
/** Makes PostgreSQL release the locks of a server that became unreachable in a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

/** A lost connection fails its query and is replaced. An unhandled `error` event would be fatal. */
function ignoreConnectionError(): void {}

/**
 * Closes the connection when a query gets no response for `timeoutMs`. With pg's `query_timeout`, V8
 * keeps every query's rows until a full garbage collection, which costs CPU time and memory.
 */
function closeUnresponsiveConnection(client: Client, timeoutMs: number): void {
  const socket = client.connection.stream as Socket;
  let answeredByteCount = socket.bytesWritten;
  client.on("drain", () => (answeredByteCount = socket.bytesWritten));
  socket.setTimeout(timeoutMs).on("timeout", () => {
    const hasPendingQuery = socket.bytesWritten > answeredByteCount;
    if (hasPendingQuery) socket.destroy();
  });
}

/** Sets parameters with SET, because PgBouncer refuses them as startup parameters. */
async function configureClient(client: ClientBase, timeouts?: QueryTimeouts): Promise<void> {
  // The pool emits `connect`, which adds the same listener, only after this function resolves.
  client.on("error", ignoreConnectionError);
  // The planner overestimates the cost of a search, and JIT-compiling one takes about 30 ms.
  await client.query(`
    set jit = off;
    set idle_in_transaction_session_timeout = ${IDLE_TRANSACTION_TIMEOUT_MS};
    set lock_timeout = ${timeouts?.lockMs ?? 0};
    set statement_timeout = ${timeouts?.statementMs ?? 0}`);
}

/** Without `timeouts`, a query may take any time, as migrations and imports require. */
export function openPool(connectionString: string, timeouts?: QueryTimeouts): Pool {
  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    async onConnect(client) {
      if (timeouts) closeUnresponsiveConnection(client as Client, timeouts.responseMs);
      await configureClient(client, timeouts);
      await checkForRestart(client as PoolClient);
    },
  });
  const checkForRestart = createRestartCheck(pool);
  pool.on("error", ignoreConnectionError);
  // graphile-worker warns about a pool that has no `connect` listener.
  pool.on("connect", (client) => client.on("error", ignoreConnectionError));
  return pool;
}

/**
 * Wraps `pool` in Drizzle, but checks out the client of each transaction here. Drizzle's own
 * checkout leaks the client when BEGIN fails, and reuses it when ROLLBACK has timed out.
 */
export function createDatabase(pool: Pool): Database {
  const db: Database = drizzle(pool);
  // Reusing a connection's Drizzle instance preserves the statements of `defineStatement`.
  const connections = new WeakMap<PoolClient, Database>();
  db.transaction = async (callback, config) => {
    const client = await pool.connect();
    const connection: Database = connections.get(client) ?? drizzle(client);
    connections.set(client, connection);
    let shouldDestroyClient = false;
    try {
      return await connection.transaction(callback, config);
    } catch (error) {
      shouldDestroyClient = isDatabaseUnavailable(error) && !hasSqlState(error, "lockNotAvailable");
      throw error;
    } finally {
      client.release(shouldDestroyClient);
    }
  };
  return db;
}
