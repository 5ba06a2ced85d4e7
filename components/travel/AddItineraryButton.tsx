import { type ReactNode, useState } from "react";

import { PlanPicker } from "@/components/planner/PlanPicker";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import type { Itinerary } from "@/content/itineraries";
import { createAndOpenPlan } from "@/hooks/planner/planActions";
import { useToday } from "@/hooks/ui/useToday";
import { createItineraryStops } from "@/services/planner/stopDrafts";

/** Copies `itinerary` into a new plan dated today in one tap, or into a chosen day. */
export function AddItineraryButton({ itinerary }: { itinerary: Itinerary }): ReactNode {
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);
  const { title } = itinerary;
  const stops = createItineraryStops(itinerary);
  return (
    <>
      <ButtonRow>
        <Button kind="soft" label="날짜 고르기" onPress={() => setIsPicking(true)} />
        <Button
          label="내 일정에 담기"
          onPress={() => createAndOpenPlan({ title, date: today }, stops)}
        />
      </ButtonRow>
      {isPicking && <PlanPicker title={title} stops={stops} onClose={() => setIsPicking(false)} />}
    </>
  );
}
