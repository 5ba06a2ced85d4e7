import { spellingsOf } from "@/content/glossary/spellings";
import { foldText } from "@/contract/matching";

test.each([
  ["냉장고", "小型冷蔵庫あげます", true],
  ["난바", "なんば駅の近く", true],
  ["난바", "マイナンバーカード", false],
  ["なんば", "マイナンバーカード", true],
])("%s in %s: %s", (term, text, isFound) => {
  const patterns = spellingsOf(term).map(({ pattern }) => new RegExp(pattern, "u"));
  expect(patterns.some((pattern) => pattern.test(foldText(text)))).toBe(isFound);
});
