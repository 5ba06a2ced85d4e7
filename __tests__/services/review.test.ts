import fc from "fast-check";

import { addDays, DAY_MS } from "@/contract/japanTime";
import { MAX_WORD_ID } from "@/contract/study";
import { aggregateAttempts, mergeProgress } from "@/contract/studyProgress";
import { buildStudyReminders } from "@/services/learn/reminders";
import { getDailyReview } from "@/services/learn/review";
import { getWordSchedule } from "@/services/learn/schedule";
import { listMonthWeeks } from "@/services/learn/stats";
import { getWordLevel } from "@/services/learn/wordLevel";

const TODAY = "2027-01-13";
const TOMORROW = "2027-01-14";
const UNTIMED_STATS = {
  miss_count: 0,
  correct_run: 3,
  last_missed_at: null,
  correct_times: [],
  miss_times: [],
};

function createAnswer(word_id, correct, date = TODAY, time = "12:00") {
  return { word_id, correct, answered_at: `${date}T${time}:00+09:00` };
}

function createAnswers(wordCount, correct, date = TODAY) {
  return Array.from({ length: wordCount }, (_, index) => createAnswer(index + 1, correct, date));
}

const getReview = (answers, date = TODAY) => getDailyReview(aggregateAttempts(answers).words, date);
const getStats = (answers) => aggregateAttempts(answers).words[1];
const getInterval = (answers) => getWordSchedule(getStats(answers)).intervalDays;

/** Correct answers to word 1, each on its due date. */
function createOnTimeReviews(reviewCount) {
  const answers = [];
  for (let date = TODAY; answers.length < reviewCount; date = addDays(date, getInterval(answers)))
    answers.push(createAnswer(1, true, date));
  return answers;
}

describe("the schedule", () => {
  test.each([
    ["00:00", TODAY, []],
    ["23:59", TODAY, []],
    ["23:59", TOMORROW, [1]],
  ])("after a miss at %s in Japan, the words due on %s are %j", (time, date, expected) => {
    expect(getReview([createAnswer(1, false, TODAY, time)], date).dueWordIds).toEqual(expected);
  });

  test("intervals grow with each review", () => {
    expect([1, 2, 3, 4].map(createOnTimeReviews).map(getInterval)).toEqual([2, 7, 24, 71]);
  });

  test("the level rises with each review", () => {
    const levels = [0, 1, 2, 3].map(createOnTimeReviews).map(getStats).map(getWordLevel);
    expect(levels).toEqual(["new", "learning", "familiar", "mastered"]);
  });

  test("a miss brings a mastered word back the next day", () => {
    expect(getInterval([...createOnTimeReviews(4), createAnswer(1, false, "2028-01-01")])).toBe(1);
  });

  test("a correct retry on the day of a miss does not postpone the word", () => {
    expect(getInterval([createAnswer(1, false), createAnswer(1, true, TODAY, "12:05")])).toBe(1);
  });

  test("repeating a word on one day counts as one review", () => {
    expect(getInterval(Array(40).fill(createAnswer(1, true)))).toBe(2);
  });

  test("the order in which answers arrive does not change it", () => {
    const answerArbitrary = fc.record({
      word_id: fc.constant(1),
      correct: fc.boolean(),
      answered_at: fc.nat(400).map((quarterDays) => Date.parse(TODAY) + (quarterDays * DAY_MS) / 4),
    });
    const answersArbitrary = fc.uniqueArray(answerArbitrary, {
      selector: ({ answered_at }) => answered_at,
      minLength: 1,
      maxLength: 60,
      size: "max",
    });
    const replayAnswers = (answers) =>
      getWordSchedule(mergeProgress(answers.map((answer) => aggregateAttempts([answer]))).words[1]);
    const property = fc.property(answersArbitrary, (answers) => {
      expect(replayAnswers(answers.toReversed())).toEqual(replayAnswers(answers));
    });
    fc.assert(property, { seed: 1, numRuns: 50 });
  });
});

describe("stats from version 1.0.0, which have no answer times", () => {
  const answeredAgain = mergeProgress([
    { words: { 1: UNTIMED_STATS }, days: {} },
    aggregateAttempts([createAnswer(1, true)]),
  ]).words;

  test("make the word due", () => {
    expect(getDailyReview({ 1: UNTIMED_STATS }, TODAY).dueWordIds).toEqual([1]);
  });

  test("count toward the level", () => {
    expect([UNTIMED_STATS, answeredAgain[1]].map(getWordLevel)).toEqual(["familiar", "mastered"]);
  });

  test("do not use up the day's new words", () => {
    expect(getDailyReview(answeredAgain, TODAY).newWordCount).toBe(5);
  });
});

describe("the daily review", () => {
  test.each([
    [0, 5],
    [3, 2],
    [10, 0],
  ])("after %i first answers today, has %i new words", (answerCount, expected) => {
    expect(getReview(createAnswers(answerCount, true)).newWordCount).toBe(expected);
  });

  test("adds no new words to a backlog", () => {
    expect(getReview(createAnswers(40, false), TOMORROW)).toMatchObject({
      newWordCount: 0,
      remainingCount: 40,
    });
  });

  test("is complete once the backlog is answered", () => {
    const answers = [...createAnswers(40, false), ...createAnswers(40, true, TOMORROW)];
    expect(getReview(answers, TOMORROW)).toMatchObject({
      remainingCount: 0,
      daysUntilNextReview: 1,
    });
  });

  test("resumes on the first due date once every word has been seen", () => {
    expect(getReview(createAnswers(MAX_WORD_ID, true)).daysUntilNextReview).toBe(2);
  });
});

test("reminders occur daily at the chosen time in Japan", () => {
  const times = buildStudyReminders(TODAY, "08:30").map(({ occursAt }) => occursAt.toISOString());
  expect(times.slice(0, 2)).toEqual(["2027-01-12T23:30:00.000Z", "2027-01-13T23:30:00.000Z"]);
});

test.each([
  ["2027-02-01", 0, 28, 4],
  ["2027-05-01", 5, 31, 6],
])("the month of %s starts in column %i, with %i days in %i weeks", (monthStart, ...expected) => {
  const weeks = listMonthWeeks(monthStart);
  expect([weeks[0].indexOf(monthStart), weeks.flat().filter(Boolean).length, weeks.length]).toEqual(
    expected,
  );
});
