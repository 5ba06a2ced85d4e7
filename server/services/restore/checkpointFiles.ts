import { type Checkpoint, checkpointSchema } from "@/contract/checkpoints";
import type { Context } from "@/server/context";

import { endSessionsIfLost, insertCheckpoint } from "./checkpoints";
import { waitForStoreWrite } from "./storeWrites";

/** Holds an empty file for each checkpoint, so extracting an older archive overwrites none. */
const DIRECTORY = "checkpoints";

function formatFilePath({ time, signature }: Checkpoint): string {
  return `${DIRECTORY}/${time}.${signature}`;
}

function parseFileName(fileName: string): Checkpoint | undefined {
  const [time, signature] = fileName.split(".");
  return checkpointSchema.safeParse({ time: Number(time), signature }).data;
}

/** Call it after committing a write that revokes access, so that no restore undoes it undetected. */
export async function addCheckpoint({ app, db, clock, photoStore }: Context): Promise<void> {
  const checkpoint = await insertCheckpoint(db, clock.now());
  // After a failure, the file of the next scheduled checkpoint covers this one.
  const write = photoStore.writeFile(formatFilePath(checkpoint), Buffer.alloc(0));
  await waitForStoreWrite(write, app.log);
}

/** Ends every session if the database has lost the checkpoint of a file. Keeps only the latest file. */
export async function verifyCheckpointFiles({ db, clock, photoStore }: Context): Promise<void> {
  const checkpoints = (await photoStore.listFiles(DIRECTORY))
    .flatMap((fileName) => parseFileName(fileName) ?? [])
    .sort((first, second) => second.time - first.time);
  for (const checkpoint of checkpoints) await endSessionsIfLost(db, checkpoint, clock.now());
  for (const checkpoint of checkpoints.slice(1))
    await photoStore.deleteFile(formatFilePath(checkpoint));
}
