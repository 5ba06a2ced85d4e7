import type { Hazard } from "@/contract/shelters";

import type { AlertTerm } from "./alertTerm";
import { ALERT_LEVELS, type AlertLevel } from "./levels";

/** Since May 2026, JMA's warnings for these four carry a level: レベル4大雨危険警報. */
const PHENOMENA: { ja: string; ko: string; hazard: Hazard }[] = [
  { ja: "大雨", ko: "호우", hazard: "flood" },
  { ja: "氾濫", ko: "범람", hazard: "flood" },
  { ja: "土砂災害", ko: "토사 재해", hazard: "landslide" },
  { ja: "高潮", ko: "폭풍 해일", hazard: "storm_surge" },
];

const GRADES = [
  { ja: "特別警報", ko: "특별 경보", alertLevel: ALERT_LEVELS[5] },
  { ja: "危険警報", ko: "위험 경보", alertLevel: ALERT_LEVELS[4] },
  { ja: "警報", ko: "경보", alertLevel: ALERT_LEVELS[3] },
  { ja: "注意報", ko: "주의보", alertLevel: ALERT_LEVELS[2] },
];

function describeEquivalent({ level, severity, action }: AlertLevel): Omit<AlertTerm, "ja" | "ko"> {
  const meaning = `레벨 ${level}에 해당하는 기상 정보예요. 지자체의 대피 정보는 따로 나와요.`;
  return { level, severity, action, meaning };
}

function createLevelTerms(alertLevel: AlertLevel): AlertTerm[] {
  const name = `レベル${alertLevel.level}`;
  const ko = `경계 레벨 ${alertLevel.level}`;
  return [
    alertLevel,
    { ...alertLevel, ja: `警戒${name}`, aliases: [name], ko },
    {
      ...describeEquivalent(alertLevel),
      ja: `警戒${name}相当`,
      aliases: [`警戒${name}に相当`, `${name}相当`, `${name}に相当`],
      ko: `${ko} 상당`,
    },
  ];
}

export const LEVEL_TERMS: readonly AlertTerm[] = [
  ...Object.values(ALERT_LEVELS).flatMap(createLevelTerms),
  ...PHENOMENA.flatMap(({ ja, ko, hazard }) =>
    GRADES.map((grade) => ({
      ...describeEquivalent(grade.alertLevel),
      ja: `レベル${grade.alertLevel.level}${ja}${grade.ja}`,
      aliases: [ja + grade.ja],
      ko: `레벨 ${grade.alertLevel.level} ${ko} ${grade.ko}`,
      hazard,
    })),
  ),
];
