import { type ReactNode, useState } from "react";

import { IconButton } from "@/components/ui/IconButton";
import { formatDayNumber } from "@/contract/trips";
import type { SavedPlan } from "@/hooks/planner/usePlans";
import { formatPlanSummary } from "@/services/planner/plans";
import { editPlan } from "@/stores/planner/planner";

import { PlanSheet } from "./PlanSheet";
import { TitleCard } from "./TitleCard";

const EDIT_LABEL = "이름과 날짜 바꾸기";

export function PlanHeaderCard({ plan }: { plan: SavedPlan }): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  if (plan.tripDay)
    return (
      <TitleCard title={formatDayNumber(plan.tripDay.dayIndex)} summary={formatPlanSummary(plan)} />
    );
  return (
    <TitleCard title={plan.title} summary={formatPlanSummary(plan)}>
      <IconButton
        icon="edit"
        ground="tintSoft"
        label={EDIT_LABEL}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <PlanSheet
          title={EDIT_LABEL}
          initialValues={{ title: plan.title, date: plan.date }}
          onSave={(_header, changes) => editPlan(plan.id, changes)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </TitleCard>
  );
}
