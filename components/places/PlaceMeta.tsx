import type { ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Inline } from "@/components/ui/Inline";
import type { PlaceBase } from "@/contract/places";
import { formatPlaceMeta } from "@/services/places/placeFormat";

/** The category, the ward and the Korean-spoken badge. */
export function PlaceMeta({ place }: { place: PlaceBase }): ReactNode {
  return (
    <Inline wrap>
      <AppText variant="caption" ink="muted">
        {formatPlaceMeta(place)}
      </AppText>
      {place.korean_spoken && <Badge label="한국어" />}
    </Inline>
  );
}
