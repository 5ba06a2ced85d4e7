import type { ReactNode } from "react";

import { LinkRow } from "@/components/navigation/LinkRow";
import { PlaceEntryRow } from "@/components/places/PlaceEntryRow";
import { StationRow } from "@/components/places/StationRow";
import { SightRow } from "@/components/sights/SightRow";
import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { PUBLIC_PLACE_TILES } from "@/constants/places";
import type { Guide } from "@/content/guides/guide";
import { findOffice } from "@/content/places/offices";
import { PUBLIC_PLACE_KIND_LABELS } from "@/content/places/publicPlaces";
import { STATIONS_BY_ID } from "@/content/places/stations";
import { findSight } from "@/content/sights/sights";
import { usePublicPlaces } from "@/hooks/places/usePublicPlaces";
import { createPublicEntry } from "@/services/places/placeEntry";

interface GuidePlaceRowProps {
  place: Guide["places"][number];
  wardId: string | null;
  onPickWard(): void;
}

export function GuidePlaceRow({ place, wardId, onPickWard }: GuidePlaceRowProps): ReactNode {
  const publicPlaces = usePublicPlaces();
  if ("sightId" in place) {
    const sight = findSight(place.sightId);
    return sight && <SightRow sight={sight} />;
  }
  if ("stationId" in place) return <StationRow station={STATIONS_BY_ID[place.stationId]} />;

  const { kind } = place;
  const officeId = findOffice(kind, wardId)?.id;
  const office = publicPlaces.find(({ id }) => id === officeId);
  if (office) return <PlaceEntryRow entry={createPublicEntry(office)} />;
  if (kind === "ward_office") {
    return (
      <Row
        title="사는 곳의 구청"
        detail="사는 구를 고르면 위치와 여는 시간이 나와요"
        leading={<IconTile {...PUBLIC_PLACE_TILES[kind]} />}
        onPress={onPickWard}
      />
    );
  }
  return (
    <LinkRow
      {...PUBLIC_PLACE_TILES[kind]}
      title={`가까운 ${PUBLIC_PLACE_KIND_LABELS[kind]}`}
      href={`/guides/places/${kind}`}
    />
  );
}
