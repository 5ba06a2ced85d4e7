import { runImportCommand } from "@/server/command";
import { readGsiFile } from "@/server/features/shelters/gsiFile";
import { replaceShelters } from "@/server/features/shelters/importer";

runImportCommand(
  { usage: "npm run shelters -- FILE", rollbackMessage: "The shelter data is unchanged." },
  async (db, filePath) => {
    const records = await readGsiFile(filePath);
    const removedCount = await replaceShelters(db, records);
    return `Rows imported: ${records.length}. Rows removed as no longer listed: ${removedCount}.`;
  },
);
