import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { Logger, runMigrations } from "graphile-worker";
import path from "node:path";
import type { Pool } from "pg";

/** The build copies this directory next to the compiled entry points. */
export const MIGRATIONS_DIRECTORY = path.join(__dirname, "migrations");

/** Brings the schema up to date. Servers that start together take turns. */
export async function migrateDatabase(pool: Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('maido migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
  } finally {
    // Closing the connection frees the lock.
    client.release(true);
  }
}
