import path from "node:path";

import {
  createDatabase,
  type Database,
  openPool,
} from "@/server/infrastructure/database/connection";
import { migrateDatabase } from "@/server/infrastructure/database/migrate";
import { describeCause, exitWithCause } from "@/server/infrastructure/exit";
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

/** Runs a command that imports one file in a transaction, and prints the summary that it returns. */
export function runImportCommand(
  { usage, rollbackMessage }: { usage: string; rollbackMessage: string },
  importFile: (db: Database, filePath: string) => Promise<string>,
): void {
  runCommand(usage, async (db, file) => {
    // npm runs scripts in the project root and stores the caller's working directory in INIT_CWD.
    const filePath = path.resolve(process.env.INIT_CWD ?? "", file);
    try {
      console.log(await importFile(db, filePath));
    } catch (error) {
      throw new Error(`Cannot import ${file}: ${describeCause(error)}\n${rollbackMessage}`);
    }
  });
}
