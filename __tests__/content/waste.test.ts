import { isWorthSelling, plainNames, WASTE_ITEMS } from "@/content/waste/items";
import { BULKY_BOOKING, WASTE_STREAMS } from "@/content/waste/streams";
import { matchKey } from "@/contract/matching";

test.each(["id", "name_ko", "name_ja"])("190 items or more each have their own %s", (field) => {
  expect(WASTE_ITEMS.length).toBeGreaterThanOrEqual(190);
  expect(new Set(WASTE_ITEMS.map((item) => item[field])).size).toBe(WASTE_ITEMS.length);
});

test("a reading is all kana and agrees with the kana in its name", () => {
  for (const { name_ja, reading } of WASTE_ITEMS) {
    const shape = matchKey(plainNames(name_ja).join("・")).replace(/[^ぁ-ゖー・]+/g, "[ぁ-ゖー]+");
    expect(reading).toMatch(new RegExp(`^${shape}$`));
  }
});

test("only bulky waste has a fee, and it is one of the city's four", () => {
  const fees = WASTE_ITEMS.filter(({ fee_yen }) => fee_yen !== null);
  expect(new Set(fees.map(({ category }) => category))).toEqual(new Set(["bulky"]));
  expect(new Set(fees.map(({ fee_yen }) => fee_yen))).toEqual(new Set([200, 400, 700, 1000]));
});

test("four streams are collected on weekdays, and none is non-burnable", () => {
  const weekly = WASTE_STREAMS.filter(({ daysAWeek }) => daysAWeek > 0);
  expect(weekly.map(({ id }) => id)).toEqual([
    "regular",
    "cans_bottles",
    "plastic",
    "paper_clothes",
  ]);
  expect(WASTE_STREAMS.map(({ category }) => category)).not.toContain("non_burnable");
});

test.each([
  [/スプレー缶|カセットボンベ/, "구멍은 뚫지 마세요"],
  [/^(包丁|カミソリ|カッターナイフ)$/, "キケン"],
  [/リチウムイオン|モバイルバッテリー|充電式|(電子|加熱式)たばこ/, "절대 넣지 마세요"],
])("items like %s warn: %s", (names, warning) => {
  const items = WASTE_ITEMS.filter(({ name_ja }) => names.test(name_ja));
  expect(items.length).toBeGreaterThanOrEqual(3);
  for (const { note } of items) expect(note).toContain(warning);
});

test("bulky waste is booked on the city's own numbers", () => {
  expect(BULKY_BOOKING.phones.map(({ number }) => number)).toEqual([
    "06-6530-1530",
    "0120-79-0053",
  ]);
});

test.each([
  ["냉장고·냉동고", true],
  ["전자레인지", true],
  ["주삿바늘", false],
  ["티백", false],
])("isWorthSelling(%s) is %s", (name, expected) => {
  expect(isWorthSelling(WASTE_ITEMS.find(({ name_ko }) => name_ko === name))).toBe(expected);
});
