import { number2kanji } from "@geolonia/japanese-numeral";

import { KANJI_NUMBER, normalizeName, normalizeNumber, normalizeText } from "./normalization";

const NON_JAPANESE = String.raw`[^\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]`;
/** A label, the country, a postcode and the prefecture. 日本橋 is a town, not the country. */
const PREFIX = new RegExp(`^(${NON_JAPANESE}|住所|所在地|日本国?(?!橋)|大阪[府 ])*`, "u");
/** The 番 of 一番町, and of Kadoma's town 三番, is part of a name. */
const BLOCK_UNIT = "(?<!(?:門真市|大字) ?三)番(?!町)";
/** Kanji count as a number only before a unit or a dash: 十三本町 and 八丁畷町 are names. */
const KANJI_BEFORE_UNIT = `${KANJI_NUMBER}(?=丁目|[丁ノ](?:\\d|${KANJI_NUMBER})|丁(?: |$)|丁?-|${BLOCK_UNIT})`;
/** A few blocks are identified by a letter: 上町A番. */
const FIRST_NUMBER = new RegExp(`(\\d+|${KANJI_BEFORE_UNIT}|[A-Z](?=[-番])) ?(丁目?|番)?`);
/** Does not match a floor, a room or a building name such as 三井ビル. */
const SECOND_NUMBER = new RegExp(
  `^[-ノ ]*(\\d+(?!\\d| ?(?:F\\b|階|号|층|호))|${KANJI_NUMBER}(?=[-番ノ ]|$))`,
);

/** Digits that stand for the kanji of a town's name: 西9条, 13本町, 1番町. */
const DIGITS_IN_NAME = /(?<=^\D*)[1-9]\d?(?![丁号階]|番(?!町))(?=\p{sc=Han})/u;
/** Shorter text after a town's name makes it another town: 難波南, 清水元町. */
const FACILITY_NAME = /^(?!.*(?:[区郡県]|市(?!場))).{3,}$/u;
const MIN_NAME_LENGTH = 3;
const MAX_NAME_LENGTH = 24;

/** The numbers before 丁目 and 番. Either is empty when the address has none. */
interface Numbering {
  chome: string;
  block: string;
}

export interface ParsedAddress {
  /** The town name, preceded by whichever parts of the city name the address includes. */
  name: string;
  /** The possible interpretations of the numbers, most likely first. */
  numberings: Numbering[];
}

const WHOLE_TOWN: Numbering = { chome: "", block: "" };

/** Returns the literal interpretation of `text`, then any that corrects a misused 丁目. */
function parseText(text: string): [ParsedAddress, ...ParsedAddress[]] {
  const match = FIRST_NUMBER.exec(text);
  const name = normalizeName(text.slice(0, match?.index));
  if (!match) return [{ name, numberings: [WHOLE_TOWN] }];

  const [matchedText, firstNumber, unit] = match;
  const secondNumber = SECOND_NUMBER.exec(text.slice(match.index + matchedText.length))?.[1];
  const withChome = { chome: normalizeNumber(firstNumber), block: normalizeNumber(secondNumber) };
  const withoutChome = { chome: "", block: normalizeNumber(firstNumber) };
  if (!unit) return [{ name, numberings: [withChome, withoutChome] }];
  if (unit === "番") return [{ name, numberings: [withoutChome] }];
  // People also write 丁目 after the block number in a town that has no chome: 茶屋町2丁目5.
  return [
    { name, numberings: [withChome] },
    { name, numberings: [withoutChome] },
  ];
}

/** Reads `name` as a town and a facility, whose numbers are its own: 角田町梅田地下街2-9. */
function listTownsBeforeFacility(name: string): ParsedAddress[] {
  const addresses = [];
  for (let length = MAX_NAME_LENGTH; length >= MIN_NAME_LENGTH; length--) {
    if (FACILITY_NAME.test(name.slice(length)))
      addresses.push({ name: name.slice(0, length), numberings: [WHOLE_TOWN] });
  }
  return addresses;
}

/** Returns the interpretations of `address`, most likely first. */
export function parseAddress(address: string): ParsedAddress[] {
  const words = address.split(/[\s,，、､]+/);
  const text = words.map(normalizeText).join(" ").replace(PREFIX, "");
  const textWithKanji = text.replace(DIGITS_IN_NAME, (digits) => number2kanji(Number(digits)));
  const asWritten = parseText(text);
  return [
    ...(textWithKanji === text ? [] : parseText(textWithKanji)),
    ...asWritten,
    ...listTownsBeforeFacility(asWritten[0].name),
  ];
}
