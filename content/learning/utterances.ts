import { HELP_CARDS } from "./helpCards";
import { PHRASES } from "./phrases";
import { SENTENCES } from "./sentences";
import type { Utterance } from "./types";
import { WORDS } from "./words";

/** Every text that has a meaning and a clip. */
export const UTTERANCES: readonly Utterance[] = [...WORDS, ...SENTENCES, ...PHRASES, ...HELP_CARDS];
