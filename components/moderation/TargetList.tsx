import { type ReactNode, useState } from "react";

import { PagedList } from "@/components/ui/PagedList";
import { moderateTarget, type ReportedTarget } from "@/contract/moderation";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import type { Pages } from "@/hooks/api/useApiPages";
import { useQueueRefresh } from "@/hooks/moderation/useQueueRefresh";
import { MODERATION_QUERIES } from "@/services/api/queryGroups";
import { getExpectedState } from "@/services/moderation/expectedState";
import { confirm } from "@/stores/ui/dialogs";
import { showToast } from "@/stores/ui/toast";

import { HideSheet } from "./HideSheet";
import { TargetCard } from "./TargetCard";

const SUCCESS_MESSAGES = { restore: "복구했어요", dismiss: "신고를 닫았어요" };

interface TargetListProps {
  pages: Pages<ReportedTarget>;
  header?: ReactNode;
  empty: ReactNode;
}

/** Holds the state of all actions, because FlashList recycles the cards. */
export function TargetList(listProps: TargetListProps): ReactNode {
  useQueueRefresh(listProps.pages);
  const [targetToHide, setTargetToHide] = useState<ReportedTarget>();
  const resolveMutation = useApiMutation(moderateTarget, { refreshes: MODERATION_QUERIES });

  function resolveTarget(target: ReportedTarget, action: "restore" | "dismiss"): void {
    const { id, target_type } = target;
    resolveMutation.mutate(
      { body: { action, target_type, target_id: id, ...getExpectedState(target) } },
      { onSuccess: () => showToast(SUCCESS_MESSAGES[action]) },
    );
  }

  async function confirmDismissal(target: ReportedTarget): Promise<void> {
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
          item={targetToHide}
          onClose={() => setTargetToHide(undefined)}
        />
      )}
    </>
  );
}
