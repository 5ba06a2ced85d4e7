import { DAILY_LIFE } from "@/content/guides/dailyLife";
import { HEALTH } from "@/content/guides/health";
import { HOUSING } from "@/content/guides/housing";
import { MONEY } from "@/content/guides/money";
import { RESIDENCE } from "@/content/guides/residence";
import { TRAVEL } from "@/content/guides/travel";

import { DEADLINE_STEPS } from "./deadlines";
import { STEP_SOURCES } from "./sources";
import { type ChecklistStep, getGuideFields, STAGE } from "./step";

export const EVERYONE = {
  residenceCard: {
    id: "residence-card",
    stage: STAGE.arrival,
    title: "재류카드 받기",
    summary: "공항 입국 심사대에서 받아요",
    detail:
      "재류카드(在留カード)를 받으면 이름과 재류 기간이 맞는지 살펴보세요. 공항에서 받지 못했다면 전입신고 2–3주 뒤에 우편으로 와요. 16세 이상은 늘 가지고 다녀야 하고, 잃어버리면 경찰에 신고한 뒤 14일 안에 재발급을 신청해요.",
    bring: ["여권", "비자"],
    where: { text: "공항 입국 심사대" },
    shortcutIds: ["deadlines"],
  },
  transitCard: {
    id: "transit-card",
    stage: STAGE.arrival,
    title: "교통카드 만들기",
    summary: "역 발매기에서 이코카를 사요",
    ...getGuideFields(TRAVEL.icCard),
    where: { text: "역 발매기" },
  },
  movingIn: {
    ...DEADLINE_STEPS.movingIn,
    stage: STAGE.twoWeeks,
    summary: "재류카드와 여권을 챙겨 가요",
    ...getGuideFields(HOUSING.movingIn),
  },
  healthInsurance: {
    ...DEADLINE_STEPS.healthInsurance,
    stage: STAGE.twoWeeks,
    summary: "회사 보험이 없다면 전입신고와 같은 날",
    ...getGuideFields(HEALTH.insurance),
  },
  pension: {
    ...DEADLINE_STEPS.pension,
    stage: STAGE.twoWeeks,
    summary: "면제 신청도 물어보세요",
    ...getGuideFields(MONEY.pension),
  },
  residentRecord: {
    id: "resident-record",
    stage: STAGE.twoWeeks,
    title: "주민표 떼기",
    summary: "구청에 간 김에 받아 두면 편해요",
    detail:
      "주민표(住民票)는 한국의 주민등록등본 같은 서류예요. 휴대폰이나 계좌를 만들 때 달라고 하는 곳이 있어요. 국적, 재류 자격, 재류 기간은 신청해야 나오니 신청서에서 모두 표시하세요. 마이넘버는 낼 곳에서 넣어 오라고 할 때만 넣어요.",
    bring: ["재류카드", "수수료"],
    where: "ward_office",
    sentenceIds: [36],
    sources: [STEP_SOURCES.residentRecord],
  },
  utilities: {
    id: "utilities",
    stage: STAGE.twoWeeks,
    title: "전기·가스·수도 열기",
    summary: "입주일에 맞춰 미리 신청해요",
    ...getGuideFields(HOUSING.utilities),
    where: { text: "각 회사 홈페이지나 전화" },
  },
  phone: {
    id: "phone",
    stage: STAGE.firstMonth,
    title: "휴대폰 개통",
    summary: "통화가 되는 일본 번호를 만들어요",
    ...getGuideFields(DAILY_LIFE.phone),
    where: { text: "통신사 매장이나 홈페이지" },
  },
  bank: {
    id: "bank-account",
    stage: STAGE.firstMonth,
    title: "은행 계좌 만들기",
    summary: "월급과 월세에 쓸 통장이에요",
    ...getGuideFields(MONEY.bank),
    where: { text: "은행이나 우체국(유초은행)" },
  },
  myNumber: {
    id: "my-number",
    stage: STAGE.firstMonth,
    title: "마이넘버 통지서 받기",
    summary: "전입신고 뒤에 등기로 와요",
    ...getGuideFields(RESIDENCE.myNumber),
    where: "ward_office",
  },
  wasteDays: {
    id: "waste-days",
    stage: STAGE.firstMonth,
    title: "쓰레기 요일 알아 두기",
    summary: "동네마다 수거 요일이 달라요",
    detail:
      "오사카시는 지정 봉투가 없어서 속이 보이는 봉투에 종류별로 담아 내요. 잘못 나눈 봉투는 가져가지 않아요. 요일은 건물 게시판이나 쓰레기 두는 곳에서 찾아요. 적혀 있지 않으면 계약서에 나온 관리 회사에 종류별 요일과 내놓는 시간, 장소를 물어보세요.",
    bring: [],
    where: { text: "건물 게시판이나 관리 회사" },
    sentenceIds: [28],
    shortcutIds: ["collectionDays", "wasteDictionary"],
  },
  overseasRegistration: {
    ...DEADLINE_STEPS.overseasRegistration,
    stage: STAGE.ninetyDays,
    summary: "총영사관이나 온라인에서 해요",
    detail:
      "외국에 90일 넘게 머무는 한국 국민의 의무예요. 주소를 정한 날부터 90일 안에 등록하고, 나중에 소급해서 등록할 수는 없어요. 총영사관에 가거나 재외동포365 민원포털(g4k.go.kr)에서 신청해요. 신분증과 함께 비자나 입국 도장처럼 일본 체류를 보여 주는 서류를 내요. 등록한 내용이 바뀌면 30일 안에 신고해요.",
    bring: ["여권", "재류카드"],
    sources: [STEP_SOURCES.overseasRegistration, STEP_SOURCES.overseasReports],
  },
  bicycle: {
    id: "bicycle",
    stage: STAGE.later,
    title: "자전거 보험 들기",
    summary: "오사카부에서 자전거를 타면 의무예요",
    ...getGuideFields(DAILY_LIFE.bicycle),
    where: { text: "자전거 가게나 보험사" },
  },
  reentry: {
    id: "re-entry",
    stage: STAGE.later,
    title: "한국에 다녀오는 법 알아 두기",
    summary: "출국 카드의 ‘일시적인 출국’에 표시해요",
    ...getGuideFields(RESIDENCE.reentry),
    where: { text: "공항 출국 심사대" },
  },
  affiliationChange: {
    id: "affiliation-change",
    stage: STAGE.later,
    title: "학교·회사가 바뀌면 신고",
    summary: "그만두거나 옮긴 날부터 14일 안에",
    detail:
      "유학이나 취업 비자라면 졸업, 자퇴, 퇴사, 이직으로 소속이 바뀌면 14일 안에 소속 기관 신고(所属機関に関する届出)를 본인이 해요. 창구에 가지 않고 우편이나 인터넷으로 해도 돼요.",
    bring: ["재류카드", "신고서"],
    where: "immigration",
    sentenceIds: [45],
  },
  visaRenewal: {
    id: "visa-renewal",
    stage: STAGE.later,
    title: "비자 갱신 준비",
    summary: "만료 약 3개월 전부터 신청해요",
    ...getGuideFields(RESIDENCE.visaRenewal),
    where: "immigration",
  },
} satisfies Record<string, ChecklistStep>;
