import { z } from "zod";

import { type Account, accountSchema } from "@/contract/account";

import { createPersistedStore } from "./persisted";

export const useAccountStore = createPersistedStore({
  name: "account",
  scope: "device",
  version: 1,
  schema: z.object({
    account: accountSchema
      .extend({ suspended_at: z.string().nullable(), created_at: z.string() })
      .nullable(),
    /** Whose data the account stores hold. It outlives an expired session; a guest's is null. */
    dataOwnerId: z.string().nullable(),
  }),
  initial: { account: null, dataOwnerId: null },
});

/** Takes the server's newer copy, unless its member has signed out meanwhile. */
export function refreshAccount(account: Account): void {
  if (useAccountStore.getState().account?.id === account.id) useAccountStore.setState({ account });
}
