import type { ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";
import { Surface } from "@/components/ui/Surface";
import type { AlertFinding } from "@/services/disaster/alertReader";
import { mayApply, type TermStatus } from "@/services/disaster/alertStatus";

import { SEVERITY_TONES } from "./appearance";

const STATUS_TEXTS: Partial<Record<TermStatus, { suffix?: string; note: string }>> = {
  conditional: {
    note: "이미 나왔다는 말이 아니라, 앞으로의 가능성이나 기준을 말하는 문장일 수 있어요.",
  },
  mixed: {
    note: "해제나 부정하는 말이 함께 있지만, 지금 내가 있는 곳에 해당하는지는 알 수 없어요. 확인될 때까지 조심하세요.",
  },
  lifted: {
    suffix: "해제",
    note: "해제한다고 적혀 있어요. 내가 있는 지역도 해제됐는지 확인한 뒤에 움직이세요.",
  },
  cancelled: { suffix: "취소", note: "취소한다고 적혀 있어요. 새 알림이 없는지 확인하세요." },
  replaced: { suffix: "다른 경보로 바뀜", note: "끝났다는 말이 아니에요. 바뀐 경보를 따르세요." },
  negated: {
    suffix: "없다고 적힘",
    note: "알림을 보낸 시점의 내용이에요. 다른 위험은 남아 있을 수 있으니 새 알림도 확인하세요.",
  },
};

export function TermCard({
  finding,
  isDrill,
}: {
  finding: AlertFinding;
  isDrill?: boolean;
}): ReactNode {
  const { term, spelling, status } = finding;
  const { suffix, note } = STATUS_TEXTS[status] ?? {};
  const title = suffix ? `${term.ko}: ${suffix}` : term.ko;
  const isApplicable = mayApply(status);
  const isUrgent = isApplicable && !isDrill && term.severity !== "info";
  return (
    <Surface>
      <AppText japanese variant="label" ink="muted">
        {spelling}
      </AppText>
      <AppText
        role="heading"
        variant={isUrgent ? "figure" : "heading"}
        ink={isUrgent ? SEVERITY_TONES[term.severity] : "text"}
      >
        {isDrill && term.severity !== "info" ? `[훈련] ${title}` : title}
      </AppText>
      {!!note && <AppText>{note}</AppText>}
      {isApplicable && !!term.action && (
        <AppText variant="prose" bold={isUrgent}>
          {isDrill ? `실제 상황이라면: ${term.action}` : term.action}
        </AppText>
      )}
      {isApplicable && (
        <AppText variant="label" ink="muted">
          {term.meaning}
        </AppText>
      )}
    </Surface>
  );
}
