import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { type Author, liftSuspension, suspendMember } from "@/contract/moderation";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { MODERATION_QUERIES } from "@/services/api/queryGroups";
import { confirm } from "@/stores/ui/dialogs";
import { showToast } from "@/stores/ui/toast";

/** Suspends `member` after a confirmation, or lifts the current suspension. */
export function SuspensionButton({ member }: { member: Author }): ReactNode {
  const request = { params: { id: member.id } };
  const suspendMutation = useApiMutation(suspendMember, {
    refreshes: MODERATION_QUERIES,
    onSuccess: () => showToast("이용을 정지했어요"),
  });
  const liftMutation = useApiMutation(liftSuspension, {
    refreshes: MODERATION_QUERIES,
    onSuccess: () => showToast("정지를 풀었어요"),
  });

  async function confirmSuspension(): Promise<void> {
    const isConfirmed = await confirm({
      title: `${member.nickname}님의 이용을 정지할까요?`,
      message: "정지를 풀 때까지 글, 댓글, 장소를 올릴 수 없고 채팅과 신고도 할 수 없어요.",
      label: "이용 정지",
      destructive: true,
    });
    if (isConfirmed) suspendMutation.mutate(request);
  }

  return (
    <Button
      small
      kind="plain"
      label={member.suspended_at ? "정지 해제" : "이용 정지"}
      busy={suspendMutation.isPending || liftMutation.isPending}
      onPress={member.suspended_at ? () => liftMutation.mutate(request) : confirmSuspension}
    />
  );
}
