import type { ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";
import type { Ink } from "@/constants/palette";
import type { OpeningHours, OpeningState } from "@/contract/openingHours";
import { useCurrentMinute } from "@/hooks/ui/useCurrentMinute";
import { formatOpeningState } from "@/services/places/openingStateFormat";

const STATUS_INKS: Record<OpeningState["status"], Ink> = {
  open: "success",
  closing_soon: "warning",
  closed: "muted",
  unknown: "muted",
};

interface OpeningLineProps {
  hours: OpeningHours | null;
  variant?: "caption" | "body";
}

/** Whether the place is open at this minute, and when that changes. */
export function OpeningLine({ hours, variant = "caption" }: OpeningLineProps): ReactNode {
  const { status, label, detail } = formatOpeningState(hours, useCurrentMinute());
  return (
    <AppText variant={variant} ink="muted">
      <AppText variant={variant} ink={STATUS_INKS[status]} bold={status !== "unknown"}>
        {label}
      </AppText>
      {detail && ` · ${detail}`}
    </AppText>
  );
}
