import type { Source } from "@/content/source";

export type WasteCategory = "burnable" | "non_burnable" | "recyclable" | "bulky" | "other";

/** The city's 普通ごみ also takes glass and blades, so `burnable` is not called 타는 쓰레기. */
export const WASTE_CATEGORY_LABELS: Record<WasteCategory, string> = {
  burnable: "일반 쓰레기",
  non_burnable: "안 타는 쓰레기",
  recyclable: "재활용",
  bulky: "대형 쓰레기",
  other: "별도 처리",
};

export type WasteStreamId =
  | "regular"
  | "cans_bottles"
  | "plastic"
  | "paper_clothes"
  | "bulky"
  | "small_electronics"
  | "courier"
  | "rechargeable"
  | "drop_off"
  | "computers"
  | "not_collected";

export type WasteStream = {
  id: WasteStreamId;
  name_ko: string;
  name_ja: string;
  category: WasteCategory;
  /** On how many fixed weekdays it is collected; 0 when it is booked or carried somewhere. */
  daysAWeek: 0 | 1 | 2;
  howTo: string;
};

// prettier-ignore
export const WASTE_STREAMS: readonly WasteStream[] = [
  { id: "regular", name_ko: "일반 쓰레기", name_ja: "普通ごみ", category: "burnable", daysAWeek: 2,
    howTo: "음식물과 30cm 이하의 물건(막대 모양은 1m 이하)을 속이 보이는 봉투에 담아요. 유리, 도자기, 우산도 여기에 넣어요." },
  { id: "cans_bottles", name_ko: "캔·병·페트병", name_ja: "資源ごみ", category: "recyclable", daysAWeek: 1,
    howTo: "캔, 유리병, 페트병과 30cm 이하의 금속 생활용품을 헹궈서 한 봉투에 담아요. 스프레이와 부탄가스 캔만 다른 봉투에 담아요." },
  { id: "plastic", name_ko: "플라스틱", name_ja: "プラスチック資源", category: "recyclable", daysAWeek: 1,
    howTo: "プラ 표시가 있는 포장재와, 전부 플라스틱으로 된 30cm 이하의 제품을 한 봉투에 담아요. 페트병은 넣지 않아요." },
  { id: "paper_clothes", name_ko: "종이·의류", name_ja: "古紙・衣類", category: "recyclable", daysAWeek: 1,
    howTo: "신문, 골판지, 종이 팩, 잡지, 그 밖의 종이, 옷의 여섯 가지로 나눠서 내요. 동네의 집단 회수(資源集団回収)에서 받는 품목은 거기에 내요." },
  { id: "bulky", name_ko: "대형 쓰레기", name_ja: "粗大ごみ", category: "bulky", daysAWeek: 0,
    howTo: "30cm가 넘는 물건, 1m가 넘는 막대, 이사처럼 한꺼번에 많이 나온 쓰레기는 예약하고 수수료를 내요." },
  { id: "small_electronics", name_ko: "소형 가전 회수함", name_ja: "小型家電リサイクル回収", category: "other", daysAWeek: 0,
    howTo: "구청 등에 있는 회수함에 넣어요. 투입구는 15×30cm이고, 개인 정보는 미리 지워요." },
  { id: "courier", name_ko: "소형 가전 택배 회수", name_ja: "小型家電リサイクル回収（宅配便）", category: "other", daysAWeek: 0,
    howTo: "회수함에 들어가지 않는 가전을 유료 택배로 보내요. 신청 방법은 오사카시 홈페이지에서 확인해 주세요." },
  { id: "rechargeable", name_ko: "충전지 회수", name_ja: "リチウムイオン電池等の回収", category: "other", daysAWeek: 0,
    howTo: "쓰레기봉투에 절대 넣지 마세요. 가게의 JBRC 회수함이나 환경사업센터(環境事業センター)의 회수함에 넣거나, 센터에 방문 수거를 신청해요." },
  { id: "drop_off", name_ko: "거점 수거", name_ja: "拠点回収", category: "other", daysAWeek: 0,
    howTo: "건전지, 형광등, 수은 체온계, 잉크 카트리지는 구청 등의 수거 거점에 가져가요. 받는 곳은 품목마다 달라요." },
  { id: "computers", name_ko: "컴퓨터 회수", name_ja: "パソコンリサイクル回収", category: "other", daysAWeek: 0,
    howTo: "컴퓨터와 모니터는 대형 쓰레기로 낼 수 없어요. 회수 방법은 제조사나 오사카시에 확인해 주세요." },
  { id: "not_collected", name_ko: "시에서 수거 안 함", name_ja: "収集しません", category: "other", daysAWeek: 0,
    howTo: "냉장고, 세탁기, 건조기, TV, 에어컨과 위험하거나 처리하기 어려운 물건은 시에서 가져가지 않아요. 판매점이나 제조사에 확인해 주세요." },
];

export const WASTE_BASICS: readonly string[] = [
  "오사카시의 규칙이에요. 히가시오사카시처럼 다른 시는 나누는 법이 달라요.",
  "지정 봉투는 없어요. 투명하거나 반투명한 봉투를 쓰면 돼요.",
  "수거 요일은 동네마다 달라요. 건물의 요일과 내놓는 시간은 관리 회사에 확인해 주세요.",
];

export const NON_BURNABLE_NOTICE =
  "오사카시에는 안 타는 쓰레기(不燃ごみ) 수거가 따로 없어요. 유리, 도자기, 칼, 우산은 일반 쓰레기로 내요. 버릴 물건의 이름으로 찾아보세요.";

export const BULKY_BOOKING = {
  url: "https://ecolife.e-tumo.jp/kankyo-osaka-u/",
  contact: {
    label: "대형 쓰레기 접수 센터",
    number: "06-6530-1530",
    hours: "월–토 09:00–17:00",
    note: "통화료가 들어요. 유선 전화라면 0120-79-0053이 무료예요. 12월 29일–1월 3일은 쉬어요.",
  },
  steps: [
    "인터넷(24시간)이나 전화로 예약해요. 수거는 빨라도 3–4일 뒤예요.",
    "수수료는 품목에 따라 200엔, 400엔, 700엔, 1,000엔 중 하나예요. 인터넷 예약은 카드나 QR 결제도 돼요.",
    "미리 결제하지 않았다면 취급하는 편의점, 슈퍼, 우체국에서 수수료권(粗大ごみ処理手数料券)을 사서, 접수 번호나 이름을 적어 붙여요.",
    "수거일 아침 8시 30분까지 내놓아요.",
  ],
} as const;

/** The licence requires this line wherever the items are shown. */
export const WASTE_CREDIT = "出典: 大阪市「品目別収集区分一覧表」(CC BY 4.0) を加工して作成";

export const WASTE_SOURCE: Source & { url: string } = {
  name: "오사카시 품목별 수거 구분 일람표",
  url: "https://www.city.osaka.lg.jp/kankyo/page/0000201907.html",
  asOf: "2026-07-06",
};
