import { HOUSING } from "@/content/guides/housing";
import { MONEY } from "@/content/guides/money";

import { type ChecklistStep, getGuideFields, STAGE } from "./step";

function advisedBefore(days: number): ChecklistStep["due"] {
  return { days: -days, legal: false };
}

export const LEAVING_STEPS: readonly ChecklistStep[] = [
  {
    id: "leaving-lease",
    stage: STAGE.monthBefore,
    title: "집 해약 알리기",
    summary: "계약서의 통보 기한부터 봐요",
    ...getGuideFields(HOUSING.deposit),
    where: { text: "관리 회사나 집주인" },
    due: advisedBefore(60),
  },
  {
    id: "leaving-appliances",
    stage: STAGE.monthBefore,
    title: "큰 가전 처분",
    summary: "냉장고, 세탁기, TV, 에어컨은 시에서 안 가져가요",
    detail:
      "가전 리사이클법 대상이라 대형 쓰레기로 낼 수 없어요. 쓸 만하면 중고 게시판에 올리고, 버린다면 산 가게에 수거를 맡겨요. 요금과 날짜는 가게에 확인해 주세요.",
    bring: ["제조사와 크기를 적은 메모"],
    where: { text: "중고 게시판이나 산 가게" },
    due: advisedBefore(30),
    shortcutIds: ["sell"],
  },
  {
    id: "leaving-bulky-waste",
    stage: STAGE.monthBefore,
    title: "대형 쓰레기 예약",
    summary: "이불과 가구는 예약해야 버려요",
    detail:
      "30cm가 넘는 물건과 한꺼번에 많이 나오는 이사 쓰레기는 예약하고 수수료를 내야 가져가요. 수거는 빨라도 예약 3–4일 뒤이니 날짜를 미리 잡아 두세요.",
    bring: ["버릴 물건의 목록과 크기"],
    where: { text: "오사카시 대형 쓰레기 접수 센터(인터넷·전화)" },
    due: advisedBefore(30),
    sentenceIds: [81, 75],
    shortcutIds: ["bulkyWaste", "sell"],
  },
  {
    id: "leaving-resident-tax",
    stage: STAGE.monthBefore,
    title: "주민세 정리",
    summary: "다 내거나 납세 관리인을 정해요",
    ...getGuideFields(MONEY.residentTax),
    where: { text: "오사카시 시세 사무소(市税事務所)" },
    due: advisedBefore(30),
  },
  {
    id: "leaving-moving-out",
    stage: STAGE.twoWeeksBefore,
    title: "전출신고",
    summary: "출국 14일 전부터, 떠나기 전에 꼭",
    detail:
      "출국하기 전에 구청이 여는 날을 골라 전출신고(転出届)를 해요. 하지 않으면 떠난 뒤에도 건강보험료가 계속 청구될 수 있어요.",
    bring: ["재류카드", "여권", "마이넘버 카드(있다면)"],
    where: "ward_office",
    due: { earliestDays: -14, days: 0, legal: true },
    sentenceIds: [52],
  },
  {
    id: "leaving-insurance",
    stage: STAGE.twoWeeksBefore,
    title: "건강보험·연금 정리",
    summary: "전출신고와 같은 날 해요",
    detail:
      "전출신고를 하는 날 보험·연금 창구에서 탈퇴하고 보험료를 정산해요. 더 낸 보험료는 돌려받고, 탈퇴하지 않으면 귀국한 뒤에도 청구돼요. 회사 보험은 회사가 처리해요. 연금 번호가 적힌 서류는 버리지 말고 가져가세요. 후생연금의 탈퇴 일시금을 받을 거라면 떠나기 전에 세무서에 납세 관리인을 신고해 두세요.",
    bring: ["재류카드", "건강보험 자격을 보여 주는 카드나 서류", "연금 번호가 적힌 서류"],
    where: "ward_office",
    due: { earliestDays: -14, days: -7, legal: false },
    sentenceIds: [53, 54],
  },
  {
    id: "leaving-affiliation",
    stage: STAGE.twoWeeksBefore,
    title: "졸업·퇴사 신고",
    summary: "유학·취업 비자는 그만둔 날부터 14일 안에",
    detail:
      "학교나 회사를 떠난 날부터 14일 안에 소속 기관 신고(所属機関に関する届出)를 해요. 출국일이 아니라 그만둔 날부터 세고, 인터넷으로도 할 수 있어요. 곧바로 출국할 때도 필요한지는 출입국재류관리국에 확인해 주세요.",
    bring: ["재류카드", "신고서"],
    where: "immigration",
    sentenceIds: [45],
  },
  {
    id: "leaving-utilities",
    stage: STAGE.twoWeeksBefore,
    title: "전기·가스·수도·인터넷 해지",
    summary: "집을 비우는 날을 알려요",
    detail:
      "마지막으로 쓰는 날을 알리고 해지를 신청해요. 일주일 전까지는 신청하고, 귀국한다고 말해 마지막 요금을 낼 방법도 함께 정해요. 나가는 날에는 차단기를 내려요.",
    bring: ["고객 번호가 적힌 고지서"],
    where: { text: "각 회사 홈페이지나 전화" },
    due: advisedBefore(7),
    sentenceIds: [80],
  },
  {
    id: "leaving-bank",
    stage: STAGE.twoWeeksBefore,
    title: "은행 계좌 정리",
    summary: "남은 급여와 자동 이체부터 살펴요",
    detail:
      "들어올 돈과 빠져나갈 돈이 남았는지 먼저 살펴보세요. 해지와 송금 방법은 은행에 확인해 주세요. 통장과 카드는 절대 남에게 넘기지 마세요.",
    bring: ["통장과 현금 카드", "재류카드", "등록한 도장"],
    where: { text: "거래 은행" },
    due: advisedBefore(3),
    sentenceIds: [113, 112],
  },
  {
    id: "leaving-phone",
    stage: STAGE.twoWeeksBefore,
    title: "휴대폰 해지",
    summary: "다른 일을 끝낸 뒤 마지막에 해요",
    detail:
      "일본 번호로 본인 인증을 하는 서비스부터 바꿔 두세요. 남은 기기 할부금과 출국한 뒤에도 해지할 수 있는지는 통신사에 확인해 주세요.",
    bring: ["휴대폰", "재류카드"],
    where: { text: "통신사 매장이나 홈페이지" },
    due: advisedBefore(1),
    sentenceIds: [116],
  },
  {
    id: "leaving-residence-card",
    stage: STAGE.departure,
    title: "재류카드 반납",
    summary: "출국 심사대에서 돌려줘요",
    detail:
      "다시 돌아오지 않는 출국이라면 심사관에게 그렇게 말하고 재류카드를 반납해요. 지금의 재류 자격은 이때 끝나요.",
    bring: ["여권", "재류카드"],
    where: { text: "공항 출국 심사대" },
    due: { days: 0, legal: true },
  },
  {
    id: "leaving-return-report",
    stage: STAGE.afterReturn,
    title: "귀국신고",
    summary: "재외국민등록을 했다면 90일 안에",
    detail:
      "재외국민등록을 한 사람이 90일 넘게 살려고 한국에 돌아왔다면 귀국한 날부터 90일 안에 신고해요. 신고 방법은 총영사관에 확인해 주세요.",
    bring: ["여권"],
    where: { text: "주오사카 총영사관에 문의" },
    due: { days: 90, legal: true },
  },
  {
    id: "leaving-pension-refund",
    stage: STAGE.afterReturn,
    title: "연금 탈퇴 일시금 청구",
    summary: "6개월 이상 냈다면 2년 안에",
    ...getGuideFields(MONEY.pensionRefund),
    where: { text: "일본연금기구(日本年金機構)" },
    due: { days: 730, legal: true },
  },
];
