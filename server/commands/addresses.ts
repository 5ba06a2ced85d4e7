import path from "node:path";

import { runCommand } from "@/server/command";
import { importAddressRecords } from "@/server/features/addresses/importer";
import { readMlitFile } from "@/server/features/addresses/mlitFile";
import { describeCause } from "@/server/infrastructure/exit";

function logProgress(rowCount: number): void {
  console.log(`Rows read: ${rowCount.toLocaleString("en-US")}`);
}

runCommand("npm run addresses -- FILE", async (db, file) => {
  // npm runs scripts in the project root and stores the caller's working directory in INIT_CWD.
  const records = readMlitFile(path.resolve(process.env.INIT_CWD ?? "", file));
  try {
    const rowCount = await importAddressRecords(db, records, logProgress);
    console.log(`Rows imported for Osaka Prefecture: ${rowCount.toLocaleString("en-US")}`);
  } catch (error) {
    throw new Error(
      `Cannot import ${file}: ${describeCause(error)}\nThe address data is unchanged.`,
    );
  }
});
