import type { Guide } from "./guide";
import { HELPLINES } from "./helplines";
import { SOURCES } from "./sources";

export const HOUSING = {
  renting: {
    id: "renting",
    title: "방 구하기와 초기 비용",
    summary: "계약할 때 월세의 4–7배가 들어요",
    answer:
      "일본에서 방을 빌리면 계약할 때 보통 월세의 4–7개월분을 한꺼번에 내요. 보증금(敷金)은 나갈 때 정산해서 돌려받지만 사례금(礼金)은 돌려받지 못해요. 보증인이 없으면 보증 회사에 돈을 내고 보증을 맡겨요.",
    steps: [
      {
        title: "조건부터 말해요",
        detail: "부동산에 예산과 비자 종류를 알리고, 외국인이 빌릴 수 있는 방만 보여 달라고 해요.",
      },
      {
        title: "방을 보고 견적서를 받아요",
        detail:
          "월세가 아니라 초기 비용 총액으로 비교하세요. 화재 보험료와 열쇠 교체비도 흔히 붙어요.",
      },
      {
        title: "입주 심사를 받아요",
        detail: "신분증과 함께 소득이나 재학을 증명하는 서류를 내요.",
      },
      {
        title: "계약서를 읽고 서명해요",
        detail:
          "해약 통보 기한, 위약금, 퇴거 청소비를 꼭 읽으세요. 보증금이 없는 방은 나갈 때 비용을 따로 받기도 해요.",
      },
      {
        title: "입주한 날 사진을 찍어요",
        detail: "원래 있던 흠집을 찍어 두면 나갈 때 증거가 돼요.",
      },
    ],
    bring: ["재류카드", "여권", "소득 증명서", "재직 증명서나 재학 증명서"],
    costs: [
      { label: "보증금(敷金)", amount: "월세 0–2개월분" },
      { label: "사례금(礼金)", amount: "있다면 월세 1–2개월분" },
      { label: "중개 수수료", amount: "월세 1개월분쯤" },
      { label: "보증 회사", amount: "월세 0.5개월분쯤부터" },
      { label: "첫 월세까지 합계", amount: "월세 4–7개월분" },
    ],
    sentenceIds: [17, 19, 20, 21, 22, 24, 27],
    places: [],
    aliases: [
      "집 구하기",
      "월세",
      "원룸",
      "자취방",
      "부동산",
      "임대 계약",
      "시키킨",
      "레이킨",
      "야칭",
      "보증 회사",
      "보증인",
      "賃貸",
    ],
    sources: [SOURCES.rentalPapers, SOURCES.rentalFees, SOURCES.rentalCostItems],
  },
  movingIn: {
    id: "moving-in",
    title: "전입신고",
    summary: "살 곳을 정하고 14일 안에 구청에서",
    answer:
      "살 곳을 정한 날부터 14일 안에 전입신고(転入届)를 해요. 늦으면 20만 엔 이하의 벌금을 낼 수 있고, 입국하고 90일이 지나도록 주소를 신고하지 않으면 재류 자격이 취소될 수 있어요.",
    steps: [
      {
        title: "사는 구의 구청에 가요",
        detail: "평일 9시부터 17시 30분까지 열어요. 공휴일과 12월 29일–1월 3일은 쉬어요.",
      },
      {
        title: "신고서와 재류카드를 내요",
        detail:
          "재류카드에 주소를 적어 줘요. 휴대폰과 계좌는 주소가 적힌 카드가 있어야 만들 수 있어요.",
      },
      {
        title: "보험과 연금도 같은 날 들어요",
        detail:
          "회사 보험이 없다면 국민건강보험과 국민연금 창구에도 들러요. 둘 다 기한이 14일이에요.",
      },
    ],
    bring: ["재류카드", "여권", "일본어로 적은 집 주소"],
    costs: [],
    sentenceIds: [34, 35, 46, 47],
    places: [{ kind: "ward_office" }],
    shortcutIds: ["homeAddress"],
    aliases: ["주소 등록", "주민 등록", "구약소", "구야쿠쇼", "転入届"],
    sources: [
      SOURCES.cityRegistration,
      SOURCES.cityAddressNotice,
      SOURCES.osakaUniversity,
      SOURCES.lateAddressPenalty,
      SOURCES.cityInsurance,
      SOURCES.pensionDeadline,
    ],
  },
  moving: {
    id: "moving",
    title: "이사할 때 할 일",
    summary: "주소 신고와 우편물 전송",
    answer:
      "오사카시 안에서 옮기면 이사한 날부터 14일 안에 새 주소의 구청에 신고해요. 시 밖으로 나간다면 떠나기 전에 전출신고(転出届)를 하고, 새 동네에서 14일 안에 전입신고를 해요.",
    steps: [
      {
        title: "지금 집에 해약을 알려요",
        detail: "계약서에 적힌 통보 기한을 넘기면 그만큼 월세를 더 내요.",
      },
      {
        title: "우체국에 전거 신고(転居届)를 해요",
        detail:
          "창구나 인터넷(e転居)으로 신청하면 그날부터 1년 동안 새 주소로 보내 줘요. 시작까지 3–7영업일이 걸려요. 転送不要라고 적힌 우편물과 해외 주소는 안 돼요.",
      },
      {
        title: "전기·가스·수도를 옮겨요",
        detail: "일주일 전까지 옛집의 해지와 새집의 개통을 신청해요.",
      },
      {
        title: "시 밖으로 간다면 전출신고를 해요",
        detail: "이때 받는 전출 증명서나 마이넘버 카드를 새 동네의 관공서에 내요.",
      },
      {
        title: "14일 안에 새 주소를 신고해요",
        detail:
          "재류카드와 마이넘버 카드의 주소도 이때 바꿔요. 은행, 통신사, 학교나 회사에는 따로 알려요.",
      },
    ],
    bring: ["재류카드", "마이넘버 카드(있다면)", "전출 증명서(다른 시로 옮길 때)"],
    costs: [{ label: "우편물 전송", amount: "1년 무료" }],
    sentenceIds: [126, 30, 118, 80, 81],
    places: [{ kind: "ward_office" }],
    shortcutIds: ["bulkyWaste", "sell", "homeAddress"],
    aliases: ["이사", "주소 변경", "전출신고", "전거신고", "우편물 전송", "힛코시", "引っ越し"],
    sources: [
      SOURCES.cityRegistration,
      SOURCES.cityAddressNotice,
      SOURCES.movingCertificate,
      SOURCES.mailForwarding,
      SOURCES.mailForwardingPeriod,
      SOURCES.utilities,
    ],
  },
  deposit: {
    id: "deposit",
    title: "퇴거 비용과 보증금",
    summary: "평범하게 살다 낡은 것은 집주인 몫이에요",
    answer:
      "해약은 계약서에 적힌 기한까지 알려야 하고, 늦으면 떠난 뒤의 월세까지 내요. 보증금에서는 밀린 월세와 내 잘못으로 생긴 손상의 수리비를 빼요. 평범하게 살면서 낡은 것은 집주인이 부담하는 것이 원칙이에요.",
    steps: [
      {
        title: "계약서의 특약을 읽어요",
        detail: "청소비나 위약금을 따로 정해 두었다면 그만큼 청구될 수 있어요.",
      },
      {
        title: "퇴거 점검에 함께해요",
        detail:
          "방을 사진으로 남기고, 원래 있던 흠집은 그 자리에서 말해요. 금액에 동의하지 않으면 서명하지 마세요.",
      },
      {
        title: "명세서를 따져 봐요",
        detail:
          "가구에 눌린 자국, 햇빛에 바랜 벽지, 압정 구멍은 집주인 몫이에요. 음식을 흘려 생긴 얼룩과 곰팡이는 세입자 몫이에요.",
      },
      {
        title: "지나치면 상담해요",
        detail:
          "국토교통성의 원상회복 가이드라인(原状回復ガイドライン)에 맞춰 다시 계산해 달라고 하고, 거절하면 188에 전화해요. 가이드라인 자체에 법적 강제력은 없어요.",
      },
    ],
    bring: ["임대 계약서", "입주할 때 찍은 사진"],
    costs: [],
    sentenceIds: [30, 27, 31, 32, 125, 33],
    places: [],
    helplines: [HELPLINES.consumer],
    aliases: [
      "보증금 반환",
      "시키킨",
      "원상복구",
      "원상회복",
      "청소비",
      "방 빼기",
      "집 해약",
      "敷金",
      "退去",
    ],
    sources: [
      SOURCES.restoration,
      SOURCES.restorationExamples,
      SOURCES.rentalCostItems,
      SOURCES.consumerHotline,
    ],
  },
  utilities: {
    id: "utilities",
    title: "전기·가스·수도 개통",
    summary: "가스를 열 때는 집에 있어야 해요",
    answer:
      "입주 일주일 전까지 전기, 가스, 수도를 각각 인터넷이나 전화로 신청해요. 가스는 직원이 와서 열어 주기 때문에 예약한 시간에 집에 있어야 해요. 수도 요금은 월세와 함께 내는 건물도 많아요.",
    steps: [
      {
        title: "가스부터 예약해요",
        detail: "이사 철에는 예약이 밀려요. 가스를 열기 전에는 가스 온수기도 쓸 수 없어요.",
      },
      {
        title: "전기를 신청해요",
        detail: "전력 회사에 주소와 입주일을 알리고, 들어간 날 차단기(ブレーカー)를 올려요.",
      },
      {
        title: "수도를 신청해요",
        detail: "계약서에 수도 요금(水道代)이 들어 있지 않다면 수도국에 사용 신청을 해요.",
      },
      {
        title: "요금을 내요",
        detail: "고지서를 편의점, 은행, 우체국에 가져가거나 자동 이체를 신청해요.",
      },
    ],
    bring: ["임대 계약서", "일본어로 적은 집 주소"],
    costs: [],
    sentenceIds: [79, 78, 80, 29],
    places: [],
    shortcutIds: ["homeAddress"],
    aliases: [
      "공과금",
      "광열비",
      "전기세",
      "가스비",
      "수도세",
      "가스 개통",
      "전기 신청",
      "온수",
      "開栓",
    ],
    sources: [SOURCES.utilities, SOURCES.utilityPayment],
  },
  homeTrouble: {
    id: "home-trouble",
    title: "집의 고장, 누수, 열쇠 분실",
    summary: "업자를 부르기 전에 관리 회사에 연락해요",
    answer:
      "빌린 집의 설비가 고장 나거나 열쇠를 잃어버리면 관리 회사(管理会社)나 집주인에게 먼저 연락해요. 낡아서 난 고장은 보통 집주인이 고쳐 주지만, 연락 없이 업자를 부르면 그 비용을 돌려받지 못할 수 있어요.",
    steps: [
      {
        title: "물이 새면 밸브부터 잠가요",
        detail:
          "싱크대 아래의 밸브(止水栓)를 시계 방향으로 돌려요. 안 돌아가면 현관 밖 수도 계량기함의 밸브(元栓)를 잠그고, 젖은 곳을 사진으로 남겨요.",
      },
      {
        title: "열쇠는 마음대로 바꾸지 않아요",
        detail:
          "관리 회사가 예비 열쇠로 열어 주기도 해요. 허락 없이 자물쇠를 바꾸면 계약 위반이 될 수 있어요.",
      },
      {
        title: "밤이나 휴일에는 긴급 창구를 찾아요",
        detail:
          "계약서의 긴급 연락처, 24시간 지원 서비스, 화재 보험의 무료 서비스를 찾아봐요. 급해서 업자를 불렀다면 영수증과 사진을 남겨요.",
      },
    ],
    bring: ["임대 계약서"],
    costs: [],
    sentenceIds: [29, 75],
    places: [],
    aliases: ["집 수리", "관리 회사", "水漏れ", "管理会社"],
    sources: [SOURCES.waterLeak, SOURCES.repairCosts, SOURCES.lostKey, SOURCES.managerClosed],
  },
} satisfies Record<string, Guide>;
