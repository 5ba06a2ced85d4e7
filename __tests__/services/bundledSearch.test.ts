import { KEYWORDS_BY_HREF } from "@/content/glossary/keywords/keywords";
import { NEEDS } from "@/content/glossary/needs";
import { WORDS } from "@/content/learning/words";
import { hangulOf } from "@/services/learn/hangul";
import {
  BUNDLED_ITEMS,
  listNearSpellings,
  searchBundledContent,
} from "@/services/search/bundledSearch";
import { SCREEN_ROUTES } from "@/test-utils/screenRoutes";

const listMatches = (query) => searchBundledContent(query).flatMap(({ matches }) => matches);
const listHrefs = (query) => listMatches(query).map(({ item }) => decodeURI(item.href));
const ALL_HREFS = BUNDLED_ITEMS.map(({ href }) => href);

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
  ["미용실", "/places?q=미용실"],
  ["알바", "/community?board=job&q=알바"],
  ["냉장고 중고", "/community?board=trade&q=냉장고"],
  ["5,000엔", "/exchange"],
])("%s links to %s", (query, expected) => {
  expect(listHrefs(query)).toContain(expected);
});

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

test("a link forwards a split word whole", () => {
  expect(listHrefs("고베 스테이크")[0]).toBe("/places?q=고베+스테이크");
});

test("the page of a need outranks a sentence with the same words", () => {
  expect(listHrefs("여권 잃어버렸어요")[0]).toBe("/guides/lost-passport");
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

test("a partial match of a title outranks a loose match of scattered keywords", () => {
  expect(listHrefs("예방접종 한국이랑 차이")[0]).toBe("/guides/vaccinations");
});

test("a loose match of a name outranks an exact match in long text", () => {
  expect(listHrefs("가이유칸 가는길")[0]).toBe("/sights/kaiyukan");
});

test("a word whose last syllable is still being composed is listed", () => {
  expect(listHrefs("냉장ㄱ")).toContain("/word/1");
});

test("a casual ending is read as the polite one", () => {
  expect(listHrefs("얼마에여")[0]).toBe("/show/sentence_082");
});

test("a typo that splits into known words gives the results of its correction", () => {
  expect(listHrefs("어린이짐")[0]).toBe("/guides/childcare");
});

test.each([
  ["110볼트", "110 볼트"],
  ["리무진시간표", "리무진 시간표"],
])("%s has the near spelling %s", (query, expected) => {
  expect(listNearSpellings(query)).toContain(expected);
});

test("a distant key with another sound is not a near spelling", () => {
  expect(listNearSpellings("비행기")).not.toContain("보행기");
});

test("a word that only a guide's long text has is found as a weak match", () => {
  expect(searchBundledContent("히네노")[0]).toMatchObject({ kind: "guide", isPartial: true });
});

test("a medicine named after a symptom selects the drugstore guide", () => {
  expect(listHrefs("아이 기침약")[0]).toBe("/guides/drugstore");
});

test("a leading setting word weighs less than the topic", () => {
  expect(listHrefs("우리집 수거일")[0]).toBe("/waste/days");
});

test("a partial match of a whole keyword outranks one of a part of a keyword", () => {
  expect(listHrefs("필수 코스")[0]).toBe("/itineraries");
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

test("a mistyped word has its near spelling", () => {
  expect(listNearSpellings("냉장거 버리기")).toContain("냉장고 버리기");
});

test("the results of a near spelling are not presented as complete matches", () => {
  expect(searchBundledContent("형굉등")[0]).toMatchObject({ kind: "waste", isPartial: true });
});

test.each(["", "zzzzzz"])("the query %j returns no group", (query) => {
  expect(searchBundledContent(query)).toEqual([]);
});

test("every word is found by its printed Hangul reading", () => {
  const missedWords = WORDS.filter(
    ({ id, spoken }) => !listHrefs(hangulOf(spoken)).includes(`/word/${id}`),
  );
  expect(missedWords.map(({ spoken }) => hangulOf(spoken))).toEqual([]);
});

test("every keyword list belongs to an item", () => {
  expect(Object.keys(KEYWORDS_BY_HREF).filter((href) => !ALL_HREFS.includes(href))).toEqual([]);
});

test("every page of a need is an item", () => {
  const needHrefs = NEEDS.flatMap(([, ...hrefs]) => hrefs);
  expect(needHrefs.filter((href) => !ALL_HREFS.includes(href))).toEqual([]);
});

test("only the screens that belong to another flow are left out", () => {
  const pathnames = ALL_HREFS.map((href) => href.split("?")[0]);
  const unlistedRoutes = SCREEN_ROUTES.filter(
    (route) => !route.includes("[") && !pathnames.includes(route),
  );
  expect(unlistedRoutes).toEqual([
    "/",
    "/kana-practice",
    "/my/moderation",
    "/my/study",
    "/photos",
    "/register-place",
    "/search",
    "/sentence-practice",
    "/sign-in",
  ]);
});
