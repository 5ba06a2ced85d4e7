import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import type { Itinerary } from "@/content/itineraries";
import { usePlanActions } from "@/hooks/planner/usePlanActions";
import { useToday } from "@/hooks/ui/useToday";
import { createItineraryStops } from "@/services/planner/stopDrafts";

/** Copies `itinerary` into a new plan dated today, and opens that plan. */
export function AddItineraryButton({ itinerary }: { itinerary: Itinerary }): ReactNode {
  const today = useToday();
  const { createAndOpenPlan } = usePlanActions();

  function addItinerary(): void {
    createAndOpenPlan({ title: itinerary.title, date: today }, createItineraryStops(itinerary));
  }

  return <Button icon="calendar" label="내 일정에 담기" onPress={addItinerary} />;
}
