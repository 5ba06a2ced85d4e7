import type { Guide } from "./guide";
import { HELPLINES } from "./helplines";
import { SOURCES } from "./sources";

export const TROUBLE = {
  lostPassport: {
    id: "lost-passport",
    title: "여권을 잃어버렸을 때",
    summary: "경찰에 신고하고 총영사관에서 긴급여권을 받아요",
    answer:
      "가까운 파출소(交番)나 경찰서에 분실 신고를 하고, 접수증을 들고 총영사관에 가서 긴급여권을 신청해요. 창구는 평일 9시부터 16시까지이고, 일본 공휴일과 연말연시, 삼일절·광복절 같은 한국 국경일에는 쉬어요. 총영사관에 분실을 신고하면 그 여권은 바로 무효가 되어 나중에 찾아도 쓸 수 없어요.",
    steps: [
      { title: "들렀던 곳에 먼저 물어요", detail: "숙소, 가게, 역에서 보관하고 있을 수 있어요." },
      {
        title: "경찰에 분실 신고(遺失届)를 해요",
        detail:
          "접수증이나 접수 번호를 꼭 받아요. 말이 안 통하면 영사콜센터가 24시간 전화로 통역해 줘요.",
      },
      {
        title: "여권 사진을 준비해요",
        detail: "흰 배경에 가로 3.5cm, 세로 4.5cm예요. 신분증도 잃어버렸다면 사본이라도 가져가요.",
      },
      {
        title: "총영사관에서 긴급여권을 신청해요",
        detail:
          "도쿄의 대사관은 업무일로 1–2일이 걸리고, 휴일에는 가족의 사망 같은 인도적 사유만 접수해요. 오사카는 다를 수 있으니 가기 전에 전화로 비행기 시간을 알리고 준비물과 수수료를 물어보세요. 밤과 휴일에는 긴급 전화로 걸어요.",
      },
      {
        title: "일본에 산다면 일반 여권을 받아요",
        detail: "재류카드를 가져가서 재발급을 신청해요. 1–2주쯤 걸리고 더 늦어지기도 해요.",
      },
    ],
    bring: [
      "경찰의 분실 신고 접수증",
      "여권 사진 2장",
      "신분증이나 여권 사본",
      "귀국 항공권",
      "수수료(엔화 현금)",
    ],
    costs: [],
    helpCardIds: [34, 35],
    sentenceIds: [2, 123],
    places: [{ kind: "police" }, { kind: "consulate" }],
    contactIds: ["consulate", "consulate_night", "consular_call_center"],
    aliases: [
      "여권 분실",
      "여권 도난",
      "여권 잃어버림",
      "긴급여권",
      "여권 재발급",
      "여행증명서",
      "영사관",
      "パスポート",
    ],
    sources: [
      SOURCES.emergencyPassport,
      SOURCES.passportInvalidation,
      SOURCES.passportReissue,
      SOURCES.consulateHours,
      SOURCES.consulateHolidays,
      SOURCES.consulateYearEnd,
      SOURCES.consularInterpreting,
    ],
  },
  lostWallet: {
    id: "lost-wallet",
    title: "지갑이나 물건을 잃어버렸을 때",
    summary: "카드를 정지하고 파출소에 신고해요",
    answer:
      "카드와 휴대폰부터 정지하고, 잃어버린 역이나 가게에 물어본 다음 파출소(交番)에 분실 신고(遺失届)를 해요. 신고는 어느 파출소나 경찰서에서 해도 돼요.",
    steps: [
      { title: "카드와 휴대폰을 정지해요", detail: "카드사, 은행, 통신사에 바로 연락해요." },
      {
        title: "역이나 가게에 물어요",
        detail:
          "시설 안에서 주운 물건은 경찰로 넘어가기 전까지 그곳에서 보관해요. 전철이라면 탄 시각과 칸을 말해요.",
      },
      {
        title: "파출소에 신고해요",
        detail:
          "색깔, 모양, 든 것을 적고 접수 번호를 받아요. 재류카드나 여권도 함께 잃어버렸다면 꼭 적으세요.",
      },
      {
        title: "연락이 오면 찾으러 가요",
        detail:
          "경찰은 물건을 3개월 동안 보관하지만, 우산과 옷은 2주 뒤에 처분하기도 해요. 평일 낮에 그 경찰서로 가요. 귀국한 뒤라면 위임장을 써서 다른 사람에게 부탁할 수 있어요.",
      },
    ],
    bring: ["남아 있는 신분증", "연락받을 전화번호"],
    costs: [],
    helpCardIds: [33, 35],
    sentenceIds: [128, 129, 104],
    places: [{ kind: "police" }],
    contactIds: ["consular_call_center"],
    aliases: [
      "지갑 분실",
      "분실물",
      "유실물",
      "휴대폰 분실",
      "핸드폰 분실",
      "카드 분실",
      "가방 분실",
      "도난",
      "소매치기",
      "파출소",
      "코반",
      "落とし物",
    ],
    sources: [
      SOURCES.lostPropertyAgency,
      SOURCES.lostProperty,
      SOURCES.lostPropertyPickup,
      SOURCES.consularInterpreting,
    ],
  },
  lostResidenceCard: {
    id: "lost-residence-card",
    title: "재류카드를 잃어버렸을 때",
    summary: "14일 안에 재발급을 신청해요",
    answer:
      "경찰에 분실 신고를 하고, 잃어버린 것을 안 날부터 14일 안에 출입국재류관리국에서 재발급을 신청해요. 새 카드는 원칙적으로 그날 나와요.",
    steps: [
      {
        title: "경찰에 신고해요",
        detail: "파출소나 경찰서에서 분실 신고 증명서나 접수 번호(受理番号)를 받아요.",
      },
      {
        title: "출입국재류관리국에 가요",
        detail: "구청에서는 재발급하지 않아요. 신청서는 창구에 있어요.",
      },
      { title: "한국에서 잃어버렸다면", detail: "일본에 다시 들어온 날부터 14일 안에 신청해요." },
    ],
    bring: ["여권", "증명사진(세로 4cm, 가로 3cm)", "분실 신고 증명서나 접수 번호"],
    costs: [{ label: "재발급(2024년 기준)", amount: "무료" }],
    helpCardIds: [35],
    sentenceIds: [127, 45],
    places: [{ kind: "police" }, { kind: "immigration" }],
    helplines: [HELPLINES.immigration],
    aliases: ["재류카드 분실", "재류카드 재발급", "자이류카드", "외국인등록증 분실", "在留カード"],
    sources: [
      SOURCES.residenceCardDeadline,
      SOURCES.residenceCardPapers,
      SOURCES.residenceCardPhoto,
      SOURCES.residentAdvice,
    ],
  },
  scams: {
    id: "scams",
    title: "사기 전화와 방문 판매",
    summary: "영사관은 전화로 돈이나 개인 정보를 묻지 않아요",
    answer:
      "총영사관이나 검찰이라며 범죄에 연루됐다고 하는 전화는 사기예요. 화면에 진짜 기관의 번호가 떠도 믿지 말고 끊으세요. 방문 판매나 전화 권유로 한 계약은 계약서를 받은 날을 첫날로 세어 8일 안에 취소할 수 있어요.",
    steps: [
      {
        title: "끊고 내가 다시 걸어요",
        detail:
          "마약 사건, 여권 무효화, 계좌 도용이 흔한 핑계예요. 알려 주는 사이트에는 들어가지 말고, 아래의 총영사관 번호로 직접 걸어요.",
      },
      {
        title: "돈을 보냈다면 바로 신고해요",
        detail: "은행에 알리고 경찰서에 가요. 통화 기록과 메시지는 지우지 마세요.",
      },
      {
        title: "찾아온 판매원과는 그 자리에서 계약하지 않아요",
        detail: "말로만 한 약속도 계약이 돼요.",
      },
      {
        title: "이미 계약했다면 청약을 철회해요",
        detail:
          "쿨링오프(クーリング・オフ)를 하겠다고 기록이 남는 방법으로 알려요. 다단계는 20일까지예요. 직접 가게나 인터넷에서 산 물건과 3,000엔 미만의 현금 거래는 대상이 아니에요.",
      },
    ],
    bring: ["통화 기록과 메시지", "송금 내역이나 계약서"],
    costs: [],
    sentenceIds: [146, 144, 145],
    places: [{ kind: "police" }],
    contactIds: ["police", "consulate"],
    helplines: [HELPLINES.consumer],
    aliases: [
      "사기",
      "보이스피싱",
      "스미싱",
      "영사관 사칭",
      "대사관 전화",
      "다단계",
      "쿨링오프",
      "계약 취소",
      "詐欺",
    ],
    sources: [
      SOURCES.consulateScamNotice,
      SOURCES.spoofedNumbers,
      SOURCES.coolingOff,
      SOURCES.coolingOffPeriod,
      SOURCES.consumerHotline,
    ],
  },
} satisfies Record<string, Guide>;
