import { MONEY } from "@/content/guides/money";
import { RESIDENCE } from "@/content/guides/residence";

import { EXPAT } from "./byVisa";
import { EVERYONE } from "./everyone";
import { type ChecklistStep, getGuideFields, STAGE } from "./step";

export const RESIDENT_STEPS: readonly ChecklistStep[] = [
  {
    id: "resident-income-tax",
    stage: STAGE.yearly,
    title: "확정신고 대상인지 보기",
    summary: "2월 16일부터 3월 15일까지",
    ...getGuideFields(MONEY.incomeTax),
    where: { text: "사는 곳의 세무서" },
  },
  {
    id: "resident-tax",
    stage: STAGE.yearly,
    title: "주민세 내기",
    summary: MONEY.residentTax.summary,
    ...getGuideFields(MONEY.residentTax),
    where: { text: "회사나 오사카시 시세 사무소(市税事務所)" },
  },
  EVERYONE.visaRenewal,
  {
    id: "resident-my-number-renewal",
    stage: STAGE.later,
    title: "마이넘버 카드 연장",
    summary: RESIDENCE.myNumber.summary,
    ...getGuideFields(RESIDENCE.myNumber),
    where: "ward_office",
  },
  {
    id: "resident-card-renewal",
    stage: STAGE.later,
    title: "영주자의 재류카드 갱신",
    summary: "영주권이 있어도 카드에는 기한이 있어요",
    detail:
      "영주자는 재류 기간이 없지만 재류카드에는 유효 기간이 있어요. 카드 앞면에 적힌 날짜가 지나기 전에 출입국재류관리국에서 새 카드로 바꿔요.",
    bring: ["여권", "재류카드", "증명사진"],
    where: "immigration",
    sentenceIds: [45],
    shortcutIds: ["deadlines"],
  },
  EVERYONE.affiliationChange,
  {
    id: "resident-overseas-registration",
    stage: STAGE.later,
    title: "재외국민등록 고치기",
    summary: "주소가 바뀌면 30일 안에",
    detail:
      "주소처럼 재외국민등록에 적은 내용이 바뀌면 30일 안에 변경 신고를 해요. 고베처럼 다른 공관이 맡는 지역으로 이사했다면 90일 안에 이동 신고를 해요.",
    bring: ["여권", "재류카드"],
    where: { text: "주오사카 총영사관이나 g4k.go.kr" },
  },
  EVERYONE.reentry,
  EVERYONE.bicycle,
  EXPAT.drivingLicence,
  {
    id: "resident-permanent-residence",
    stage: STAGE.later,
    title: "영주권 조건 알아 두기",
    summary: RESIDENCE.permanentResidence.summary,
    ...getGuideFields(RESIDENCE.permanentResidence),
    where: "immigration",
  },
];
