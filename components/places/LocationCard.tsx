import type { ReactNode } from "react";

import { MapCard } from "@/components/map/MapCard";
import { IconButton } from "@/components/ui/IconButton";
import { RowGroup } from "@/components/ui/RowGroup";
import { findNearestStation } from "@/content/places/stations";
import { copyText } from "@/hooks/ui/copyText";
import type { PlaceEntry } from "@/services/places/placeEntry";
import { createEntryPins, getStreetLevelBox } from "@/services/places/placePins";

import { InfoRow } from "./InfoRow";
import { NearestStationRow } from "./NearestStationRow";

const MAP_HEIGHT = 180;

/** The address of `entry` and, if it has a position, its nearest station and a map. */
export function LocationCard({ entry }: { entry: PlaceEntry }): ReactNode {
  const { address, position } = entry;
  const nearest = position && findNearestStation(position);
  return (
    <>
      <RowGroup>
        <InfoRow
          icon="pin"
          label="주소"
          value={address}
          japanese
          trailing={
            <IconButton
              icon="copy"
              label="주소 복사"
              ground="tintSoft"
              size={20}
              onPress={() => copyText(address, "주소를 복사했어요")}
            />
          }
        />
        {nearest && <NearestStationRow {...nearest} />}
      </RowGroup>
      {position && (
        <MapCard
          still
          height={MAP_HEIGHT}
          focus={getStreetLevelBox(position)}
          pins={createEntryPins([entry])}
        />
      )}
    </>
  );
}
