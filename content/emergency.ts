import type { Source } from "./source";

export type MainContactId = "fire_ambulance" | "police" | "consulate";
type SupportContactId =
  | "consulate_night"
  | "consular_call_center"
  | "visitor_hotline"
  | "nurse_line"
  | "child_nurse_line";

export type EmergencyContact<Id = MainContactId | SupportContactId> = {
  id: Id;
  label: string;
  /** As shown. Without its hyphens it is what a Japanese phone dials. */
  number: string;
  hours: string;
  /** True only where Korean is known to be spoken. */
  korean_spoken: boolean;
  note: string;
};

export const MAIN_CONTACTS: readonly EmergencyContact<MainContactId>[] = [
  {
    id: "fire_ambulance",
    label: "화재 · 구급",
    number: "119",
    hours: "무료 · 24시간",
    korean_spoken: false,
    note: "구급차는 무료지만 병원 진료비는 내야 해요.",
  },
  {
    id: "police",
    label: "경찰",
    number: "110",
    hours: "무료 · 24시간",
    korean_spoken: false,
    note: "주소나 눈에 띄는 건물을 말해 주세요. 연결이 늦어도 끊지 말고 기다려 주세요.",
  },
  {
    id: "consulate",
    label: "주오사카 총영사관",
    number: "06-4256-2345",
    hours: "평일 09:00–16:00",
    korean_spoken: true,
    note: "여권을 잃어버렸거나 사건·사고를 당했을 때 걸어요. 쉬는 날은 총영사관에 확인해 주세요.",
  },
];

export const SUPPORT_TOPIC_LABELS = { medical: "아플 때 전화 상담", consular: "사건·사고와 통역" };

type SupportContact = EmergencyContact<SupportContactId> & {
  topic: keyof typeof SUPPORT_TOPIC_LABELS;
};

// The nurse lines use their ordinary numbers, since IP phones can't dial #7119 and #8000.
// Whether they offer interpreters is unknown.
export const SUPPORT_CONTACTS: readonly SupportContact[] = [
  {
    id: "consulate_night",
    topic: "consular",
    label: "총영사관 야간·휴일 긴급",
    number: "090-3050-0746",
    hours: "근무 시간 외에 받아요",
    korean_spoken: true,
    note: "급한 사건·사고일 때 걸어요. 받지 않으면 영사콜센터로 걸어 주세요.",
  },
  {
    id: "consular_call_center",
    topic: "consular",
    label: "영사콜센터",
    number: "+82-2-3210-0404",
    hours: "24시간",
    korean_spoken: true,
    note: "서울의 영사안전콜센터예요. 경찰서나 병원에서 일본어 통역을 받을 수 있고, 국제전화 요금이 들어요.",
  },
  {
    id: "nurse_line",
    topic: "medical",
    label: "구급차를 불러야 할까요?",
    number: "06-6582-7119",
    hours: "24시간",
    korean_spoken: false,
    note: "구급안심센터 오사카(#7119)예요. 일본어만 통할 수도 있어요. 위급해 보이면 상담하지 말고 바로 119에 걸어 주세요.",
  },
  {
    id: "child_nurse_line",
    topic: "medical",
    label: "밤에 아이가 아플 때",
    number: "06-6765-3650",
    hours: "19:00–08:00",
    korean_spoken: false,
    note: "오사카부 소아 구급 전화 상담(#8000)이에요. 지금 병원에 가야 할지 물어봐요. 일본어만 통할 수도 있어요.",
  },
  {
    id: "visitor_hotline",
    topic: "medical",
    label: "JNTO 여행자 핫라인",
    number: "050-3816-2787",
    hours: "24시간",
    korean_spoken: true,
    note: "여행 중에 아프거나 사고, 재해를 만났을 때 일본정부관광국이 안내해 줘요.",
  },
];

export const EMERGENCY_SOURCE: Source = {
  name: "주오사카 총영사관, 외교부, 오사카부, 오사카부 경찰, JNTO",
  url: "https://overseas.mofa.go.kr/jp-osaka-ko/index.do",
  asOf: "2026-11-05",
};
