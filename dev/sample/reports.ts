import { blockMember } from "@/contract/blocks";
import { createComment } from "@/contract/comments";
import { MINUTE_MS } from "@/contract/japanTime";
import { createPost } from "@/contract/posts";
import { createReport } from "@/contract/reports";

import type { SampleContext } from "./load";

/** Fills the report queue with one post and one comment, and blocks the post's author. */
export async function loadSampleReports({ members, clock }: SampleContext): Promise<void> {
  const { seojun, mina, hana, junho } = members;
  clock.set(Date.now() - 20 * MINUTE_MS);
  const post = await seojun.call(createPost, {
    body: {
      board: "trade",
      title: "놀이공원 입장권 2장 급하게 넘겨요",
      body: "먼저 입금해 주시면 QR 코드를 보내 드려요. 직거래는 어려워요.",
      price_yen: 6000,
    },
  });
  const comment = await junho.call(createComment, {
    params: { id: post.id },
    body: { body: "딱 봐도 사기꾼이네. 양심 좀 챙기세요." },
  });
  const postTarget = { target_type: "post", target_id: post.id } as const;
  await mina.call(createReport, { body: { ...postTarget, reason: "사기가 의심돼요" } });
  await hana.call(createReport, { body: { ...postTarget, reason: "되팔 수 없는 표예요" } });
  await hana.call(blockMember, { params: { id: seojun.id } });
  await seojun.call(createReport, {
    body: { target_type: "comment", target_id: comment.id, reason: "욕설이나 혐오 표현이 있어요" },
  });
  clock.set(Date.now());
}
