import type { ReactNode } from "react";

import { LinkRow } from "@/components/navigation/LinkRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { getQueueCounts } from "@/contract/moderation";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useIsModerator } from "@/hooks/moderation/useIsModerator";
import { formatNumber } from "@/services/ui/format";

/** The My tab's link to the queue. Renders nothing unless the member is a moderator. */
export function ModerationEntry(): ReactNode {
  const isModerator = useIsModerator();
  const { data: counts } = useApiQuery(getQueueCounts, {}, { enabled: isModerator });
  if (!isModerator) return null;

  const itemCount = counts ? counts.reported_target_count + counts.pending_place_count : 0;
  return (
    <RowGroup>
      <LinkRow
        title="신고와 장소 검토"
        value={itemCount > 0 ? `${formatNumber(itemCount)}건` : undefined}
        icon="shield"
        hue="indigo"
        href="/my/moderation"
        small
      />
    </RowGroup>
  );
}
