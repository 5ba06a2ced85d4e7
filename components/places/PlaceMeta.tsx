import type { ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Inline } from "@/components/ui/Inline";
import type { PlaceEntry } from "@/services/places/placeEntry";
import { findWardName } from "@/services/places/placeFormat";
import { joinDetails } from "@/services/ui/format";

/** The kind of place, its ward, and badges for public information and for Korean. */
export function PlaceMeta({ entry }: { entry: PlaceEntry }): ReactNode {
  return (
    <Inline wrap>
      <AppText variant="caption" ink="muted">
        {joinDetails(entry.kindLabel, findWardName(entry.address))}
      </AppText>
      {entry.isPublic && <Badge tone="muted" label="공공 정보" />}
      {entry.koreanBadge && <Badge {...entry.koreanBadge} />}
    </Inline>
  );
}
