import { PAGE_SIZE } from "@/contract/paging";
import { fetchPostIds, fetchPosts, submitPost, submitSale } from "@/test-utils/community";
import { EXACT_MATCHES, LOOSE_MATCHES, NON_MATCHES } from "@/test-utils/searchCases";
import { setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();
let author;
beforeEach(async () => {
  await server.pool.query("delete from posts");
  author = await server.newMember();
});

const searchIds = (q) => fetchPostIds(server.guest, { q });

async function submitTitles(...titles) {
  const ids = [];
  for (const title of titles) ids.push((await submitPost(author, { title })).id);
  return ids;
}

test.each([...EXACT_MATCHES, ...LOOSE_MATCHES])("%s finds %s with every word", async (q, body) => {
  await submitPost(author, { body });
  const posts = await fetchPosts(server.guest, { q });
  expect(posts.map((post) => post.missing_word)).toStrictEqual([undefined]);
});

test.each(NON_MATCHES)("%s does not find %s", async (q, body) => {
  await submitPost(author, { body });
  expect(await searchIds(q)).toEqual([]);
});

test("an exact match precedes a newer loose match", async () => {
  const ids = await submitTitles("조용한 카페", "넓은 까페");
  expect(await searchIds("카페")).toEqual(ids);
});

test("three exact matches leave out the loose ones", async () => {
  const [, ...exactIds] = await submitTitles("까페", "카페 1", "카페 2", "카페 3");
  expect(await searchIds("카페")).toEqual(exactIds.reverse());
});

test("the last page of exact matches has no loose ones", async () => {
  const [, ...exactIds] = await submitTitles("까페", ...Array(PAGE_SIZE + 1).fill("카페"));
  expect(await searchIds("카페")).toEqual(exactIds.reverse());
});

test("the pages of loose matches list each post once", async () => {
  const [exactId, ...looseIds] = await submitTitles("카페", ...Array(PAGE_SIZE + 1).fill("까페"));
  expect(await searchIds("카페")).toEqual([exactId, ...looseIds.reverse()]);
});

test("a partial match names its missing word, and the rarer word's matches come first", async () => {
  await submitTitles("치과 후기", "난바 맛집", "난바 숙소");
  expect(await fetchPosts(server.guest, { q: "난바에서 치과" })).toMatchObject([
    { title: "치과 후기", missing_word: "난바" },
    { title: "난바 숙소", missing_word: "치과" },
    { title: "난바 맛집", missing_word: "치과" },
  ]);
});

test.each(["냉장고 중고", "중고냉장고"])("%s matches the trade board", async (q) => {
  await submitPost(author, { title: "냉장고 소음" });
  const sale = await submitSale(author, { title: "냉장고 팝니다" });
  expect(await searchIds(q)).toEqual([sale.id]);
});

test.each(["나눔", "무료 나눔", "공짜 책상"])("%s matches a price of 0 yen", async (q) => {
  await submitSale(author, { title: "책상", price_yen: 1000 });
  const gift = await submitSale(author, { title: "책상", price_yen: 0 });
  expect(await searchIds(q)).toEqual([gift.id]);
});

test.each(["나", "중", "TAGFREE"])("%s matches no tag", async (q) => {
  await submitSale(author, { title: "책상", price_yen: 0 });
  expect(await searchIds(q)).toEqual([]);
});
