import { metresBetween, type Point } from "@/contract/geography";

import { type Line, type LineId, LINES } from "./lines";
import { LOCAL_STATION_ROWS } from "./localStationRows";
import { STATION_ROWS } from "./stationRows";

export type StationId = (typeof STATION_ROWS)[number][0];

/** A station that has no screen or lines. It is only named as a place's nearest. */
interface LocalStation extends Point {
  /** Without the suffix 역. */
  name_ko: string;
  /** Without the suffix 駅. */
  name_ja: string;
}

export interface Station extends LocalStation {
  id: StationId;
  aliases: readonly string[];
  /** `number` is the station's number on that line, such as M20, or null where it has none. */
  lines: readonly (Line & { id: LineId; number: string | null })[];
}

/** About 20 minutes on foot. */
const MAX_STATION_DISTANCE_METRES = 1500;
/** Rounded down, so that a difference in latitude gives a lower bound of the distance. */
const METRES_PER_LATITUDE_DEGREE = 111_000;

const LINE_IDS = Object.keys(LINES) as LineId[];

function resolveLines(numbersByLine: Partial<Record<LineId, string | null>>): Station["lines"] {
  return LINE_IDS.filter((id) => id in numbersByLine).map((id) => ({
    id,
    ...LINES[id],
    number: numbersByLine[id] ?? null,
  }));
}

export const STATIONS: readonly Station[] = STATION_ROWS.map(
  ([id, name_ko, name_ja, lat, lng, numbersByLine, ...aliases]) => ({
    id,
    name_ko,
    name_ja,
    aliases,
    lat,
    lng,
    lines: resolveLines(numbersByLine),
  }),
);

export const STATIONS_BY_ID = Object.fromEntries(
  STATIONS.map((station) => [station.id, station]),
) as Record<StationId, Station>;

const ALL_STATIONS: readonly (Station | LocalStation)[] = [
  ...STATIONS,
  ...LOCAL_STATION_ROWS.map(([name_ko, name_ja, lat, lng]) => ({ name_ko, name_ja, lat, lng })),
];

export interface NearestStation {
  station: Station | LocalStation;
  distanceMetres: number;
}

/**
 * Returns the nearest station by straight line, or null if none is within 1,500 m. Away from Osaka
 * Prefecture, only the stations of sights are candidates.
 */
export function findNearestStation(point: Point): NearestStation | null {
  let nearest: Station | LocalStation | null = null;
  let distanceMetres = MAX_STATION_DISTANCE_METRES;
  for (const station of ALL_STATIONS) {
    if (Math.abs(station.lat - point.lat) * METRES_PER_LATITUDE_DEGREE > distanceMetres) continue;
    const candidateMetres = metresBetween(point, station);
    if (candidateMetres <= distanceMetres) {
      nearest = station;
      distanceMetres = candidateMetres;
    }
  }
  return nearest && { station: nearest, distanceMetres };
}
