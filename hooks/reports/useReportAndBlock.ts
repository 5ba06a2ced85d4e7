import { useState } from "react";

import { blockMember, listBlocks } from "@/contract/blocks";
import type { Comment } from "@/contract/comments";
import type { Post } from "@/contract/posts";
import type { Tip } from "@/contract/recommendations";
import type { TargetType } from "@/contract/reports";
import { COMMUNITY_QUERIES } from "@/services/api/queryGroups";
import { getAuthorName } from "@/services/community/postFormat";
import type { MenuChoice } from "@/services/ui/controls";
import { useAccountStore } from "@/stores/account/account";
import { ask, type MenuChoices } from "@/stores/ui/dialogs";
import { showToast } from "@/stores/ui/toast";

import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useIsModerator } from "@/hooks/moderation/useIsModerator";
import { usePublisherGate } from "@/hooks/moderation/usePublisherGate";
import { useMemberGate } from "@/hooks/account/useMemberGate";

const BLOCK_MESSAGE =
  "이 회원의 글, 댓글, 채팅, 알림, 랭킹이 보이지 않고, 이 회원은 내게 댓글이나 채팅을 보낼 수 없어요. 서로의 모임 참석도 취소돼요.";

interface ReportTarget {
  targetType: TargetType;
  targetId: string;
  isHiding?: boolean;
  onReported?(): void;
}

export interface ReportAndBlock {
  /** The menu for another member's `content`. */
  getMenuChoices(content: Post | Comment): MenuChoices;
  /** The menu for another member, as opposed to their content. */
  getMemberChoices(memberId: string, nickname: string): MenuChoices;
  createReportChoice(target: ReportTarget): MenuChoice;
  /** `target` is what "report and block" reports. */
  createBlockChoice(memberId: string, nickname: string, target: ReportTarget): MenuChoice;
  getTipChoices(tip: Tip): MenuChoices;
  /** The choice that hides `target` without a report. False unless the member is a moderator. */
  getHideChoice(target: ReportTarget): MenuChoice | false;
  openReport(target: ReportTarget): void;
  /** Null while the report sheet is closed. */
  reportSheetProps: (ReportTarget & { onClose(): void }) | null;
}

export function useReportAndBlock(onBlocked?: (memberId: string) => void): ReportAndBlock {
  const runAsMember = useMemberGate();
  const runAsPublisher = usePublisherGate();
  const isModerator = useIsModerator();
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);
  const blockMutation = useApiMutation(blockMember, {
    refreshes: [...COMMUNITY_QUERIES, listBlocks],
    onSuccess: () => showToast("차단했어요. 마이 탭에서 풀 수 있어요"),
  });

  function confirmBlock(memberId: string, nickname: string, target: ReportTarget): void {
    const blockAuthor = (): void =>
      blockMutation.mutate(
        { params: { id: memberId } },
        { onSuccess: () => onBlocked?.(memberId) },
      );
    const blockChoice = { label: "차단", destructive: true, onPress: blockAuthor };
    const reportChoice = {
      label: "신고하고 차단",
      onPress: () => setReportTarget({ ...target, onReported: blockAuthor }),
    };
    // Read from the store, because a guest may have just signed in.
    const canReport = !useAccountStore.getState().account?.suspended_at;
    ask({
      title: `${nickname}님을 차단할까요?`,
      message: canReport
        ? `${BLOCK_MESSAGE} 규칙을 어긴 내용이라면 먼저 신고해 주세요.`
        : BLOCK_MESSAGE,
      choices: canReport ? [reportChoice, blockChoice] : [blockChoice],
    });
  }

  function openReport(target: ReportTarget): void {
    runAsPublisher(() => setReportTarget(target));
  }

  function getHideChoice(target: ReportTarget): MenuChoice | false {
    const onPress = (): void => setReportTarget({ ...target, isHiding: true });
    return isModerator && { label: "숨기기", icon: "hidden", destructive: true, onPress };
  }

  function createReportChoice(target: ReportTarget): MenuChoice {
    return {
      label: "신고",
      icon: "flag",
      onPress: () => openReport(target),
    };
  }

  function createBlockChoice(memberId: string, nickname: string, target: ReportTarget): MenuChoice {
    return {
      label: ["member", "message"].includes(target.targetType) ? "회원 차단" : "작성자 차단",
      icon: "block",
      destructive: true,
      onPress: () => runAsMember(() => confirmBlock(memberId, nickname, target)),
    };
  }

  return {
    createReportChoice,
    createBlockChoice,
    openReport,
    getHideChoice,
    reportSheetProps: reportTarget && { ...reportTarget, onClose: () => setReportTarget(null) },
    getMenuChoices(content) {
      const { id: targetId, author_id } = content;
      const targetType = "board" in content ? "post" : "comment";
      const target: ReportTarget = { targetType, targetId };
      return [
        createReportChoice(target),
        author_id !== null && createBlockChoice(author_id, getAuthorName(content), target),
        getHideChoice(target),
      ];
    },
    getTipChoices({ id, author_id, author_nickname }) {
      const target: ReportTarget = { targetType: "tip", targetId: id };
      return [
        createReportChoice(target),
        createBlockChoice(author_id, author_nickname, target),
        getHideChoice(target),
      ];
    },
    getMemberChoices(memberId, nickname) {
      const target: ReportTarget = { targetType: "member", targetId: memberId };
      return [createReportChoice(target), createBlockChoice(memberId, nickname, target)];
    },
  };
}
