import { type ReactNode, useCallback } from "react";

import { JoinTripBanner } from "@/components/trips/JoinTripBanner";
import { Banner } from "@/components/ui/Banner";
import { Section } from "@/components/ui/Section";
import type { Stop } from "@/contract/plans";
import type { Refusal } from "@/contract/sync";
import { usePlan } from "@/hooks/planner/usePlans";
import { formatDayNumber } from "@/contract/trips";
import { formatPlanSummary } from "@/services/planner/plans";

import { PlanMap } from "./PlanMap";
import type { PlanScreenSheet } from "./PlanScreenSheets";
import { PlanTools } from "./PlanTools";
import { StopList } from "./StopList";
import { TitleCard } from "./TitleCard";

const REFUSAL_MESSAGES: Record<Refusal, string> = {
  too_many: "계정에 일정이 가득 차서 이 휴대폰에만 있어요. 지난 일정을 지우면 저장돼요.",
  too_large: "내용이 너무 커서 이 휴대폰에만 있어요. 메모를 줄이면 계정에 저장돼요.",
  invalid: "계정에 저장할 수 없는 내용이 있어요. 이름과 메모를 확인해 주세요.",
};

interface PlanContentProps {
  id: string;
  onOpenSheet(sheet: PlanScreenSheet): void;
}

/** The scrolling part of a plan's screen. */
export function PlanContent({ id, onOpenSheet }: PlanContentProps): ReactNode {
  const plan = usePlan(id);
  const openHeaderForm = useCallback(() => onOpenSheet({ kind: "header" }), [onOpenSheet]);
  const openStopForm = useCallback(
    (stop: Stop) => onOpenSheet({ kind: "stop", stop }),
    [onOpenSheet],
  );
  const openDayPicker = useCallback(
    (stop: Stop) => onOpenSheet({ kind: "move", stop }),
    [onOpenSheet],
  );
  if (!plan) return null;

  const { title, stops, refusal, tripDay } = plan;
  const header = (
    <>
      <Banner tone="warning" message={refusal && REFUSAL_MESSAGES[refusal]} />
      {tripDay ? (
        <Section title={formatDayNumber(tripDay.dayIndex)} note={formatPlanSummary(plan)}>
          <PlanMap stops={stops} />
        </Section>
      ) : (
        <>
          <TitleCard title={title} summary={formatPlanSummary(plan)} onEdit={openHeaderForm} />
          <JoinTripBanner plan={plan} />
          <PlanMap stops={stops} />
        </>
      )}
      <PlanTools id={id} tripDay={tripDay} stopCount={stops.length} />
    </>
  );
  return (
    <StopList
      key={id}
      plan={plan}
      header={header}
      onEdit={openStopForm}
      onMoveToDay={tripDay && tripDay.trip.day_count > 1 ? openDayPicker : undefined}
    />
  );
}
