import { PAGE_SIZE } from "@/contract/paging";
import { listPlaces } from "@/contract/places";
import { createVerifiedPlace, fetchPlaceNames, UMEDA_STATION } from "@/test-utils/places";
import { getResultCode, setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();
const SHOP_NAMES = Array.from({ length: PAGE_SIZE + 3 }, (_, index) => `잡화점 ${index}`);
const FIXTURES = [
  ...SHOP_NAMES.map((name) => ({ name, category: "other", address: "生野区桃谷1-1" })),
  { name: "솔잎 치과", address: "中央区難波3-1", korean_spoken: true },
  { name: "さくら歯科", address: "北区梅田1-1", ...UMEDA_STATION },
  {
    name: "ＨＡＩＲ 모퉁이",
    category: "salon",
    address: "西区北堀江1-1",
    description: "남자 커트 100%",
    korean_spoken: true,
  },
];

beforeAll(async () => {
  for (const fields of FIXTURES) await createVerifiedPlace(server, fields);
});

test.each([
  ["the name", "솔잎", ["솔잎 치과"]],
  ["the address", "北堀江", ["ＨＡＩＲ 모퉁이"]],
  ["the description", "남자", ["ＨＡＩＲ 모퉁이"]],
  ["the category name", "병원", ["さくら歯科", "솔잎 치과"]],
  ["a single character", "솔", ["솔잎 치과"]],
  ["another width and case", "hair", ["ＨＡＩＲ 모퉁이"]],
  ["a pattern character literally", "%", ["ＨＡＩＲ 모퉁이"]],
  ["the Japanese equivalent of a Korean term", "치과", ["さくら歯科", "솔잎 치과"]],
  ["the Korean equivalent of a Japanese term", "歯医者", ["さくら歯科", "솔잎 치과"]],
  ["the nearest station", "우메다역", ["さくら歯科"]],
  ["the Korean-spoken flag", "한국어 병원", ["솔잎 치과"]],
  ["another name of that flag", "한인 미용실", ["ＨＡＩＲ 모퉁이"]],
  ["a question", "한국말 되는 병원 어디예요?", ["솔잎 치과"]],
  ["a word with a particle", "난바에서 치과", ["솔잎 치과"]],
  ["a compound", "난바치과", ["솔잎 치과"]],
  ["all of several words", "치과 우메다", ["さくら歯科"]],
])("search matches %s", async (_, q, expected) => {
  expect(await fetchPlaceNames(server.guest, { q })).toEqual(expected);
});

test.each([
  [{ category: "salon" }, ["ＨＡＩＲ 모퉁이"]],
  [{ korean_spoken: "true" }, ["ＨＡＩＲ 모퉁이", "솔잎 치과"]],
  [{ category: "hospital", korean_spoken: "true" }, ["솔잎 치과"]],
  [{ bbox: "135.49,34.70,135.50,34.71" }, ["さくら歯科"]],
  [{ q: "치과", korean_spoken: "true" }, ["솔잎 치과"]],
  [{ q: "치과", category: "salon" }, []],
  [{ q: "clrhk", korean_spoken: "true" }, ["솔잎 치과"]],
  [{ q: "야간 치과", bbox: "135.49,34.70,135.50,34.71" }, []],
  [{ q: "치과", bbox: "135.49,34.70,135.50,34.71" }, ["さくら歯科"]],
])("filters %j select %j", async (query, expected) => {
  expect(await fetchPlaceNames(server.guest, query)).toEqual(expected);
});

test.each([{ category: "other" }, { q: "잡화점" }])(
  "the pages of %j list each place once, newest first",
  async (query) => {
    const first = await server.guest.call(listPlaces, { query });
    const second = await server.guest.call(listPlaces, {
      query: { ...query, cursor: first.next_cursor },
    });
    const names = [...first.items, ...second.items].map((place) => place.name);
    expect(names).toEqual([...SHOP_NAMES].reverse());
    expect(second.next_cursor).toBeNull();
  },
);

test.each(["135,34,136", "136,34,135,35", "a,b,c,d"])("bbox %s is rejected", async (bbox) => {
  expect(await getResultCode(fetchPlaceNames(server.guest, { bbox }))).toBe("invalid_input");
});

test("a partial match names its missing word", async () => {
  const { items } = await server.guest.call(listPlaces, { query: { q: "우메다 미용실" } });
  expect(items).toMatchObject([
    { name: "ＨＡＩＲ 모퉁이", missing_word: "우메다" },
    { name: "さくら歯科", missing_word: "미용실" },
  ]);
});
