import { insertWordJoiners } from "@/services/ui/wordJoiners";

test.each([
  ["난바 맛집", "난+바 맛+집"],
  ["119에 ICOCA로", "119+에 ICOCA+로"],
  ["大阪市 Namba", "大阪市 Namba"],
])("%s gets word joiners at the plus signs of %s", (text, expected) => {
  expect(insertWordJoiners(text).replaceAll("\u2060", "+")).toBe(expected);
});
