/** Largest first, as they are written. */
const UNITS = [
  { pattern: /[억億]/, exponent: 8 },
  { pattern: /[만万萬]/, exponent: 4 },
  { pattern: /[천千]/, exponent: 3 },
  { pattern: /[백百]/, exponent: 2 },
  { pattern: /[십十]/, exponent: 1 },
];
const DECIMAL_NUMBER = /^(\d+|\d{1,3}(,\d{3})+)(\.\d+)?$/;
const DIGIT_WORDS = "일이삼사오육칠팔구一二三四五六七八九";

function parseDigits(text: string): number {
  if (DECIMAL_NUMBER.test(text)) return Number(text.replaceAll(",", ""));
  const wordIndex = text.length === 1 ? DIGIT_WORDS.indexOf(text) : -1;
  return wordIndex < 0 ? NaN : (wordIndex % 9) + 1;
}

/** Parses "12,000", "1만2천", "만오천" or "1.5万". Returns NaN for any other `text`. */
export function parseNumeral(text: string, [unit, ...smallerUnits] = UNITS): number {
  if (!unit) return parseDigits(text);
  const unitIndex = text.search(unit.pattern);
  if (unitIndex < 0) return parseNumeral(text, smallerUnits);
  const multiplier = parseNumeral(text.slice(0, unitIndex) || "1", smallerUnits);
  const remainder = parseNumeral(text.slice(unitIndex + 1) || "0", smallerUnits);
  // Exponent notation is exact, whereas 1.1 * 100 is 110.00000000000001.
  const product = Number(`${multiplier}e${unit.exponent}`);
  return remainder < 10 ** unit.exponent ? product + remainder : NaN;
}
