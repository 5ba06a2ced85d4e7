import type { Guide } from "@/content/guides/guide";
import { HELP_CARDS } from "@/content/learning/helpCards";
import { SENTENCES } from "@/content/learning/sentences";
import type { Utterance } from "@/content/learning/types";

/** Returns the help cards and then the sentences of a guide or checklist step, in its order. */
export function getUtterances({
  helpCardIds = [],
  sentenceIds = [],
}: Partial<Pick<Guide, "helpCardIds" | "sentenceIds">>): Utterance[] {
  return [
    ...helpCardIds.flatMap((cardId) => HELP_CARDS.filter(({ id }) => id === cardId)),
    ...sentenceIds.flatMap((sentenceId) => SENTENCES.filter(({ id }) => id === sentenceId)),
  ];
}
