import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { toSharedStop } from "@/contract/meetupStops";
import type { Plan } from "@/contract/plans";
import type { ShareKind } from "@/contract/planShares";
import { useAccount } from "@/hooks/account/useAccount";
import { useFeed } from "@/hooks/api/useFeed";
import { useMeetupChanges } from "@/hooks/planner/useMeetupChanges";
import { shareText } from "@/hooks/ui/shareText";
import { formatPlanText } from "@/services/planner/plans";

import { ShareLinkControls } from "./ShareLinkControls";

interface ShareSheetProps {
  kind: ShareKind;
  id: string;
  /** The days to send as plain text. */
  plans: Plan[];
  onClose(): void;
}

export function ShareSheet({ kind, id, plans, onClose }: ShareSheetProps): ReactNode {
  const router = useRouter();
  const account = useAccount();
  const canShareLinks = useFeed("config").value?.public_url !== null;
  const meetupChanges = useMeetupChanges(plans);
  const isTripDay = kind === "trip" && plans.length === 1;

  function formatCurrentPlan(plan: Plan): string {
    const stops = plan.stops.map((stop) => toSharedStop(stop, meetupChanges.get(stop.id)));
    return formatPlanText({ ...plan, stops });
  }

  // This sheet is a window overlay, which would cover the system's share sheet.
  function closeAndSend(message: string): void {
    onClose();
    shareText(message);
  }

  return (
    <Sheet title={kind === "trip" ? "여행 공유" : "일정 공유"} onClose={onClose}>
      {canShareLinks && account && <ShareLinkControls kind={kind} id={id} onSend={closeAndSend} />}
      {canShareLinks && !account && (
        <>
          <Banner message="링크를 보내면 일행이 앱 없이도 늘 최신 일정을 볼 수 있어요" />
          <Button label="로그인하고 링크 만들기" onPress={() => router.navigate("/sign-in")} />
        </>
      )}
      <Button
        kind="neutral"
        icon="document"
        label={isTripDay ? "이날만 글로 보내기 (메모 포함)" : "글로 보내기 (메모 포함)"}
        onPress={() => closeAndSend(plans.map(formatCurrentPlan).join("\n\n"))}
      />
    </Sheet>
  );
}
