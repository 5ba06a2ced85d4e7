import { type ReactNode, useState } from "react";

import { ListControls } from "@/components/ui/ListControls";
import { Segments } from "@/components/ui/Segments";
import { getQueueCounts } from "@/contract/moderation";
import { useApiQuery } from "@/hooks/api/useApiQuery";

import { HiddenTargets } from "./HiddenTargets";
import { PlaceReviews } from "./PlaceReviews";
import { ReportedTargets } from "./ReportedTargets";
import { SuspendedMembers } from "./SuspendedMembers";

const COUNT_POLL_INTERVAL_MS = 30_000;

type Segment = "reports" | "places" | "hidden" | "suspended";

function formatSegmentLabel(label: string, itemCount = 0): string {
  return itemCount > 0 ? `${label} ${itemCount}` : label;
}

export function ModerationQueue(): ReactNode {
  const [segment, setSegment] = useState<Segment>("reports");
  const counts = useApiQuery(getQueueCounts, {}, { refetchInterval: COUNT_POLL_INTERVAL_MS }).data;
  const labels: Record<Segment, string> = {
    reports: formatSegmentLabel("신고", counts?.reported_target_count),
    places: formatSegmentLabel("장소", counts?.pending_place_count),
    hidden: "숨김",
    suspended: "정지",
  };
  return (
    <>
      <ListControls>
        <Segments<Segment> labels={labels} value={segment} onChange={setSegment} />
      </ListControls>
      {segment === "reports" && <ReportedTargets />}
      {segment === "places" && <PlaceReviews />}
      {segment === "hidden" && <HiddenTargets />}
      {segment === "suspended" && <SuspendedMembers />}
    </>
  );
}
