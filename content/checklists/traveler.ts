import { HEALTH } from "@/content/guides/health";
import { TRAVEL } from "@/content/guides/travel";

import { EVERYONE } from "./everyone";
import { type ChecklistStep, getGuideFields, STAGE } from "./step";

export const TRAVELER_STEPS: readonly ChecklistStep[] = [
  {
    id: "travel-passport",
    stage: STAGE.beforeArrival,
    title: "여권 사본 챙기기",
    summary: "잃어버렸을 때 신분증이 돼요",
    detail:
      "여권의 유효 기간을 살피고, 사진이 있는 면을 찍어 두세요. 여권을 잃어버리면 긴급여권을 신청할 때 신분증이 필요하니 주민등록증이나 운전면허증은 여권과 다른 곳에 넣어요.",
    bring: ["여권", "주민등록증이나 운전면허증"],
    where: { text: "집" },
  },
  {
    id: "travel-insurance",
    stage: STAGE.beforeArrival,
    title: "여행자 보험 들기",
    summary: "여행자는 병원비를 전액 내요",
    detail:
      "여행자는 일본의 건강보험이 없어서 병원비를 전액 내고 나중에 보험사에 청구해요. 떠나기 전에 가입하고 보험사의 긴급 연락처를 저장해 두세요.",
    bring: [],
    where: { text: "보험사 홈페이지나 앱" },
    shortcutIds: ["hospitals"],
  },
  {
    id: "travel-data",
    stage: STAGE.beforeArrival,
    title: "로밍이나 eSIM 준비",
    summary: "데이터 전용으로는 119에 걸 수 없어요",
    detail:
      "데이터 전용 유심과 eSIM으로는 전화를 걸 수 없어요. 급할 때 전화할 수 있도록 한국 번호의 로밍 통화를 켜 두세요.",
    bring: ["휴대폰"],
    where: { text: "통신사 앱이나 공항 로밍 센터" },
    shortcutIds: ["emergency"],
  },
  {
    id: "travel-cash",
    stage: STAGE.beforeArrival,
    title: "엔화 현금 준비",
    summary: "교통카드 충전에는 현금이 필요해요",
    detail:
      "실물 교통카드는 현금으로 충전하고, 병원도 현금만 받는 곳이 많아요. 해외 결제가 되는 카드와 함께 현금을 조금 준비하세요.",
    bring: ["해외 결제가 되는 카드"],
    where: { text: "은행이나 환전소" },
    sentenceIds: [84],
    shortcutIds: ["exchange"],
  },
  {
    id: "travel-entry",
    stage: STAGE.beforeArrival,
    title: "Visit Japan Web 등록",
    summary: TRAVEL.entry.summary,
    ...getGuideFields(TRAVEL.entry),
    where: { text: "Visit Japan Web 홈페이지" },
  },
  {
    id: "travel-pass",
    stage: STAGE.beforeArrival,
    title: "교통 패스 고르기",
    summary: TRAVEL.passes.summary,
    ...getGuideFields(TRAVEL.passes),
    where: { text: "패스 홈페이지나 역 발매기" },
  },
  EVERYONE.transitCard,
  {
    id: "travel-airport",
    stage: STAGE.arrival,
    title: "공항에서 시내로",
    summary: TRAVEL.airport.summary,
    ...getGuideFields(TRAVEL.airport),
    where: { text: "간사이공항역" },
  },
  {
    id: "travel-luggage",
    stage: STAGE.departure,
    title: "체크아웃하고 짐 맡기기",
    summary: TRAVEL.luggage.summary,
    ...getGuideFields(TRAVEL.luggage),
    where: { text: "숙소나 역" },
  },
  {
    id: "travel-medicine",
    stage: STAGE.departure,
    title: "산 약의 성분 살피기",
    summary: HEALTH.drugstore.summary,
    ...getGuideFields(HEALTH.drugstore),
    where: { text: "드러그스토어나 숙소" },
  },
  {
    id: "travel-tax-refund",
    stage: STAGE.departure,
    title: "면세 환급 절차 밟기",
    summary: "짐을 부치기 전에 단말기에 여권을 대요",
    ...getGuideFields(TRAVEL.taxFree),
    where: { text: "공항 국제선 출발 로비" },
  },
];
