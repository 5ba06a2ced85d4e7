import type { ReactNode } from "react";

import { MapCard } from "@/components/map/MapCard";
import { Button } from "@/components/ui/Button";
import { openDirections } from "@/hooks/map/openDirections";
import { boxAround } from "@/services/map/geometry";
import type { MapPin } from "@/services/map/map";

const MAP_HEIGHT = 180;
const MAP_RADIUS_METRES = 500;

/** The map of a sight or festival, with its directions button. */
export function VenueMap({ pin }: { pin: MapPin }): ReactNode {
  return (
    <>
      <MapCard still height={MAP_HEIGHT} focus={boxAround(pin, MAP_RADIUS_METRES)} pins={[pin]} />
      <Button kind="soft" icon="directions" label="길찾기" onPress={() => openDirections(pin)} />
    </>
  );
}
