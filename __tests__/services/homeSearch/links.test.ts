import { searchBundledContent } from "@/services/search/bundledSearch";
import { listHrefs } from "@/test-utils/homeSearch";

test.each([
  ["미용실", "/places?q=미용실"],
  ["알바", "/community?board=job&q=알바"],
  ["냉장고 중고", "/community?board=trade&q=냉장고"],
  ["5,000엔", "/exchange"],
])("%s links to %s", (query, expected) => {
  expect(listHrefs(query)).toContain(expected);
});

test("a link forwards a split word whole", () => {
  expect(listHrefs("고베 스테이크")[0]).toBe("/places?q=고베+스테이크");
});

test.each([
  ["고추장 어디서 팔아요", "/places?q=고추장"],
  ["교재 구해요", "/community?board=trade&q=교재"],
  ["유카타 대여", "/places?q=유카타+대여"],
  ["밥솥 구함", "/community?board=trade&q=밥솥"],
  ["보드게임 하실분", "/community?board=meetup&q=보드게임"],
  ["호텔 청소 알바", "/community?board=job&q=호텔+청소+알바"],
])("the ending of %s ranks the link to %s first", (query, expected) => {
  expect(listHrefs(query)[0]).toBe(expected);
});

test.each([
  ["분유", "/places?q=분유"],
  ["란도셀", "/community?board=trade&q=란도셀"],
])("the product %s ranks its link before its waste item", (query, expected) => {
  expect(listHrefs(query)[0]).toBe(expected);
});

test("a request for disposal ranks a product's waste item first", () => {
  expect(searchBundledContent("란도셀 버리기")[0].kind).toBe("waste");
});

test.each([
  ["캠핑장", "/places?q=캠핑장"],
  ["숙소 추천", "/places?q=숙소"],
])("the unlisted kind of venue in %s links to Places", (query, expected) => {
  expect(listHrefs(query)[0]).toBe(expected);
});

test("a request for advice searches the question board for its noun", () => {
  expect(listHrefs("살기좋은 동네")[0]).toBe("/community?board=qa&q=동네");
});

test.each([
  ["바이토 구함", "/community?board=job&q=바이토"],
  ["아르바이트 구해요", "/community?board=job&q=아르바이트"],
  ["머리 잘하는 미용실", "/places?q=머리+미용실"],
  ["난바 라멘집", "/places?q=난바+라멘"],
])("the request for a topic in %s ranks the link to %s first", (query, expected) => {
  expect(listHrefs(query)[0]).toBe(expected);
});

test("a predicate that sounds like a board's topic gives no link", () => {
  expect(listHrefs("비자 만료 한달 남음")[0]).toBe("/guides/visa-renewal");
});

test("an amount in another question does not link to the exchange calculator", () => {
  expect(listHrefs("103만엔 벽")).not.toContain("/exchange");
});

test.each([
  ["근처 우체국", "/places?q=우체국"],
  ["캐리어 파는곳", "/places?q=캐리어"],
  ["노트북 고장", "/places?q=노트북+고장"],
  ["자전거 수리", "/places?q=자전거+수리"],
])("%s asks for a place, not for the guide to its subject", (query, expected) => {
  expect(listHrefs(query)[0]).toBe(expected);
});

test.each([
  ["생일케이크 예약", "/places?q=생일케이크+예약"],
  ["이층침대", "/community?board=trade&q=이층침대"],
])("the last part of the compound in %s suggests its link", (query, expected) => {
  expect(listHrefs(query)[0]).toBe(expected);
});

test("a board's topic before another subject gives only a suggestion", () => {
  expect(searchBundledContent("자전거 양도 증명")[0].isPartial).toBe(true);
});
