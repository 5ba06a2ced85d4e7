import type { ShortcutId } from "@/constants/shortcuts";
import type { Guide, Helpline } from "@/content/guides/guide";
import type { Source } from "@/content/source";

/** "ward_office" is the user's own. */
export type OfficeKind = "ward_office" | "immigration" | "consulate";
export type StepPlace = OfficeKind | { text: string };
/** The date, set by the user, that a due date is relative to. */
export type BaseDateKind = "move_in" | "departure";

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
   * `days` after the date `from`, negative before it. A `legal` date is set by law; any other is
   * only advice and must not be shown as a deadline. `earliestDays` is the first day on which the
   * office accepts the step.
   */
  due?: { from: BaseDateKind; earliestDays?: number; days: number; legal: boolean };
  /** What to say at the counter. */
  sentenceIds?: readonly number[];
  /** The screens that help with the step. */
  shortcutIds?: readonly ShortcutId[];
  helplines?: readonly Helpline[];
  /** A step without a guide also cites `CHECKLIST_SOURCE`. */
  sources?: readonly Source[];
  /** The guide that the step takes its text from. It adds the procedure and costs. */
  guide?: Guide;
};

/** Returns the fields that a step shares with its guide. */
export function getGuideFields(
  guide: Guide,
): Omit<ChecklistStep, "id" | "stage" | "title" | "summary" | "where" | "due"> {
  const { answer, bring, sentenceIds, shortcutIds, helplines, sources } = guide;
  return { guide, detail: answer, bring, sentenceIds, shortcutIds, helplines, sources };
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
