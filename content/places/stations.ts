import { metresBetween, type Point } from "@/contract/geography";

import { type Line, type LineId, LINES } from "./lines";
import { STATION_ROWS } from "./stationRows";

export type StationId = (typeof STATION_ROWS)[number][0];

export interface Station extends Point {
  id: StationId;
  /** Without the suffix 역. */
  name_ko: string;
  /** Without the suffix 駅. */
  name_ja: string;
  aliases: readonly string[];
  /** `number` is the station's number on that line, such as M20, or null where it has none. */
  lines: readonly (Line & { id: LineId; number: string | null })[];
}

/** The list is partial, so beyond this distance an unlisted station is probably nearer. */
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

/** Returns the nearest listed station by straight line, or null if none is within 1,500 m. */
export function findNearestStation(
  point: Point,
): { station: Station; distanceMetres: number } | null {
  let nearest: Station | null = null;
  let distanceMetres = MAX_STATION_DISTANCE_METRES;
  for (const station of STATIONS) {
    if (Math.abs(station.lat - point.lat) * METRES_PER_LATITUDE_DEGREE > distanceMetres) continue;
    const candidateMetres = metresBetween(point, station);
    if (candidateMetres <= distanceMetres) {
      nearest = station;
      distanceMetres = candidateMetres;
    }
  }
  return nearest && { station: nearest, distanceMetres };
}
