import { memo, type ReactNode } from "react";

import { UtteranceLinkRow } from "@/components/learn/UtteranceLinkRow";
import { LinkRow } from "@/components/navigation/LinkRow";
import { WasteItemRow } from "@/components/waste/WasteItemRow";
import type { BundledItem } from "@/services/search/bundledItem";

export const BundledItemRow = memo(function BundledItemRow({
  item: { href, row },
}: {
  item: BundledItem;
}): ReactNode {
  switch (row.type) {
    case "link":
      return <LinkRow {...row.link} href={href} />;
    case "waste":
      return <WasteItemRow item={row.wasteItem} />;
    case "utterance":
      return <UtteranceLinkRow utterance={row.utterance} href={href} />;
  }
});
