import fc from "fast-check";

import { addKeyword, updateKeyword } from "@/contract/keywords";
import { foldText, matchKey } from "@/contract/matching";
import { getLookupColumns } from "@/server/features/keywords/lookupKeys";
import { findMatchingAlertIds, isAlertMatch } from "@/server/features/keywords/matching";
import { keywordAlerts } from "@/server/features/keywords/tables";
import { submitPost, submitSale } from "@/test-utils/community";
import { collectPushes, createSubscriber } from "@/test-utils/notices";
import { EXACT_MATCHES, LOOSE_MATCHES, NON_MATCHES } from "@/test-utils/searchCases";
import { setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();

test.each([
  ["냉장고", "냉장고 팝니다".normalize("NFD"), 1],
  ["冷蔵庫", "小型冷蔵庫あげます", 1],
  ["세탁기", "세탁기를 드려요", 1],
  ["ps5", "ＰＳ５ 판매", 1],
  ["전자레인지", "전자 레인지를 팝니다", 1],
  ["이사", "많이 사용했어요", 0],
  ["가방", "제가 방금 왔어요", 0],
  ["c++", "C++ 교재", 1],
  ["%_", "책상 팝니다", 0],
  [".*", "책상 팝니다", 0],
  ["냉장고", "小型冷蔵庫あげます", 1],
  ["冷蔵庫", "냉장고 팝니다", 1],
  ["냉장고", "냉장고(冷蔵庫) 팝니다", 1],
  ["난바", "マイナンバーカード", 0],
])("keyword %j and title %j produce %i push(es)", async (keyword, title, expectedCount) => {
  const subscriber = await createSubscriber(server, keyword);
  await submitSale(await server.newMember(), { title });
  expect(await collectPushes(server, subscriber.id)).toHaveLength(expectedCount);
});

async function isAlertTriggered(keyword, title) {
  const subscriber = await server.newMember();
  const { id } = await subscriber.call(addKeyword, { body: { keyword } });
  return (await findMatchingAlertIds(server.db, { board: "qa", title, body: "본문" })).includes(id);
}

test.each(EXACT_MATCHES)("keyword %s matches %s", async (keyword, title) => {
  expect(await isAlertTriggered(keyword, title)).toBe(true);
});

test.each([
  ...LOOSE_MATCHES,
  ...NON_MATCHES,
  ["세탁기 우메다", "세탁기 팝니다"],
  ["요도가와구", "히가시요도가와구"],
  ["알바", "알바니아 여행"],
])("keyword %s does not match %s", async (keyword, title) => {
  expect(await isAlertTriggered(keyword, title)).toBe(false);
});

test.each([
  ["1300", { board: "job", wage_text: "시급 1,300엔" }, 1],
  ["덴노지", { board: "meetup", meet_place: "天王寺公園", meet_at: "2100-01-01T00:00:00Z" }, 1],
  ["나눔", { board: "trade", price_yen: 0 }, 1],
  ["나눔", { board: "trade", price_yen: 100 }, 0],
  ["중고 책", { board: "trade", price_yen: 100, title: "책 팝니다" }, 1],
])("keyword %s and post %j produce %i push(es)", async (keyword, fields, expectedCount) => {
  const subscriber = await createSubscriber(server, keyword);
  await submitPost(await server.newMember(), fields);
  expect(await collectPushes(server, subscriber.id)).toHaveLength(expectedCount);
});

test("a keyword at the end of a maximum-length body matches", async () => {
  const subscriber = await createSubscriber(server, "선풍기");
  await submitSale(await server.newMember(), {
    title: "귀국 정리",
    body: `${"가".repeat(4997)}선풍기`,
  });
  expect(await collectPushes(server, subscriber.id)).toHaveLength(1);
});

test("a match cannot span the title and the body", async () => {
  const subscriber = await createSubscriber(server, "전자레인지");
  await submitSale(await server.newMember(), { title: "전자", body: "레인지" });
  expect(await collectPushes(server, subscriber.id)).toEqual([]);
});

test("with equivalents disabled, only the keyword itself matches", async () => {
  const subscriber = await createSubscriber(server);
  const { id } = await subscriber.call(addKeyword, { body: { keyword: "냉장고" } });
  await subscriber.call(updateKeyword, { params: { id }, body: { with_equivalents: false } });
  const author = await server.newMember();
  await submitSale(author, { title: "冷蔵庫あげます" });
  await submitSale(author, { title: "냉장고 드려요" });
  expect(await collectPushes(server, subscriber.id)).toMatchObject([{ message: "냉장고 드려요" }]);
});

test("the index lookup returns the same alerts as a full scan", async () => {
  const fragment = fc.constantFrom(
    ...'가나aＡ😀𠮷ナな %"\\{,',
    "냉장고",
    "冷蔵庫",
    "電子レンジ",
    "전자 레인지",
  );
  const createTextArbitrary = (maxLength) => fc.string({ unit: fragment, minLength: 1, maxLength });
  const keywords = fc
    .sample(createTextArbitrary(3), { seed: 1, numRuns: 1500 })
    .filter((keyword) => addKeyword.body.safeParse({ keyword }).success);
  const owner = await server.newMember();
  const rows = keywords.map((keyword, index) => ({
    user_id: owner.id,
    keyword,
    match_key: matchKey(keyword),
    ...getLookupColumns(keyword),
    with_equivalents: index % 2 === 0,
    created_at: server.clock.now(),
  }));
  await server.db.insert(keywordAlerts).values(rows).onConflictDoNothing();
  const alerts = await server.db.select().from(keywordAlerts);

  await fc.assert(
    fc.asyncProperty(createTextArbitrary(6), createTextArbitrary(12), async (title, body) => {
      const foldedText = foldText(title, body);
      const expectedIds = alerts
        .filter((alert) => isAlertMatch(alert, foldedText))
        .map(({ id }) => id);
      const actualIds = await findMatchingAlertIds(server.db, { title, body });
      expect(actualIds.sort()).toEqual(expectedIds.sort());
    }),
    { seed: 1, numRuns: 100 },
  );
});
