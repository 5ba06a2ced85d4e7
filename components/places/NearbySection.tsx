import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { PendingState } from "@/components/ui/States";
import { Surface } from "@/components/ui/Surface";
import type { NearbyFilters } from "@/contract/places";
import { useNearby } from "@/hooks/places/useNearby";
import { formatNumber } from "@/services/ui/format";
import { NEARBY_RADIUS_METRES } from "@/services/places/nearby";
import { formatDistance } from "@/services/places/placeFormat";

import { NearbyFallbackBanner } from "./NearbyFallbackBanner";
import { PlaceRow } from "./PlaceRow";

const PREVIEW_ROW_COUNT = 5;

export function NearbySection({ filters }: { filters: NearbyFilters }): ReactNode {
  const router = useRouter();
  const nearby = useNearby(filters);
  if (!nearby.data) {
    return (
      <Section title="내 주변">
        <Surface>
          <PendingState query={nearby} />
        </Surface>
      </Section>
    );
  }

  const items = nearby.data;
  const fallbackReason = items[0]?.fallbackReason;
  const note = fallbackReason ? "난바역 기준" : `${formatDistance(NEARBY_RADIUS_METRES)} 이내`;
  return (
    <Section title="내 주변" note={note}>
      {fallbackReason && <NearbyFallbackBanner reason={fallbackReason} />}
      <RowGroup>
        {items.slice(0, PREVIEW_ROW_COUNT).map((place) => (
          <PlaceRow
            key={place.id}
            place={place}
            date={filters.open_on}
            distanceMetres={place.distanceMetres}
          />
        ))}
        {items.length > PREVIEW_ROW_COUNT && (
          <Button
            kind="plain"
            small
            label={nearby.hasNextPage ? "모두 보기" : `${formatNumber(items.length)}곳 모두 보기`}
            onPress={() => router.navigate({ pathname: "/places/nearby", params: filters })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
