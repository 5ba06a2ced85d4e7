export interface TextSegment {
  type: "text" | "url" | "phone";
  text: string;
}

interface Match {
  index: number;
  length: number;
}

/** Korean or Japanese continues a URL only where it starts a path segment or a query value. */
const URL_CANDIDATE =
  /https?:\/\/[a-z\d][\w.:@-]*(?:[/?#](?:[!-~]|(?<=[/=#_+])[가-힣ぁ-ヿ一-鿿]+)*)?/gi;
/** One syllable counts as a particle only after a slash, because nouns end in the same syllables. */
const TRAILING_PARTICLE =
  /(?:에서[는도]?|으로|부터|까지|입니다|이에요|예요|(?<=\/)[에로을를은는이가도와과])$/;
const PUNCTUATION = /[.,:;!?'"]/;
const OPENING_BRACKETS = "([{<";
const CLOSING_BRACKETS = ")]}>";

const FULL_WIDTH_PHONE_CHARACTER = /[０-９＋－（）．]/g;
const DASH = /[‐‑–−ー]/g;
const PHONE_CANDIDATE =
  /(?<![\w+-]|\d[.,])(?:\+8[12][ -]?|0)\d{1,4}[ .(-]?\d{1,4}[ .)-]?\d{3,4}(?![\w@]|[.,-]\d)/g;
/** A Japanese or Korean number. Only those of Seoul can have 9 digits. */
const PHONE_DIGITS = /^(?:8[12]0?|0)(?:[1-9]\d{8,9}|2\d{7})$/;

/**
 * The URL ends before the first unmatched closing bracket, and before trailing punctuation.
 * linkifyjs would continue past the bracket in `[지도](https://example.com/map)link`.
 */
function getUrlLength(candidate: string): number {
  const openBrackets: string[] = [];
  let length = 0;
  for (const [index, character] of [...candidate].entries()) {
    const expectedBracket = OPENING_BRACKETS[CLOSING_BRACKETS.indexOf(character)];
    if (expectedBracket && openBrackets.pop() !== expectedBracket) break;
    if (OPENING_BRACKETS.includes(character)) openBrackets.push(character);
    else if (!PUNCTUATION.test(character)) length = index + 1;
  }
  return length;
}

function matchUrls(text: string): Match[] {
  return [...text.matchAll(URL_CANDIDATE)].map(({ 0: candidate, index }) => ({
    index,
    length: getUrlLength(candidate.replace(TRAILING_PARTICLE, "")),
  }));
}

function matchPhoneNumbers(text: string): Match[] {
  // Both replacements preserve indexes.
  const asciiText = text
    .replace(FULL_WIDTH_PHONE_CHARACTER, (character) => character.normalize("NFKC"))
    .replace(DASH, "-");
  return [...asciiText.matchAll(PHONE_CANDIDATE)]
    .filter(([candidate]) => PHONE_DIGITS.test(candidate.replace(/\D/g, "")))
    .map(({ 0: candidate, index }) => ({ index, length: candidate.length }));
}

function splitAtMatches(text: string, type: TextSegment["type"], matches: Match[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { index, length } of matches) {
    segments.push({ type: "text", text: text.slice(offset, index) });
    offset = index + length;
    segments.push({ type, text: text.slice(index, offset) });
  }
  segments.push({ type: "text", text: text.slice(offset) });
  return segments.filter((segment) => segment.text !== "");
}

/** Splits `text` into http(s) URLs, phone numbers and plain text. The segments join back to `text`. */
export function splitLinks(text: string): TextSegment[] {
  return splitAtMatches(text, "url", matchUrls(text)).flatMap((segment) =>
    segment.type === "url"
      ? segment
      : splitAtMatches(segment.text, "phone", matchPhoneNumbers(segment.text)),
  );
}
