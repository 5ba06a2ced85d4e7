import type { ReactNode } from "react";

import { Badge } from "@/components/ui/Badge";
import type { Tone } from "@/constants/palette";
import { useToday } from "@/hooks/ui/useToday";
import { type FestivalStatus, getFestivalStatus } from "@/services/travel/festivalCalendar";
import type { DatedFestival } from "@/services/travel/festivals";

const TONES: Record<FestivalStatus["phase"], Tone> = {
  upcoming: "danger",
  ongoing: "success",
  ended: "muted",
};

export function FestivalBadge({ dates }: Pick<DatedFestival, "dates">): ReactNode {
  const status = getFestivalStatus(dates, useToday());
  return status && <Badge label={status.label} tone={TONES[status.phase]} />;
}
