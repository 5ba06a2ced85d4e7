import { DAILY_LIFE } from "@/content/guides/dailyLife";
import { HELPLINES } from "@/content/guides/helplines";
import { WORK } from "@/content/guides/work";

import { STEP_SOURCES } from "./sources";
import { type ChecklistStep, getGuideFields, STAGE } from "./step";

export const STUDENT = {
  workPermit: {
    id: "student-work-permit",
    stage: STAGE.arrival,
    title: "자격외활동 허가 신청",
    summary: "아르바이트를 하려면 먼저 받아요",
    detail:
      "유학 비자로 돈을 받고 일하려면 자격외활동 허가(資格外活動許可)가 먼저 있어야 해요. 처음 입국할 때는 공항에서 신청할 수 있고, 놓쳤다면 출입국재류관리국에서 신청해요.",
    bring: ["여권", "재류카드", "신청서"],
    where: "immigration",
    sentenceIds: [48, 50],
  },
  school: {
    id: "student-school",
    stage: STAGE.firstMonth,
    title: "학교에 주소 알리기",
    summary: "학생증과 통학 정기권도 알아봐요",
    detail:
      "새 주소와 전화번호, 통학 구간을 학교에 알려요. 통학 정기권(通学定期券)은 철도 회사가 지정한 학교의 학생만 살 수 있고, 연구생과 과목 이수생은 보통 대상이 아니에요. 유학생 창구에 내 과정이 대상인지, 역에 학생증만 보여 주면 되는지 통학 증명서도 필요한지 물어보세요.",
    bring: ["주소가 적힌 재류카드", "여권"],
    where: { text: "학교 유학생 담당 창구" },
    sources: [STEP_SOURCES.commuterPass, STEP_SOURCES.commuterPassSchools],
  },
  workRules: {
    id: "student-work-rules",
    stage: STAGE.beforeWork,
    title: "아르바이트 규칙 알아 두기",
    summary: "모든 일을 합쳐 주 28시간까지",
    ...getGuideFields(WORK.partTime),
    where: { text: "일할 곳" },
  },
} satisfies Record<string, ChecklistStep>;

export const WORKING_HOLIDAY = {
  designation: {
    id: "holiday-designation",
    stage: STAGE.arrival,
    title: "여권의 지정서 확인",
    summary: "일할 수 있는 범위가 적혀 있어요",
    detail:
      "워킹홀리데이의 재류 자격은 특정활동(特定活動)이고, 할 수 있는 일은 여권에 붙은 지정서(指定書)에 적혀 있어요. 취업 허가를 따로 받지 않아도 되고 비자에 따른 근무 시간 제한도 없어요.",
    bring: ["여권"],
    where: { text: "공항 입국 심사대" },
  },
  bannedWork: {
    id: "holiday-banned-work",
    stage: STAGE.beforeWork,
    title: "일할 수 없는 곳 알아 두기",
    summary: "풍속영업소에서는 일할 수 없어요",
    detail:
      "바, 나이트클럽, 파친코 같은 풍속영업소에서 일하면 강제 퇴거될 수 있어요. 풍속영업소는 허가증(風俗営業許可証)을 잘 보이는 곳에 걸어야 하니 면접 때 살펴보세요. 허가증이 안 보여도 헷갈린다면 일하기 전에 아래 인포메이션 센터에 업종과 맡을 일을 말하고, 워킹홀리데이로 해도 되는지 물어보세요.",
    bring: ["지정서가 붙은 여권", "재류카드"],
    where: { text: "일할 곳" },
    helplines: [HELPLINES.immigration],
    sources: [STEP_SOURCES.amusementPermit],
  },
  wageTax: {
    id: "holiday-wage-tax",
    stage: STAGE.beforeWork,
    title: "시급과 세금 확인",
    summary: "급여에서 소득세 20.42%를 떼요",
    detail:
      "워킹홀리데이의 급여에서는 비거주자 세율인 20.42%를 미리 떼요. 시급이 교통비를 빼고도 오사카부 최저임금 이상인지 계약서에서 살펴보세요.",
    bring: ["근로 계약서", "급여를 받을 계좌"],
    where: { text: "일할 곳" },
    sentenceIds: [119, 120],
  },
  nextVisa: {
    id: "holiday-next-visa",
    stage: STAGE.later,
    title: "1년 뒤 계획 세우기",
    summary: "일본 안에서는 연장할 수 없어요",
    detail:
      "머물 수 있는 기간은 1년까지예요. 2025년 10월부터 두 번 참가할 수 있지만, 한국에 돌아가서 다시 신청해야 해요. 취업 비자로 바꾸는 신청은 일본에서도 할 수 있어요. 사무직과 기술직의 비자(技術・人文知識・国際業務)는 일과 관련된 전공으로 대학이나 일본의 전문학교를 나왔거나 경력이 10년(통번역, 해외 거래 등은 3년) 이상이어야 하고, 급여가 일본인과 같거나 많아야 해요. 대학 졸업자가 통번역이나 어학 지도를 맡는다면 경력은 없어도 돼요.",
    bring: ["여권", "재류카드"],
    where: "immigration",
    sentenceIds: [45, 50],
    helplines: [HELPLINES.immigration],
    sources: [STEP_SOURCES.workVisa, STEP_SOURCES.workVisaPay],
  },
} satisfies Record<string, ChecklistStep>;

export const EXPAT = {
  pensionAgreement: {
    id: "expat-pension-agreement",
    stage: STAGE.beforeArrival,
    title: "연금 이중 가입 피하기",
    summary: "5년 이하 파견은 한국 연금만 내요",
    detail:
      "한일 사회보장협정에 따라 5년 이하로 파견된 사람은 한국 국민연금에만 가입해요. 건강보험에는 적용되지 않고, 두 나라의 가입 기간을 합쳐 주지도 않아요. 떠나기 전에 한국 회사의 인사 담당에게 국민연금공단의 ‘사회보장협정 가입증명서’를 받아 달라고 하고, 일본 근무처에 내세요.",
    bring: ["파견을 증명하는 회사 서류"],
    where: { text: "국민연금공단" },
    sources: [STEP_SOURCES.pensionAgreement, STEP_SOURCES.pensionCertificate],
  },
  family: {
    id: "expat-family",
    stage: STAGE.twoWeeks,
    title: "함께 온 가족 등록",
    summary: "가족 관계 서류에 번역문을 붙여요",
    detail:
      "가족을 같은 세대로 올리려면 관계를 증명하는 서류의 원본과 일본어 번역문이 필요해요. 아이가 있다면 15일 안에 아동수당을 신청하고, 학교 편입도 이때 이야기해요.",
    bring: ["가족 모두의 재류카드와 여권", "가족관계증명서 원본", "일본어 번역문"],
    where: "ward_office",
    sentenceIds: [34, 45, 51],
  },
  companyInsurance: {
    id: "expat-company-insurance",
    stage: STAGE.twoWeeks,
    title: "회사 사회보험 확인",
    summary: "건강보험과 후생연금에 드는지 물어요",
    detail:
      "구청에 가기 전에 일본 근무처의 인사 담당에게 건강보험(健康保険)과 후생연금(厚生年金)에 드는지, 가입일은 언제인지, 가족도 피부양자로 올려 주는지 물어보세요. 회사 건강보험에 든다면 국민건강보험에는 따로 가입하지 않아요.",
    bring: ["재류카드"],
    where: { text: "회사 인사 담당" },
  },
  drivingLicence: {
    id: "expat-driving-licence",
    stage: STAGE.later,
    title: "운전면허 바꾸기",
    summary: "한국 면허를 일본 면허로 바꿔요",
    ...getGuideFields(DAILY_LIFE.drivingLicence),
    where: { text: "오사카부 운전면허시험장" },
  },
} satisfies Record<string, ChecklistStep>;
