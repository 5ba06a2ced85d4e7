import { z } from "zod";

import { parseNumeral } from "./numerals";
import {
  cleanText,
  countCharacters,
  countCodePoints,
  dropInvisible,
  replaceBlanks,
  toPlainAscii,
} from "./text";

/** The longest real character, an emoji sequence, takes 15 UTF-16 units. */
const MAX_UNITS_PER_CHARACTER = 16;
/** The average over a text. A flag or an emoji with a skin tone takes 2. */
const MAX_CODE_POINTS_PER_CHARACTER = 2;
/** Lets a short text consist of longer emoji sequences. */
const EXTRA_CODE_POINTS = 200;
/** No language stacks this many marks, and normalizing a longer pile takes quadratic time. */
const PILE_OF_MARKS = /[\p{M}\uff9e\uff9f]{10}/u;
const MAX_TYPED_LENGTH = 320;

const SEARCH_TEXT_LIMIT = 100;

interface TextRule {
  min?: number;
  max: number;
  multiline?: boolean;
}

/** Also measures the NFKC form, which is searched, and in which one code point can become 18. */
function fitsCodePointLimit(text: string, maxCharacters: number): boolean {
  const limit = maxCharacters * MAX_CODE_POINTS_PER_CHARACTER + EXTRA_CODE_POINTS;
  return countCodePoints(text) <= limit && countCodePoints(text.normalize("NFKC")) <= limit;
}

/** Free text, cleaned for storing and measured in the characters that a person sees. */
export function textField({ min = 0, max, multiline }: TextRule): z.ZodType<string, string> {
  const tooLong = `${max.toLocaleString("en-US")}자까지 쓸 수 있어요`;
  const tooShort = min > 1 ? `${min}자 이상 입력해 주세요` : "내용을 입력해 주세요";
  return z
    .string({ error: tooShort })
    .refine((raw) => raw.trim().length <= max * MAX_UNITS_PER_CHARACTER, {
      error: tooLong,
      abort: true,
    })
    .refine((raw) => !PILE_OF_MARKS.test(dropInvisible(raw)), {
      error: "쓸 수 없는 문자가 있어요",
      abort: true,
    })
    .overwrite((raw) => cleanText(multiline ? raw : raw.replace(/[\t\r\n]+/g, " ")))
    .overwrite((text) => (countCharacters(text) === 0 ? "" : text))
    .refine((text) => countCharacters(replaceBlanks(text)) >= min, tooShort)
    .refine((text) => countCharacters(text) <= max, tooLong)
    .refine((text) => fitsCodePointLimit(text, max), "이모지나 특수 문자를 조금 줄여 주세요")
    .describe(`${min} to ${max} characters`);
}

/** Rejects an array or a record of more than `maximum` values before `schema` parses any of them. */
function addSizeCheck<Output, Input>(
  schema: z.ZodType<Output, Input>,
  maximum: number,
  message?: string,
): z.ZodType<Output, Input> {
  const checkedSchema = z.preprocess((input: Input, context) => {
    if (typeof input === "object" && Object.values(input ?? {}).length > maximum)
      context.addIssue({ code: "too_big", origin: schema.type, maximum, message });
    return input;
  }, schema);
  // `preprocess` alone is optional in the OpenAPI document.
  return checkedSchema.nonoptional();
}

/** An array in a request. */
export function arrayField<Output, Input>(
  itemSchema: z.ZodType<Output, Input>,
  maxItems: number,
  message?: string,
): z.ZodType<Output[], Input[]> {
  return addSizeCheck(z.array(itemSchema).meta({ maxItems }), maxItems, message);
}

/** A record in a request. */
export function recordField<Output, Input>(
  valueSchema: z.ZodType<Output, Input>,
  maxEntries: number,
): z.ZodType<Record<string, Output>, Record<string, Input>> {
  const schema = z.record(z.string(), valueSchema).meta({ maxProperties: maxEntries });
  return addSizeCheck(schema, maxEntries);
}

/** A code, number or address, read alike in full-width forms and with stray spaces. */
export function typedField(error: string): z.ZodString {
  return z.string({ error }).max(MAX_TYPED_LENGTH, { error, abort: true }).overwrite(toPlainAscii);
}

const CURRENCY_MARKS = { JPY: /^¥|[엔円]$/g, KRW: /^₩|원$/g };
export type Currency = keyof typeof CURRENCY_MARKS;

/** Parses "１０，０００", "¥5,000", "5천엔" or "1.5万". Returns null unless `typed` is a whole amount of `currency`. */
export function readAmount(typed: string, currency: Currency): number | null {
  const numeral = toPlainAscii(typed).replace(CURRENCY_MARKS[currency], "");
  // A fraction needs a unit after it, since "1.000" could mean one or a thousand.
  const amount = /\.\d+$/.test(numeral) ? NaN : parseNumeral(numeral);
  return Math.trunc(amount) === amount ? amount : null;
}

/** Returns the currency whose sign or unit `typed` has, as in "5천엔" or "₩5,000". */
export function readCurrency(typed: string): Currency | undefined {
  const text = toPlainAscii(typed);
  return (["JPY", "KRW"] as const).find((currency) => text.search(CURRENCY_MARKS[currency]) >= 0);
}

const BAD_EMAIL = "이메일 주소를 확인해 주세요";
export const emailField = typedField(BAD_EMAIL)
  .toLowerCase()
  .pipe(z.email(BAD_EMAIL).max(254, BAD_EMAIL));

export const idField = z.uuid().toLowerCase();
export const idParams = z.object({ id: idField });
export const searchField = textField({ max: SEARCH_TEXT_LIMIT });
/** The word of the search text that a partial match lacks. Absent from every other row. */
export const missingWordField = z.string().optional();

const BAD_DATE = "날짜를 확인해 주세요";
const isThisEra = (text: string): boolean => text >= "1970" && text < "2200";

export const dateField = z.iso.date(BAD_DATE).refine(isThisEra, BAD_DATE);

/** ISO 8601 text on the wire and in the app; a Date inside the server. */
export const instantField = z.codec(
  z.iso.datetime({ offset: true, error: BAD_DATE }).refine(isThisEra, BAD_DATE),
  z.date(),
  { decode: (text) => new Date(text), encode: (date) => date.toISOString() },
);
