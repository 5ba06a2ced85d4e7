import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { MapCard } from "@/components/map/MapCard";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { RowGroup } from "@/components/ui/RowGroup";
import { Touchable } from "@/components/ui/Touchable";
import { findNearestStation } from "@/content/places/stations";
import { copyText } from "@/hooks/ui/copyText";
import type { PlaceEntry } from "@/services/places/placeEntry";
import { formatDistance } from "@/services/places/placeFormat";
import { createEntryPins, getStreetLevelBox } from "@/services/places/placePins";

import { InfoRow } from "./InfoRow";
import { StationNumbers } from "./StationNumbers";

const MAP_HEIGHT = 180;

/** The address of `entry` and, if it has a position, its nearest station and a map. */
export function LocationCard({ entry }: { entry: PlaceEntry }): ReactNode {
  const router = useRouter();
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
        {nearest && (
          <Touchable onPress={() => router.navigate(`/stations/${nearest.station.id}`)}>
            <InfoRow
              icon="train"
              label="가까운 역"
              trailing={<Icon name="forward" size={18} ink="muted" />}
            >
              <AppText>
                {`${nearest.station.name_ko}역에서 직선 ${formatDistance(nearest.distanceMetres)}`}
              </AppText>
              <StationNumbers station={nearest.station} />
            </InfoRow>
          </Touchable>
        )}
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
