import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { z } from "zod";

import { getFailureCode } from "@/services/api/failure";
import { saveDraft, readDraft } from "@/stores/ui/drafts";

interface Creation<Item> {
  /** A submit with another `fingerprint` than the last attempt is a new item, not a retry. */
  fingerprint?: string;
  createItem(id: string): Promise<Item>;
  /**
   * Runs after a retry, to overwrite `savedItem` with the form's current values. Resolves to null
   * if an immutable field differs, in which case a new item is created.
   */
  updateItem(savedItem: Item): Promise<Item | null>;
}

interface IdempotentCreate {
  submitDraft<Item>(creation: Creation<Item>): Promise<Item>;
  /** Returns the id of an attempt that failed on the client but may have reached the server. */
  getRetryId(): string | undefined;
  /** Call it when the draft is discarded, so that the next submit is not treated as a retry. */
  clearRetryId(): void;
}

const attemptSchema = z.object({ id: z.string(), fingerprint: z.string().optional() });
type Attempt = z.infer<typeof attemptSchema>;

/** Submits the draft `draftKey` under one id until it succeeds. The id survives a restart. */
export function useIdempotentCreate(draftKey: string): IdempotentCreate {
  const attemptKey = `${draftKey}:try`;
  const readStoredAttempt = (): Attempt | undefined =>
    attemptSchema.safeParse(readDraft(attemptKey)).data;
  // A request of a closed form can still succeed and clear the store while this form has its draft.
  const [restoredAttempt, setRestoredAttempt] = useState(readStoredAttempt);
  const getLastAttempt = (): Attempt | undefined => readStoredAttempt() ?? restoredAttempt;

  function clearRetryId(): void {
    saveDraft(attemptKey, null);
    setRestoredAttempt(undefined);
  }

  function startAttempt<Item>({ createItem, fingerprint }: Creation<Item>): Promise<Item> {
    const id = randomUUID();
    saveDraft(attemptKey, { id, fingerprint });
    return createItem(id);
  }

  async function retryAttempt<Item>(
    { id }: Attempt,
    { createItem, updateItem }: Creation<Item>,
  ): Promise<Item | null> {
    try {
      return await updateItem(await createItem(id));
    } catch (error) {
      // The item with `id` was created and has been deleted since.
      if (getFailureCode(error) === "not_found" || getFailureCode(error) === "id_taken")
        return null;
      throw error;
    }
  }

  async function submitDraft<Item>(creation: Creation<Item>): Promise<Item> {
    const lastAttempt = getLastAttempt();
    const isRetry = lastAttempt && lastAttempt.fingerprint === creation.fingerprint;
    const retriedItem = isRetry ? await retryAttempt(lastAttempt, creation) : null;
    const item = retriedItem ?? (await startAttempt(creation));
    clearRetryId();
    return item;
  }

  return { submitDraft, getRetryId: () => getLastAttempt()?.id, clearRetryId };
}
