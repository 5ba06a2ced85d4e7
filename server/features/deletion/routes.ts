import { deleteAccount } from "@/contract/account";
import type { Context } from "@/server/context";

import { deleteUser, recordDeletion } from "./deleteUser";
import { WRITE_DELETION_FILE, writeDeletionFile } from "./deletionFiles";
import { purgeDeletedAccounts } from "./purge";

export function registerDeletionRoutes(context: Context): void {
  const { route, jobs, photoStore } = context;

  route(deleteAccount, async ({ member, query }) => {
    const deletion = { userId: member.id, deleteContent: query.delete_content };
    await recordDeletion(context, await deleteUser(context, deletion));
  });

  jobs.handle(WRITE_DELETION_FILE, (deletion) => writeDeletionFile(photoStore, deletion));
  jobs.schedule("purge_deleted_accounts", "30 19 * * *", () => purgeDeletedAccounts(context));
}
