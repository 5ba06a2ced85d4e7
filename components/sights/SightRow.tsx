import type { ReactNode } from "react";

import { LinkRow } from "@/components/navigation/LinkRow";
import type { Sight } from "@/content/sights/sights";
import { formatSightMeta, getSightTile } from "@/services/sights/sights";

export function SightRow({ sight }: { sight: Sight }): ReactNode {
  return (
    <LinkRow
      {...getSightTile(sight)}
      title={sight.name_ko}
      detail={`${sight.summary}\n${formatSightMeta(sight)}`}
      href={`/sights/${sight.id}`}
    />
  );
}
