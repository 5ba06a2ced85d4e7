import type { ReactNode } from "react";

import { Badge } from "@/components/ui/Badge";
import { type DueDate, formatCountdown } from "@/services/checklists/checklists";
import { formatDate } from "@/services/ui/format";

const URGENT_WITHIN_DAYS = 14;

/** Only a legal deadline counts down. An advised date is shown as a recommendation. */
export function DueBadge({ dueDate }: { dueDate: DueDate }): ReactNode {
  const { date, remainingDays, isLegal } = dueDate;
  if (!isLegal && remainingDays < 0) return <Badge tone="warning" label="지금 하면 좋아요" />;
  if (!isLegal) return <Badge tone="muted" label={`${formatDate(date)}까지 권장`} />;
  return (
    <Badge
      tone={remainingDays <= URGENT_WITHIN_DAYS ? "danger" : "tint"}
      label={formatCountdown(remainingDays)}
    />
  );
}
