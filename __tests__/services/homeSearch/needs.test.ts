import { searchBundledContent } from "@/services/search/bundledSearch";
import { listHrefs, listMatches } from "@/test-utils/homeSearch";

test.each([
  ["우산 잃어버림", "/guides/lost-wallet"],
  ["우산잃어버림", "/guides/lost-wallet"],
  ["패딩 입어야돼?", "/weather"],
  ["옷 뭐입지", "/weather"],
  ["차 사고 났어요", "/emergency"],
  ["애가 침대에서 떨어짐", "/emergency"],
  ["가스냄새 나요", "/emergency"],
  ["설사해요", "/help/hospitals?department=internal"],
])("the need in %s outranks its subject", (query, expected) => {
  expect(listHrefs(query)[0]).toBe(expected);
});

test.each([
  ["여권 잃어버렸는데 내일 출국", "/guides/lost-passport"],
  ["여권 잃어버렸는데 근처 경찰서", "/guides/lost-passport"],
  ["여권분실신고", "/guides/lost-passport"],
  ["열쇠 잃어버림", "/guides/home-trouble"],
  ["애기 토해요", "/help/hospitals?department=pediatrics"],
])("the other words of %s select the page of its need", (query, expected) => {
  expect(listHrefs(query)[0]).toBe(expected);
});

test.each(["애기 열날때", "아들 배아파", "3살 설사"])(
  "the child word in %s selects pediatrics",
  (query) => {
    expect(listHrefs(query)[0]).toBe("/help/hospitals?department=pediatrics");
  },
);

test("a symptom without a child word does not select pediatrics", () => {
  expect(listHrefs("열 나는데 병원")[0]).toBe("/help/hospitals?department=internal");
});

test("the page of a need outranks a sentence with the same words", () => {
  expect(listHrefs("여권 잃어버렸어요")[0]).toBe("/guides/lost-passport");
});

test("a medicine named after a symptom selects the drugstore guide", () => {
  expect(listHrefs("아이 기침약")[0]).toBe("/guides/drugstore");
});

test("the page of a need names the words that it lacks", () => {
  expect(listMatches("목도리 잃어버림")[0].missingWord).toBe("목도리");
});

test.each([
  ["고장난 선풍기 버리기", "waste"],
  ["기침 일본어로", "word"],
])("%s ranks a %s item first despite its need word", (query, expected) => {
  expect(searchBundledContent(query)[0].kind).toBe(expected);
});

test.each([
  "호텔 화재",
  "집에 불났어요",
  "목에 걸렸을때",
  "아기가 경기를 했어요",
  "무릎이 찢어졌어요",
])("%s opens the emergency screen", (query) => {
  expect(listHrefs(query)[0]).toBe("/emergency");
});

test("a word in long text does not select the page of a need", () => {
  expect(listHrefs("이코카 어디서 사")[0]).toBe("/guides/ic-card");
});

test.each([
  "여권 찢어졌어요",
  "알바 때려치우고 싶어요",
  "야구 경기를 보고 싶어요",
  "화재 보험",
  "진통제",
  "진통소염제",
])("%s is not an emergency", (query) => {
  expect(listHrefs(query)[0]).not.toBe("/emergency");
});

test("a call for help with a symptom opens its department", () => {
  expect(listHrefs("애가 열나요 도와주실 분")[0]).toBe("/help/hospitals?department=pediatrics");
});
