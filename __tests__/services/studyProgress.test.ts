import fc from "fast-check";

import { japanDate } from "@/contract/japanTime";
import { aggregateAttempts, mergeProgress } from "@/contract/studyProgress";
import { listMissedWords } from "@/services/learn/missedWords";
import { getCurrentStreak, getLongestStreak, listWeekDates } from "@/services/learn/stats";
import {
  enqueueAttempts,
  hasUnsyncedScore,
  INITIAL_STUDY_STATE,
} from "@/services/learn/studyState";
import { createAttempt } from "@/test-utils/study";

function createStudyDays(...instants) {
  return aggregateAttempts(instants.map((answered_at) => createAttempt({ answered_at }))).days;
}

describe("error note", () => {
  test.each([
    ["a correct answer adds nothing", [true], []],
    ["each miss increments miss_count", [false, false], [2]],
    ["one correct answer keeps the word", [false, true], [1]],
    ["two consecutive correct answers clear the word", [false, true, true], []],
    ["a miss resets the run of correct answers", [false, true, false, true], [2]],
    ["a miss reopens a cleared word", [false, true, true, false], [2]],
    ["correct answers before the miss don't count", [true, true, false, true], [1]],
  ])("%s", (_, results, expectedMissCounts) => {
    const { words } = aggregateAttempts(results.map((correct) => createAttempt({ correct })));
    expect(listMissedWords(words).map((word) => word.miss_count)).toEqual(expectedMissCounts);
  });

  test("lists the most recently missed word first", () => {
    const { words } = aggregateAttempts([
      createAttempt({ word_id: 1, correct: false, answered_at: "2027-01-05T00:00:00Z" }),
      createAttempt({ word_id: 2, correct: false, answered_at: "2027-01-06T00:00:00Z" }),
    ]);
    expect(listMissedWords(words).map(({ id }) => id)).toEqual([2, 1]);
  });
});

describe("streak", () => {
  test.each([
    ["2027-01-06T00:02:00+09:00", 2],
    ["2027-01-07T10:00:00+09:00", 2],
    ["2027-01-07T23:59:59+09:00", 2],
    ["2027-01-08T00:00:00+09:00", 0],
  ])("with answers on both sides of Japan's midnight, at %s it is %i", (now, expected) => {
    const days = createStudyDays("2027-01-05T14:59:00Z", "2027-01-05T15:01:00Z");
    expect(getCurrentStreak(days, japanDate(now))).toBe(expected);
  });

  test("restarts at 1 after a skipped day", () => {
    const days = createStudyDays("2027-01-01", "2027-01-02", "2027-01-04");
    expect(getCurrentStreak(days, "2027-01-04")).toBe(1);
  });

  test("the longest streak spans a year boundary", () => {
    const days = createStudyDays("2027-01-04", "2026-12-30", "2026-12-31", "2027-01-01");
    expect(getLongestStreak(days)).toBe(3);
  });
});

test.each([
  ["2027-01-10", "2027-01-04", "2027-01-10"],
  ["2027-01-11", "2027-01-11", "2027-01-17"],
])("the week of %s runs from %s to %s", (date, monday, sunday) => {
  const dates = listWeekDates(date);
  expect([dates[0], dates.at(-1)]).toEqual([monday, sunday]);
});

test.each([
  [{ answered_at: "2027-01-04T00:00:00+09:00" }, true],
  [{ answered_at: "2027-01-10T23:59:59+09:00" }, true],
  [{ answered_at: "2027-01-03T23:59:59+09:00" }, false],
  [{ answered_at: "2027-01-11T00:00:00+09:00" }, false],
  [{ answered_at: "2027-01-05T12:00:00+09:00", correct: false }, false],
  [{ answered_at: "2027-01-05T12:00:00+09:00", as_guest: true }, false],
])("the queued attempt %j counts for the week from 2027-01-04: %s", (fields, expected) => {
  const state = enqueueAttempts(INITIAL_STUDY_STATE, [createAttempt(fields)]);
  expect(hasUnsyncedScore(state, "2027-01-04")).toBe(expected);
});

test("progress does not depend on the grouping or arrival order of attempts", () => {
  const attempt = fc.record({
    word_id: fc.integer({ min: 1, max: 3 }),
    correct: fc.boolean(),
    answered_at: fc.integer({ min: Date.parse("2027-01-04"), max: Date.parse("2027-01-07") }),
  });
  const attemptList = fc.uniqueArray(attempt, {
    selector: ({ answered_at }) => answered_at,
    maxLength: 200,
    size: "max",
  });
  const property = fc.property(attemptList, fc.nat(200), (attempts, splitIndex) => {
    const parts = [attempts.slice(splitIndex), attempts.slice(0, splitIndex)];
    expect(mergeProgress(parts.map(aggregateAttempts))).toEqual(aggregateAttempts(attempts));
  });
  fc.assert(property, { seed: 1, numRuns: 20 });
});
