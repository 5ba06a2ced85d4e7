import { createComment } from "@/contract/comments";
import { moderateTarget, suspendMember } from "@/contract/moderation";
import { createPost } from "@/contract/posts";
import type { TargetRef } from "@/contract/reports";
import type { SampleContext } from "@/dev/sample/load";
import { findNewestPost } from "@/dev/sample/lookups";
import { SUSPENDED_MEMBER } from "@/dev/sample/members";
import { signInAs } from "@/dev/server/callers";

import { createTip } from "./tips";

const ADVERTISEMENT = "수수료 없이 엔화를 바꿔 드려요. 채팅 주세요.";
const HIDDEN_REASON = "개인 간 환전은 올릴 수 없어요";

/** Adds a suspended member with a hidden post, comment and tip. */
export async function loadSampleSuspension({ server, members }: SampleContext): Promise<void> {
  const { moderator, hana } = members;
  const author = await signInAs(server, SUSPENDED_MEMBER);
  const post = await author.call(createPost, {
    body: { board: "trade", title: "엔화 10만 엔 팝니다", body: ADVERTISEMENT, price_yen: 100_000 },
  });
  const question = await findNewestPost(hana, "qa");
  const comment = await author.call(createComment, {
    params: { id: question.id },
    body: { body: ADVERTISEMENT },
  });
  const targets: TargetRef[] = [
    { target_type: "post", target_id: post.id },
    { target_type: "comment", target_id: comment.id },
    { target_type: "tip", target_id: await createTip(author, "장독대 한국마트", ADVERTISEMENT) },
  ];
  for (const target of targets) {
    await moderator.call(moderateTarget, {
      body: { ...target, action: "hide", reason: HIDDEN_REASON },
    });
  }
  await moderator.call(suspendMember, { params: { id: author.id } });
}
