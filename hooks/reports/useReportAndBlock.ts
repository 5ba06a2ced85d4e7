import { useState } from "react";

import { blockMember, listBlocks } from "@/contract/blocks";
import type { Comment } from "@/contract/comments";
import type { Post } from "@/contract/posts";
import { COMMUNITY_QUERIES } from "@/services/api/queryGroups";
import { getAuthorName } from "@/services/community/postFormat";
import { ask, type MenuChoices } from "@/stores/ui/dialogs";
import { showToast } from "@/stores/ui/toast";

import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useMemberGate } from "@/hooks/account/useMemberGate";

interface ReportTarget {
  targetType: "post" | "comment";
  targetId: string;
  onReported?(): void;
}

export interface ReportAndBlock {
  /** The menu for another member's `content`. */
  getMenuChoices(content: Post | Comment): MenuChoices;
  /** Null while the report sheet is closed. */
  reportSheetProps: (ReportTarget & { onClose(): void }) | null;
}

export function useReportAndBlock(onBlocked: (memberId: string) => void): ReportAndBlock {
  const runAsMember = useMemberGate();
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);
  const blockMutation = useApiMutation(blockMember, {
    refreshes: [...COMMUNITY_QUERIES, listBlocks],
    onSuccess: () => showToast("차단했어요. 마이 탭에서 풀 수 있어요"),
  });

  function confirmBlock(memberId: string, nickname: string, target: ReportTarget): void {
    const blockAuthor = (): void =>
      blockMutation.mutate({ params: { id: memberId } }, { onSuccess: () => onBlocked(memberId) });
    ask({
      title: `${nickname}님을 차단할까요?`,
      message:
        "이 회원의 글, 댓글, 알림이 보이지 않고, 이 회원은 내 글에 댓글을 달 수 없어요. 규칙을 어긴 내용이라면 먼저 신고해 주세요.",
      choices: [
        {
          label: "신고하고 차단",
          onPress: () => setReportTarget({ ...target, onReported: blockAuthor }),
        },
        { label: "차단", destructive: true, onPress: blockAuthor },
      ],
    });
  }

  return {
    reportSheetProps: reportTarget && { ...reportTarget, onClose: () => setReportTarget(null) },
    getMenuChoices(content) {
      const { id: targetId, author_id } = content;
      const targetType = "board" in content ? "post" : "comment";
      const target: ReportTarget = { targetType, targetId };
      return [
        { label: "신고", icon: "flag", onPress: () => runAsMember(() => setReportTarget(target)) },
        author_id !== null && {
          label: "작성자 차단",
          icon: "block",
          destructive: true,
          onPress: () => runAsMember(() => confirmBlock(author_id, getAuthorName(content), target)),
        },
      ];
    },
  };
}
