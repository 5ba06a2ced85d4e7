import type { ReactNode } from "react";

import { ItineraryCard } from "@/components/travel/ItineraryCard";
import { Footnote } from "@/components/ui/Footnote";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SourceNote } from "@/components/ui/SourceNote";
import { ITINERARIES, ITINERARY_NOTE, ITINERARY_SOURCE } from "@/content/itineraries";

export default function ItineraryListScreen(): ReactNode {
  return (
    <Screen title="추천 코스">
      <ScrollBody>
        {ITINERARIES.map((itinerary) => (
          <ItineraryCard key={itinerary.id} itinerary={itinerary} />
        ))}
        <Footnote>{ITINERARY_NOTE}</Footnote>
        <SourceNote source={ITINERARY_SOURCE} />
      </ScrollBody>
    </Screen>
  );
}
