import type { ReactNode } from "react";

import { HideSheet } from "@/components/moderation/HideSheet";
import { REPORT_REASONS, TARGET_LABELS } from "@/constants/reasons";
import { REPORTED_MESSAGE_COUNT } from "@/contract/chats";
import { createReport, type TargetType } from "@/contract/reports";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { showToast } from "@/stores/ui/toast";

import { ReasonSheet } from "./ReasonSheet";

const CORRECTION_LABELS = {
  title: TARGET_LABELS.place_correction,
  note: "운영진만 읽어요. 맞는 정보를 안다면 직접 입력해 주세요.",
  submitLabel: "보내기",
};

interface ReportSheetProps {
  targetType: TargetType;
  targetId: string;
  /** Lets a moderator hide the target instead of reporting it. */
  isHiding?: boolean;
  /** Runs once the report is in, before `onClose`. */
  onReported?(): void;
  onClose(): void;
}

/** For a member: open it through `useMemberGate`. */
export function ReportSheet({
  targetType,
  targetId,
  isHiding,
  onReported,
  onClose,
}: ReportSheetProps): ReactNode {
  const isCorrection = targetType === "place_correction";
  const reportMutation = useApiMutation(createReport, {
    quiet: true,
    onSuccess() {
      showToast(`${isCorrection ? "보냈어요" : "신고했어요"}. 운영진이 확인할게요`);
      onReported?.();
    },
  });
  if (isHiding)
    return <HideSheet targetType={targetType} item={{ id: targetId }} onClose={onClose} />;
  return (
    <ReasonSheet
      title={`${TARGET_LABELS[targetType]} 신고`}
      note={
        targetType === "message"
          ? `신고하는 메시지까지 최근 대화 ${REPORTED_MESSAGE_COUNT}개가 운영진에게 전달돼요.`
          : "누가 신고했는지는 상대에게 알리지 않아요."
      }
      reasons={REPORT_REASONS[targetType]}
      submitLabel="신고하기"
      {...(isCorrection && CORRECTION_LABELS)}
      draftKey={`${isCorrection ? "correction" : "report"}.${targetId}`}
      onSubmit={(reason) =>
        reportMutation.mutateAsync({
          body: { target_type: targetType, target_id: targetId, reason },
        })
      }
      onClose={onClose}
    />
  );
}
