import type { AlertTerm } from "@/content/disaster/alertTerm";
import type { Hazard } from "@/contract/shelters";

import { classifyTokens, mayApply, type TermStatus } from "./alertStatus";
import { normalizeAlert, tokenizeAlert } from "./alertTokens";

export const MAX_ALERT_LENGTH = 5000;

export interface AlertFinding {
  term: AlertTerm;
  /** As first written in the alert. */
  spelling: string;
  status: TermStatus;
}

/** "unclear" means that 訓練 occurs without saying whether this alert is one. */
export type DrillStatus = "drill" | "not_drill" | "unclear";

export interface AlertReading {
  /** Each term once, the most urgent first. */
  findings: AlertFinding[];
  drillStatus?: DrillStatus;
  /** The hazard whose evacuation sites to offer. */
  hazard?: Hazard;
}

const DRILL_DENIAL =
  /(?:訓練|テスト|試験)(?:放送|配信)?[」】]?(?:では?|じゃ)(?:ありません|ございません|な[いく])/;
const DRILL_MARKER =
  /[【[(<《]訓練(?:通報|放送|配信|メール)?[】\])>》]|(?:訓練|テスト|試験)(?:通報|放送|配信|メール)?です(?![かが])|^訓練(?:通報|、?訓練)/;
/** A drill is called off when a real disaster interrupts it. */
const DRILL_INTERRUPTION = /中止|中断|実際に|本物/;
/** An earthquake is last, because its sites are open ground that water can reach. */
const HAZARD_PRIORITY: Hazard[] = ["tsunami", "storm_surge", "landslide", "flood", "earthquake"];
const URGENCY_RANKS = { danger: 0, warning: 1, inapplicable: 2, info: 3 };

function getDrillStatus(normalizedText: string): DrillStatus | undefined {
  const text = normalizedText.replaceAll("\n", "");
  if (DRILL_DENIAL.test(text)) return "not_drill";
  if (DRILL_MARKER.test(text) && !DRILL_INTERRUPTION.test(text)) return "drill";
  return text.includes("訓練") ? "unclear" : undefined;
}

/** Combines the statuses of two occurrences of one term. */
function mergeStatuses(first: TermStatus, second: TermStatus): TermStatus {
  if (first === second) return first;
  if (mayApply(first) !== mayApply(second) || first === "mixed" || second === "mixed")
    return "mixed";
  return mayApply(first) ? "mentioned" : first;
}

/** Lower is more urgent. A lifted or negated term follows the warnings and precedes plain vocabulary. */
function getUrgencyRank({ term, status }: AlertFinding): number {
  return mayApply(status) ? URGENCY_RANKS[term.severity] : URGENCY_RANKS.inapplicable;
}

function compareUrgency(left: AlertFinding, right: AlertFinding): number {
  return (
    getUrgencyRank(left) - getUrgencyRank(right) ||
    Number(right.term.level === 5) - Number(left.term.level === 5) ||
    Number(!!right.term.action) - Number(!!left.term.action)
  );
}

/** Finds the known terms of a Japanese alert. It does not translate: areas and times are not read. */
export function readAlert(alertText: string): AlertReading {
  const text = normalizeAlert(alertText);
  const findingsByTerm = new Map<AlertTerm, AlertFinding>();
  for (const { term, spelling, status } of classifyTokens(text, tokenizeAlert(text))) {
    const earlier = findingsByTerm.get(term);
    if (earlier) earlier.status = mergeStatuses(earlier.status, status);
    else findingsByTerm.set(term, { term, spelling, status });
  }
  const findings = [...findingsByTerm.values()].sort(compareUrgency);
  const hazard = HAZARD_PRIORITY.find((candidate) =>
    findings.some(({ term, status }) => term.hazard === candidate && mayApply(status)),
  );
  return { findings, drillStatus: getDrillStatus(text), hazard };
}
