import { KANJI_NUMBER, normalizeName, normalizeNumber, normalizeText } from "./normalization";

const NON_JAPANESE = String.raw`[^\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]`;
/** A label, the country, a postcode and the prefecture. 日本橋 is a town, not the country. */
const PREFIX = new RegExp(`^(${NON_JAPANESE}|住所|所在地|日本国?(?!橋)|大阪[府 ])*`, "u");
/** Kanji count as a number only before a unit or a dash: 十三本町, 八丁畷町 and 一番町 are names. */
const KANJI_BEFORE_UNIT = `${KANJI_NUMBER}(?=丁目|[丁ノ](?:\\d|${KANJI_NUMBER})|丁(?: |$)|丁?-|番(?!町))`;
/** A few blocks are identified by a letter: 上町A番. */
const FIRST_NUMBER = new RegExp(`(\\d+|${KANJI_BEFORE_UNIT}|[A-Z](?=[-番])) ?(丁目?|番)?`);
/** Does not match a floor, a room or a building name such as 三井ビル. */
const SECOND_NUMBER = new RegExp(
  `^[-ノ ]*(\\d+(?!\\d| ?(?:F\\b|階|号|층|호))|${KANJI_NUMBER}(?=[-番ノ ]|$))`,
);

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

export function parseAddress(address: string): ParsedAddress {
  const words = address.split(/[\s,，、､]+/);
  const text = words.map(normalizeText).join(" ").replace(PREFIX, "");
  const match = FIRST_NUMBER.exec(text);
  const name = normalizeName(text.slice(0, match?.index));
  if (!match) return { name, numberings: [{ chome: "", block: "" }] };

  const [matchedText, firstNumber, unit] = match;
  const secondNumber = SECOND_NUMBER.exec(text.slice(match.index + matchedText.length))?.[1];
  const withChome = { chome: normalizeNumber(firstNumber), block: normalizeNumber(secondNumber) };
  const withoutChome = { chome: "", block: normalizeNumber(firstNumber) };
  if (!unit) return { name, numberings: [withChome, withoutChome] };
  return { name, numberings: [unit === "番" ? withoutChome : withChome] };
}
