import type { ReactNode } from "react";

import { MapCard } from "@/components/map/MapCard";
import { Button } from "@/components/ui/Button";
import type { Festival } from "@/content/festivals";
import { openDirections } from "@/hooks/map/openDirections";
import { boxAround } from "@/services/map/geometry";

const MAP_HEIGHT = 180;
const MAP_RADIUS_METRES = 500;

/** Renders nothing when `festival` has no coordinates. */
export function FestivalVenue({ festival }: { festival: Festival }): ReactNode {
  const { id, location, lat, lng } = festival;
  if (lat === undefined || lng === undefined) return null;
  const point = { lat, lng };
  return (
    <>
      <MapCard
        still
        height={MAP_HEIGHT}
        focus={boxAround(point, MAP_RADIUS_METRES)}
        pins={[{ ...point, id, label: location, mark: "festival", hue: "pink" }]}
      />
      <Button kind="soft" icon="directions" label="길찾기" onPress={() => openDirections(point)} />
    </>
  );
}
