import { toRomaji } from "wanakana";

import type { Clause, Mora } from "@/services/learn/spoken";

/** One phoneme of the voice's phoneme set. `mora` is undefined for a silence. */
export interface Phoneme {
  name: string;
  mora?: Mora;
}

/** The morae that the voice spells differently from wanakana. */
const SPELLINGS: Record<string, string> = {
  ン: "N",
  ファ: "fa",
  フィ: "fi",
  フェ: "fe",
  フォ: "fo",
  ティ: "ti",
  ディ: "di",
  シェ: "she",
  ジェ: "je",
  チェ: "che",
};

function getPhonemeNames({ kana, devoiced }: Mora, previous: string): string[] {
  if (kana === "ー") return [previous];
  if (kana === "ッ") return ["cl"];
  const spelling = SPELLINGS[kana] ?? toRomaji(kana);
  const vowel = spelling.slice(-1);
  return [spelling.slice(0, -1), devoiced ? vowel.toUpperCase() : vowel].filter(Boolean);
}

export function toPhonemes(clauses: Clause[]): Phoneme[] {
  const phonemes: Phoneme[] = [];
  for (const { phrases } of clauses) {
    phonemes.push({ name: phonemes.length === 0 ? "sil" : "pau" });
    for (const mora of phrases.flatMap(({ morae }) => morae)) {
      const names = getPhonemeNames(mora, phonemes.at(-1)?.name ?? "");
      phonemes.push(...names.map((name) => ({ name, mora })));
    }
  }
  return [...phonemes, { name: "sil" }];
}
