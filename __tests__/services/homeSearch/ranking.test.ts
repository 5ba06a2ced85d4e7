import { searchBundledContent } from "@/services/search/bundledSearch";
import { listHrefs, listMatches } from "@/test-utils/homeSearch";

test.each([
  ["날씨", "/weather"],
  ["내 일정", "/planner"],
  ["퀴즈", "/quiz"],
  ["119", "/emergency"],
  ["영사콜센터", "/emergency"],
  ["귀국", "/leaving"],
  ["일반 쓰레기", "/waste?stream=regular"],
  ["おおきに", "/show/phrase_004"],
  ["병원 일본어", "/learn/conversation/hospital"],
  ["재외국민등록", "/step/overseas-registration"],
  ["이쿠노구청", "/public-places/ward-office-ikuno"],
  ["쯔루하시역", "/stations/tsuruhashi"],
  ["청수사", "/sights/kiyomizudera"],
  ["十日戎", "/festivals/toka-ebisu"],
  ["핸드폰 개통", "/guides/phone"],
  ["통장 개설", "/guides/bank-account"],
  ["페트병 버리는 법", "/waste/876"],
  ["clrhk", "/help/hospitals?department=dentistry"],
  ["배우자 비자 갱신", "/guides/visa-renewal"],
  ["이거 주세요 일본어", "/show/phrase_063"],
  ["물 주세요 일본어", "/word/194"],
  ["중고거래 사기", "/guides/scams"],
  ["베이비시터 구해요", "/community?board=job&q=베이비시터"],
  ["남편 폭력", "/emergency"],
  ["고춧가루", "/places?q=고춧가루"],
  ["열경련", "/emergency"],
  ["오사카 뭐먹지", "/places"],
  ["세탁소", "/places?q=세탁소"],
])("%s ranks %s first", (query, expected) => {
  expect(listHrefs(query)[0]).toBe(expected);
});

test("a query without other results lists what one of its words names", () => {
  expect(listMatches("미도스지선 막차")[0]).toMatchObject({
    item: { href: "/show/sentence_103" },
    missingWord: "미도스지선",
  });
});

test.each([
  ["소아과", "/help/hospitals?department=pediatrics"],
  ["영사관", "/public-places/consulate"],
  ["알바", "/guides/part-time-work"],
  ["감기약", "/guides/drugstore"],
])("help outranks vocabulary and waste for %s", (query, expected) => {
  expect(listHrefs(query)[0]).toBe(expected);
});

test.each([
  ["라멘 주문", "/learn/conversation/shopping"],
  ["면접 일본어", "/show/sentence_135"],
])("%s ranks what to say first", (query, expected) => {
  expect(listHrefs(query)[0]).toBe(expected);
});

test("a topic inside a keyword about something else is not a result", () => {
  expect(listHrefs("택시 요금")).not.toContain("/guides/lost-wallet");
});

test.each(["일본 공휴일", "오토시가 뭐야", "장마 언제"])(
  "a part of a keyword does not answer %s",
  (query) => {
    expect(searchBundledContent(query).filter(({ isPartial }) => !isPartial)).toEqual([]);
  },
);

test.each(["페이페이 가입", "토익 시험장", "결석 신고", "비행기 결항"])(
  "%s lists no row that shares only a fragment",
  (query) => {
    expect(listHrefs(query)).toEqual([]);
  },
);

test.each([
  ["사진 찍어주세요", "주세요"],
  ["한국에서 송금받기", "한국에서"],
])("a title that contradicts %s is a partial match without %s", (query, expected) => {
  expect(listMatches(query)[0]).toMatchObject({ type: "partial", missingWord: expected });
});

test("a partial match of a title outranks a loose match of scattered keywords", () => {
  expect(listHrefs("예방접종 한국이랑 차이")[0]).toBe("/guides/vaccinations");
});

test("a loose match of a name outranks an exact match in long text", () => {
  expect(listHrefs("가이유칸 가는길")[0]).toBe("/sights/kaiyukan");
});

test("a word that only a guide's long text has is found as a weak match", () => {
  expect(searchBundledContent("히네노")[0]).toMatchObject({ kind: "guide", isPartial: true });
});

test("a leading setting word weighs less than the topic", () => {
  expect(listHrefs("우리집 수거일")[0]).toBe("/waste/days");
});

test("a partial match of a whole keyword outranks one of a part of a keyword", () => {
  expect(listHrefs("필수 코스")[0]).toBe("/itineraries");
});

test("filler words do not make a match partial", () => {
  expect(listMatches("우리동네 대피소")[0]).toMatchObject({
    item: { href: "/disaster/shelters" },
    type: "loose",
  });
});

test("a leading modifier weighs less than the topic", () => {
  expect(listHrefs("아이랑 수족관")[0]).toBe("/sights/kaiyukan");
});

test("a word in a guide's long text does not give a complete match", () => {
  expect(searchBundledContent("가족비자").filter(({ isPartial }) => !isPartial)).toEqual([]);
});

test.each(["비자 얼마나 걸려", "연금 꼭 내야하나", "건강보험료 너무 비싸요"])(
  "the generic verb in %s does not make its match partial",
  (query) => {
    expect(searchBundledContent(query)[0]).toMatchObject({ kind: "guide", isPartial: false });
  },
);

test("a match of only a modifier is not a result", () => {
  expect(listHrefs("기모노 대여")).not.toContain("/step/travel-data");
});

test("words scattered over a guide's long text rank below a match of a title", () => {
  expect(listHrefs("오사카 입국 준비")[0]).toBe("/guides/entering-japan");
});

test("a name that ends like a verb is a topic", () => {
  expect(listHrefs("피규어 거리")[0]).toBe("/sights/den-den-town");
});

test("a noun is split from the question word before it", () => {
  expect(listHrefs("쓰레기 무슨요일")[0]).toBe("/waste/days");
});

test("a request for a translation ranks the sentence before its words", () => {
  expect(listHrefs("봉투 필요없어요 일본어로")[0]).toBe("/show/sentence_083");
});

test("a request to translate only stop words finds the sentence", () => {
  expect(listHrefs("얼마예요 일본어")[0]).toBe("/show/sentence_082");
});

test("a request ranks its sentence first", () => {
  expect(searchBundledContent("영수증 주세요")[0].kind).toBe("sentence");
});

test("a partial match names every word that it lacks", () => {
  expect(listMatches("가이유칸 펭귄 수달")[0]).toMatchObject({
    item: { href: "/sights/kaiyukan" },
    missingWord: "펭귄 수달",
  });
});

test.each(["", "zzzzzz"])("the query %j returns no group", (query) => {
  expect(searchBundledContent(query)).toEqual([]);
});

test("the weather outranks Gion, whose Korean name also means temperature", () => {
  expect(listHrefs("교토 날씨")[0]).toBe("/weather");
});

test("a sentence that shares only a word for a child does not lead", () => {
  expect(listHrefs("아이가 일본어를 못해요")[0]).toBe("/guides/childcare");
});

test("a department that looks like a stop word is found", () => {
  expect(listHrefs("아이 안과")[0]).toBe("/help/hospitals?department=ophthalmology");
});

test("the user's own location before 근처 is not a topic", () => {
  expect(listHrefs("집 근처 병원")[0]).toBe("/help/hospitals");
});

test("a literal part of a keyword is found", () => {
  expect(listHrefs("유학생 보")).toContain("/guides/health-insurance");
});

test("병원 lists its situation", () => {
  expect(listHrefs("병원")).toContain("/learn/conversation/hospital");
});
