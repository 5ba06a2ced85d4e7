import { updatePost } from "@/contract/posts";
import { fetchPosts, submitPost } from "@/test-utils/community";
import { setUpTestServer } from "@/test-utils/server";

const DENTIST = "난바에서 치과를 찾아요";
const ROOM = "방을 구합니다";
const KOREAN_FRIDGE = "냉장고 팝니다";
const JAPANESE_FRIDGE = "小型冷蔵庫あげます";
const CONSOLE = "ＰＳ５ 판매";
const KOREAN_MICROWAVE = "전자 레인지를 드려요";
const JAPANESE_MICROWAVE = "電子レンジ譲ります";
const DISCOUNT = "50% 할인 (새것)";
const MY_NUMBER = "マイナンバー 준비 자료";

const server = setUpTestServer();
let author;
beforeAll(async () => {
  author = await server.newMember();
  const titles = [
    DENTIST,
    ROOM,
    KOREAN_FRIDGE.normalize("NFD"),
    JAPANESE_FRIDGE,
    CONSOLE,
    KOREAN_MICROWAVE,
    JAPANESE_MICROWAVE,
    DISCOUNT,
    MY_NUMBER,
  ];
  for (const title of titles) await submitPost(author, { title });
});

async function searchTitles(q) {
  return (await fetchPosts(server.guest, { q })).map((post) => post.title);
}

test.each([
  ["a word followed by a particle", "치과", [DENTIST]],
  ["the start of a title", "난바", [DENTIST]],
  ["a single character", "방", [ROOM]],
  ["several words in any order", "치과 난바", [DENTIST]],
  ["full-width text, returned as typed", "ps5", [CONSOLE]],
  ["katakana from hiragana", "まいなんばー", [MY_NUMBER]],
  ["an NFD title and its Japanese equivalent", "냉장고", [JAPANESE_FRIDGE, KOREAN_FRIDGE]],
  ["a Korean equivalent", "歯医者", [DENTIST]],
  ["the equivalents of each word", "難波 歯科", [DENTIST]],
  ["a term that the post splits", "전자레인지", [JAPANESE_MICROWAVE, KOREAN_MICROWAVE]],
  ["a term that the query splits", "전자 레인지", [JAPANESE_MICROWAVE, KOREAN_MICROWAVE]],
  ["a SQL wildcard as a literal", "%", [DISCOUNT]],
  ["a regex metacharacter as a literal", "(", [DISCOUNT]],
])("search matches %s: %s", async (_description, q, expected) => {
  expect(await searchTitles(q)).toEqual(expected);
});

test.each([
  ["across a space from mid-word", "비자"],
  ["across the title and the body", "요본"],
  ["a regex pattern", ".*"],
])("search does not match %s: %s", async (_description, q) => {
  expect(await searchTitles(q)).toEqual([]);
});

test("an edit replaces the indexed text", async () => {
  const { id } = await submitPost(author, { title: "우쿨렐레" });
  await author.call(updatePost, { params: { id }, body: { title: "하모니카" } });
  expect(await searchTitles("우쿨렐레")).toEqual([]);
  expect(await searchTitles("하모니카")).toEqual(["하모니카"]);
});
