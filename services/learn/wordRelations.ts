import { isKanji } from "wanakana";

import { CHECKLIST_STEPS } from "@/content/checklists/lists";
import type { ChecklistStep } from "@/content/checklists/step";
import { HELP_CARDS } from "@/content/learning/helpCards";
import { PHRASES } from "@/content/learning/phrases";
import { SENTENCES } from "@/content/learning/sentences";
import type { Utterance, Word } from "@/content/learning/types";
import { WORD_IDS_BY_STEP } from "@/content/learning/wordLinks";
import { WORDS } from "@/content/learning/words";

const MAX_RELATED_ITEMS = 4;

export function listExamples(word: Word): Utterance[] {
  return [...SENTENCES, ...PHRASES, ...HELP_CARDS].filter(({ ja }) => ja.includes(word.ja));
}

/** Returns the errands that list `word`, starting with those that list it earliest. */
export function listRelatedSteps(word: Word): ChecklistStep[] {
  const getWordIndex = ({ id }: ChecklistStep): number =>
    WORD_IDS_BY_STEP[id]?.indexOf(word.id) ?? -1;
  return CHECKLIST_STEPS.filter((step) => getWordIndex(step) >= 0)
    .sort((first, second) => getWordIndex(first) - getWordIndex(second))
    .slice(0, MAX_RELATED_ITEMS);
}

export function listWordsSharingKanji(word: Word): Word[] {
  const kanji = [...word.ja].filter((character) => isKanji(character));
  return WORDS.filter(
    ({ id, ja }) => id !== word.id && kanji.some((character) => ja.includes(character)),
  ).slice(0, MAX_RELATED_ITEMS);
}
