import type { Source } from "@/content/source";
import type { ProfileType } from "@/contract/account";

import { EXPAT, STUDENT, WORKING_HOLIDAY } from "./byVisa";
import { EVERYONE } from "./everyone";
import { LEAVING_STEPS } from "./leaving";
import { RESIDENT_STEPS } from "./resident";
import type { BaseDateKind, ChecklistStep } from "./step";
import { TRAVELER_STEPS } from "./traveler";

export type ChecklistId = ProfileType | "leaving";
export type Checklist = {
  title: string;
  /** The date from which its steps' `due` days count. Absent when no step has one. */
  countsFrom?: BaseDateKind;
  /** In order, with the steps of a stage together. */
  steps: readonly ChecklistStep[];
};

const AT_THE_WARD_OFFICE = [
  EVERYONE.movingIn,
  EVERYONE.healthInsurance,
  EVERYONE.pension,
  EVERYONE.residentRecord,
];
const SETTING_UP = [
  EVERYONE.utilities,
  EVERYONE.phone,
  EVERYONE.bank,
  EVERYONE.myNumber,
  EVERYONE.wasteDays,
];
const SETTLED = [EVERYONE.overseasRegistration, EVERYONE.bicycle, EVERYONE.reentry];

export const CHECKLISTS: Record<ChecklistId, Checklist> = {
  student: {
    title: "유학생",
    countsFrom: "move_in",
    steps: [
      EVERYONE.residenceCard,
      STUDENT.workPermit,
      EVERYONE.transitCard,
      ...AT_THE_WARD_OFFICE,
      ...SETTING_UP,
      STUDENT.school,
      STUDENT.workRules,
      ...SETTLED,
      EVERYONE.affiliationChange,
      EVERYONE.visaRenewal,
    ],
  },
  working_holiday: {
    title: "워킹홀리데이",
    countsFrom: "move_in",
    steps: [
      EVERYONE.residenceCard,
      WORKING_HOLIDAY.designation,
      EVERYONE.transitCard,
      ...AT_THE_WARD_OFFICE,
      ...SETTING_UP,
      WORKING_HOLIDAY.bannedWork,
      WORKING_HOLIDAY.wageTax,
      ...SETTLED,
      WORKING_HOLIDAY.nextVisa,
    ],
  },
  expat: {
    title: "주재원",
    countsFrom: "move_in",
    steps: [
      EXPAT.pensionAgreement,
      EVERYONE.residenceCard,
      EVERYONE.transitCard,
      EXPAT.companyInsurance,
      EVERYONE.movingIn,
      EXPAT.family,
      EVERYONE.healthInsurance,
      EVERYONE.residentRecord,
      ...SETTING_UP,
      ...SETTLED,
      EXPAT.drivingLicence,
      EVERYONE.affiliationChange,
      EVERYONE.visaRenewal,
    ],
  },
  resident: { title: "장기 거주", steps: RESIDENT_STEPS },
  traveler: { title: "여행", steps: TRAVELER_STEPS },
  leaving: { title: "귀국 준비", countsFrom: "departure", steps: LEAVING_STEPS },
};

/** Every step once, however many lists hold it. */
export const CHECKLIST_STEPS: readonly ChecklistStep[] = [
  ...new Set(Object.values(CHECKLISTS).flatMap(({ steps }) => steps)),
];

export const CHECKLIST_SOURCE: Source = {
  name: "오사카시, 외교부, 오사카대학 등의 생활 안내",
  url: "https://www.city.osaka.lg.jp/",
  readOn: "2027-01-07",
};
