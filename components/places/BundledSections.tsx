import type { ReactNode } from "react";

import { LinkRow } from "@/components/navigation/LinkRow";
import { Button } from "@/components/ui/Button";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { SHORTCUTS } from "@/constants/shortcuts";
import type { Point } from "@/contract/geography";
import type { PlaceFilters } from "@/contract/places";
import { usePublicEntries } from "@/hooks/places/usePublicEntries";
import { findStationByName } from "@/services/places/bundledPlaces";
import { getEntryDistance } from "@/services/places/placeEntry";

import { PlaceEntryRow } from "./PlaceEntryRow";
import { StationRow } from "./StationRow";

/** A search shows fewer, so that the members' listings start on the first screen. */
const PREVIEW_ROW_COUNTS = { browsing: 3, searching: 2 };

interface BundledSectionsProps {
  filters: PlaceFilters;
  position?: Point;
  onShowAll(): void;
}

/** The station and the nearest public places that match `filters`. They need no network. */
export function BundledSections({ filters, position, onShowAll }: BundledSectionsProps): ReactNode {
  const entries = usePublicEntries(filters, position);
  const station = filters.q ? findStationByName(filters.q) : undefined;
  const rowCount = PREVIEW_ROW_COUNTS[filters.q ? "searching" : "browsing"];
  return (
    <>
      {station && (
        <RowGroup>
          <StationRow station={station} />
        </RowGroup>
      )}
      {entries.length > 0 && (
        <Section title="관공서와 병원" note={position ? "가까운 순" : "난바역에서 가까운 순"}>
          <RowGroup>
            {!filters.q && <LinkRow {...SHORTCUTS.hospitals} />}
            {entries.slice(0, rowCount).map((entry) => (
              <PlaceEntryRow
                key={entry.id}
                entry={entry}
                date={filters.open_on}
                distanceMetres={getEntryDistance(entry, position)}
              />
            ))}
            {entries.length > rowCount && (
              <Button
                kind="plain"
                small
                label={`공공 정보 ${entries.length}곳 보기`}
                onPress={onShowAll}
              />
            )}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
