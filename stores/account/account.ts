import { z } from "zod";

import { type Account, accountSchema } from "@/contract/account";

import { createPersistedStore } from "@/stores/storage/persisted";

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

/** A copy of `dataOwnerId`, so that a corrupt account store cannot make member data guest data. */
export const useOwnerBackupStore = createPersistedStore({
  name: "ownerBackup",
  scope: "device",
  version: 1,
  schema: z.object({
    dataOwnerId: z.string().nullable(),
    email: z.string().nullable().default(null),
  }),
  initial: { dataOwnerId: null, email: null },
});

/** Fills in what the account store or its backup lacks from the other. */
export function restoreDataOwner(): void {
  const { account, dataOwnerId } = useAccountStore.getState();
  const backup = useOwnerBackupStore.getState();
  if (account && !backup.email) setDataOwner(account);
  if (backup.dataOwnerId && !dataOwnerId)
    useAccountStore.setState({ dataOwnerId: backup.dataOwnerId });
}

/** An account that a restore has lost gets a new id, so its e-mail address identifies the owner. */
function getOwnerId(account: Account): string {
  const { dataOwnerId, email } = useOwnerBackupStore.getState();
  return dataOwnerId && email === account.email ? dataOwnerId : account.id;
}

export function hasDataOfOtherMember(account: Account): boolean {
  const { dataOwnerId } = useAccountStore.getState();
  return dataOwnerId !== null && dataOwnerId !== getOwnerId(account);
}

/** Signs `account` in or, with null, out, and makes it the owner of the account stores. */
export function setDataOwner(account: Account | null): void {
  const dataOwnerId = account && getOwnerId(account);
  useOwnerBackupStore.setState({ dataOwnerId, email: account?.email ?? null });
  useAccountStore.setState({ account, dataOwnerId });
}

/** Takes the server's newer copy, unless its member has signed out meanwhile. */
export function refreshAccount(account: Account): void {
  if (useAccountStore.getState().account?.id === account.id) useAccountStore.setState({ account });
}

/**
 * Calls `listener` when a member's data leaves the phone, at sign-out or at another member's
 * sign-in. Returns an unsubscribe function.
 */
export function subscribeToDataErasure(listener: () => void): () => void {
  return useAccountStore.subscribe(({ dataOwnerId }, previous) => {
    if (previous.dataOwnerId !== null && previous.dataOwnerId !== dataOwnerId) listener();
  });
}
