import type { ReactNode } from "react";

import { Badge } from "@/components/ui/Badge";
import type { Tone } from "@/constants/palette";
import { WASTE_CATEGORY_LABELS, type WasteCategory } from "@/content/waste/streams";

const TONES: Record<WasteCategory, Tone> = {
  burnable: "tint",
  non_burnable: "muted",
  recyclable: "success",
  bulky: "warning",
  other: "danger",
};

export function CategoryBadge({ category }: { category: WasteCategory }): ReactNode {
  return <Badge label={WASTE_CATEGORY_LABELS[category]} tone={TONES[category]} />;
}
