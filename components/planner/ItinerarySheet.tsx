import type { ReactNode } from "react";

import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Sheet } from "@/components/ui/Sheet";
import { ITINERARIES, type Itinerary } from "@/content/itineraries";
import { addStopsToPlan } from "@/hooks/planner/addStops";
import { createItineraryStops } from "@/services/planner/stopDrafts";
import { formatItineraryMeta } from "@/services/travel/itineraries";

/** Appends the stops of a chosen itinerary to the plan `planId`. */
export function ItinerarySheet({
  planId,
  onClose,
}: {
  planId: string;
  onClose(): void;
}): ReactNode {
  function addItinerary(itinerary: Itinerary): void {
    onClose();
    addStopsToPlan(planId, createItineraryStops(itinerary));
  }

  return (
    <Sheet title="어느 코스를 담을까요?" onClose={onClose}>
      <RowGroup>
        {ITINERARIES.map((itinerary) => (
          <Row
            key={itinerary.id}
            title={itinerary.title}
            detail={formatItineraryMeta(itinerary)}
            onPress={() => addItinerary(itinerary)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
