import { FSRSAlgorithm, type FSRSState, Rating } from "ts-fsrs";

import { type EpochDay, getEpochDayAt } from "@/contract/epochDay";
import { listAnswers, MAX_ANSWER_HISTORY, type WordStats } from "@/contract/wordStats";

/** 90% recall, plus the quarter of the remainder that a guess among four options gets right. */
const TARGET_CORRECT_RATE = 0.925;
const INTERVAL_DAYS = { afterMiss: 1, minAfterCorrect: 2, max: 365 };
/** Answers without a time may all be from one day, so they earn limited credit. */
const MAX_UNTIMED_REVIEWS = 2;

const algorithm = new FSRSAlgorithm({
  request_retention: TARGET_CORRECT_RATE,
  maximum_interval: INTERVAL_DAYS.max,
  enable_fuzz: false,
});

export interface WordSchedule {
  intervalDays: number;
  /** This and the other days are -Infinity when they depend on an answer without a time. */
  dueDay: EpochDay;
  firstAnswerDay: EpochDay;
  lastAnswerDay: EpochDay;
}

/** Maps each day with an answer, oldest first, to whether all of its answers were correct. */
function groupAnswersByDay(stats: WordStats): Map<EpochDay, boolean> {
  const resultsByDay = new Map<EpochDay, boolean>();
  for (const { time, correct } of listAnswers(stats)) {
    const day = getEpochDayAt(time);
    resultsByDay.set(day, correct && resultsByDay.get(day) !== false);
  }
  return resultsByDay;
}

function getIntervalAfterCorrect({ stability }: FSRSState): number {
  return Math.max(INTERVAL_DAYS.minAfterCorrect, algorithm.next_interval(stability, 0));
}

/** Version 1.0.0 stored only counts. Its correct run is replayed as reviews made when due. */
function replayUntimedAnswers(stats: WordStats): FSRSState | null {
  if (stats.correct_times.length === MAX_ANSWER_HISTORY) return null;
  const reviewCount = Math.min(stats.correct_run - stats.correct_times.length, MAX_UNTIMED_REVIEWS);
  let memory: FSRSState | null = null;
  for (let index = 0; index < reviewCount; index++) {
    const elapsedDays: number = memory ? getIntervalAfterCorrect(memory) : 0;
    memory = algorithm.next_state(memory, elapsedDays, Rating.Good);
  }
  return memory;
}

function computeSchedule(stats: WordStats): WordSchedule {
  const resultsByDay = groupAnswersByDay(stats);
  let memory = replayUntimedAnswers(stats);
  let intervalDays = memory ? getIntervalAfterCorrect(memory) : INTERVAL_DAYS.afterMiss;
  let lastAnswerDay = -Infinity;
  for (const [day, isCorrect] of resultsByDay) {
    const elapsedDays = Number.isFinite(lastAnswerDay) ? day - lastAnswerDay : intervalDays;
    memory = algorithm.next_state(memory, elapsedDays, isCorrect ? Rating.Good : Rating.Again);
    intervalDays = isCorrect ? getIntervalAfterCorrect(memory) : INTERVAL_DAYS.afterMiss;
    lastAnswerDay = day;
  }

  const hasUntimedAnswers =
    stats.miss_count > stats.miss_times.length || stats.correct_run > stats.correct_times.length;
  return {
    intervalDays,
    dueDay: lastAnswerDay + intervalDays,
    firstAnswerDay: hasUntimedAnswers ? -Infinity : Math.min(...resultsByDay.keys()),
    lastAnswerDay,
  };
}

/** An answer replaces only its own word's stats, so the other words are not replayed. */
const scheduleCache = new WeakMap<WordStats, WordSchedule>();

/** Derives the FSRS schedule from `stats` alone, so phones with equal stats agree on it. */
export function getWordSchedule(stats: WordStats): WordSchedule {
  const schedule = scheduleCache.get(stats) ?? computeSchedule(stats);
  scheduleCache.set(stats, schedule);
  return schedule;
}

/** Fills the cache for about `timeoutMs`. Returns false if it stopped early. */
export function precomputeSchedules(statsList: WordStats[], timeoutMs: number): boolean {
  const deadline = performance.now() + timeoutMs;
  for (const stats of statsList) {
    if (scheduleCache.has(stats)) continue;
    getWordSchedule(stats);
    if (performance.now() > deadline) return false;
  }
  return true;
}
