import type { ReactNode } from "react";

import { MoveStopSheet } from "@/components/trips/MoveStopSheet";
import type { PlanHeader, Stop } from "@/contract/plans";
import { restorePlanIfDeleted } from "@/hooks/planner/planActions";
import type { SavedPlan } from "@/hooks/planner/usePlans";
import { editPlan } from "@/stores/planner/planner";

import { PlanSheet } from "./PlanSheet";
import { ShareSheet } from "./ShareSheet";
import { StopSheet } from "./StopSheet";

export type PlanScreenSheet =
  { kind: "header" | "share" } | { kind: "stop"; stop?: Stop } | { kind: "move"; stop: Stop };

interface PlanScreenSheetsProps {
  plan: SavedPlan;
  openSheet: PlanScreenSheet;
  onClose(): void;
}

export function PlanScreenSheets({ plan, openSheet, onClose }: PlanScreenSheetsProps): ReactNode {
  const { id, title, date, tripDay } = plan;

  function saveHeader(_header: PlanHeader, changes: Partial<PlanHeader>): boolean {
    restorePlanIfDeleted(plan);
    editPlan(id, changes);
    return true;
  }

  switch (openSheet.kind) {
    case "header":
      return (
        <PlanSheet
          title="이름과 날짜 바꾸기"
          initialValues={{ title, date }}
          onSave={saveHeader}
          onClose={onClose}
        />
      );
    case "stop":
      return <StopSheet plan={plan} stop={openSheet.stop} onClose={onClose} />;
    case "move":
      return (
        tripDay && (
          <MoveStopSheet currentDay={tripDay} stopId={openSheet.stop.id} onClose={onClose} />
        )
      );
    case "share":
      return (
        <ShareSheet
          kind={tripDay ? "trip" : "plan"}
          id={tripDay?.trip.id ?? id}
          plans={[plan]}
          onClose={onClose}
        />
      );
  }
}
