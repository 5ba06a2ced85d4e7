import type { ProfileType } from "@/contract/account";

import type { ChecklistStep } from "./step";

type DeadlineStep = Pick<ChecklistStep, "id" | "title" | "where" | "due">;

/**
 * The steps that have a legal deadline. The checklists add their text, which imports the guides;
 * Home and the reminders import only this file.
 */
export const DEADLINE_STEPS = {
  movingIn: {
    id: "moving-in",
    title: "전입신고",
    where: "ward_office",
    due: { from: "move_in", days: 14, legal: true },
  },
  healthInsurance: {
    id: "health-insurance",
    title: "국민건강보험 가입",
    where: "ward_office",
    due: { from: "move_in", days: 14, legal: true },
  },
  pension: {
    id: "national-pension",
    title: "국민연금 가입",
    where: "ward_office",
    due: { from: "move_in", days: 14, legal: true },
  },
  overseasRegistration: {
    id: "overseas-registration",
    title: "재외국민등록",
    where: "consulate",
    due: { from: "move_in", days: 90, legal: true },
  },
  movingOut: {
    id: "leaving-moving-out",
    title: "전출신고",
    where: "ward_office",
    due: { from: "departure", earliestDays: -14, days: 0, legal: true },
  },
  cardReturn: {
    id: "leaving-residence-card",
    title: "재류카드 반납",
    where: { text: "공항 출국 심사대" },
    due: { from: "departure", days: 0, legal: true },
  },
  returnReport: {
    id: "leaving-return-report",
    title: "귀국신고",
    where: { text: "재외동포365 민원콜센터에 전화" },
    due: { from: "departure", days: 90, legal: true },
  },
  pensionRefund: {
    id: "leaving-pension-refund",
    title: "연금 탈퇴 일시금 청구",
    where: { text: "일본연금기구(日本年金機構)" },
    due: { from: "departure", days: 730, legal: true },
  },
} satisfies Record<string, DeadlineStep>;

/** `listId` only exempts from a step, so a look at another checklist cancels no reminder. */
export function listDeadlineSteps(listId: ProfileType): DeadlineStep[] {
  // Posted staff stay in the Korean pension or join their company's.
  const exemptStep = listId === "expat" ? DEADLINE_STEPS.pension : undefined;
  return Object.values(DEADLINE_STEPS).filter((step) => step !== exemptStep);
}
