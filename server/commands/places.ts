import { resolveFileArgument, runCommand } from "@/server/command";
import { importPlaces } from "@/server/features/places/importer";
import { readPlaceFile } from "@/server/features/places/placeFile";
import { describeCause } from "@/server/infrastructure/exit";

runCommand("npm run places -- FILE.csv", async (db, file) => {
  try {
    const rows = readPlaceFile(resolveFileArgument(file));
    const { addedCount, skippedCount } = await importPlaces(db, rows, new Date());
    console.log(`Places added: ${addedCount}. Skipped as duplicates: ${skippedCount}.`);
  } catch (error) {
    throw new Error(`Cannot import ${file}: ${describeCause(error)}\nNo place was added.`);
  }
});
