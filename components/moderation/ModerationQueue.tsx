import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Segments } from "@/components/ui/Segments";
import { GAP } from "@/constants/spacing";
import { getQueueCounts } from "@/contract/moderation";
import { useApiQuery } from "@/hooks/useApiQuery";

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
      <View style={styles.segments}>
        <Segments<Segment> labels={labels} value={segment} onChange={setSegment} />
      </View>
      {segment === "reports" && <ReportedTargets />}
      {segment === "places" && <PlaceReviews />}
      {segment === "hidden" && <HiddenTargets />}
      {segment === "suspended" && <SuspendedMembers />}
    </>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: GAP.lg, paddingTop: GAP.xs, paddingBottom: GAP.sm },
});
