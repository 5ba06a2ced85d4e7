import type { Guide } from "./guide";
import { SOURCES } from "./sources";

export const HEALTH = {
  insurance: {
    id: "health-insurance",
    title: "국민건강보험",
    summary: "가입하면 병원비의 30%만 내요",
    answer:
      "재류 기간이 3개월을 넘고 직장의 건강보험에 들지 않았다면 14일 안에 국민건강보험(国民健康保険)에 가입해요. 병원에서는 보통 진료비의 30%만 내요. 보험료는 작년 소득으로 정하고, 늦게 가입해도 최대 2년 전 것까지 청구돼요.",
    steps: [
      { title: "구청에서 가입해요", detail: "전입신고를 하는 날 함께 해요." },
      {
        title: "소득이 없어도 신고해요",
        detail: "작년 소득이 없거나 적다고 신고해야 보험료를 깎아 줘요.",
      },
      {
        title: "보험증 대신 쓸 것을 받아요",
        detail:
          "예전의 보험증은 2024년 12월에 발급이 끝났어요. 마이넘버 카드를 보험증으로 등록하거나 자격확인서(資格確認書)를 받아요.",
      },
      { title: "고지서로 보험료를 내요", detail: "편의점, 은행, 우체국에서 낼 수 있어요." },
      {
        title: "병원비가 많이 나오면 돌려받아요",
        detail: "한 달 부담액이 한도를 넘으면 넘은 만큼을 고액 요양비(高額療養費)로 돌려줘요.",
      },
    ],
    bring: ["재류카드", "여권"],
    costs: [{ label: "병원에서 내는 돈", amount: "보통 진료비의 30%" }],
    sentenceIds: [37, 38, 39, 130],
    places: [{ kind: "ward_office" }],
    shortcutIds: ["hospitals"],
    aliases: [
      "건강보험",
      "의료보험",
      "보험증",
      "보험료",
      "마이나 보험증",
      "자격확인서",
      "国民健康保険",
      "保険証",
    ],
    sources: [
      SOURCES.cityInsurance,
      SOURCES.insuranceEligibility,
      SOURCES.insuranceForStudents,
      SOURCES.insuranceCards,
    ],
  },
  doctor: {
    id: "seeing-a-doctor",
    title: "병원 가는 법",
    summary: "동네 의원부터, 처방전은 4일 안에",
    answer:
      "가벼운 증상이면 동네 의원(クリニック)부터 가요. 소개장 없이 큰 병원에 가면 진료비와 별도로 7,000엔 이상을 더 낼 수 있어요. 숨쉬기 힘들거나 의식이 흐리면 바로 119에 전화하세요.",
    steps: [
      {
        title: "진료과를 골라요",
        detail:
          "감기와 배탈은 내과(内科), 삐거나 다쳤으면 정형외과(整形外科), 귀와 코는 이비인후과(耳鼻科), 이는 치과(歯科)예요.",
      },
      {
        title: "접수하고 문진표를 써요",
        detail:
          "보험증으로 등록한 마이넘버 카드나 자격확인서를 내요. 카드 결제가 안 되는 곳이 많아요.",
      },
      {
        title: "약국에서 약을 받아요",
        detail: "처방전은 받은 날과 휴일을 포함해 4일 동안만 쓸 수 있어요.",
      },
      {
        title: "여행자는 서류를 챙겨요",
        detail:
          "전액을 내고 여행자 보험에 청구하니 영수증과 진단서를 받아 두세요. 가기 전에 보험사에 전화하면 제휴 병원을 알려 줘요.",
      },
    ],
    bring: [
      "마이넘버 카드나 자격확인서",
      "여행자는 여권과 보험 증서",
      "현금 1만 엔쯤",
      "먹고 있는 약",
    ],
    costs: [
      { label: "일본 건강보험이 있을 때", amount: "보통 진료비의 30%" },
      { label: "없을 때", amount: "전액" },
      { label: "소개장 없이 큰 병원 초진", amount: "7,000엔 이상 추가" },
    ],
    sentenceIds: [1, 2, 3, 12, 131, 15],
    places: [{ kind: "hospital" }, { kind: "after_hours_clinic" }],
    contactIds: ["nurse_line", "visitor_hotline"],
    shortcutIds: ["hospitals", "helpCards"],
    aliases: [
      "아플 때",
      "진료",
      "병원비",
      "처방전",
      "내과",
      "치과",
      "클리닉",
      "여행자 보험",
      "소개장",
    ],
    sources: [
      SOURCES.clinics,
      SOURCES.referralFee,
      SOURCES.uninsuredVisit,
      SOURCES.prescriptions,
      SOURCES.insuranceCards,
    ],
  },
  drugstore: {
    id: "drugstore",
    title: "드러그스토어에서 약 사기",
    summary: "한국에 못 가져가는 약도 있어요",
    answer:
      "감기약, 진통제, 위장약은 대부분 처방전 없이 살 수 있어요. 상자에 第1類나 要指導라고 적힌 약은 약사가 있을 때만 팔아요. 대부분의 이브(EVE) 진통제처럼 한국에서 마약류로 정한 성분이 든 약은 한국에 가져갈 수 없어요.",
    steps: [
      {
        title: "진열대의 이름을 찾아요",
        detail:
          "감기약은 かぜ薬, 해열 진통제는 解熱鎮痛薬, 위장약은 胃腸薬, 정장제는 整腸薬이에요.",
      },
      {
        title: "약사나 등록 판매자에게 물어요",
        detail: "임신 중이거나, 다른 약을 먹고 있거나, 아이에게 먹일 약이라면 사기 전에 말하세요.",
      },
      {
        title: "한국에 가져갈 약은 성분을 봐요",
        detail:
          "アリルイソプロピルアセチル尿素가 든 진통제는 세관에서 걸려요. 감기약과 수면제에도 금지 성분이 든 것이 있어요. 그 밖의 일반 약은 6병이나 3개월분까지예요.",
      },
    ],
    bring: ["먹고 있는 약"],
    costs: [],
    sentenceIds: [133, 132, 13, 14, 4, 5],
    places: [],
    aliases: [
      "약국",
      "감기약",
      "진통제",
      "두통약",
      "해열제",
      "소화제",
      "드럭스토어",
      "상비약",
      "이브",
      "약 반입",
    ],
    sources: [
      SOURCES.medicineClasses,
      SOURCES.bannedPainkiller,
      SOURCES.bannedPainkillerProducts,
      SOURCES.medicineImport,
    ],
  },
} satisfies Record<string, Guide>;
