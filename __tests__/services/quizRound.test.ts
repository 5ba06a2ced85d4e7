import fc from "fast-check";

import { WORDS } from "@/content/learning/words";
import { createRound } from "@/services/learn/round";

const MISSED = { miss_count: 1, correct_run: 0, last_missed_at: "2027-01-05T00:00:00.000Z" };
const CLEARED = { ...MISSED, correct_run: 2 };

/** The Park-Miller generator. */
function createSeededRandom(seed) {
  let state = seed;
  return () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
}

function assignStats(words, stats) {
  return Object.fromEntries(words.map((word) => [word.id, stats]));
}

function sampleQuestions(roundCount, options = {}) {
  const random = createSeededRandom(2027);
  return Array.from({ length: roundCount }, () =>
    createRound({ words: WORDS, statsByWordId: {}, random, ...options }),
  ).flat();
}

/** Draw frequency of words with `stats`, relative to words without. Half the words have them. */
function measureRelativeFrequency(stats) {
  const statsByWordId = assignStats(
    WORDS.filter(({ id }) => id % 2 === 0),
    stats,
  );
  const questions = sampleQuestions(500, { statsByWordId });
  const drawCount = questions.filter(({ word }) => statsByWordId[word.id]).length;
  return drawCount / (questions.length - drawCount);
}

test("a round has ten different words", () => {
  const property = fc.property(fc.integer({ min: 1, max: 1e9 }), (seed) => {
    const round = sampleQuestions(1, { random: createSeededRandom(seed) });
    expect(new Set(round.map(({ word }) => word.id)).size).toBe(10);
  });
  fc.assert(property, { seed: 1, numRuns: 30 });
});

test("a word in the error note is drawn twice as often", () => {
  expect(Math.abs(measureRelativeFrequency(MISSED) - 2)).toBeLessThan(0.15);
});

test("a cleared word is drawn at the normal rate", () => {
  expect(Math.abs(measureRelativeFrequency(CLEARED) - 1)).toBeLessThan(0.1);
});

test("the four options are the word and three others of its topic", () => {
  for (const { word, options } of sampleQuestions(20)) {
    expect(options).toContain(word);
    expect([...new Set(options)].map(({ topic }) => topic)).toEqual(Array(4).fill(word.topic));
  }
});

test("the correct option is evenly distributed over the four indexes", () => {
  const indexes = sampleQuestions(100).map(({ word, options }) => options.indexOf(word));
  for (const index of [0, 1, 2, 3]) {
    expect(indexes.filter((actual) => actual === index).length / indexes.length).toBeCloseTo(
      0.25,
      1,
    );
  }
});

test.each([
  ["sound", { ja: "橋", reading: "はし", ko: "다리" }, { ja: "箸", reading: "はし", ko: "젓가락" }],
  [
    "meaning",
    { ja: "医者", reading: "いしゃ", ko: "의사" },
    { ja: "医師", reading: "いし", ko: "의사" },
  ],
])("two words with the same %s never appear in one question", (_, first, second) => {
  const pair = [first, second].map((word, index) => ({ ...WORDS[0], ...word, id: 900 + index }));
  for (const { options } of sampleQuestions(50, { words: [...pair, ...WORDS.slice(0, 3)] })) {
    expect(options.filter((option) => pair.includes(option))).toHaveLength(1);
  }
});

test("a retry round asks only the words in the error note", () => {
  const statsByWordId = { 1: MISSED, 2: CLEARED, 3: MISSED };
  const round = sampleQuestions(1, { statsByWordId, source: { kind: "errorNote" } });
  expect(round.map(({ word }) => word.id).sort()).toEqual([1, 3]);
});

test("a round of given words asks exactly those", () => {
  const source = { kind: "words", wordIds: [7, 3] };
  const round = sampleQuestions(1, { statsByWordId: { 1: MISSED }, source });
  expect(round.map(({ word }) => word.id).sort()).toEqual([3, 7]);
});

test("a topic round asks ten words of that topic", () => {
  const round = sampleQuestions(1, { source: { kind: "topic", topic: "food" } });
  expect(round.map(({ word }) => word.topic)).toEqual(Array(10).fill("food"));
});

test("a review round asks the due words and the first five new words", () => {
  const statsByWordId = {
    1: { ...MISSED, correct_times: [], miss_times: [Date.parse(MISSED.last_missed_at)] },
  };
  const round = sampleQuestions(1, {
    statsByWordId,
    source: { kind: "review" },
    today: "2027-01-06",
  });
  expect(round.map(({ word }) => word.id).sort()).toEqual([1, 119, 121, 122, 125, 127]);
});
