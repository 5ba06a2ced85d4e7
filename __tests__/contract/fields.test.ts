import { codeField, nicknameField } from "@/contract/account";
import { emailField, readAmount, textField } from "@/contract/fields";
import { countCharacters, truncateText } from "@/contract/text";

const title = textField({ min: 2, max: 80 });
const getErrorMessage = (schema, value) => schema.safeParse(value).error?.issues[0].message;

test("length is counted in the characters that a person sees", () => {
  expect(countCharacters("냉장고 팝니다".normalize("NFD"))).toBe(7);
  expect(getErrorMessage(title, `${"가".repeat(79)}🇯🇵`)).toBeUndefined();
  expect(getErrorMessage(title, `${"가".repeat(80)}🇯🇵`)).toBe("80자까지 쓸 수 있어요");
  expect(getErrorMessage(title, "🇯🇵")).toBe("2자 이상 입력해 주세요");
});

test.each([
  ["a zero-width space", "가\u200b나", 2],
  ["direction marks around it", "\u202a가나\u202c", 2],
  ["a space before a zero-width joiner", "가 \u200d", 1],
  ["a Hangul filler as a space", "가\u3164나", 3],
  ["joined emoji", "👩‍👩‍👧❤️‍🔥", 2],
])("text with %s counts only visible graphemes", (_, text, expected) => {
  expect(countCharacters(text)).toBe(expected);
});

test("a Hangul filler does not pad text to the minimum length", () => {
  expect(getErrorMessage(title, "가\u3164")).toBe("2자 이상 입력해 주세요");
});

test("text is stored trimmed, as NFC and without what PostgreSQL refuses", () => {
  expect(title.parse(` ${"냉장고".normalize("NFD")}\0\ud800\nＰＳ５ `)).toBe("냉장고 ＰＳ５");
  expect(textField({ max: 9, multiline: true }).parse("한 줄\r\n두 줄")).toBe("한 줄\n두 줄");
});

test("text with nothing visible is empty", () => {
  expect(textField({ max: 5 }).parse("\u3164\u200b \u2800")).toBe("");
  expect(getErrorMessage(title, "\u3164\u3164\u3164")).toBe("2자 이상 입력해 주세요");
});

test("a pile of combining marks is refused", () => {
  expect(getErrorMessage(title, `가나${"\u0301".repeat(50)}`)).toBe("쓸 수 없는 문자가 있어요");
});

test.each([
  ["conjoining jamo", `${"\u1100".repeat(14)}가`.repeat(80)],
  ["invisible characters", `가${"\u200b".repeat(14)}`.repeat(80)],
  ["ligatures that NFKC expands", "ﷺ".repeat(80)],
])("80 characters of %s exceed the limit on code points", (_, text) => {
  expect(getErrorMessage(title, text)).toBe("이모지나 특수 문자를 조금 줄여 주세요");
});

test.each([
  ["decomposed Hangul", "닭".repeat(80).normalize("NFD")],
  ["flags", "🇯🇵".repeat(80)],
  ["Hangul with family emoji", "가나다👨‍👩‍👧‍👦".repeat(20)],
])("80 characters of %s fit the limit on code points", (_, text) => {
  expect(getErrorMessage(title, text)).toBeUndefined();
});

test.each([
  ["가나다라", "가나다라"],
  ["가나다라마", "가나다…"],
  ["가👨‍👩‍👧‍👦", "가…"],
])("%s truncated to 4 code points is %s", (text, expected) => {
  expect(truncateText(text, 4)).toBe(expected);
});

test.each([
  ["１０，０００", 10_000],
  [" ¥5,000 ", 5000],
  ["3000엔", 3000],
  ["0", 0],
  ["1.234", null],
  ["12,34", null],
  ["5,000원", null],
  ["₩5000", null],
  ["-5", null],
  ["", null],
])("the yen amount %j reads as %j", (typed, amount) => {
  expect(readAmount(typed, "JPY")).toBe(amount);
});

test("addresses and codes are read as people type them", () => {
  expect(emailField.parse(" Ｍｉｎａ＠Example.COM ")).toBe("mina@example.com");
  expect(codeField.parse("１２３－４５６")).toBe("123456");
  expect(codeField.parse("123 456")).toBe("123456");
});

test("a nickname cannot pose as staff, however it is spaced", () => {
  expect(nicknameField.safeParse("진짜 운 영\u200b자").success).toBe(false);
  expect(nicknameField.parse(`${"가".repeat(15)}닭`)).toHaveLength(16);
});

test("a nickname with a right-to-left override is rejected", () => {
  expect(getErrorMessage(nicknameField, "\u202e자영운")).toBe("쓸 수 없는 문자가 있어요");
});

test.each([
  ["1만", 10_000],
  ["5천엔", 5000],
  ["1.5万", 15_000],
  ["１．１만 円", 11_000],
  ["1만 2천 500", 12_500],
  ["1만2,500엔", 12_500],
  ["만오천엔", 15_000],
  ["三千円", 3000],
  ["2천만", 20_000_000],
  ["1.1백", 110],
  ["1.000", null],
  ["1.23456만", null],
  ["1만만", null],
  ["1천 5000", null],
  ["1만원", null],
  ["엔", null],
])("the amount %s with units reads as %s yen", (typed, amount) => {
  expect(readAmount(typed, "JPY")).toBe(amount);
});
