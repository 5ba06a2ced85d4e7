import type { z } from "zod";

import type { targetDetailSchema } from "@/contract/moderation";
import type { CommentRow, PostRow } from "@/server/features/community/tables";
import type { PlaceRecord } from "@/server/features/places/tables";

/** A post, comment or place, reduced to the fields that reports and moderation use. */
export interface Target extends Omit<z.output<typeof targetDetailSchema>, "author"> {
  seq: number;
  author_id: string | null;
}

function joinLines(...lines: (string | null)[]): string {
  return lines.filter(Boolean).join("\n");
}

export function getTargetText({ title, body }: Pick<Target, "title" | "body">): string {
  return joinLines(title, body);
}

export function toPostTarget(post: PostRow): Target {
  const price = post.price_yen === null ? null : `${post.price_yen.toLocaleString("ko-KR")}엔`;
  const body = joinLines(price, post.wage_text, post.meet_place, post.body);
  return { ...post, target_type: "post", body };
}

export function toCommentTarget(
  comment: CommentRow,
  post: Pick<PostRow, "title" | "status">,
): Target {
  const { post_id, secret } = comment;
  const context = {
    post_id,
    post_title: post.title,
    post_hidden: post.status === "hidden",
    secret,
  };
  return { ...comment, target_type: "comment", title: "", photo_urls: [], comment: context };
}

export function toPlaceTarget(place: PlaceRecord): Target {
  return {
    ...place,
    target_type: "place",
    author_id: place.owner_id,
    title: place.name,
    body: joinLines(place.address, place.phone, place.hours_text, place.description),
    hidden_reason: place.status === "hidden" ? place.status_reason : null,
  };
}
