import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { SharedPlanView } from "@/components/planner/SharedPlanView";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { EmptyState, PendingState } from "@/components/ui/States";
import { getSharedPlan, type SharedPlan } from "@/contract/planShares";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { createAndOpenPlan } from "@/hooks/planner/planActions";
import { createAndOpenTrip } from "@/hooks/trips/tripActions";
import { getFailureCode } from "@/services/api/failure";

const TITLE = "공유받은 일정";

export default function SharedPlanScreen(): ReactNode {
  const { token } = useLocalSearchParams<{ token: string }>();
  const query = useApiQuery(getSharedPlan, { params: { token } }, { staleTime: 0, gcTime: 0 });

  function copyPlan({ kind, title, start_date, hotel, days }: SharedPlan): void {
    const stopsByDay = days.map(({ stops }) => stops);
    if (kind === "plan") createAndOpenPlan({ title, date: start_date }, stopsByDay[0]);
    else createAndOpenTrip({ title, start_date, hotel, day_count: days.length }, stopsByDay);
  }

  if (query.error && ["not_found", "invalid_input"].includes(getFailureCode(query.error))) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="lock"
          title="볼 수 없는 링크예요"
          message="공유가 끝났거나 삭제됐어요. 보낸 사람에게 새 링크를 받아 주세요"
        />
      </Screen>
    );
  }
  const plan = query.data;
  return (
    <Screen
      title={TITLE}
      footer={
        plan && <Button icon="copy" label="내 일정으로 복사" onPress={() => copyPlan(plan)} />
      }
    >
      {plan ? <SharedPlanView plan={plan} /> : <PendingState query={query} />}
    </Screen>
  );
}
