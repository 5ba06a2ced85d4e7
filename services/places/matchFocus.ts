import { type Box, isInBox, metresBetween, type Point } from "@/contract/geography";
import { boxHolding } from "@/services/map/geometry";

const MAX_FOCUSED_MATCH_COUNT = 3;
const MARGIN_METRES = 500;

/** Returns the box around the `matches` nearest to `viewport`, or null if there are none or one is in view. */
export function getMatchFocus(matches: Point[], viewport: Box): Box | null {
  if (matches.length === 0 || matches.some((match) => isInBox(match, viewport))) return null;
  const { west, south, east, north } = viewport;
  const centre = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const nearestMatches = [...matches]
    .sort((a, b) => metresBetween(centre, a) - metresBetween(centre, b))
    .slice(0, MAX_FOCUSED_MATCH_COUNT);
  return boxHolding(nearestMatches, MARGIN_METRES);
}
