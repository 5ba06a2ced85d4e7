import { kanji2number } from "@geolonia/japanese-numeral";

import { toPlainAscii } from "@/contract/text";

/** Groups of interchangeable characters. The first of each group is the canonical form. */
const VARIANT_GROUPS =
  "ケヶヵがガ ノ之の ツッ 条條 斎齋斉齊 崎﨑 曽曾 恵惠 国國 区區 沢澤 蛍螢 靱靭 -─━".split(" ");
const CANONICAL_CHARACTERS = new Map(
  VARIANT_GROUPS.flatMap((group) => [...group].map((variant) => [variant, group.charAt(0)])),
);

export const KANJI_NUMBER = "[〇一二三四五六七八九十百千]+";
/** Positional (二〇) or with units (二十). `kanji2number` throws on other sequences, such as 十十. */
const VALID_KANJI_NUMBER = new RegExp(
  `^(?=${KANJI_NUMBER}$)([^十百千]+|([^〇十百千]?千)?([^〇十百千]?百)?([^〇十百千]?十)?[^〇十百千]?)$`,
);
/** Sakai City writes 丁 for 丁目. */
const CHOME_SUFFIX = new RegExp(`(\\d+|${KANJI_NUMBER})丁目?$`);

/** Returns the spelling of `text` that is stored and queried. */
export function normalizeText(text: string): string {
  const characters = [...toPlainAscii(text).toUpperCase()];
  return characters.map((character) => CANONICAL_CHARACTERS.get(character) ?? character).join("");
}

/** Also removes the prefixes 大字, 小字 and 字, which addresses usually omit. */
export function normalizeName(name: string): string {
  return normalizeText(name).replace(/[大小]?字/g, "");
}

/** Converts a kanji or zero-padded `numeral` to plain digits. Other text is returned unchanged. */
export function normalizeNumber(numeral = ""): string {
  if (VALID_KANJI_NUMBER.test(numeral)) return String(kanji2number(numeral));
  return numeral.replace(/^0+(?=\d)/, "");
}

/** Splits `officialName` 西心斎橋二丁目 into town 西心斎橋 and chome 2. */
export function splitTownName(officialName: string): { town: string; chome: string } {
  const name = normalizeName(officialName);
  return {
    town: name.replace(CHOME_SUFFIX, ""),
    chome: normalizeNumber(CHOME_SUFFIX.exec(name)?.[1]),
  };
}
