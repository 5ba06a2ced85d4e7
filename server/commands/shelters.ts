import { resolveFileArgument, runCommand } from "@/server/command";
import { readGsiFile } from "@/server/features/shelters/gsiFile";
import { replaceShelters } from "@/server/features/shelters/importer";
import { describeCause } from "@/server/infrastructure/exit";

runCommand("npm run shelters -- FILE", async (db, file) => {
  try {
    const records = await readGsiFile(resolveFileArgument(file));
    const removedCount = await replaceShelters(db, records);
    console.log(
      `Rows imported: ${records.length}. Rows removed as no longer listed: ${removedCount}.`,
    );
  } catch (error) {
    throw new Error(
      `Cannot import ${file}: ${describeCause(error)}\nThe shelter data is unchanged.`,
    );
  }
});
