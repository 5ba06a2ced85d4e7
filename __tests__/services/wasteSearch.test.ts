import { assemble, disassemble } from "es-hangul";

import { plainNames, WASTE_ITEMS } from "@/content/waste/items";
import { NON_BURNABLE_NOTICE } from "@/content/waste/streams";
import { searchWaste } from "@/services/waste/wasteSearch";

const best = (query) => searchWaste(query).items[0];

/** Returns the field's text after each keystroke of `text` on a Korean keyboard. */
function listKeystrokes(text) {
  const jamo = [...disassemble(text)];
  return jamo.map((_, index) => assemble(jamo.slice(0, index + 1)));
}

test.each([
  "ペットボトル",
  "ﾍﾟｯﾄﾎﾞﾄﾙ",
  "ぺっとぼとる",
  "페트병",
  "페트병".normalize("NFD"),
  "ㅍㅌㅂ",
  "pettobotoru",
  "생수병",
  "페트벼",
])("%s finds the PET bottle first", (query) => {
  expect(best(query)).toMatchObject({
    name_ja: "ペットボトル",
    category: "recyclable",
    note: expect.stringContaining("뚜껑과 라벨"),
  });
});

test.each([
  ["냉장고", "not_collected"],
  ["세탁기", "not_collected"],
  ["ＴＶ", "not_collected"],
  ["에어컨", "not_collected"],
  ["보조배터리", "rechargeable"],
  ["부탄가스", "cans_bottles"],
  ["페인트 스프레이", "regular"],
  ["후라이팬", "cans_bottles"],
  ["음쓰", "regular"],
  ["깨진 유리", "regular"],
  ["박스", "paper_clothes"],
  ["布団", "bulky"],
  ["노트북", "computers"],
  ["치킨뼈", "regular"],
  ["햇반", "plastic"],
  ["빨래건조대", "bulky"],
  ["마스크", "regular"],
  ["프린터", "courier"],
  ["소주병", "cans_bottles"],
])("%s goes to %s", (query, stream) => {
  expect(best(query).stream.id).toBe(stream);
});

test("a space inside a name does not change the best match", () => {
  expect(best("전자 렌지").name_ko).toBe("전자레인지");
});

test("every item comes first for its full names, and is found by its reading and synonyms", () => {
  for (const item of WASTE_ITEMS) {
    expect([best(item.name_ko), best(item.name_ja)]).toEqual([item, item]);
    for (const query of [...item.reading.split("・"), ...item.synonyms]) {
      expect(searchWaste(query).items).toContain(item);
    }
  }
});

test.each([
  "불연",
  "불연성 쓰레기",
  "안 타는",
  "안타는 쓰레기",
  "不燃",
  "燃えないごみ",
  "燃えないゴミ",
])("%s is told that the city has no such collection", (query) =>
  expect(searchWaste(query)).toEqual({ items: [], notice: NON_BURNABLE_NOTICE }),
);

test.each([
  ["粗大ゴミ", "bulky"],
  ["대형쓰레기", "bulky"],
  ["타는 쓰레기", "regular"],
])("%s lists its stream", (query, id) => {
  const items = WASTE_ITEMS.filter(({ stream }) => stream.id === id);
  expect(searchWaste(query)).toEqual({ items, notice: null });
});

test.each(["", "코끼리", "비자", "zzz", "냉장곰탕"])("%j gets no guess", (query) => {
  expect(searchWaste(query)).toEqual({ items: [], notice: null });
});

test("AA finds batteries alone", () => {
  expect(searchWaste("AA").items.map(({ reading }) => reading)).toEqual(["かんでんち"]);
});

test("no keystroke of any item's Korean name returns an empty result", () => {
  const names = WASTE_ITEMS.flatMap(({ name_ko }) => plainNames(name_ko));
  const queries = new Set(names.flatMap(listKeystrokes));
  const emptyQueries = [...queries].filter((query) => searchWaste(query).items.length === 0);
  expect(emptyQueries).toEqual([]);
});

test.each(["우산 버리는 법", "우산은 어떻게 버려요?", "우산버리기", "우산 분리수거"])(
  "%s finds the item with no missing word",
  (query) => expect(best(query)).toBe(best("우산")),
);

test("an item that lacks a word of the query names that word", () => {
  expect(best("분홍색 우산")).toEqual({ ...best("우산"), missingWord: "분홍색" });
});
