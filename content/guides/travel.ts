import type { Guide } from "./guide";
import { SOURCES } from "./sources";

export const TRAVEL = {
  entry: {
    id: "entering-japan",
    title: "일본 입국 준비",
    summary: "90일까지 무비자, 고기와 과일은 안 돼요",
    answer:
      "한국 여권이면 관광으로 90일까지 비자 없이 머물 수 있어요. Visit Japan Web에 미리 등록하면 종이 신고서 대신 QR 코드로 입국 심사와 세관을 지나요. 고기가 든 음식과 생과일은 조금이라도 가져갈 수 없어요.",
    steps: [
      {
        title: "Visit Japan Web에 등록해요",
        detail:
          "여권, 항공편, 숙소를 입력하고 QR 코드를 받아요. 등록하지 않았다면 종이 신고서를 쓰면 돼요.",
      },
      {
        title: "짐에서 고기와 과일을 빼요",
        detail:
          "육포, 소시지, 햄, 남은 기내식도 안 돼요. 어기면 300만 엔 이하의 벌금이나 구금형을 받을 수 있어요.",
      },
      {
        title: "여권과 QR 코드를 보여 줘요",
        detail: "무비자로 들어와서는 돈을 받는 일을 할 수 없어요.",
      },
    ],
    bring: ["여권", "귀국 항공권", "숙소의 주소와 전화번호"],
    costs: [{ label: "Visit Japan Web", amount: "무료" }],
    sentenceIds: [156, 75],
    places: [{ stationId: "kansai-airport" }],
    aliases: [
      "비짓재팬",
      "비지트 재팬 웹",
      "visit japan web",
      "입국 심사",
      "입국 신고서",
      "무비자",
      "반입 금지",
      "여행 준비물",
    ],
    sources: [
      SOURCES.visaFree,
      SOURCES.visitJapanWeb,
      SOURCES.quarantine,
      SOURCES.quarantinePenalty,
    ],
  },
  airport: {
    id: "airport-to-city",
    title: "간사이공항에서 시내 가기",
    summary: "난바는 난카이, 우메다는 JR이나 리무진 버스",
    answer:
      "난바로 간다면 난카이 공항급행이 약 45분에 970엔이에요. 우메다(오사카역)는 JR 간쿠 쾌속이 약 70분에 1,200엔쯤이고, 짐이 많으면 리무진 버스가 편해요.",
    steps: [
      {
        title: "역으로 가요",
        detail:
          "역은 제1터미널과 이어져 있어요. 제2터미널에 내렸다면 연락 버스를 타요. 난카이와 JR은 개찰구가 달라요.",
      },
      {
        title: "난바는 난카이를 타요",
        detail:
          "공항급행(空港急行)은 교통카드만 찍고 타요. 특급 라피트는 40분이 안 걸리고 특급권이 따로 필요해요.",
      },
      {
        title: "덴노지와 우메다는 JR을 타요",
        detail:
          "간쿠 쾌속(関空快速)이 갈아타지 않고 가요. 신오사카와 교토는 특급권을 사서 하루카를 타요.",
      },
      {
        title: "짐이 많으면 버스를 타요",
        detail: "두 터미널에서 모두 탈 수 있고, 우메다까지 1시간쯤 걸려요.",
      },
      {
        title: "돌아갈 때 JR은 1–4호차에 타요",
        detail: "간쿠 쾌속의 5–8호차는 히네노역에서 떨어져 와카야마로 가요.",
      },
    ],
    bring: ["교통카드나 현금"],
    costs: [
      { label: "난카이 공항급행(난바)", amount: "970엔" },
      { label: "난카이 라피트(난바, 정가)", amount: "1,670엔" },
      { label: "JR 간쿠 쾌속(오사카역)", amount: "1,200엔쯤" },
      { label: "리무진 버스(우메다)", amount: "1,800엔" },
    ],
    sentenceIds: [96, 150, 97, 147, 103],
    places: [
      { stationId: "kansai-airport" },
      { stationId: "nankai-namba" },
      { stationId: "osaka" },
    ],
    aliases: [
      "공항",
      "칸사이공항",
      "공항에서 난바",
      "공항에서 우메다",
      "공항 가는 법",
      "라피트",
      "하루카",
      "리무진 버스",
      "공항버스",
      "KIX",
      "関西空港",
    ],
    sources: [
      SOURCES.airportFares,
      SOURCES.jrFareRevision,
      SOURCES.rapit,
      SOURCES.airportRapid,
      SOURCES.airportBus,
    ],
  },
  icCard: {
    id: "ic-card",
    title: "교통카드 이코카",
    summary: "역 발매기에서 사고 현금으로 충전해요",
    answer:
      "이코카(ICOCA) 한 장으로 전철과 버스를 타고 편의점에서도 결제해요. 역 발매기에서 2,000엔에 사면 보증금 500엔을 뺀 1,500엔이 들어 있어요. 스이카가 있다면 그대로 쓰면 돼요.",
    steps: [
      { title: "발매기에서 사요", detail: "ICOCA 표시가 있는 발매기를 찾아요." },
      {
        title: "현금으로 충전해요",
        detail: "발매기나 편의점에서 チャージ(충전)를 해요. 20,000엔까지 넣을 수 있어요.",
      },
      {
        title: "탈 때와 내릴 때 찍어요",
        detail: "잔액이 모자라 못 나가면 개찰구 옆 정산기에서 충전해요.",
      },
      {
        title: "다 쓰면 환불받아요",
        detail:
          "역 창구에 돌려주면 보증금과 잔액을 줘요. 수수료는 잔액에서만 빼니, 다 쓰고 가면 500엔을 그대로 받아요.",
      },
    ],
    bring: ["현금"],
    costs: [
      { label: "카드(보증금 500엔 포함)", amount: "2,000엔" },
      { label: "환불 수수료", amount: "잔액에서 220엔까지" },
      { label: "오사카 메트로 한 번", amount: "190–390엔" },
    ],
    sentenceIds: [100, 102, 101],
    places: [{ stationId: "kansai-airport" }, { stationId: "osaka" }],
    aliases: [
      "이코카",
      "icoca",
      "IC카드",
      "스이카",
      "파스모",
      "교통카드 충전",
      "교통카드 환불",
      "지하철 타는 법",
    ],
    sources: [SOURCES.icoca, SOURCES.icocaRefund, SOURCES.passPrices],
  },
  passes: {
    id: "passes",
    title: "어떤 패스를 살까",
    summary: "지하철만 타면 엔조이 에코, 명소도 가면 주유패스",
    answer:
      "하루에 지하철을 네 번쯤 탄다면 엔조이 에코 카드가, 유료 명소를 두세 곳 넘게 간다면 오사카 주유패스가 이득이에요. 둘 다 JR은 탈 수 없어요. 교토, 나라, 고베를 한 번 왕복하는 날은 교통카드가 더 싸요.",
    steps: [
      {
        title: "엔조이 에코 카드",
        detail: "오사카 메트로와 시티버스를 하루 동안 마음껏 타요. 지하철역 발매기에서 사요.",
      },
      {
        title: "오사카 주유패스",
        detail:
          "지하철에 더해 오사카성 천수각 등 약 40곳이 무료예요. 휴대폰의 QR 코드로 쓰고 어린이권은 없어요. 우메다 공중정원은 15시까지만 무료이고, 가이유칸과 하루카스 300은 무료가 아니에요.",
      },
      {
        title: "간사이 레일웨이 패스 라이트",
        detail:
          "없어진 간사이 스루패스의 뒤를 이은 여행자 전용 패스예요. JR, 버스, 교토 지하철은 못 타고, 연속된 날짜로 2027년 3월 31일까지 써요.",
      },
    ],
    bring: ["여권(여행자 전용 패스)"],
    costs: [
      { label: "엔조이 에코 카드(평일)", amount: "820엔" },
      { label: "엔조이 에코 카드(토·일·공휴일)", amount: "620엔" },
      { label: "주유패스 1일(2027년 3월까지)", amount: "3,500엔" },
      { label: "주유패스 2일(2027년 3월까지)", amount: "5,000엔" },
      { label: "레일웨이 패스 라이트 2일", amount: "5,200엔" },
    ],
    sentenceIds: [148, 149],
    places: [{ stationId: "namba" }, { stationId: "umeda" }],
    aliases: [
      "교통 패스",
      "주유패스",
      "어메이징 패스",
      "엔조이 에코 카드",
      "1일권",
      "원데이 패스",
      "메트로 패스",
      "간사이 쓰루패스",
      "스루패스",
      "周遊パス",
    ],
    sources: [SOURCES.passPrices, SOURCES.ecoCard],
  },
  luggage: {
    id: "luggage",
    title: "짐 맡기기",
    summary: "숙소, 코인 로커, 보관소 순으로 알아봐요",
    answer:
      "호텔은 대개 체크인 전과 체크아웃한 날에 짐을 무료로 맡아 줘요. 숙소로 돌아가지 않는다면 공항 열차를 탈 역의 코인 로커나 수하물 보관소(手荷物預かり所)에 맡기세요.",
    steps: [
      { title: "숙소에 먼저 부탁해요", detail: "프런트가 없는 숙소는 맡아 주지 않기도 해요." },
      {
        title: "코인 로커에 넣어요",
        detail:
          "난바는 미도스지선 북동 개찰구 밖에 많고, 교통카드로도 낼 수 있어요. 위치를 찍어 두고 막차 전에 찾으세요.",
      },
      {
        title: "자리가 없으면 보관소로 가요",
        detail:
          "큰 칸은 먼저 차요. 보관소는 큰 캐리어도 받고, ecbo cloak처럼 가게에 맡기는 예약 서비스도 있어요.",
      },
    ],
    bring: ["교통카드나 동전"],
    costs: [
      { label: "작은 로커(2024년 기준)", amount: "300–400엔쯤" },
      { label: "큰 로커(2024년 기준)", amount: "500–700엔쯤" },
      { label: "보관소", amount: "수백 엔–1,000엔쯤" },
    ],
    sentenceIds: [152, 153],
    places: [{ stationId: "namba" }, { stationId: "osaka" }],
    aliases: [
      "짐 보관",
      "캐리어 보관",
      "코인 로커",
      "코인락커",
      "물품 보관함",
      "수하물",
      "コインロッカー",
    ],
    sources: [SOURCES.lockers, SOURCES.luggageStorage, SOURCES.luggageCounters],
  },
  taxFree: {
    id: "tax-free",
    title: "면세 쇼핑과 환급",
    summary: "세금을 먼저 내고 출국할 때 돌려받아요",
    answer:
      "2026년 11월부터는 가게에서 세금을 포함한 값을 내고, 출국할 때 세관의 확인을 받은 뒤 소비세를 돌려받아요. 공항에서 짐을 부치기 전에 면세 단말기에 여권을 대야 해요. 산 날부터 90일 안에 출국하는 여행자가 대상이고, 유학이나 취업 비자로는 받을 수 없어요.",
    steps: [
      {
        title: "가게에서 여권을 보여 줘요",
        detail:
          "하루에 한 가게에서 세금을 빼고 5,000엔 이상 사면 돼요. 환급받을 방법도 등록하는데, 방법과 수수료는 가게마다 달라요.",
      },
      {
        title: "먹거나 쓰지 말고 모아 둬요",
        detail:
          "한 영수증에서 하나만 없어도 그 영수증 전체를 환급받지 못해요. 이미 썼다면 단말기 대신 세관 직원에게 말해요.",
      },
      {
        title: "짐을 부치기 전에 단말기로 가요",
        detail:
          "간사이공항 제1터미널은 4층 출발 로비에, 제2터미널은 체크인 로비에 있어요. 초록색이 뜨면 끝이고, 빨간색이면 검사대에서 물건을 보여 줘요. 로비의 전용 와이파이에서 Visit Japan Web으로 해도 돼요.",
      },
      {
        title: "한국의 면세 한도도 계산해요",
        detail:
          "한 사람에 800달러까지예요. 술은 병 수와 상관없이 합쳐서 2L와 400달러, 담배는 200개비, 향수는 100mL까지 따로 면세예요.",
      },
    ],
    bring: ["여권", "산 물건 전부"],
    costs: [{ label: "면세가 되는 최소 금액", amount: "세금 빼고 5,000엔" }],
    sentenceIds: [87, 154, 84],
    places: [{ stationId: "kansai-airport" }],
    shortcutIds: ["exchange"],
    aliases: [
      "면세",
      "택스프리",
      "텍스프리",
      "택스 리펀",
      "tax free",
      "소비세 환급",
      "돈키호테 면세",
      "면세 한도",
      "세관",
      "免税",
    ],
    sources: [
      SOURCES.taxFree,
      SOURCES.taxFreeFaq,
      SOURCES.taxFreeShops,
      SOURCES.taxFreeEligibility,
      SOURCES.taxFreeLeaflet,
      SOURCES.koreanAllowance,
      SOURCES.koreanAlcoholAllowance,
    ],
  },
  travelBasics: {
    id: "travel-basics",
    title: "콘센트, 팁, 흡연",
    summary: "전압은 100V, 팁은 없고, 길에서는 금연이에요",
    answer:
      "전압은 100V이고 플러그는 납작한 두 핀이라 변환 플러그가 필요해요. 팁은 주지 않아도 돼요. 오사카 시내의 길과 공원에서는 담배를 피울 수 없어요.",
    steps: [
      {
        title: "100V에서 쓸 수 있는 기기인지 봐요",
        detail: "변환 플러그는 요도바시카메라나 빅카메라 같은 가전 매장에서도 팔아요.",
      },
      { title: "팁은 따로 내지 않아요", detail: "호텔과 식당은 계산서에 봉사료가 붙기도 해요." },
      {
        title: "담배는 흡연소에서 피워요",
        detail: "가열식 담배도 단속해요. 흡연소는 오사카시 홈페이지의 지도(喫煙所マップ)에 나와요.",
      },
    ],
    bring: ["변환 플러그(돼지코)"],
    costs: [{ label: "길거리 흡연 과태료", amount: "1,000엔" }],
    sentenceIds: [],
    helpCardIds: [54],
    places: [{ sightId: "yodobashi-umeda" }],
    aliases: [
      "전압",
      "110V",
      "220V",
      "돼지코",
      "변환 플러그",
      "변압기",
      "어댑터",
      "팁 문화",
      "흡연 구역",
      "흡연소",
      "담배 피우는 곳",
    ],
    sources: [SOURCES.voltage, SOURCES.tipping, SOURCES.streetSmoking],
  },
} satisfies Record<string, Guide>;
