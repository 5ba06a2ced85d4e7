import type { ReactNode } from "react";

import { Badge } from "@/components/ui/Badge";
import { Inline } from "@/components/ui/Inline";
import type { Tone } from "@/constants/palette";
import type { PostSummary } from "@/contract/posts";

function getBadgeProps(post: PostSummary): { label: string; tone: Tone } | undefined {
  if (post.status === "hidden") return { label: "숨겨짐", tone: "danger" };
  if (post.accepted_answer_id) return { label: "해결됨", tone: "success" };
  if (post.trade_status && !post.author_id) return { label: "거래 종료", tone: "muted" };
  if (post.trade_status === "reserved") return { label: "예약중", tone: "success" };
  if (post.trade_status === "sold")
    return { label: post.price_yen === 0 ? "나눔 완료" : "판매 완료", tone: "muted" };
  if (post.meet_at && Date.parse(post.meet_at) < Date.now())
    return { label: "지난 모임", tone: "muted" };
  return undefined;
}

/** Renders nothing unless `post` is hidden, solved, sold or a past meetup. */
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
