import { readMigrationFiles } from "drizzle-orm/migrator";
import { hash } from "node:crypto";
import type { Client } from "pg";

import {
  createThrowawayDatabase,
  dropExpiredDatabases,
  getDatabaseName,
  type ThrowawayDatabase,
  withAdminClient,
} from "@/dev/server/database";
import drizzleConfig from "@/drizzle.config";
import { dependencies } from "@/package.json";
import { openPool } from "@/server/infrastructure/database/connection";
import { migrateDatabase } from "@/server/infrastructure/database/migrate";

/** Checkouts with equal schemas share a template. Only its owner, `role`, may clone it. */
function getTemplateName(role: string): string {
  const migrations = readMigrationFiles({ migrationsFolder: drizzleConfig.out });
  const key = JSON.stringify([role, migrations, dependencies["graphile-worker"]]);
  return `maido_template_${hash("sha256", key).slice(0, 16)}`;
}

/** Migrates under a temporary name, so that an interrupted run leaves no partial template. */
async function createTemplate(admin: Client, name: string): Promise<void> {
  const database = await createThrowawayDatabase();
  const temporaryName = getDatabaseName(database.url);
  try {
    const pool = openPool(database.url);
    await migrateDatabase(pool).finally(() => pool.end());
    await admin.query(`alter database ${temporaryName} allow_connections false`);
    await admin.query(`alter database ${temporaryName} rename to ${name}`);
  } catch (error) {
    await database.drop();
    throw error;
  }
}

/** Clones the template database of the current migrations, creating the template if it is missing. */
export function createMigratedDatabase(): Promise<ThrowawayDatabase> {
  return withAdminClient(async (admin) => {
    const template = getTemplateName(admin.user);
    // Until `admin` disconnects, no other process creates or drops a template.
    await admin.query("select pg_advisory_lock(hashtext('maido templates'))");
    const { rowCount } = await admin.query("select from pg_database where datname = $1", [
      template,
    ]);
    if (rowCount === 0) {
      await dropExpiredDatabases(admin);
      await createTemplate(admin, template);
    }
    const database = await createThrowawayDatabase(template);
    await admin.query(
      `alter database ${getDatabaseName(database.url)} set synchronous_commit = off`,
    );
    return database;
  });
}
