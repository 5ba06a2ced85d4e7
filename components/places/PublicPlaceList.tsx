import { type ReactNode, useState } from "react";

import { NoResults } from "@/components/search/NoResults";
import { Footnote } from "@/components/ui/Footnote";
import { GroupedList } from "@/components/ui/GroupedList";
import { Segments } from "@/components/ui/Segments";
import { EmptyState } from "@/components/ui/States";
import { findPublicPlace } from "@/content/places/publicPlaces";
import type { PublicPlace } from "@/content/places/types";
import type { Point } from "@/contract/geography";
import type { PlaceFilters } from "@/contract/places";
import { usePublicEntries } from "@/hooks/places/usePublicEntries";
import { getEntryDistance } from "@/services/places/placeEntry";

import { PlaceEntryRow } from "./PlaceEntryRow";

const SEGMENT_LABELS = { all: "모두", medical: "의료", offices: "관공서", police: "경찰서" };
type Segment = keyof typeof SEGMENT_LABELS;

const SEGMENTS_BY_KIND: Record<PublicPlace["kind"], Segment> = {
  consulate: "offices",
  immigration: "offices",
  ward_office: "offices",
  police: "police",
  after_hours_clinic: "medical",
  hospital: "medical",
};

interface PublicPlaceListProps {
  header: ReactNode;
  filters: PlaceFilters;
  /** The user's position, from which each row's distance is measured. */
  position?: Point;
}

export function PublicPlaceList({ header, filters, position }: PublicPlaceListProps): ReactNode {
  const [segment, setSegment] = useState<Segment>("all");
  const entries = usePublicEntries(filters, position).filter(({ id }) => {
    const place = findPublicPlace(id);
    return segment === "all" || (place && SEGMENTS_BY_KIND[place.kind] === segment);
  });
  return (
    <GroupedList
      scrollResetKey={JSON.stringify(filters)}
      items={entries}
      header={
        <>
          {header}
          <Segments<Segment> labels={SEGMENT_LABELS} value={segment} onChange={setSegment} />
          <Footnote>{`${position ? "가까운" : "난바역에서 가까운"} 순서예요. 가기 전에 먼저 전화해 보세요.`}</Footnote>
        </>
      }
      renderRow={(entry) => (
        <PlaceEntryRow
          entry={entry}
          date={filters.open_on}
          distanceMetres={getEntryDistance(entry, position)}
        />
      )}
      empty={
        filters.q ? (
          <NoResults
            query={filters.q}
            title="찾는 곳이 없어요"
            message="검색어나 필터를 바꿔 보세요"
          />
        ) : (
          <EmptyState icon="search" title="찾는 곳이 없어요" message="필터를 바꿔 보세요" />
        )
      }
    />
  );
}
