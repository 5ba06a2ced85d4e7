import { runImportCommand } from "@/server/command";
import { importPlaces } from "@/server/features/places/importer";
import { readPlaceFile } from "@/server/features/places/placeFile";

runImportCommand(
  { usage: "npm run places -- FILE.csv", rollbackMessage: "No place was added." },
  async (db, filePath) => {
    const rows = readPlaceFile(filePath);
    const { addedCount, skippedCount } = await importPlaces(db, rows, new Date());
    return `Places added: ${addedCount}. Skipped as duplicates: ${skippedCount}.`;
  },
);
