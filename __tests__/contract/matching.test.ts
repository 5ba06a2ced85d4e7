import { foldText, matchKey } from "@/contract/matching";
import { keyMatcher, listSearchKeys } from "@/test-utils/keyMatcher";

const finds = (query, ...fields) => keyMatcher(...listSearchKeys(query))(foldText(...fields));

test.each([
  ["치과", "난바에서 치과를 찾아요"],
  ["방", "방을 구합니다"],
  ["냉장고", "냉장고 팝니다".normalize("NFD")],
  ["ps5", "ＰＳ５ 판매"],
  ["ぺっとぼとる", "ﾍﾟｯﾄﾎﾞﾄﾙ"],
  ["전자레인지", "전자 레인지를 팝니다"],
  ["전자레인지", "[급처]전자 레인지"],
  ["전자 레인지", "전자레인지"],
  ["팝니다 냉장고", "냉장고 팝니다"],
  ["냉장고", "냉\u200b장\u3164고"],
  ["ㅋㅠ", "웃겨요ㅋㅠ"],
  ["c++ (1.5만)", "C++ 책 (1.5만)"],
])("%s is found in %s", (query, text) => {
  expect(finds(query, text)).toBe(true);
});

test.each([
  ["비자", "준비 자료"],
  ["이사", "많이 사용했어요"],
  ["큐", "ㅋㅠ"],
  ["a.c", "abc"],
  ["%", "아무 글"],
  ["냉장고 세탁기", "냉장고 팝니다"],
])("%s is not found in %s", (query, text) => {
  expect(finds(query, text)).toBe(false);
});

test("a match stays within one field, while the words of a search may be in several", () => {
  expect(finds("전자레인지", "전자", "레인지")).toBe(false);
  expect(finds("전자 레인지", "전자", "레인지")).toBe(true);
});

test("spellings of one name share a match key", () => {
  expect(matchKey(" ＯＳＡＫＡ　ナンバ ")).toBe("osakaなんば");
});
