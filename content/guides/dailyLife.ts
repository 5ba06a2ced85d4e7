import type { Guide } from "./guide";
import { SOURCES } from "./sources";

export const DAILY_LIFE = {
  phone: {
    id: "phone",
    title: "휴대폰 개통",
    summary: "주소가 적힌 재류카드와 결제 수단이 필요해요",
    answer:
      "전입신고를 마친 재류카드와 본인 명의의 신용카드나 일본 계좌가 있으면 개통할 수 있어요. 은행이 전화번호를 묻기 때문에 신용카드로 휴대폰부터 만드는 편이 쉬워요. 119와 110에 걸 수 있도록 음성 통화가 되는 요금제를 고르세요.",
    steps: [
      { title: "전입신고부터 해요", detail: "재류카드에 주소가 없으면 본인 확인이 되지 않아요." },
      {
        title: "음성 통화 요금제를 골라요",
        detail:
          "音声通話라고 적힌 것을 고르세요. 데이터 전용(データ専用)으로는 전화를 걸 수 없어요.",
      },
      {
        title: "매장이나 인터넷에서 신청해요",
        detail:
          "이름은 재류카드에 적힌 대로 써요. 한국에서 쓰던 휴대폰에 넣을 SIM이나 eSIM만 계약해도 돼요.",
      },
      {
        title: "해지 조건을 적어 둬요",
        detail: "귀국한다고 저절로 해지되지 않아요. 기기 할부금이 남으면 그것도 내야 해요.",
      },
    ],
    bring: ["주소가 적힌 재류카드", "여권", "본인 명의의 신용카드나 일본 계좌"],
    costs: [],
    sentenceIds: [114, 115, 116],
    places: [],
    aliases: ["핸드폰", "폰 개통", "유심", "esim", "알뜰폰", "통신사", "일본 번호", "格安SIM"],
    sources: [SOURCES.phoneContract, SOURCES.phoneConditions, SOURCES.dataOnlySim],
  },
  redelivery: {
    id: "redelivery",
    title: "택배를 못 받았을 때",
    summary: "부재 연락표로 재배달을 신청해요",
    answer:
      "우편함에 든 부재 연락표(ご不在連絡票)를 보고 인터넷이나 전화로 받을 날짜를 정해요. 우체국은 신청해야 다시 오고, 보통 7일이 지나면 보낸 사람에게 돌려보내요.",
    steps: [
      {
        title: "연락표를 읽어요",
        detail: "배송 회사, 조회 번호(追跡番号), 보관 기한(保管期限)을 찾아요.",
      },
      {
        title: "재배달을 신청해요",
        detail:
          "연락표에 적힌 사이트에서 번호를 넣고 날짜와 시간대를 골라요. 일본어로 말하지 않아도 돼요.",
      },
      {
        title: "집을 비운다면 찾으러 가요",
        detail:
          "물건을 보관 중인 우체국에 연락표와 신분증을 가져가요. 다른 주소로 보내 달라고 해도 돼요.",
      },
    ],
    bring: ["부재 연락표", "주소가 적힌 신분증(창구에서 받을 때)"],
    costs: [],
    sentenceIds: [77, 75],
    places: [],
    aliases: [
      "택배",
      "재배달",
      "재배송",
      "부재표",
      "부재중",
      "소포 수령",
      "등기",
      "우체국 재배달",
      "EMS 수령",
      "不在票",
      "再配達",
    ],
    sources: [SOURCES.redelivery, SOURCES.postalPickup],
  },
  bicycle: {
    id: "bicycle",
    title: "자전거 규칙과 범칙금",
    summary: "보험은 의무, 휴대폰을 보며 타면 12,000엔",
    answer:
      "오사카부에서 자전거를 타려면 배상 책임 보험에 들어야 해요. 2026년 4월부터는 16세 이상이 교통 규칙을 어기면 자전거도 범칙금(青切符)을 내요.",
    steps: [
      {
        title: "살 때 방범 등록을 해요",
        detail: "자전거 가게에서 방범 등록(防犯登録)을 부탁하고 등록증을 보관해요.",
      },
      {
        title: "보험에 들어요",
        detail: "사고를 냈을 때 상대방의 피해를 물어 주는 보험이어야 해요.",
      },
      {
        title: "신호와 일시 정지를 지켜요",
        detail:
          "止まれ 표지 앞에서는 완전히 멈추고, 밤에는 라이트를 켜요. 우산을 쓰거나 휴대폰을 들고 타면 안 돼요.",
      },
      {
        title: "자전거 주차장(駐輪場)에 세워요",
        detail:
          "길에 세웠다가 철거되면 보관소에 찾으러 가요. 오사카시는 20일 동안 보관한 뒤 처분해요.",
      },
    ],
    bring: ["재류카드"],
    costs: [
      { label: "휴대폰을 들고 운전", amount: "12,000엔" },
      { label: "신호 위반", amount: "6,000엔" },
      { label: "일시 정지 위반, 라이트 끄고 운전", amount: "각 5,000엔" },
      { label: "우산, 주변 소리가 안 들리는 이어폰", amount: "각 5,000엔" },
      { label: "둘이 타기", amount: "3,000엔" },
    ],
    sentenceIds: [108, 143],
    places: [],
    aliases: [
      "자전거 보험",
      "자전거 벌금",
      "자전거 철거",
      "방범 등록",
      "아오킷푸",
      "주륜장",
      "自転車",
      "青切符",
    ],
    sources: [
      SOURCES.bicycleFines,
      SOURCES.bicycleAge,
      SOURCES.bicycleInsurance,
      SOURCES.bicycleRemoval,
    ],
  },
  drivingLicence: {
    id: "driving-licence",
    title: "운전면허 바꾸기",
    summary: "한국 면허는 필기와 실기가 면제돼요",
    answer:
      "한국 면허는 필기와 실기 없이 서류 심사와 적성 검사로 바꿀 수 있어요(外免切替). 면허를 딴 뒤 한국에 3개월 이상 머문 기록과 오사카부의 주민표가 있어야 해요. 번역문은 총영사관이나 JAF처럼 지정된 곳에서 만든 것만 받아요.",
    steps: [
      {
        title: "번역문을 받아요",
        detail: "총영사관이나 JAF에 신청해요. 직접 번역한 것은 안 돼요.",
      },
      {
        title: "한국에 머문 기록을 준비해요",
        detail:
          "옛 여권도 챙기세요. 자동 출입국 심사로 여권에 도장이 없다면 출입국 기록을 따로 떼요.",
      },
      {
        title: "운전면허시험장에 가요",
        detail: "가도마(門真) 시험장은 예약제예요. 예약 방법은 오사카부 경찰 홈페이지에 올라와요.",
      },
    ],
    bring: [
      "한국 면허증과 앞뒷면 사본",
      "총영사관이나 JAF의 번역문",
      "국적이 나온 주민표(6개월 안에 뗀 것)",
      "재류카드",
      "여권과 그 사본",
      "출입국 기록과 운전경력증명서",
      "증명사진",
    ],
    costs: [],
    sentenceIds: [158, 45, 47],
    places: [{ kind: "consulate" }, { kind: "ward_office" }],
    aliases: ["면허 교환", "면허 전환", "일본 면허", "운전면허증", "외면 전환", "外免切替"],
    sources: [
      SOURCES.licencePolice,
      SOURCES.licenceBooking,
      SOURCES.licenceResidentRecord,
      SOURCES.licenceExemption,
    ],
  },
  parcels: {
    id: "parcels",
    title: "한국으로 택배 보내기",
    summary: "송장은 우체국 홈페이지에서 만들어요",
    answer:
      "우체국의 EMS나 국제 소포(国際小包)로 30kg까지 보낼 수 있어요. EMS가 가장 빠르고, 2kg 이하라면 소형 포장물(小形包装物)이 더 싸요. 물건을 보낼 때 손으로 쓴 송장은 받지 않아요.",
    steps: [
      {
        title: "품목을 적어 가며 포장해요",
        detail: "송장에 물건마다 영어 이름과 가격을 적어야 해요.",
      },
      {
        title: "송장을 만들어 우체국에 가요",
        detail:
          "일본 우체국 홈페이지(国際郵便マイページ)에서 만들어요. 내용이 부정확하면 한국에서 통관이 늦어지거나 반송될 수 있고, 요금은 돌려받지 못해요.",
      },
    ],
    bring: ["받는 사람의 영문 이름과 주소"],
    costs: [],
    sentenceIds: [117],
    places: [],
    aliases: ["국제 택배", "국제 우편", "소포", "우체국", "EMS", "배편", "선편", "国際小包"],
    sources: [
      SOURCES.parcelKinds,
      SOURCES.parcelSpeed,
      SOURCES.parcelLabels,
      SOURCES.parcelToKorea,
    ],
  },
  eraYears: {
    id: "era-years",
    title: "일본 연호 계산",
    summary: "레이와 연도에 2018을 더하면 서기예요",
    answer:
      "관공서 서류에는 연도를 연호(和暦)로 쓰는 칸이 많아요. 레이와는 2018, 헤이세이는 1988, 쇼와는 1925를 더하면 서기가 되고, 서기에서 빼면 연호가 돼요. 첫해는 元年이라고 써요.",
    steps: [
      { title: "레이와(令和)", detail: "2019년 5월 1일부터예요. 2027년은 레이와 9년이에요." },
      { title: "헤이세이(平成)", detail: "1989년부터예요. 2000년은 헤이세이 12년이에요." },
      { title: "쇼와(昭和)", detail: "1926년부터예요. 1985년은 쇼와 60년이에요." },
    ],
    bring: [],
    costs: [],
    sentenceIds: [123],
    places: [],
    aliases: [
      "레이와",
      "헤이세이",
      "쇼와",
      "연도 변환",
      "년도",
      "와레키",
      "和暦",
      "令和",
      "平成",
      "昭和",
    ],
    sources: [SOURCES.eraReiwa, SOURCES.eraConversion],
  },
} satisfies Record<string, Guide>;
