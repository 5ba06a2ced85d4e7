import type { ReactNode } from "react";

import { Badge } from "@/components/ui/Badge";
import { Row } from "@/components/ui/Row";
import type { JapanDate } from "@/contract/japanTime";
import type { SavedPlan } from "@/hooks/planner/usePlans";
import { formatPlanSummary } from "@/services/planner/plans";

import { DateTile } from "./DateTile";
import { RefusalBadge } from "./RefusalBadge";

interface PlanRowProps {
  plan: SavedPlan;
  today: JapanDate;
  onPress(): void;
}

export function PlanRow({ plan, today, onPress }: PlanRowProps): ReactNode {
  const isPast = plan.date < today;
  return (
    <Row
      title={plan.title}
      detail={formatPlanSummary(plan)}
      onPress={onPress}
      badge={
        <>
          {plan.date === today && <Badge label="오늘" />}
          {isPast && <Badge label="지난 일정" tone="muted" />}
          <RefusalBadge planIds={[plan.id]} />
        </>
      }
      leading={<DateTile date={plan.date} isPast={isPast} />}
    />
  );
}
