import { type ReactNode, useState } from "react";

import { PlanList } from "@/components/planner/PlanList";
import { PlanSheet } from "@/components/planner/PlanSheet";
import { TripSheet } from "@/components/trips/TripSheet";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Screen } from "@/components/ui/Screen";
import { createAndOpenPlan } from "@/hooks/planner/planActions";
import { useToday } from "@/hooks/ui/useToday";

export default function PlannerScreen(): ReactNode {
  const today = useToday();
  const [openSheet, setOpenSheet] = useState<"plan" | "trip">();
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <Screen
      title="내 일정"
      footer={
        <ButtonRow>
          <Button kind="soft" icon="add" label="새 일정" onPress={() => setOpenSheet("plan")} />
          <Button icon="add" label="새 여행" onPress={() => setOpenSheet("trip")} />
        </ButtonRow>
      }
    >
      <PlanList />
      {openSheet === "trip" && <TripSheet onClose={closeSheet} />}
      {openSheet === "plan" && (
        <PlanSheet
          title="새 일정"
          initialValues={{ title: "", date: today }}
          onSave={(header) => createAndOpenPlan(header)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
