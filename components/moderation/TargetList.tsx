import { type ReactNode, useState } from "react";

import { PagedList } from "@/components/ui/PagedList";
import { moderateTarget, type ReportedTarget, type TargetDetail } from "@/contract/moderation";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import type { Pages } from "@/hooks/api/useApiPages";
import { MODERATION_QUERIES } from "@/services/api/queryGroups";
import { confirm } from "@/stores/ui/dialogs";
import { showToast } from "@/stores/ui/toast";

import { HideSheet } from "./HideSheet";
import { TargetCard } from "./TargetCard";

const SUCCESS_MESSAGES = { restore: "복구했어요", dismiss: "신고를 닫았어요" };

interface TargetListProps {
  pages: Pages<TargetDetail | ReportedTarget>;
  header?: ReactNode;
  empty: ReactNode;
}

/** Holds the state of all actions, because FlashList recycles the cards. */
export function TargetList(listProps: TargetListProps): ReactNode {
  const [targetToHide, setTargetToHide] = useState<TargetDetail>();
  const resolveMutation = useApiMutation(moderateTarget, { refreshes: MODERATION_QUERIES });

  function resolveTarget(target: TargetDetail, action: "restore" | "dismiss"): void {
    const { id, target_type, revision } = target;
    resolveMutation.mutate(
      { body: { action, target_type, target_id: id, revision } },
      { onSuccess: () => showToast(SUCCESS_MESSAGES[action]) },
    );
  }

  async function confirmDismissal(target: TargetDetail): Promise<void> {
    const isConfirmed = await confirm({
      title: "신고를 닫을까요?",
      message: "내용은 그대로 두고 신고만 목록에서 없애요. 되돌릴 수 없어요.",
      label: "신고 닫기",
    });
    if (isConfirmed) resolveTarget(target, "dismiss");
  }

  return (
    <>
      <PagedList
        {...listProps}
        separate
        renderRow={(target) => (
          <TargetCard
            target={target}
            isBusy={
              resolveMutation.isPending && resolveMutation.variables.body.target_id === target.id
            }
            onHide={() => setTargetToHide(target)}
            onRestore={() => resolveTarget(target, "restore")}
            onDismiss={() => confirmDismissal(target)}
          />
        )}
      />
      {targetToHide && (
        <HideSheet
          targetType={targetToHide.target_type}
          targetId={targetToHide.id}
          onClose={() => setTargetToHide(undefined)}
        />
      )}
    </>
  );
}
