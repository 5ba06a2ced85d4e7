import { type ReactNode, useMemo } from "react";

import { MapCard } from "@/components/map/MapCard";
import { getLocationPoint, type Stop } from "@/contract/plans";
import { boxHolding } from "@/services/map/geometry";
import type { MapPin } from "@/services/map/map";

const MARGIN_METRES = 200;

function createPins(stops: Stop[]): MapPin[] {
  return stops.flatMap((stop, index): MapPin[] => {
    const point = getLocationPoint(stop);
    return point ? [{ ...point, id: stop.id, label: stop.name, mark: index + 1, hue: "blue" }] : [];
  });
}

/** Renders nothing when none of `stops` has coordinates. */
export function PlanMap({ stops }: { stops: Stop[] }): ReactNode {
  const pins = useMemo(() => createPins(stops), [stops]);
  if (pins.length === 0) return null;
  return <MapCard height={200} pins={pins} focus={boxHolding(pins, MARGIN_METRES)} joined still />;
}
