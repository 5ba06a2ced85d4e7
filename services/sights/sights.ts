import type { IconName } from "@/constants/icons";
import type { Hue } from "@/constants/palette";
import { STATIONS_BY_ID } from "@/content/places/stations";
import { SIGHT_AREAS, type SightAreaId } from "@/content/sights/areas";
import type { Sight } from "@/content/sights/sights";
import type { MapPin } from "@/services/map/map";
import { formatDuration } from "@/services/travel/itineraries";
import { joinDetails } from "@/services/ui/format";

type SightArea = (typeof SIGHT_AREAS)[number];
export type SightRegion = SightArea["region"];

export const REGION_NAMES: Record<SightRegion, string> = {
  osaka: "오사카",
  kyoto: "교토",
  nara: "나라",
  kobe: "고베",
};

const REGION_HUES: Record<SightRegion, Hue> = {
  osaka: "orange",
  kyoto: "purple",
  nara: "green",
  kobe: "teal",
};

const AREAS_BY_ID = Object.fromEntries(SIGHT_AREAS.map((area) => [area.id, area])) as Record<
  SightAreaId,
  SightArea
>;

export function getSightArea({ areaId }: Sight): SightArea {
  return AREAS_BY_ID[areaId];
}

export function getSightTile(sight: Sight): { icon: IconName; hue: Hue } {
  return { icon: "camera", hue: REGION_HUES[getSightArea(sight).region] };
}

export function createSightPin(sight: Sight): MapPin {
  const { icon, hue } = getSightTile(sight);
  return { id: sight.id, label: sight.name_ko, lat: sight.lat, lng: sight.lng, mark: icon, hue };
}

/** "난바역 · 머무는 시간 30분" */
export function formatSightMeta({ stationId, minutes }: Sight): string {
  return joinDetails(
    `${STATIONS_BY_ID[stationId].name_ko}역`,
    `머무는 시간 ${formatDuration(minutes)}`,
  );
}
