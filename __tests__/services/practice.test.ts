import { createRandom } from "@/bench/seed/random";
import { KANA_SCRIPTS, listKana } from "@/content/learning/kana";
import { listSentences, SENTENCES } from "@/content/learning/sentences";
import { recordKeyField } from "@/contract/records";
import { createKanaRound, getKanaHangul } from "@/services/learn/kanaRound";
import { countKnown, getCorrectRun, getPracticeKey } from "@/services/learn/practice";
import { createSentenceRound, getPieces, isCorrectOrder } from "@/services/learn/sentenceRound";

const ALL_KANA = KANA_SCRIPTS.flatMap(listKana);
const random = createRandom(1).nextFloat;

const findSentence = (sentenceId) => SENTENCES.find(({ id }) => id === sentenceId);
const removePunctuation = (text) => text.replace(/[、。]/g, "");

function createResults(items, correct_run) {
  return items.map((item) => [
    getPracticeKey(item),
    { correct_run, answered_at: "2027-01-13T00:00:00Z" },
  ]);
}

test("every sentence and kana has its own valid record key", () => {
  const keys = [...SENTENCES, ...ALL_KANA].map((item) =>
    recordKeyField.parse(getPracticeKey(item)),
  );
  expect(new Set(keys).size).toBe(keys.length);
});

describe("sentence practice", () => {
  test.each(["ja", "reading"])("the pieces of every sentence spell its `%s`", (field) => {
    for (const sentence of SENTENCES) {
      const texts = getPieces(sentence).map((piece) => piece[field]);
      expect(texts.join("")).toBe(removePunctuation(sentence[field]));
    }
  });

  test("the pieces of every sentence spell its `spoken` without marks", () => {
    for (const sentence of SENTENCES) {
      const texts = getPieces(sentence).map(({ spoken }) => spoken);
      expect(texts.join("")).toBe(sentence.spoken.replace(/['_^ 、。？]/g, ""));
    }
  });

  test("a piece's `spoken` has the sounds of its own particles and long vowels", () => {
    const texts = getPieces(findSentence(103)).map(({ spoken }) => spoken);
    expect(texts).toEqual(["シューデンワ", "ナンジ", "デスカ"]);
  });

  test("every question has two distractors and no duplicate piece", () => {
    for (const sentence of SENTENCES) {
      const [{ pieces }] = createSentenceRound([sentence], new Map(), random);
      expect(new Set(pieces.map(({ ja }) => ja)).size).toBe(getPieces(sentence).length + 2);
    }
  });

  test.each([
    ["電車に かばんを 忘れました", true],
    ["かばんを 電車に 忘れました", true],
    ["電車に 忘れました かばんを", false],
    ["電車に かばんを", false],
    ["電車に 改札を 忘れました", false],
    ["電車に かばんを 忘れました 改札を", false],
  ])("the order %s is accepted: %s", (order, expected) => {
    const selection = order.split(" ").map((ja) => ({ ja }));
    expect(isCorrectOrder(findSentence(104), selection)).toBe(expected);
  });

  test("a round asks missed sentences, then unseen ones", () => {
    const results = new Map([
      ...createResults([findSentence(1)], 1),
      ...createResults([findSentence(9)], 0),
    ]);
    const round = createSentenceRound(listSentences("hospital"), results, random);
    expect(round.map(({ item }) => item.id)).toEqual([9, 2, 3, 4, 5]);
  });
});

describe("the kana drill", () => {
  test("every kana has one Hangul syllable", () => {
    expect(ALL_KANA.filter((kana) => !/^[가-힣]$/.test(getKanaHangul(kana)))).toEqual([]);
  });

  test("different sounds have different Hangul", () => {
    expect(new Set(ALL_KANA.map(getKanaHangul)).size).toBe(
      new Set(ALL_KANA.map(({ spoken }) => spoken)).size,
    );
  });

  test("a look-alike is asked twice, each time against its pair", () => {
    const questions = createKanaRound("katakana", new Map(), random).filter(
      ({ item }) => item.text === "シ",
    );
    const optionTexts = questions.map(({ options }) => options.map(({ text }) => text));
    expect(optionTexts).toEqual(Array(2).fill(expect.arrayContaining(["シ", "ツ"])));
  });

  test("a kana without look-alikes has four options from its own round", () => {
    const round = createKanaRound("hiragana", new Map(), random);
    const { options } = round.find(({ item }) => item.text === "か");
    expect(options.filter((option) => round.some(({ item }) => item === option))).toHaveLength(4);
  });

  test("the next pair follows once a pair is known", () => {
    const results = new Map(createResults([{ text: "シ" }, { text: "ツ" }], 2));
    const pairQuestions = createKanaRound("katakana", results, random).slice(-2);
    expect(pairQuestions.map(({ item }) => item.text).sort()).toEqual(["ソ", "ン"]);
  });

  test.each(KANA_SCRIPTS)("35 rounds without a miss teach all of %s", (script) => {
    let results = new Map();
    for (let roundIndex = 0; roundIndex < 35; roundIndex++) {
      for (const { item } of createKanaRound(script, results, random))
        results = new Map([...results, ...createResults([item], getCorrectRun(item, results) + 1)]);
    }
    expect(countKnown(listKana(script), results)).toBe(104);
  });
});
