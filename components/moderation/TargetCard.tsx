import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Surface } from "@/components/ui/Surface";
import { GAP } from "@/constants/spacing";
import type { ReportedTarget, TargetDetail } from "@/contract/moderation";

import { AuthorLine } from "./AuthorLine";
import { OpenReports } from "./OpenReports";
import { TargetContent } from "./TargetContent";

interface TargetCardProps {
  target: TargetDetail | ReportedTarget;
  /** A restore or dismiss request is in progress. */
  isBusy: boolean;
  onHide(): void;
  onRestore(): void;
  onDismiss(): void;
}

export function TargetCard({
  target,
  isBusy,
  onHide,
  onRestore,
  onDismiss,
}: TargetCardProps): ReactNode {
  const isReported = "reports" in target;
  const isHidden = target.status === "hidden";
  return (
    <Surface>
      <TargetContent target={target} />
      <AuthorLine author={target.author} />
      {isReported && <OpenReports reports={target.reports} totalCount={target.report_count} />}
      <ButtonRow style={{ marginTop: GAP.xs }}>
        {isHidden ? (
          <Button small kind="soft" label="복구" busy={isBusy} onPress={onRestore} />
        ) : (
          <Button small kind="neutral" label="신고 닫기" busy={isBusy} onPress={onDismiss} />
        )}
        {isReported && target.status !== "deleted" && (
          <Button small kind="danger" label={isHidden ? "숨김 유지" : "숨기기"} onPress={onHide} />
        )}
      </ButtonRow>
    </Surface>
  );
}
