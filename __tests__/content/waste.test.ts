import {
  hasBulkyAlternative,
  isWorthSelling,
  plainNames,
  WASTE_ITEMS,
} from "@/content/waste/items";
import { WASTE_STREAMS } from "@/content/waste/streams";
import { matchKey } from "@/contract/matching";
import { formatBulkyFee } from "@/services/waste/bulkyFee";

function getItem(name) {
  return WASTE_ITEMS.find(({ name_ko }) => name_ko === name);
}

test.each(["id", "name_ko", "name_ja"])("600 items or more each have their own %s", (field) => {
  expect(WASTE_ITEMS.length).toBeGreaterThanOrEqual(600);
  expect(new Set(WASTE_ITEMS.map((item) => item[field])).size).toBe(WASTE_ITEMS.length);
});

test("a reading is all kana and agrees with the kana in its name", () => {
  for (const { name_ja, reading } of WASTE_ITEMS) {
    const shape = matchKey(plainNames(name_ja).join("・")).replace(/[^ぁ-ゖー・]+/g, "[ぁ-ゖー]+");
    expect(matchKey(reading)).toMatch(new RegExp(`^${shape}$`));
  }
});

test.each([
  ["페트병", "ペットボトル"],
  ["다리미판", "アイロンだい"],
])("the reading of %s keeps its katakana: %s", (name, expected) => {
  expect(getItem(name).reading).toBe(expected);
});

test("only bulky waste has a fee", () => {
  const categories = WASTE_ITEMS.filter(({ fee }) => fee).map(({ category }) => category);
  expect(new Set(categories)).toEqual(new Set(["bulky"]));
});

test.each([
  ["이불·담요", "대형 쓰레기 수수료 1묶음(4장까지) 200엔"],
  ["이사 쓰레기(작은 물건을 봉투에 담은 것)", "대형 쓰레기 수수료 1봉지 200엔"],
  ["침대 프레임", "대형 쓰레기 수수료 1대 1,000엔"],
  ["전자레인지", "수수료는 품목표에 나와 있지 않아요. 예약할 때 확인해 주세요."],
  ["빨래 건조대", "가까운 품목의 수수료는 1세트 200엔이에요. 예약할 때 확인해 주세요."],
  ["페트병", null],
])("the fee of %s reads %j", (name, expected) => {
  expect(formatBulkyFee(getItem(name))).toBe(expected);
});

test.each([
  ["햇반 용기", "商品が入っていたプラスチック製の容器・包装材"],
  ["치킨 뼈", "生ごみ"],
  ["빨래 건조대", "物干し台（土台・重りなし）"],
])("%s falls under the city's %s", (name, expected) => {
  expect(getItem(name).listedAs.name_ja).toBe(expected);
});

test("an item has either an id in the city's list of 1,056 or a listed item", () => {
  for (const { id, listedAs } of WASTE_ITEMS) expect(listedAs === null).toBe(id <= 1056);
});

test.each([
  ["건전지(알칼리·망간)", /회수함.*가져갈 수 없으면 일반 쓰레기/],
  ["리모컨", /회수함.*전지를 빼고 일반 쓰레기/],
  ["프린터", /택배 회수.*일반 쓰레기.*대형 쓰레기.*잉크 카트리지는 수거 거점/],
  ["오일 히터", /판매점.*오일을 뺀 것은 대형 쓰레기/],
  ["빙수기", /택배 회수.*수동식.*일반 쓰레기.*대형 쓰레기/],
  ["체중계", /택배 회수.*전자식이 아니거나.*일반 쓰레기.*대형 쓰레기/],
  ["금속 막대", /캔, 병.*대형 쓰레기.*철사는 일반 쓰레기/],
  ["아령", /캔, 병과 함께 내지 마세요.*일반 쓰레기.*대형 쓰레기/],
  ["재봉틀(탁상형)", /전동식은.*택배 회수.*전동식이 아닌 것도 대형 쓰레기/],
  ["라디오", /회수함.*전지를 빼고 일반 쓰레기.*충전지 회수.*대형 쓰레기/],
  ["아동복", /환경사업센터.*집단 회수.*종이·의류/],
])("the note of %s gives each route", (name, routes) => {
  expect(getItem(name).note).toMatch(routes);
});

test.each(["유리컵", "유리 제품(컵·꽃병)", "내열 유리", "판유리", "거울", "전구", "젖병(유리)"])(
  "%s is wrapped and marked even when unbroken",
  (name) => expect(getItem(name).note).toMatch(/깨지지 않았어도 두꺼운 종이에 싸고.*キケン/),
);

test.each([
  ["프린터", true],
  ["오일 히터", true],
  ["베개", true],
  ["냉장고·냉동고", false],
  ["이불·담요", false],
])("hasBulkyAlternative(%s) is %s", (name, expected) => {
  expect(hasBulkyAlternative(getItem(name))).toBe(expected);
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

test.each([
  ["냉장고·냉동고", true],
  ["전자레인지", true],
  ["주삿바늘", false],
  ["티백", false],
])("isWorthSelling(%s) is %s", (name, expected) => {
  expect(isWorthSelling(getItem(name))).toBe(expected);
});
