import type { Severity } from "./alertTerm";

export interface AlertLevel {
  level: number;
  ja: string;
  ko: string;
  issuer: string;
  severity: Severity;
  meaning: string;
  action: string;
}

export const ALERT_LEVELS = {
  5: {
    level: 5,
    ja: "緊急安全確保",
    ko: "긴급 안전 확보",
    issuer: "지자체",
    severity: "danger",
    meaning: "재난이 이미 났거나 임박했어요. 레벨 5는 나오지 않을 때도 있으니 기다리면 안 돼요.",
    action:
      "목숨이 위험해요. 밖이 위험하면 지금 있는 곳이나 바로 옆 건물의 더 높은 층으로 즉시 가세요.",
  },
  4: {
    level: 4,
    ja: "避難指示",
    ko: "피난 지시",
    issuer: "지자체",
    severity: "danger",
    meaning: "재난이 날 위험이 높아, 대상 지역에 대피를 지시하는 단계예요.",
    action: "위험한 곳에 있는 사람은 모두 지금 대피하세요.",
  },
  3: {
    level: 3,
    ja: "高齢者等避難",
    ko: "고령자 등 피난",
    issuer: "지자체",
    severity: "warning",
    meaning: "재난이 날 우려가 있는 단계예요.",
    action:
      "노인, 아이, 장애인처럼 시간이 걸리는 사람은 위험한 곳에서 지금 대피하세요. 다른 사람도 준비하세요.",
  },
  2: {
    level: 2,
    ja: "注意報",
    ko: "주의보",
    issuer: "기상청",
    severity: "info",
    meaning: "재난으로 이어질 수 있어 주의하는 단계예요.",
    action: "재해 지도에서 대피할 곳과 가는 길을 확인하세요.",
  },
  1: {
    level: 1,
    ja: "早期注意情報",
    ko: "조기 주의 정보",
    issuer: "기상청",
    severity: "info",
    meaning: "앞으로 날씨가 나빠질 수 있어요.",
    action: "최신 기상 정보를 확인하세요.",
  },
} satisfies Record<number, AlertLevel>;
