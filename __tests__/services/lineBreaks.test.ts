import { UTTERANCES } from "@/content/learning/utterances";
import { rubyOf } from "@/services/learn/ruby";
import { splitSegments } from "@/services/learn/lineBreaks";

function listSegmentTexts(ja, reading) {
  return splitSegments(rubyOf(ja, reading)).map((units) =>
    units.map(({ text, suffix }) => text + suffix).join(""),
  );
}

test.each([
  ["違約金は|かかりますか。", "いやくきんはかかりますか。"],
  ["住所の|記載を|お願いします。", "じゅうしょのきさいをおねがいします。"],
  ["初めてですが、|診て|いただけますか。", "はじめてですが、みていただけますか。"],
])("segments as %s", (expected, reading) => {
  expect(listSegmentTexts(expected.replaceAll("|", ""), reading).join("|")).toBe(expected);
});

test("segmenting preserves the text of every utterance", () => {
  for (const { ja, reading } of UTTERANCES) expect(listSegmentTexts(ja, reading).join("")).toBe(ja);
});
