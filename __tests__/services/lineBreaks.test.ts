import { UTTERANCES } from "@/content/learning/utterances";
import { rubyOf } from "@/services/learn/ruby";
import { getFittingFontSize, splitSegments } from "@/services/learn/lineBreaks";

function listSegmentTexts(ja, reading) {
  return splitSegments(rubyOf(ja, reading)).map((units) =>
    units.map(({ text, suffix }) => text + suffix).join(""),
  );
}

test.each([
  ["違約金は|かかりますか。", "いやくきんはかかりますか。"],
  ["住所の|記載を|お願いします。", "じゅうしょのきさいをおねがいします。"],
  ["初めてですが、|診て|いただけますか。", "はじめてですが、みていただけますか。"],
  ["アナフィラキシー|かもしれません。", "アナフィラキシーかもしれません。"],
  ["交通事故に|あいました。", "こうつうじこにあいました。"],
  ["どこで|乗り換えますか。", "どこでのりかえますか。"],
])("segments as %s", (expected, reading) => {
  expect(listSegmentTexts(expected.replaceAll("|", ""), reading).join("|")).toBe(expected);
});

test("segmenting preserves the text of every utterance", () => {
  for (const { ja, reading } of UTTERANCES) expect(listSegmentTexts(ja, reading).join("")).toBe(ja);
});

test("the longest segment determines the fitting font size", () => {
  const runs = rubyOf("違約金はかかりますか。", "いやくきんはかかりますか。");
  expect(getFittingFontSize(runs, "かかりますか。".length * 30)).toBe(29);
});

test("every utterance fits the 256-point line of a narrow phone at 24 points or more", () => {
  const oversized = UTTERANCES.filter(
    ({ ja, reading }) => getFittingFontSize(rubyOf(ja, reading), 256) < 24,
  );
  expect(oversized).toEqual([]);
});
