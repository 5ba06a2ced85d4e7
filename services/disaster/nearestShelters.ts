import { metresBetween, type Point, RADIANS_PER_DEGREE } from "@/contract/geography";
import type { Hazard, Shelter } from "@/contract/shelters";

/** A hazard to flee from, or "stay" for a shelter to stay in afterwards. */
export type ShelterPurpose = Hazard | "stay";

export interface NearbyShelter {
  id: string;
  shelter: Shelter;
  distanceMetres: number;
}

const WATER_HAZARDS: ShelterPurpose[] = ["tsunami", "flood", "storm_surge", "inland_flood"];
const OPEN_GROUND_NAME = /(?:公園|運動場|グラウンド|グランド|校庭|園庭|広場|緑地|遊園|一帯)\)?$/;
const COMPASS_LABELS = ["북", "북동", "동", "남동", "남", "남서", "서", "북서"];

export function isWaterHazard(purpose: ShelterPurpose): boolean {
  return WATER_HAZARDS.includes(purpose);
}

/** Never returns a care shelter, or a site that is designated only for other hazards. */
export function filterShelters(shelters: readonly Shelter[], purpose: ShelterPurpose): Shelter[] {
  return shelters.filter(({ kind, hazards }) =>
    purpose === "stay" ? kind === "shelter" : kind === "site" && hazards.includes(purpose),
  );
}

export function sortSheltersByDistance(
  shelters: readonly Shelter[],
  origin: Point,
): NearbyShelter[] {
  return shelters
    .map((shelter) => ({ id: shelter.id, shelter, distanceMetres: metresBetween(origin, shelter) }))
    .sort((left, right) => left.distanceMetres - right.distanceMetres);
}

/**
 * GSI's data has no height. Osaka City flags parks and school grounds for tsunami too, and flags
 * its evacuation buildings for flood as well.
 */
export function mayBeGroundLevel({ name, hazards }: Shelter): boolean {
  return !hazards.includes("flood") || OPEN_GROUND_NAME.test(name);
}

/** The compass direction of `destination` in Korean, for use when no map loads. */
export function formatDirection(origin: Point, destination: Point): string {
  const east = (destination.lng - origin.lng) * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const bearingDegrees = Math.atan2(east, destination.lat - origin.lat) / RADIANS_PER_DEGREE;
  return `${COMPASS_LABELS.at(Math.round(bearingDegrees / 45))}쪽`;
}
