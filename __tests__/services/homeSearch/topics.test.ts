import { searchBundledContent } from "@/services/search/bundledSearch";
import { listHrefs, listMatches } from "@/test-utils/homeSearch";

test.each([
  ["아포스티유", "/public-places/consulate"],
  ["부양 범위 103만엔", "/guides/income-tax"],
  ["국제학교 비용", "/guides/korean-schools"],
])("%s leads with the page of its related topic", (query, expected) => {
  expect(listHrefs(query)[0]).toBe(expected);
});

test("the page of a related topic is not presented as an answer", () => {
  expect(searchBundledContent("황사")).toMatchObject([{ isPartial: true }]);
});

test("the page of a related topic names the query's other words", () => {
  expect(listMatches("재학증명서 아포스티유")[0].missingWord).toBe("재학증명서");
});

test("a keyword of several words is found inside a longer query", () => {
  expect(listHrefs("이쿠노구 쓰레기 요일")[0]).toBe("/waste/days");
});

test("a short topic does not match inside a word", () => {
  expect(listHrefs("판사시험")).not.toContain("/help/hospitals?department=ophthalmology");
});
