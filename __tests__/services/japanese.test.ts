import { UTTERANCES } from "@/content/learning/utterances";
import { hangulOf } from "@/services/learn/hangul";
import { rubyOf } from "@/services/learn/ruby";
import { parseSpoken } from "@/services/learn/spoken";

describe("parseSpoken", () => {
  const pitchOf = (spoken) =>
    parseSpoken(spoken)
      .flatMap(({ phrases }) => phrases)
      .map(({ morae }) => morae.map(({ high }) => (high ? "H" : "L")).join(""))
      .join(" ");

  test.each([
    ["ハ'シ", "HL"],
    ["ハシ'ガ", "LHL"],
    ["ハシガ", "LHH"],
    ["キューキュ'ーシャ", "LHHLL"],
    ["^マイド", "HHH"],
    ["オー^キ'ニ", "LLHL"],
    ["_フクロ'ワ イリマセ'ン", "LHHL LHHHL"],
  ])("%s has the pitch %s", (spoken, pitch) => {
    expect(pitchOf(spoken)).toBe(pitch);
  });

  test("marks only the clause that asks as a question", () => {
    expect(parseSpoken("ココ、イ'ーデ_スカ？").map(({ question }) => question)).toEqual([
      false,
      true,
    ]);
  });

  test.each(["はし", "ハシ  ガ", "'ハシ", "橋"])("refuses %s", (spoken) => {
    expect(() => parseSpoken(spoken)).toThrow("not in the spoken notation");
  });
});

describe("hangulOf", () => {
  test.each([
    ["レーゾ'ーコ", "레-조-코"],
    ["_フクロ'ワ イリマセ'ン", "후쿠로와 이리마센"],
    ["ギンコー", "깅코-"],
    ["ナ'ンバ", "남바"],
    ["センタ'_クキ", "센타쿠키"],
    ["ジカンオ", "지캉오"],
    ["ジューミンヒョー", "쥬-밍효-"],
    ["サンフジンカ", "상후징카"],
    ["カンリ'ヒ", "칸·리히"],
    ["シンリョー", "신·료-"],
    ["ヤッキョク", "약쿄쿠"],
    ["_キップ", "킵푸"],
    ["チョ'ット", "춋토"],
    ["ロ'ーン", "론-"],
    ["^コレ、ナ^ン'ボ？", "코레, 남보?"],
  ])("%s reads %s", (spoken, hangul) => {
    expect(hangulOf(spoken)).toBe(hangul);
  });

  test("spells all the content in whole syllables", () => {
    const lines = UTTERANCES.map(({ spoken }) => hangulOf(spoken));
    expect(lines.filter((line) => !/^[가-힣][가-힣,?· -]*$/.test(line))).toEqual([]);
  });
});

describe("rubyOf", () => {
  const bracketed = (runs) =>
    runs.map(({ text, ruby }) => (ruby ? `[${text}|${ruby}]` : text)).join("");

  test.each([
    ["冷蔵庫", "れいぞうこ", "[冷蔵庫|れいぞうこ]"],
    ["引っ越し", "ひっこし", "[引|ひ]っ[越|こ]し"],
    ["電子レンジ", "でんしレンジ", "[電子|でんし]レンジ"],
    ["少々お待ち", "しょうしょうおまち", "[少々|しょうしょう]お[待|ま]ち"],
    ["これ、なんぼ？", "これ、なんぼ？", "これ、なんぼ？"],
    ["一日に何回", "いちにちになんかい", "[一日|いちにち]に[何回|なんかい]"],
    ["保険に加入", "ほけんにかにゅう", "[保険|ほけん]に[加入|かにゅう]"],
    ["ATMの前", "エーティーエムのまえ", "[ATMの前|エーティーエムのまえ]"],
  ])("%s", (ja, reading, expected) => {
    expect(bracketed(rubyOf(ja, reading))).toBe(expected);
  });

  test("puts hiragana over every kanji of the content, and over nothing else", () => {
    for (const { ja, reading } of UTTERANCES) {
      const runs = rubyOf(ja, reading);
      expect(runs.map(({ text }) => text).join("")).toBe(ja);
      expect(runs.map(({ text, ruby }) => ruby ?? text).join("")).toBe(reading);
      expect(bracketed(runs)).toMatch(/^(\[\p{sc=Han}+\|[ぁ-ん]+\]|[^\p{sc=Han}[])+$/u);
    }
  });
});
