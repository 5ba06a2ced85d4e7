import { findRelatedGuides, getTopicQuery } from "@/services/search/questionSearch";

test.each([
  ["유학생인데 통장 어디서 만들어야 하나요?", "/guides/bank-account"],
  ["퇴거할 때 청소비가 너무 많이 나왔어요", "/guides/deposit"],
])("the title %s suggests %s first", (title, expected) => {
  expect(findRelatedGuides(title)[0].href).toBe(expected);
});

test.each(["", "고양이 키우시는 분 계세요?"])("the title %j suggests no guide", (title) => {
  expect(findRelatedGuides(title)).toEqual([]);
});

test("similar questions are searched by the leading nouns of a title", () => {
  expect(getTopicQuery("혹시 난바에서 치과 어디 다니세요?")).toBe("난바 치과");
});
