import { DAY_MS } from "@/contract/japanTime";
import { listPopularTerms, submitSearch } from "@/contract/popularTerms";
import { searchLogs } from "@/server/features/popularTerms/tables";
import { rateLimits } from "@/server/infrastructure/limits/tables";
import {
  createVerifiedPlace,
  fetchPlaceNames,
  submitPendingPlace,
  submitPlaceStatus,
} from "@/test-utils/places";
import { setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();
const DISHES = "국밥 냉면 족발 보쌈 김밥 순대 잡채 갈비 곱창 파전 만두".split(" ");

beforeAll(async () => {
  await createVerifiedPlace(server, { name: "BBQ 한국마트", description: DISHES.join(", ") });
  await createVerifiedPlace(server, { category: "restaurant", description: "鶴橋" });
  await submitPendingPlace(await server.newMember(), { name: "미확인 가게" });
});
beforeEach(() => server.db.delete(searchLogs));

/** Submits each of `terms` as a different member. */
async function submitSearches(...terms) {
  for (const term of terms) await (await server.newMember()).call(submitSearch, { body: { term } });
}

async function fetchRanking() {
  const { items } = await server.guest.call(listPopularTerms);
  return items.map((item) => item.term);
}

async function rankAndFetch() {
  await server.runScheduled("rank_terms");
  return fetchRanking();
}

test("terms are ranked by search count", async () => {
  await submitSearches("국밥", "국밥", "냉면");
  expect(await rankAndFetch()).toEqual(["국밥", "냉면"]);
});

test.each(["난바 맛집", "츠루하시", "주오구"])("%s finds a place and is ranked", async (term) => {
  await submitSearches(term);
  expect(await rankAndFetch()).toEqual([term]);
});

test.each([
  ["member", () => server.newMember()],
  ["guest", () => server.guest],
])("one %s's five searches rank below those of three members", async (_, getSearcher) => {
  await submitSearches("국밥", "국밥", "국밥");
  const searcher = await getSearcher();
  for (const term of Array(5).fill("냉면")) await searcher.call(submitSearch, { body: { term } });
  expect(await rankAndFetch()).toEqual(["국밥", "냉면"]);
});

test("a member's search counts again the next day", async () => {
  const member = await server.newMember();
  await member.call(submitSearch, { body: { term: "국밥" } });
  server.clock.advance(DAY_MS);
  await member.call(submitSearch, { body: { term: "국밥" } });
  expect(await server.db.$count(searchLogs)).toBe(2);
});

test("a guest's search stores only the term and its time", async () => {
  await server.db.delete(rateLimits);
  await server.guest.call(submitSearch, { body: { term: "족발" } });
  expect(await server.db.select().from(searchLogs)).toEqual([
    { id: expect.any(Number), term: "족발", term_key: "족발", created_at: expect.any(Date) },
  ]);
  expect(await server.db.select().from(rateLimits)).toEqual([]);
});

test("a tie goes to the most recent search", async () => {
  await submitSearches("국밥", "냉면");
  expect(await rankAndFetch()).toEqual(["냉면", "국밥"]);
});

test("the ranking has at most 10 terms", async () => {
  await submitSearches(...DISHES);
  expect(await rankAndFetch()).toHaveLength(10);
});

test("spellings with one match key count as one term", async () => {
  await submitSearches("한국마트", "한국 마트", "한국마트", "국밥", "국밥");
  expect(await rankAndFetch()).toEqual(["한국마트", "국밥"]);
});

test("a term is shown trimmed and lowercased", async () => {
  await submitSearches("  BBQ ");
  expect(await rankAndFetch()).toEqual(["bbq"]);
});

test.each([
  ["has one character", "국"],
  ["is in no place", "카톡 abc123"],
  ["is only in a pending place", "미확인"],
  ["has a word that is in no place", "국밥 abc123"],
])("a term that %s is not logged", async (_, term) => {
  await submitSearches(term);
  expect(await server.db.select().from(searchLogs)).toEqual([]);
});

test("a search that is not submitted does not count", async () => {
  await fetchPlaceNames(server.guest, { q: "국밥" });
  expect(await rankAndFetch()).toEqual([]);
});

test("the ranking changes only when the job runs", async () => {
  await submitSearches("국밥");
  await rankAndFetch();
  await submitSearches("냉면");
  expect(await fetchRanking()).toEqual(["국밥"]);
});

test("a search stops counting after 24 hours", async () => {
  await submitSearches("국밥");
  server.clock.advance(DAY_MS / 2);
  await submitSearches("냉면");
  server.clock.advance(DAY_MS / 2);
  expect(await rankAndFetch()).toEqual(["냉면"]);
});

test("a term leaves the ranking when its only place is hidden", async () => {
  const place = await createVerifiedPlace(server, { name: "온돌식당" });
  await submitSearches("온돌식당");
  await submitPlaceStatus(server, place.id, { status: "hidden" });
  expect(await rankAndFetch()).toEqual([]);
});
