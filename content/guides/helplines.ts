import type { Helpline } from "./guide";

export const HELPLINES = {
  consumer: { label: "소비자 핫라인", number: "188", note: "계약과 요금 분쟁을 상담해요" },
  immigration: {
    label: "외국인 재류 종합 인포메이션 센터",
    number: "0570-013904",
    note: "한국어 가능, 평일 8:30–17:15",
  },
  labour: {
    label: "노동 조건 상담 핫라인(한국어)",
    number: "0120-613-801",
    note: "목요일 17:00–22:00, 일요일 9:00–21:00, 연말연시 제외",
  },
} satisfies Record<string, Helpline>;
