import { type ReactNode, useState } from "react";

import { PlanRow } from "@/components/planner/PlanRow";
import { PlanSheet } from "@/components/planner/PlanSheet";
import { SyncNote } from "@/components/planner/SyncNote";
import { GroupedList } from "@/components/ui/GroupedList";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { EmptyState } from "@/components/ui/States";
import { SwipeToDelete } from "@/components/ui/SwipeToDelete";
import { usePlanActions } from "@/hooks/planner/usePlanActions";
import { usePlans } from "@/hooks/planner/usePlans";
import { usePullToRefresh } from "@/hooks/ui/usePullToRefresh";
import { useToday } from "@/hooks/ui/useToday";
import { useConnection } from "@/providers/ConnectionProvider";

export default function PlannerScreen(): ReactNode {
  const plans = usePlans();
  const today = useToday();
  const { openPlan, createAndOpenPlan, confirmAndDeletePlan } = usePlanActions();
  const refreshProps = usePullToRefresh(useConnection().sync.syncNow);
  const [isCreating, setIsCreating] = useState(false);
  const openPlanSheet = (): void => setIsCreating(true);

  return (
    <Screen
      title="내 일정"
      actions={<IconButton icon="add" label="새 일정" onPress={openPlanSheet} />}
    >
      <GroupedList
        {...refreshProps}
        items={plans}
        renderRow={(plan) => (
          <SwipeToDelete key={plan.id} onDelete={() => confirmAndDeletePlan(plan)}>
            <PlanRow plan={plan} today={today} onPress={() => openPlan(plan.id)} />
          </SwipeToDelete>
        )}
        empty={
          <EmptyState
            icon="calendar"
            title="아직 일정이 없어요"
            message="하루 일정을 직접 만들거나, 홈의 추천 코스를 그대로 담아 보세요"
            action={{ label: "일정 만들기", onPress: openPlanSheet }}
          />
        }
        footer={plans.length > 0 && <SyncNote isSynced={plans.every((plan) => plan.isSynced)} />}
      />
      {isCreating && (
        <PlanSheet
          title="새 일정"
          initialValues={{ title: "", date: today }}
          onSave={(header) => createAndOpenPlan(header)}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}
