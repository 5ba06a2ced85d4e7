import type { ScreenPath } from "@/constants/searchScreens";
import { HELP_CARDS } from "@/content/learning/helpCards";
import { PHRASES } from "@/content/learning/phrases";
import { SENTENCES, SITUATIONS } from "@/content/learning/sentences";
import type { Utterance } from "@/content/learning/types";
import { WORDS } from "@/content/learning/words";
import { clipNameOf } from "@/services/learn/clipName";
import { type BundledItem, createLinkItem } from "@/services/search/bundledItem";

function createUtteranceItem(
  kind: "word" | "sentence",
  href: ScreenPath,
  utterance: Utterance,
): BundledItem {
  const { ko, ja, reading } = utterance;
  return {
    kind,
    href,
    row: { type: "utterance", utterance },
    fields: { names: [ko, ja, reading] },
  };
}

export function listJapaneseItems(): BundledItem[] {
  return [
    ...SITUATIONS.map(({ id, label }) => {
      const sentenceCount = SENTENCES.filter(({ situation }) => situation === id).length;
      return createLinkItem("situation", `/learn/conversation/${id}`, {
        title: label,
        detail: `일본어 문장 ${sentenceCount}개`,
        icon: "chat",
        hue: "blue",
      });
    }),
    ...[...SENTENCES, ...HELP_CARDS, ...PHRASES].map((utterance) =>
      createUtteranceItem("sentence", `/show/${clipNameOf(utterance)}`, utterance),
    ),
    ...WORDS.map((word) => createUtteranceItem("word", `/word/${word.id}`, word)),
  ];
}
