import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import type { NearestStation } from "@/content/places/stations";
import { formatDistance } from "@/services/places/placeFormat";

import { InfoRow } from "./InfoRow";
import { StationNumbers } from "./StationNumbers";

const LABEL = "가까운 역";

/** Opens the station's screen, if it has one. */
export function NearestStationRow({ station, distanceMetres }: NearestStation): ReactNode {
  const router = useRouter();
  const text = `${station.name_ko}역에서 직선 ${formatDistance(distanceMetres)}`;
  if (!("id" in station)) {
    return (
      <InfoRow icon="train" label={LABEL}>
        <AppText>{text}</AppText>
        <AppText variant="caption" ink="muted" japanese>{`${station.name_ja}駅`}</AppText>
      </InfoRow>
    );
  }
  return (
    <Touchable onPress={() => router.navigate(`/stations/${station.id}`)}>
      <InfoRow icon="train" label={LABEL} trailing={<Icon name="forward" size={18} ink="muted" />}>
        <AppText>{text}</AppText>
        <StationNumbers station={station} />
      </InfoRow>
    </Touchable>
  );
}
