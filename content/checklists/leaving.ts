import { HELPLINES } from "@/content/guides/helplines";
import { HOUSING } from "@/content/guides/housing";
import { MONEY } from "@/content/guides/money";

import { DEADLINE_STEPS } from "./deadlines";
import { STEP_SOURCES } from "./sources";
import { type ChecklistStep, getGuideFields, STAGE } from "./step";

function advisedBefore(days: number): ChecklistStep["due"] {
  return { from: "departure", days: -days, legal: false };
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
      "가전 리사이클법 대상이라 대형 쓰레기로 낼 수 없어요. 쓸 만하면 중고 게시판에 올리세요. 버린다면 산 가게가 가져갈 의무가 있고, 리사이클 요금과 운반비를 내요. 가게에 제조사와 크기를 말하고 두 요금의 합계와 가장 빠른 수거일을 물어보세요. 산 곳을 모르면 우체국에서 리사이클 요금을 내고 지정 인수 장소에 직접 가져가요.",
    bring: ["제조사와 크기를 적은 메모"],
    where: { text: "중고 게시판이나 산 가게" },
    due: advisedBefore(30),
    shortcutIds: ["sell"],
    sources: [STEP_SOURCES.applianceRecycling],
  },
  {
    id: "leaving-bulky-waste",
    stage: STAGE.monthBefore,
    title: "대형 쓰레기 예약",
    summary: "이불과 가구는 예약해야 버려요",
    detail:
      "30cm(막대 모양은 1m)가 넘는 물건과 한꺼번에 많이 나오는 이사 쓰레기는 예약하고 수수료를 내야 가져가요. 수거는 빨라도 예약 3–4일 뒤이니 날짜를 미리 잡아 두세요.",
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
    ...DEADLINE_STEPS.movingOut,
    stage: STAGE.twoWeeksBefore,
    summary: "출국 14일 전부터, 떠나기 전에 꼭",
    detail:
      "출국하기 전에 구청이 여는 날을 골라 전출신고(転出届)를 해요. 하지 않으면 떠난 뒤에도 건강보험료가 계속 청구될 수 있어요.",
    bring: ["재류카드", "여권", "마이넘버 카드(있다면)"],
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
    due: { from: "departure", earliestDays: -14, days: -7, legal: false },
    sentenceIds: [53, 54],
  },
  {
    id: "leaving-affiliation",
    stage: STAGE.twoWeeksBefore,
    title: "졸업·퇴사 신고",
    summary: "유학·취업 비자는 그만둔 날부터 14일 안에",
    detail:
      "학교나 회사를 떠난 날부터 14일 안에 소속 기관 신고(所属機関に関する届出)를 해요. 출국일이 아니라 그만둔 날부터 세요. 곧바로 출국하면서 재류카드를 반납하면 안 해도 된다는 학교도 있지만 안내가 서로 달라요. 인터넷이나 우편으로도 되니 신고하고 떠나는 편이 안전해요.",
    bring: ["재류카드", "신고서"],
    where: "immigration",
    sentenceIds: [45],
    helplines: [HELPLINES.immigration],
    sources: [STEP_SOURCES.affiliationOnReturn, STEP_SOURCES.affiliationExemption],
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
      "마지막 급여와 자동 이체가 끝나면 은행 창구에서 계좌를 해지해요. 그냥 두면 재류 기간이 끝난 뒤에 입출금이 막힐 수 있어요. 출국한 뒤에 받을 급여나 보증금은 한국 계좌로 보내 줄 수 있는지 회사와 관리 회사에 미리 물어보세요. 통장과 카드를 남에게 넘기거나 파는 것은 불법이에요.",
    bring: ["통장과 현금 카드", "재류카드", "등록한 도장"],
    where: { text: "거래 은행" },
    due: advisedBefore(3),
    sentenceIds: [113, 112],
    sources: [STEP_SOURCES.accountClosure],
  },
  {
    id: "leaving-phone",
    stage: STAGE.twoWeeksBefore,
    title: "휴대폰 해지",
    summary: "다른 일을 끝낸 뒤 마지막에 해요",
    detail:
      "일본 번호로 본인 인증을 하는 서비스부터 바꿔 두세요. 은행 계좌를 닫기 전에 통신사 매장이나 채팅 상담에 기기 할부금이 얼마 남았는지, 마지막 요금은 언제 어떻게 내는지, 한국에서도 홈페이지로 해지할 수 있는지 물어보세요.",
    bring: ["휴대폰", "재류카드"],
    where: { text: "통신사 매장이나 홈페이지" },
    due: advisedBefore(1),
    sentenceIds: [116],
  },
  {
    ...DEADLINE_STEPS.cardReturn,
    stage: STAGE.departure,
    summary: "출국 심사대에서 돌려줘요",
    detail:
      "다시 돌아오지 않는 출국이라면 심사관에게 그렇게 말하고 재류카드를 반납해요. 지금의 재류 자격은 이때 끝나요.",
    bring: ["여권", "재류카드"],
  },
  {
    ...DEADLINE_STEPS.returnReport,
    stage: STAGE.afterReturn,
    summary: "재외국민등록을 했다면 90일 안에",
    detail:
      "재외국민등록을 한 사람이 90일 넘게 살려고 한국에 돌아왔다면 귀국한 날부터 90일 안에 신고해요. 아래 콜센터에 등록한 공관과 귀국한 날짜를 말하고, 귀국신고서를 어디에 어떻게 내는지 물어보세요.",
    bring: ["여권"],
    helplines: [
      {
        label: "재외동포365 민원콜센터",
        number: "+82-2-6747-0404",
        note: "한국에서는 02-6747-0404예요",
      },
    ],
    sources: [STEP_SOURCES.overseasReports, STEP_SOURCES.overseasCallCenter],
  },
  {
    ...DEADLINE_STEPS.pensionRefund,
    stage: STAGE.afterReturn,
    summary: "6개월 이상 냈다면 2년 안에",
    ...getGuideFields(MONEY.pensionRefund),
  },
];
