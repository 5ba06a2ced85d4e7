import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { z } from "zod";

import { codeOf } from "@/services/api/failure";
import { keepDraft, readDraft } from "@/stores/drafts";

interface Steps<Made> {
  /** An immutable input that the response omits. `edit` receives the value of the first try. */
  replyToId?: string;
  create(id: string): Promise<Made>;
  /**
   * Runs after a retry, to save what the form now holds over what an earlier try may have made. It
   * gives null when that can't become this, and a new one is then created.
   */
  edit(made: Made, firstReplyToId: string | undefined): Promise<Made | null>;
}

export interface CreateOnce {
  send<Made>(steps: Steps<Made>): Promise<Made>;
  /** The id of a try that failed, but may have reached the server. */
  unansweredId(): string | undefined;
  /** Call it when the draft is discarded, so that the next one is not taken for a retry. */
  forget(): void;
}

const storedTry = z.object({ id: z.string(), replyToId: z.string().optional() });
type StoredTry = z.infer<typeof storedTry>;

/** Sends a draft under one id until it succeeds, across restarts too, so that it is made only once. */
export function useCreateOnce(draftKey: string): CreateOnce {
  const key = `${draftKey}:try`;
  const readStoredTry = (): StoredTry | undefined => storedTry.safeParse(readDraft(key)).data;
  // A request of a closed form can still succeed and clear the store while this form has its draft.
  const [restoredTry, setRestoredTry] = useState(readStoredTry);
  const getLastTry = (): StoredTry | undefined => readStoredTry() ?? restoredTry;

  function forget(): void {
    keepDraft(key, null);
    setRestoredTry(undefined);
  }

  function firstTry<Made>({ create, replyToId }: Steps<Made>): Promise<Made> {
    const id = randomUUID();
    keepDraft(key, { id, replyToId });
    return create(id);
  }

  async function retry<Made>(
    { id, replyToId }: StoredTry,
    { create, edit }: Steps<Made>,
  ): Promise<Made | null> {
    try {
      return await edit(await create(id), replyToId);
    } catch (error) {
      // What the earlier try made has been deleted since.
      if (codeOf(error) === "not_found" || codeOf(error) === "id_taken") return null;
      throw error;
    }
  }

  return {
    unansweredId: () => getLastTry()?.id,
    forget,
    async send(steps) {
      const lastTry = getLastTry();
      const made = (lastTry ? await retry(lastTry, steps) : null) ?? (await firstTry(steps));
      forget();
      return made;
    },
  };
}
