import { type ReactNode, useState } from "react";

import { ChipSelect } from "@/components/ui/ChipSelect";
import { EmptyState } from "@/components/ui/States";
import { TARGET_LABELS } from "@/constants/reasons";
import { listHiddenTargets } from "@/contract/moderation";
import type { RestorableType } from "@/contract/reports";
import { useApiPages } from "@/hooks/api/useApiPages";

import { TargetList } from "./TargetList";

const { post, comment, place, tip } = TARGET_LABELS;
const RESTORABLE_LABELS: Record<RestorableType, string> = { post, comment, place, tip };

const EMPTY_TITLES: Record<RestorableType, string> = {
  post: "숨긴 글이 없어요",
  comment: "숨긴 댓글이 없어요",
  place: "숨긴 장소가 없어요",
  tip: "숨긴 팁이 없어요",
};

export function HiddenTargets(): ReactNode {
  const [targetType, setTargetType] = useState<RestorableType>("post");
  const pages = useApiPages(listHiddenTargets, { query: { target_type: targetType } });
  return (
    <TargetList
      pages={pages}
      header={
        <ChipSelect<RestorableType>
          labels={RESTORABLE_LABELS}
          value={targetType}
          onChange={setTargetType}
        />
      }
      empty={
        <EmptyState
          icon="hidden"
          title={EMPTY_TITLES[targetType]}
          message="숨긴 내용은 여기서 언제든 복구할 수 있어요"
        />
      }
    />
  );
}
