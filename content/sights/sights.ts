import type { StationId } from "@/content/places/stations";
import type { Source } from "@/content/source";
import type { Point } from "@/contract/geography";

import { SIGHT_AREAS, type SightAreaId } from "./areas";
import { SIGHT_ROWS } from "./rows";

export interface Sight extends Point {
  id: string;
  areaId: SightAreaId;
  name_ko: string;
  name_ja: string;
  aliases: readonly string[];
  /** The station to travel to, which is not always the nearest by straight line. */
  stationId: StationId;
  /** The usual length of a visit. */
  minutes: number;
  summary: string;
  /** How to get there from the station, where that is not a plain short walk. */
  access?: string;
}

/** In the order of SIGHT_AREAS. */
export const SIGHTS: readonly Sight[] = SIGHT_AREAS.flatMap(({ id: areaId }) =>
  SIGHT_ROWS[areaId].map(
    ([id, name_ko, name_ja, lat, lng, stationId, minutes, aliases, summary, access]) => ({
      id,
      areaId,
      name_ko,
      name_ja,
      aliases,
      lat,
      lng,
      stationId,
      minutes,
      summary,
      access,
    }),
  ),
);

export function findSight(id: string): Sight | undefined {
  return SIGHTS.find((sight) => sight.id === id);
}

export const SIGHT_SOURCE: Source = {
  name: "위키데이터, © OpenStreetMap 기여자 등 공개 좌표",
  readOn: "2027-01-07",
};
