import { runImportCommand } from "@/server/command";
import { importAddressRecords } from "@/server/features/addresses/importer";
import { readMlitFile } from "@/server/features/addresses/mlitFile";

function logProgress(rowCount: number): void {
  console.log(`Rows read: ${rowCount.toLocaleString("en-US")}`);
}

runImportCommand(
  { usage: "npm run addresses -- FILE", rollbackMessage: "The address data is unchanged." },
  async (db, filePath) => {
    const rowCount = await importAddressRecords(db, readMlitFile(filePath), logProgress);
    return `Rows imported for Osaka Prefecture: ${rowCount.toLocaleString("en-US")}`;
  },
);
