import type { ReactNode } from "react";

import { ReasonSheet } from "@/components/reports/ReasonSheet";
import { REPORT_REASONS, TARGET_LABELS } from "@/constants/reasons";
import { moderateTarget } from "@/contract/moderation";
import type { TargetType } from "@/contract/reports";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { MODERATION_QUERIES } from "@/services/api/queryGroups";
import { getExpectedState, type QueueItem } from "@/services/moderation/expectedState";
import { showToast } from "@/stores/ui/toast";

interface HideSheetProps {
  targetType: TargetType;
  item: QueueItem;
  onClose(): void;
}

function getLabels(
  targetType: TargetType,
): Record<"title" | "note" | "submitLabel" | "successMessage", string> {
  if (targetType === "member") {
    return {
      title: "닉네임 초기화",
      note: "닉네임을 임의의 이름으로 바꾸고, 회원에게 이 사유를 알려요. 되돌릴 수 없어요.",
      submitLabel: "초기화하고 알리기",
      successMessage: "닉네임을 초기화했어요",
    };
  }
  if (targetType === "message") {
    return {
      title: "메시지 삭제",
      note: "신고된 마지막 메시지를 채팅에서 지우고, 보낸 회원에게 이 사유를 알려요. 되돌릴 수 없어요.",
      submitLabel: "삭제하고 알리기",
      successMessage: "메시지를 삭제했어요",
    };
  }
  return {
    title: `${TARGET_LABELS[targetType === "place_correction" ? "place" : targetType]} 숨기기`,
    note: "올린 회원에게 이 사유를 알려요.",
    submitLabel: "숨기고 알리기",
    successMessage: "숨겼어요",
  };
}

export function HideSheet({ targetType, item, onClose }: HideSheetProps): ReactNode {
  const target = { target_type: targetType, target_id: item.id, ...getExpectedState(item) };
  const { successMessage, ...labels } = getLabels(targetType);
  const hideMutation = useApiMutation(moderateTarget, {
    refreshes: MODERATION_QUERIES,
    quiet: true,
    onSuccess: () => showToast(successMessage),
  });
  return (
    <ReasonSheet
      {...labels}
      reasons={REPORT_REASONS[targetType]}
      draftKey={`hide.${item.id}`}
      onSubmit={(reason) =>
        hideMutation.mutateAsync({ body: { ...target, action: "hide", reason } })
      }
      onClose={onClose}
    />
  );
}
