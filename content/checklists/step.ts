import type { ShortcutId } from "@/constants/shortcuts";
import type { Guide } from "@/content/guides/guide";

/** The user's own ward office, the immigration bureau, or a place that only words can give. */
type StepPlace = "ward_office" | "immigration" | { text: string };

export type ChecklistStep = {
  /** Ticks are stored under it, so it never changes. A step in several lists has one tick. */
  id: string;
  stage: string;
  title: string;
  summary: string;
  detail: string;
  bring: readonly string[];
  where: StepPlace;
  /**
   * Days after the list's date, negative before it. A `legal` date is set by law; any other is
   * only advice and must not be shown as a deadline. `earliestDays` is the first day on which the
   * office accepts the step.
   */
  due?: { earliestDays?: number; days: number; legal: boolean };
  /** What to say at the counter. */
  sentenceIds?: readonly number[];
  /** The screens that help with the step. */
  shortcutIds?: readonly ShortcutId[];
  /** The guide that the step takes its text from. It adds the procedure, costs and sources. */
  guide?: Guide;
};

/** Returns the fields that a step shares with its guide. */
export function getGuideFields(
  guide: Guide,
): Pick<ChecklistStep, "guide" | "detail" | "bring" | "sentenceIds" | "shortcutIds"> {
  const { answer, bring, sentenceIds, shortcutIds } = guide;
  return { guide, detail: answer, bring, sentenceIds, shortcutIds };
}

export const STAGE = {
  beforeArrival: "한국에서",
  arrival: "도착한 날",
  twoWeeks: "14일 안에",
  firstMonth: "첫 달에",
  beforeWork: "일을 시작하기 전에",
  ninetyDays: "90일 안에",
  yearly: "해마다",
  later: "살면서",
  monthBefore: "한 달 전까지",
  twoWeeksBefore: "2주 전부터",
  departure: "떠나는 날",
  afterReturn: "귀국한 뒤",
} as const;
