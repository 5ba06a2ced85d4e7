import { createHash } from "node:crypto";

import { toKatakana, toRomaji } from "wanakana";

import { HELP_CARDS, HELP_GROUPS } from "@/content/learning/helpCards";
import { phraseOfDay, PHRASES } from "@/content/learning/phrases";
import { SENTENCES, SITUATIONS } from "@/content/learning/sentences";
import { UTTERANCES } from "@/content/learning/utterances";
import { WORD_TOPICS, WORDS } from "@/content/learning/words";
import { japanDate } from "@/contract/japanTime";
import { parseSpoken } from "@/services/learn/spoken";

const findDuplicates = (values) => values.filter((value, index) => values.indexOf(value) !== index);

/** Small kana differ from large ones, so that びょういん and びよういん are not equal. */
const SPECIAL_SOUNDS = { ヲ: "o", ン: "N", ッ: "Q", ャ: "Ya", ュ: "Yu", ョ: "Yo" };

/** Converts `kana` to a phonetic key, so that れい, レエ and レー are equal. */
function toPhonetic(kana) {
  const letters = toKatakana(kana).match(/[ァ-ヴー]/g);
  const sounds = letters.map((letter) => SPECIAL_SOUNDS[letter] ?? toRomaji(letter));
  return sounds.join("").replace(/(.)-/g, "$1$1").replaceAll("ei", "ee").replaceAll("ou", "oo");
}

test.each([
  ["words", 200, WORDS],
  ["sentences", 161, SENTENCES],
  ["phrases", 120, PHRASES],
  ["help cards", 58, HELP_CARDS],
])("the %s have the ids 1 to %i", (_, count, entries) => {
  const ids = entries.map(({ id }) => id).sort((a, b) => a - b);
  expect(ids).toEqual(Array.from({ length: count }, (_, index) => index + 1));
});

test.each([
  ["topic", 20, WORD_TOPICS, WORDS],
  ["situation", 12, SITUATIONS, SENTENCES],
  ["group", 4, HELP_GROUPS, HELP_CARDS],
])("every %s holds at least %i entries", (field, minCount, groups, entries) => {
  const sizes = groups.map(({ id }) => entries.filter((entry) => entry[field] === id).length);
  expect(Math.min(...sizes)).toBeGreaterThanOrEqual(minCount);
});

test.each(["ja", "ko"])("no two entries have the same `%s`, punctuation aside", (field) => {
  const texts = UTTERANCES.map((entry) => entry[field].replace(/[\p{P}\s]/gu, ""));
  expect(findDuplicates(texts)).toEqual([]);
});

test("no two entries have the same phonetic key", () => {
  expect(findDuplicates(UTTERANCES.map(({ spoken }) => toPhonetic(spoken)))).toEqual([]);
});

test("every `reading` is kana", () => {
  for (const { reading } of UTTERANCES) expect(reading).toMatch(/^[ぁ-んァ-ヴー、。？]+$/);
});

test("every `ko` contains Hangul", () => {
  for (const { ko } of UTTERANCES) expect(ko).toMatch(/[가-힣]/);
});

test("each spoken form matches its reading", () => {
  for (const { reading, spoken } of UTTERANCES) {
    // は is said "wa" as a particle, and いう is said "yuu".
    const allowed = toPhonetic(reading)
      .replace(/(?<![sc])ha/g, "[hw]a")
      .replaceAll("ooiu", "ooyuu");
    expect(toPhonetic(spoken)).toMatch(new RegExp(`^${allowed}$`));
  }
});

test("no accent phrase has two rises or two falls", () => {
  expect(UTTERANCES.filter(({ spoken }) => /(['^])[^ 、。？]*\1/.test(spoken))).toEqual([]);
});

test("every accent phrase has a high mora", () => {
  const hasPhraseWithoutRise = ({ spoken }) =>
    parseSpoken(spoken)
      .flatMap(({ phrases }) => phrases)
      .some(({ morae }) => !morae.some(({ high }) => high));
  expect(UTTERANCES.filter(hasPhraseWithoutRise)).toEqual([]);
});

describe("the phrase of the day", () => {
  test("comes from a list whose length and order never change", () => {
    const list = PHRASES.map(({ id, ja }) => `${id} ${ja}`).join("\n");
    expect(createHash("sha256").update(list).digest("hex").slice(0, 16)).toBe("3ad5e443c73d66c7");
  });

  test.each([
    ["2024-01-01", 1],
    ["2024-04-29", 120],
    ["2024-04-30", 1],
    ["2027-01-07", 23],
    ["2023-12-31", 120],
  ])("on %s is number %i", (date, id) => {
    expect(phraseOfDay(date).id).toBe(id);
  });

  test("changes at midnight in Japan", () => {
    expect(phraseOfDay(japanDate("2027-01-07T14:59:59Z")).id).toBe(23);
    expect(phraseOfDay(japanDate("2027-01-07T15:00:00Z")).id).toBe(24);
  });

  test("is Osaka dialect every third day", () => {
    expect(PHRASES.filter(({ dialect }, index) => dialect !== (index % 3 === 0))).toEqual([]);
  });
});
