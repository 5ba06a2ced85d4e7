import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Surface } from "@/components/ui/Surface";
import { GAP } from "@/constants/spacing";
import type { ReportedTarget } from "@/contract/moderation";

import { AuthorLine } from "./AuthorLine";
import { OpenReports } from "./OpenReports";
import { TargetContent } from "./TargetContent";

interface TargetCardProps {
  target: ReportedTarget;
  /** A restore or dismiss request is in progress. */
  isBusy: boolean;
  onHide(): void;
  onRestore(): void;
  onDismiss(): void;
}

function getHideLabel({ target_type, status }: ReportedTarget): string {
  if (target_type === "member") return "닉네임 초기화";
  if (target_type === "message") return "메시지 삭제";
  if (status === "hidden") return "숨김 유지";
  return target_type === "place_correction" ? "장소 숨기기" : "숨기기";
}

export function TargetCard({
  target,
  isBusy,
  onHide,
  onRestore,
  onDismiss,
}: TargetCardProps): ReactNode {
  const router = useRouter();
  const isCorrection = target.target_type === "place_correction";
  // An imported place never had an author, so it must not show a deleted member.
  const isOwnerless = !target.author && target.target_type === "place";
  const isReported = target.report_count > 0;
  const isHidden = target.status === "hidden";
  return (
    <Surface>
      <TargetContent target={target} />
      {!isOwnerless && !isCorrection && <AuthorLine author={target.author} />}
      {isReported && <OpenReports reports={target.reports} totalCount={target.report_count} />}
      {isCorrection && target.status !== "deleted" && (
        <Button
          small
          icon="edit"
          label="장소 수정"
          onPress={() =>
            router.navigate({ pathname: "/register-place", params: { id: target.id } })
          }
        />
      )}
      <ButtonRow style={{ marginTop: GAP.xs }}>
        {isHidden ? (
          <Button small kind="soft" label="복구" busy={isBusy} onPress={onRestore} />
        ) : (
          <Button small kind="neutral" label="신고 닫기" busy={isBusy} onPress={onDismiss} />
        )}
        {isReported && target.status !== "deleted" && (
          <Button small kind="danger" label={getHideLabel(target)} onPress={onHide} />
        )}
      </ButtonRow>
    </Surface>
  );
}
