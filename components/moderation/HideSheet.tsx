import type { ReactNode } from "react";

import { ReasonSheet } from "@/components/reports/ReasonSheet";
import { REPORT_REASONS, TARGET_LABELS } from "@/constants/reasons";
import { moderateTarget } from "@/contract/moderation";
import type { TargetType } from "@/contract/reports";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { MODERATION_QUERIES } from "@/services/api/queryGroups";
import { showToast } from "@/stores/ui/toast";

interface HideSheetProps {
  targetType: TargetType;
  targetId: string;
  onClose(): void;
}

export function HideSheet({ targetType, targetId, onClose }: HideSheetProps): ReactNode {
  const target = { target_type: targetType, target_id: targetId };
  const hideMutation = useApiMutation(moderateTarget, {
    refreshes: MODERATION_QUERIES,
    quiet: true,
    onSuccess: () => showToast("숨겼어요"),
  });
  return (
    <ReasonSheet
      title={`${TARGET_LABELS[targetType]} 숨기기`}
      note="올린 회원에게 이 사유를 알려요."
      reasons={REPORT_REASONS[targetType]}
      submitLabel="숨기고 알리기"
      draftKey={`hide.${targetId}`}
      onSubmit={(reason) =>
        hideMutation.mutateAsync({ body: { ...target, action: "hide", reason } })
      }
      onClose={onClose}
    />
  );
}
