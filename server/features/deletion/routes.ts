import { deleteAccount } from "@/contract/account";
import type { Context } from "@/server/context";

import { deleteUser } from "./deleteUser";
import { purgeDeletedAccounts } from "./purge";

export function registerDeletionRoutes(context: Context): void {
  const { route, jobs } = context;

  route(deleteAccount, ({ member, query }) =>
    deleteUser(context, { userId: member.id, deleteContent: query.delete_content }),
  );

  jobs.schedule("purge_deleted_accounts", "30 19 * * *", () => purgeDeletedAccounts(context));
}
