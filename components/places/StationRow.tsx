import type { ReactNode } from "react";

import { LinkRow } from "@/components/navigation/LinkRow";
import { STATION_TILE } from "@/constants/places";
import type { Station } from "@/content/places/stations";
import { joinDetails } from "@/services/ui/format";

export function StationRow({ station }: { station: Station }): ReactNode {
  return (
    <LinkRow
      {...STATION_TILE}
      title={`${station.name_ko}역`}
      detail={joinDetails(...station.lines.map((line) => line.name_ko))}
      href={`/stations/${station.id}`}
    />
  );
}
