import type { ReactNode } from "react";

import { NearbyFallbackBanner } from "@/components/places/NearbyFallbackBanner";
import { PlaceRow } from "@/components/places/PlaceRow";
import { Banner } from "@/components/ui/Banner";
import { GroupedList } from "@/components/ui/GroupedList";
import { Screen } from "@/components/ui/Screen";
import { EmptyState, PendingState } from "@/components/ui/States";
import { SHORTCUTS } from "@/constants/shortcuts";
import { OSAKA_PREFECTURE } from "@/contract/geography";
import type { PlaceFilters } from "@/contract/places";
import { useLocationFix } from "@/hooks/map/useLocationFix";
import { usePlacesInViewport } from "@/hooks/places/usePlacesInViewport";
import { NAMBA_STATION } from "@/services/map/geometry";
import { getPosition, isFixFailure } from "@/services/map/location";
import { sortByDistance } from "@/services/places/nearby";

const FILTERS: PlaceFilters = { category: "hospital", korean_spoken: "true" };

/** Unlike Nearby it has no radius, and lists the places without waiting for a location fix. */
export default function HospitalsScreen(): ReactNode {
  const fix = useLocationFix().data;
  const query = usePlacesInViewport(OSAKA_PREFECTURE, FILTERS);
  const hospitals = sortByDistance(query.data?.items ?? [], getPosition(fix) ?? NAMBA_STATION);

  return (
    <Screen title={SHORTCUTS.hospitals.title}>
      <GroupedList
        items={hospitals}
        header={
          <>
            <Banner
              tone="warning"
              message="밤이나 휴일에는 진료하는지 먼저 전화해 보세요. 위급하면 바로 119에 걸어 주세요."
            />
            {isFixFailure(fix) && hospitals.length > 0 && <NearbyFallbackBanner reason={fix} />}
          </>
        }
        renderRow={(place) => (
          <PlaceRow place={place} distanceMetres={fix && place.distanceMetres} />
        )}
        empty={
          query.data ? (
            <EmptyState
              icon="hospital"
              title="아직 등록된 병원이 없어요"
              message="긴급 전화의 JNTO 여행자 핫라인에 한국어로 물어보세요"
            />
          ) : (
            <PendingState query={query} />
          )
        }
      />
    </Screen>
  );
}
