import { resolveFileArgument, runCommand } from "@/server/command";
import { importAddressRecords } from "@/server/features/addresses/importer";
import { readMlitFile } from "@/server/features/addresses/mlitFile";
import { describeCause } from "@/server/infrastructure/exit";

function logProgress(rowCount: number): void {
  console.log(`Rows read: ${rowCount.toLocaleString("en-US")}`);
}

runCommand("npm run addresses -- FILE", async (db, file) => {
  const records = readMlitFile(resolveFileArgument(file));
  try {
    const rowCount = await importAddressRecords(db, records, logProgress);
    console.log(`Rows imported for Osaka Prefecture: ${rowCount.toLocaleString("en-US")}`);
  } catch (error) {
    throw new Error(
      `Cannot import ${file}: ${describeCause(error)}\nThe address data is unchanged.`,
    );
  }
});
