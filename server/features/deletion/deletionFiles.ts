import { z } from "zod";

import type { FileStore } from "@/server/infrastructure/fileStore/store";

/** Holds an empty file for each deleted account, which outlives a restore of the database. */
const DIRECTORY = "deletions";

const deletionSchema = z.object({
  userId: z.uuid(),
  /** In epoch milliseconds. */
  time: z.int(),
  deleteContent: z.boolean(),
});
export type DeletionRecord = z.infer<typeof deletionSchema>;

export const WRITE_DELETION_FILE = {
  name: "write_deletion_file",
  payload: deletionSchema,
  priority: -2,
};

export function writeDeletionFile(
  store: FileStore,
  { userId, time, deleteContent }: DeletionRecord,
): Promise<void> {
  const scope = deleteContent ? "content" : "account";
  return store.writeFile(`${DIRECTORY}/${userId}.${time}.${scope}`, Buffer.alloc(0));
}

export async function listDeletions(store: FileStore): Promise<DeletionRecord[]> {
  return (await store.listFiles(DIRECTORY)).flatMap((fileName) => {
    const [userId, time, scope] = fileName.split(".");
    const deletion = { userId, time: Number(time), deleteContent: scope === "content" };
    return deletionSchema.safeParse(deletion).data ?? [];
  });
}
