import type { ReactNode } from "react";

import { LinkRow } from "@/components/navigation/LinkRow";
import { ItineraryCard } from "@/components/travel/ItineraryCard";
import { Footnote } from "@/components/ui/Footnote";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SourceNote } from "@/components/ui/SourceNote";
import { SHORTCUTS } from "@/constants/shortcuts";
import { ITINERARIES, ITINERARY_NOTE, ITINERARY_SOURCE } from "@/content/itineraries";

export default function ItineraryListScreen(): ReactNode {
  return (
    <Screen title="추천 코스">
      <ScrollBody>
        <RowGroup>
          <LinkRow {...SHORTCUTS.sights} />
        </RowGroup>
        {ITINERARIES.map((itinerary) => (
          <ItineraryCard key={itinerary.id} itinerary={itinerary} />
        ))}
        <Footnote>{ITINERARY_NOTE}</Footnote>
        <SourceNote source={ITINERARY_SOURCE} />
      </ScrollBody>
    </Screen>
  );
}
