import { z } from "zod";

import { saveDraft } from "@/stores/ui/drafts";
import { createPersistedStore } from "@/stores/storage/persisted";

export const ADDRESS_DRAFT_KEY = "homeAddress";

/** The user's own address for emergencies. It is never sent to the server. */
export const useHomeAddressStore = createPersistedStore({
  name: "homeAddress",
  scope: "account",
  version: 1,
  schema: z.object({ address: z.string(), pronunciation: z.string() }),
  initial: { address: "", pronunciation: "" },
});

/** Deletes the saved address and any unsaved edit of it. */
export function deleteHomeAddress(): void {
  saveDraft(ADDRESS_DRAFT_KEY, null);
  useHomeAddressStore.setState(useHomeAddressStore.getInitialState());
}
