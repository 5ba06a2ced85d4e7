import { randomUUID } from "expo-crypto";

import type { Edit } from "@/contract/sync";
import { useAccountStore } from "@/stores/account/account";

/** Continues the sequence of the `unconfirmed` edit, or starts a new sequence without one. */
export function createEdit(unconfirmed?: Edit): Edit {
  if (!unconfirmed) return { id: randomUUID(), count: 1 };
  return { id: unconfirmed.id, count: unconfirmed.count + 1 };
}

export function isSameEdit(first: Edit | undefined, second: Edit | undefined): boolean {
  return first?.id === second?.id && first?.count === second?.count;
}

/** A guest's removals are never sent, so a later merge removes nothing from the account. */
export function isGuestData(): boolean {
  return useAccountStore.getState().dataOwnerId === null;
}
