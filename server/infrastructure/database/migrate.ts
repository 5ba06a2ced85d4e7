import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { Logger, runMigrations } from "graphile-worker";
import path from "node:path";
import type { Pool, PoolClient } from "pg";

/** The build copies this directory next to the compiled entry points. */
export const MIGRATIONS_DIRECTORY = path.join(__dirname, "migrations");

/** SQL_ASCII stores Hangul but counts it in bytes, so `left` would split a character. */
async function assertUtf8Encoding(client: PoolClient): Promise<void> {
  const { rows } = await client.query<{ server_encoding: string }>("show server_encoding");
  const encoding = rows[0]?.server_encoding;
  if (encoding !== "UTF8") {
    throw new Error(
      `Expected a database with encoding UTF8, got ${encoding}. ` +
        "Create it with createdb --encoding=UTF8 --template=template0.",
    );
  }
}

/** Brings the schema up to date. Servers that start together take turns. */
export async function migrateDatabase(pool: Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await assertUtf8Encoding(client);
    await client.query("select pg_advisory_lock(hashtext('maido migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
  } finally {
    // Closing the connection frees the lock.
    client.release(true);
  }
}
