import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { NotFoundScreen } from "@/components/navigation/NotFoundScreen";
import { AddItineraryButton } from "@/components/travel/AddItineraryButton";
import { ItineraryMap } from "@/components/travel/ItineraryMap";
import { ItineraryStopRow } from "@/components/travel/ItineraryStopRow";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Footnote } from "@/components/ui/Footnote";
import { Inline } from "@/components/ui/Inline";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SourceNote } from "@/components/ui/SourceNote";
import { Surface } from "@/components/ui/Surface";
import { ITINERARIES, ITINERARY_NOTE, ITINERARY_SOURCE } from "@/content/itineraries";
import { formatItineraryMeta } from "@/services/travel/itineraries";

export default function ItineraryDetailScreen(): ReactNode {
  const params = useLocalSearchParams();
  const [selectedName, setSelectedName] = useState<string | null>(null);
  const itinerary = ITINERARIES.find(({ id }) => id === params.id);
  if (!itinerary) return <NotFoundScreen />;

  const { title, summary, stops } = itinerary;
  return (
    <Screen title={title} footer={<AddItineraryButton itinerary={itinerary} />}>
      <ItineraryMap stops={stops} selectedName={selectedName} onSelect={setSelectedName} />
      <ScrollBody>
        <Surface>
          <Inline wrap>
            <AppText variant="label" bold>
              {formatItineraryMeta(itinerary)}
            </AppText>
            <Badge label="위치 확인됨" tone="success" />
          </Inline>
          <AppText variant="label" ink="muted">
            {summary}
          </AppText>
        </Surface>
        <RowGroup>
          {stops.map((stop, index) => (
            <ItineraryStopRow
              key={stop.name}
              stop={stop}
              stopNumber={index + 1}
              selected={stop.name === selectedName}
              onPress={() => setSelectedName(stop.name)}
            />
          ))}
        </RowGroup>
        <Footnote>{ITINERARY_NOTE}</Footnote>
        <SourceNote source={ITINERARY_SOURCE} />
      </ScrollBody>
    </Screen>
  );
}
