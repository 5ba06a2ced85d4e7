import path from "node:path";

import {
  createDatabase,
  type Database,
  openPool,
} from "@/server/infrastructure/database/connection";
import { migrateDatabase } from "@/server/infrastructure/database/migrate";
import { exitWithCause } from "@/server/infrastructure/exit";
import { databaseSettings, readSettings } from "@/server/settings";

/** Runs an operator's command, which takes one argument, on the database at DATABASE_URL. */
export function runCommand(
  usage: string,
  work: (db: Database, argument: string) => Promise<void>,
): void {
  const [argument, ...surplus] = process.argv.slice(2);
  if (!argument || surplus.length > 0) exitWithCause(`Usage: ${usage}`);
  const pool = openPool(readSettings(databaseSettings).DATABASE_URL);
  migrateDatabase(pool)
    .then(() => work(createDatabase(pool), argument))
    .then(() => pool.end(), exitWithCause);
}

/** npm runs scripts in the project root and stores the caller's working directory in INIT_CWD. */
export function resolveFileArgument(file: string): string {
  return path.resolve(process.env.INIT_CWD ?? "", file);
}
