import { router } from "expo-router";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import type { Tone } from "@/constants/palette";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";
import type { AlertReading, DrillStatus } from "@/services/disaster/alertReader";

import { TermCard } from "./TermCard";

const DRILL_BANNERS: Record<DrillStatus, { tone: Tone; message: string }> = {
  drill: {
    tone: "tint",
    message:
      "훈련이나 시험 알림이라고 적혀 있어요. 실제로 흔들리거나 다른 알림이 오면 바로 몸을 지키세요.",
  },
  not_drill: {
    tone: "danger",
    message: "훈련이 아니라고 적혀 있어요. 실제 상황으로 알고 행동하세요.",
  },
  unclear: {
    tone: "warning",
    message:
      "‘훈련’이라는 말이 있지만 이 알림이 훈련인지는 알 수 없어요. 확인될 때까지 실제 상황처럼 행동하세요.",
  },
};

export function AlertResult({ reading }: { reading: AlertReading }): ReactNode {
  const { findings, drillStatus, hazard } = reading;
  const [mostUrgent, ...others] = findings;
  const isDrill = drillStatus === "drill";
  useAnnouncement(`아는 용어 ${findings.length}개를 찾았어요`);
  return (
    <>
      {drillStatus && <Banner {...DRILL_BANNERS[drillStatus]} />}
      {mostUrgent ? (
        <TermCard finding={mostUrgent} isDrill={isDrill} />
      ) : (
        <Banner
          tone="warning"
          message="아는 용어를 찾지 못했어요. 위험이 없다는 뜻이 아니에요. 주변 사람에게 알림을 보여 주고 물어보세요."
        />
      )}
      {(!!hazard || !!mostUrgent?.term.level) && (
        <Button
          icon="pin"
          label="가까운 대피 장소 찾기"
          onPress={() =>
            router.navigate({ pathname: "/disaster/shelters", params: hazard && { hazard } })
          }
        />
      )}
      {others.map((finding) => (
        <TermCard key={finding.term.ja} finding={finding} isDrill={isDrill} />
      ))}
    </>
  );
}
