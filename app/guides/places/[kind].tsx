import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { NotFoundScreen } from "@/components/navigation/NotFoundScreen";
import { NearbyFallbackBanner } from "@/components/places/NearbyFallbackBanner";
import { PlaceEntryRow } from "@/components/places/PlaceEntryRow";
import { GroupedList } from "@/components/ui/GroupedList";
import { Screen } from "@/components/ui/Screen";
import { LoadingState } from "@/components/ui/States";
import { PUBLIC_PLACE_KIND_LABELS, PUBLIC_PLACES } from "@/content/places/publicPlaces";
import type { PublicPlace } from "@/content/places/types";
import { useLocationFix } from "@/hooks/map/useLocationFix";
import { NAMBA_STATION } from "@/services/map/geometry";
import { getPosition, isFixFailure } from "@/services/map/location";
import {
  createPublicEntry,
  getEntryDistance,
  sortEntriesByDistance,
} from "@/services/places/placeEntry";

function NearestPlaceList({ places }: { places: PublicPlace[] }): ReactNode {
  const fix = useLocationFix().data;
  const origin = getPosition(fix) ?? NAMBA_STATION;
  const entries = places.map((place) => createPublicEntry(place));
  return (
    <GroupedList
      items={fix ? sortEntriesByDistance(entries, origin) : []}
      header={isFixFailure(fix) && <NearbyFallbackBanner reason={fix} />}
      renderRow={(entry) => (
        <PlaceEntryRow entry={entry} distanceMetres={getEntryDistance(entry, origin)} />
      )}
      empty={<LoadingState />}
    />
  );
}

export default function NearestPublicPlacesScreen(): ReactNode {
  const { kind } = useLocalSearchParams();
  const places = PUBLIC_PLACES.filter((place) => place.kind === kind);
  if (!places[0]) return <NotFoundScreen />;
  return (
    <Screen title={`가까운 ${PUBLIC_PLACE_KIND_LABELS[places[0].kind]}`}>
      <NearestPlaceList places={places} />
    </Screen>
  );
}
