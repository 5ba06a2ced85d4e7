import { randomUUID } from "expo-crypto";
import { z } from "zod";

import { codeOf } from "@/services/api/failure";
import { keepDraft, readDraft } from "@/stores/drafts";

interface Steps<Made> {
  create(id: string): Promise<Made>;
  /**
   * Runs after a retry, to save what the form now holds over what an earlier try may have made. It
   * gives null when that can't become this, and a new one is then created.
   */
  edit(made: Made): Promise<Made | null>;
}

export interface CreateOnce {
  send<Made>(steps: Steps<Made>): Promise<Made>;
  /** The id of a try that failed, but may have reached the server. */
  unansweredId(): string | undefined;
  /** Call it when the draft is discarded, so that the next one is not taken for a retry. */
  forget(): void;
}

const storedTry = z.object({ id: z.string() });

/** Sends a draft under one id until it succeeds, across restarts too, so that it is made only once. */
export function useCreateOnce(draftKey: string): CreateOnce {
  const key = `${draftKey}:try`;
  const unansweredId = (): string | undefined => storedTry.safeParse(readDraft(key)).data?.id;
  const forget = (): void => keepDraft(key, null);

  function firstTry<Made>({ create }: Steps<Made>): Promise<Made> {
    const id = randomUUID();
    keepDraft(key, { id });
    return create(id);
  }

  async function retry<Made>(id: string, { create, edit }: Steps<Made>): Promise<Made | null> {
    try {
      return await edit(await create(id));
    } catch (error) {
      // What the earlier try made has been deleted since.
      if (codeOf(error) === "not_found" || codeOf(error) === "id_taken") return null;
      throw error;
    }
  }

  return {
    unansweredId,
    forget,
    async send(steps) {
      const id = unansweredId();
      const made = (id ? await retry(id, steps) : null) ?? (await firstTry(steps));
      forget();
      return made;
    },
  };
}
