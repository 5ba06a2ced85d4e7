import type { ReactNode } from "react";

import { AppText, type AppTextProps } from "@/components/ui/AppText";
import type { WasteItem } from "@/content/waste/items";
import { formatBulkyFee } from "@/services/waste/bulkyFee";

interface BulkyFeeTextProps {
  item: WasteItem;
  variant?: AppTextProps["variant"];
}

/** Renders nothing for an item outside the bulky stream. */
export function BulkyFeeText({ item, variant }: BulkyFeeTextProps): ReactNode {
  const feeText = formatBulkyFee(item);
  if (feeText === null) return null;
  return (
    <AppText variant={variant} bold>
      {feeText}
    </AppText>
  );
}
