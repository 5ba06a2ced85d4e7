import type { TargetType } from "@/contract/reports";
import type { ContentKind, ReportRules, Target } from "@/server/contentKind";

export function getReportRules(contentKinds: ContentKind[], targetType: TargetType): ReportRules {
  const rules = contentKinds.find(({ type }) => type === targetType)?.reports;
  if (!rules) throw new Error(`No content kind declares reports for target_type "${targetType}".`);
  return rules;
}

/** Joins the non-empty `lines`. */
export function joinLines(...lines: (string | null)[]): string {
  return lines.filter(Boolean).join("\n");
}

export function getTargetText({ title, body }: Pick<Target, "title" | "body">): string {
  return joinLines(title, body);
}
