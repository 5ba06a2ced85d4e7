import type { ReactNode } from "react";

import { Badge } from "@/components/ui/Badge";
import { Inline } from "@/components/ui/Inline";
import type { Tone } from "@/constants/palette";
import type { PostSummary } from "@/contract/posts";
import { getWageWarning } from "@/services/community/wage";

function getBadgeProps(post: PostSummary): { label: string; tone: Tone } | undefined {
  if (post.status === "hidden") return { label: "숨겨짐", tone: "danger" };
  if (post.announcement) return { label: "공지", tone: "tint" };
  if (post.closed)
    return { label: post.board === "job" ? "모집 마감" : "취소된 모임", tone: "muted" };
  if (getWageWarning(post.wage_text)) return { label: "최저임금 미만", tone: "warning" };
  if (post.accepted_answer_id) return { label: "해결됨", tone: "success" };
  if (post.trade_status && !post.author_id) return { label: "거래 종료", tone: "muted" };
  if (post.trade_status === "reserved") return { label: "예약중", tone: "success" };
  if (post.trade_status === "sold")
    return { label: post.price_yen === 0 ? "나눔 완료" : "판매 완료", tone: "muted" };
  if (post.meet_at && Date.parse(post.meet_at) < Date.now())
    return { label: "지난 모임", tone: "muted" };
  return undefined;
}

/** Renders nothing for an ordinary open post. */
export function PostBadge({ post }: { post: PostSummary }): ReactNode {
  const badgeProps = getBadgeProps(post);
  return (
    badgeProps && (
      <Inline>
        <Badge {...badgeProps} />
      </Inline>
    )
  );
}
