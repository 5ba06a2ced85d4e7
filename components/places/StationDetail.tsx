import type { ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Footnote } from "@/components/ui/Footnote";
import { GroupedList } from "@/components/ui/GroupedList";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { FailureBanner, LoadingState } from "@/components/ui/States";
import { STATION_TILE } from "@/constants/places";
import type { Station } from "@/content/places/stations";
import { openDirections } from "@/hooks/map/openDirections";
import { usePlacesInBox } from "@/hooks/places/usePlacesInBox";
import { usePublicPlaces } from "@/hooks/places/usePublicPlaces";
import { boxAround } from "@/services/map/geometry";
import {
  createListingEntry,
  createPublicEntry,
  getEntryDistance,
  sortEntriesByDistance,
} from "@/services/places/placeEntry";
import { formatDistance } from "@/services/places/placeFormat";

import { IntroCard } from "./IntroCard";
import { JapaneseNameCard } from "./JapaneseNameCard";
import { PlaceEntryRow } from "./PlaceEntryRow";
import { LineDot } from "./StationNumbers";

const WALKING_RADIUS_METRES = 800;

export function StationDetail({ station }: { station: Station }): ReactNode {
  const query = usePlacesInBox(boxAround(station, WALKING_RADIUS_METRES), {});
  const publicPlaces = usePublicPlaces();
  const entries = [
    ...(query.data?.items.map(createListingEntry) ?? []),
    ...publicPlaces.map((place) => createPublicEntry(place)),
  ].filter((entry) => (getEntryDistance(entry, station) ?? Infinity) <= WALKING_RADIUS_METRES);

  return (
    <GroupedList
      items={sortEntriesByDistance(entries, station)}
      header={
        <>
          <IntroCard {...STATION_TILE} title={`${station.name_ko}역`}>
            <Button icon="directions" label="길찾기" onPress={() => openDirections(station)} />
          </IntroCard>
          <JapaneseNameCard name={`${station.name_ja}駅`} />
          <RowGroup>
            {station.lines.map(({ id, name_ko, name_ja, color, number }) => (
              <Row
                key={id}
                leading={<LineDot color={color} size={18} />}
                title={name_ko}
                badge={
                  <AppText variant="caption" ink="muted" japanese>
                    {name_ja}
                  </AppText>
                }
                value={number ?? undefined}
              />
            ))}
          </RowGroup>
          <Section title="역 주변" note={`${formatDistance(WALKING_RADIUS_METRES)} 이내`} />
          {query.error && <FailureBanner error={query.error} onRetry={query.refetch} />}
        </>
      }
      renderRow={(entry) => (
        <PlaceEntryRow entry={entry} distanceMetres={getEntryDistance(entry, station)} />
      )}
      empty={
        query.isPending ? (
          <LoadingState />
        ) : (
          query.isSuccess && <Footnote>이 역 주변에는 아직 등록된 장소가 없어요.</Footnote>
        )
      }
    />
  );
}
