import type { Guide } from "./guide";
import { SOURCES } from "./sources";

export const MONEY = {
  bank: {
    id: "bank-account",
    title: "은행 계좌 만들기",
    summary: "온 지 6개월이 안 됐다면 유초은행부터",
    answer:
      "유학이나 워킹홀리데이로 온 지 6개월이 안 됐다면 계좌를 내주지 않는 은행이 있어서, 보통 우체국의 유초은행(ゆうちょ銀行)에서 시작해요. 재류 기간이 3개월 넘게 남아 있어야 해요.",
    steps: [
      {
        title: "주소와 전화번호부터 만들어요",
        detail: "전입신고를 해서 재류카드에 주소가 적혀 있어야 해요.",
      },
      {
        title: "신청서를 내요",
        detail:
          "유초은행 홈페이지에서 미리 입력하고 인쇄해 가면 빨라요. 도장은 잉크가 들어 있지 않은 것을 가져가요.",
      },
      {
        title: "첫 6개월은 이체를 조심해요",
        detail:
          "일본 회사에 다니지 않으면 6개월 동안 비거주자로 봐요. 일본 안의 이체도 해외 송금처럼 수수료가 붙고 오래 걸릴 수 있어요.",
      },
    ],
    bring: [
      "주소가 적힌 재류카드",
      "여권",
      "일본 전화번호",
      "학생증(유학생은 꼭)이나 사원증",
      "도장(있다면)",
    ],
    costs: [],
    sentenceIds: [109, 110, 111],
    places: [],
    aliases: ["통장", "계좌 개설", "유초은행", "유쵸", "우체국 통장", "현금카드", "口座"],
    sources: [SOURCES.postBank, SOURCES.kyotoBank, SOURCES.bankForStudents],
  },
  remittance: {
    id: "remittance",
    title: "한국으로 송금하기",
    summary: "마이넘버가 있어야 보낼 수 있어요",
    answer:
      "은행이나 송금업체에서 본인 확인을 받고 보내요. 어느 쪽이든 법에 따라 마이넘버를 내야 해요. 마이넘버 카드가 없다면 번호가 나온 주민표를 떼어 가세요.",
    steps: [
      {
        title: "마이넘버 서류를 준비해요",
        detail: "주민표를 뗄 때 마이넘버를 넣어 달라고 말해요.",
      },
      {
        title: "받는 원화 금액으로 비교해요",
        detail:
          "보내는 방법마다 비용이 크게 달라요. 수수료가 싸도 환율이 나쁘거나 받는 은행이 수수료를 뗄 수 있어요.",
      },
      {
        title: "등록하고 보내요",
        detail: "직업과 송금 목적을 적고, 받는 사람의 영문 이름과 계좌를 넣어요.",
      },
      {
        title: "개인 간 환전은 피하세요",
        detail: "모르는 사람에게 먼저 보낸 돈은 되찾기 어려워요.",
      },
    ],
    bring: ["재류카드", "마이넘버 카드나 번호가 나온 주민표", "받는 사람의 영문 이름과 계좌 번호"],
    costs: [],
    sentenceIds: [112, 161, 36],
    places: [{ kind: "ward_office" }],
    shortcutIds: ["exchange"],
    aliases: ["송금", "해외 송금", "돈 보내기", "국제 송금", "海外送金"],
    sources: [SOURCES.remittanceIdentity, SOURCES.remittancePapers],
  },
  incomeTax: {
    id: "income-tax",
    title: "소득세와 확정신고",
    summary: "연말 전에 그만뒀다면 돌려받을 수 있어요",
    answer:
      "소득세는 급여에서 미리 떼고, 회사가 연말 조정(年末調整)으로 정산해요. 부업 소득이 20만 엔을 넘으면 이듬해 2월 16일부터 3월 15일까지 세무서에 확정신고(確定申告)를 해요. 더 낸 세금을 돌려받는 신고는 5년 동안 할 수 있어요.",
    steps: [
      {
        title: "원천징수표를 받아요",
        detail: "그해에 일한 모든 곳에서 원천징수표(源泉徴収票)를 받아요.",
      },
      {
        title: "신고 대상인지 봐요",
        detail:
          "두 번째 직장의 급여와 다른 소득을 합쳐 20만 엔을 넘거나, 급여가 2,000만 엔을 넘으면 신고해요.",
      },
      {
        title: "돌려받을 세금을 찾아요",
        detail:
          "연말 조정 전에 그만뒀거나 한 해 의료비가 10만 엔을 넘었다면 환급받을 수 있어요. 이듬해 1월 1일부터 신고해요.",
      },
      {
        title: "워킹홀리데이는 달라요",
        detail:
          "보통 비거주자로 보아 급여에서 20.42%를 떼는 것으로 끝나고, 확정신고로 돌려받지 못해요. 1년 넘게 머물게 되면 거주자로 과세해요.",
      },
    ],
    bring: ["원천징수표", "마이넘버 카드나 번호가 나온 주민표", "환급받을 계좌"],
    costs: [{ label: "워킹홀리데이의 소득세", amount: "급여의 20.42%" }],
    sentenceIds: [121, 138],
    places: [],
    aliases: [
      "세금",
      "연말정산",
      "세금 환급",
      "원천징수",
      "세무서",
      "워홀 세금",
      "確定申告",
      "年末調整",
    ],
    sources: [SOURCES.taxFiling, SOURCES.taxFilers, SOURCES.taxRefund, SOURCES.nonResidentTax],
  },
  residentTax: {
    id: "resident-tax",
    title: "주민세",
    summary: "작년 소득에 매겨 6월에 고지서가 와요",
    answer:
      "주민세는 1월 1일에 살던 곳에서 작년 소득에 매기고, 도중에 출국해도 그해 몫을 다 내야 해요. 떠난 뒤에 낼 세금이 있다면 대신 내 줄 납세 관리인(納税管理人)을 그 시에 신고해요.",
    steps: [
      {
        title: "6월에 고지서를 받아요",
        detail: "작년에 일정액 넘게 번 사람에게 와요. 그래서 일을 시작한 이듬해에 처음 내게 돼요.",
      },
      {
        title: "급여에서 떼거나 직접 내요",
        detail:
          "회사원은 급여에서 떼요. 퇴사하면 남은 세금은 마지막 급여에서 한꺼번에 떼거나 고지서로 내요.",
      },
      {
        title: "귀국 전에 정리해요",
        detail:
          "고지서를 받은 뒤라면 다 내고 떠나면 돼요. 1월 2일부터 고지서가 오기 전 사이에 떠난다면 6월에 나올 세금도 내야 해서 납세 관리인이 필요해요.",
      },
    ],
    bring: ["재류카드", "납세 통지서"],
    costs: [],
    sentenceIds: [55],
    places: [],
    aliases: ["세금", "시민세", "세금 고지서", "납세 관리인", "귀국 세금", "住民税"],
    sources: [SOURCES.residentTax, SOURCES.residentTaxDeparture],
  },
  pension: {
    id: "pension",
    title: "국민연금과 면제 신청",
    summary: "소득이 적으면 면제받을 수 있어요",
    answer:
      "후생연금에 들지 않은 20–59세는 외국인도 14일 안에 국민연금(国民年金)에 가입해요. 소득이 적으면 면제(免除)를, 학생이면 납부를 미루는 학생 납부 특례(学生納付特例)를 신청할 수 있어요. 신청하지 않고 안 내면 미납으로 남아요.",
    steps: [
      {
        title: "전입신고를 하는 날 가입해요",
        detail: "전입신고와는 따로, 구청의 연금 창구에 신고해요.",
      },
      {
        title: "면제나 학생 특례를 함께 신청해요",
        detail:
          "작년 소득으로 심사하고, 연초에 신청하면 재작년 소득을 봐요. 면제는 배우자와 세대주의 소득도 봐요. 학생 특례는 대상 학교에 다니고 본인 소득이 128만 엔(부양가족이 없을 때) 이하면 받아요. 1년 미만의 교환 학생이나 연구생은 학생 특례 대신 면제를 신청해요.",
      },
      {
        title: "해마다 다시 신청해요",
        detail:
          "면제는 7월, 학생 특례는 4월에 새 연도가 시작돼요. 놓친 기간은 2년 1개월 전까지 거슬러 신청할 수 있어요.",
      },
    ],
    bring: ["재류카드", "여권", "학생이면 학생증"],
    costs: [{ label: "보험료(2026년 4월–2027년 3월)", amount: "월 17,920엔" }],
    sentenceIds: [40, 41, 42, 39],
    places: [{ kind: "ward_office" }],
    aliases: ["연금", "연금 면제", "연금 고지서", "학생 납부 특례", "넨킨", "国民年金"],
    sources: [
      SOURCES.pensionDeadline,
      SOURCES.pensionEnrolment,
      SOURCES.pensionExemption,
      SOURCES.pensionHouseholdIncome,
      SOURCES.pensionStudents,
      SOURCES.pensionExchangeStudents,
      SOURCES.pensionIncomeYear,
      SOURCES.pensionPremium,
    ],
  },
  pensionRefund: {
    id: "pension-refund",
    title: "귀국 후 연금 돌려받기",
    summary: "6개월 이상 냈다면 2년 안에 청구해요",
    answer:
      "일본 연금을 6개월 이상 냈고 가입 기간이 10년 미만이면, 일본 주소가 없어진 날부터 2년 안에 탈퇴 일시금(脱退一時金)을 청구할 수 있어요. 받으면 그동안의 가입 기간은 모두 사라져요. 후생연금의 일시금에서는 세금 20.42%를 떼는데, 납세 관리인을 통해 돌려받을 수 있어요.",
    steps: [
      {
        title: "떠나기 전에 납세 관리인을 정해요",
        detail:
          "후생연금을 냈다면 일본에 사는 사람을 세무서에 납세 관리인(納税管理人)으로 신고해 둬요.",
      },
      {
        title: "전출신고를 하고 출국해요",
        detail:
          "재입국 허가가 살아 있는 동안에는 청구할 수 없게 하는 법이 2025년에 만들어졌고, 시행일은 따로 정해요. 완전히 귀국한다면 재입국 허가 없이 나가세요.",
      },
      {
        title: "일본연금기구에 청구서를 보내요",
        detail: "청구서는 한국어판이 있어요. 2026년 1월 기준으로 최대 60개월분까지 계산해 줘요.",
      },
      {
        title: "뗀 세금을 돌려받아요",
        detail: "일시금이 들어오면 납세 관리인이 세무서에 환급을 신고해요.",
      },
    ],
    bring: ["청구서", "여권 사본", "연금 번호가 적힌 서류", "받을 계좌의 증명"],
    costs: [{ label: "후생연금 일시금에서 떼는 세금", amount: "20.42%(환급 가능)" }],
    sentenceIds: [54, 52],
    places: [{ kind: "ward_office" }],
    aliases: ["탈퇴 일시금", "연금 환급", "연금 반환", "후생연금", "脱退一時金"],
    sources: [
      SOURCES.pensionRefundClaim,
      SOURCES.pensionRefund,
      SOURCES.pensionRefundCap,
      SOURCES.pensionRefundAmendment,
      SOURCES.pensionRefundTax,
    ],
  },
  creditCard: {
    id: "credit-card",
    title: "신용카드 만들기",
    summary: "일본 주소, 계좌, 전화번호부터 갖춰요",
    answer:
      "3개월 넘게 머무는 외국인은 일본 주소, 은행 계좌, 전화번호가 있으면 신청할 수 있어요. 심사에서는 재류 자격과 남은 재류 기간을 봐요. 심사가 걱정되면 체크카드(デビットカード)나 선불카드부터 쓰세요.",
    steps: [
      {
        title: "재류 기간이 넉넉할 때 신청해요",
        detail: "얼마 남지 않았다면 갱신한 뒤에 신청하는 편이 유리해요.",
      },
      {
        title: "재류카드와 똑같이 적어요",
        detail: "이름과 주소를 그대로 적어요. 카드는 그 주소로 배송돼요.",
      },
      {
        title: "한 번에 한 곳만 신청해요",
        detail: "현금 서비스 한도(キャッシング枠)는 0으로 해요.",
      },
    ],
    bring: ["재류카드", "일본 은행 계좌", "학생증이나 소득 증명 서류"],
    costs: [],
    sentenceIds: [45, 46],
    places: [],
    aliases: ["신용카드", "신용카드 발급", "카드 심사", "크레딧 카드", "クレジットカード"],
    sources: [
      SOURCES.creditCardPapers,
      SOURCES.creditCardForStudents,
      SOURCES.creditCardScreening,
      SOURCES.cardKinds,
    ],
  },
} satisfies Record<string, Guide>;
