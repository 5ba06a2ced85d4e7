import type { Account } from "@/contract/account";

/** The `localStorage` entries with which the preview starts signed in to `account`. */
export function createSessionEntries(token: string, account: Account): Record<string, string> {
  const storedAccount = { version: 1, state: { account, dataOwnerId: account.id } };
  return { "token.active": token, "maido.account": JSON.stringify(storedAccount) };
}
