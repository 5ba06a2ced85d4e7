import { blockMember } from "@/contract/blocks";
import { createChat, createMessage } from "@/contract/chats";
import { createComment, updateComment } from "@/contract/comments";
import { DAY_MS, MINUTE_MS } from "@/contract/japanTime";
import { createPost } from "@/contract/posts";
import { createReport, type TargetType } from "@/contract/reports";
import type { SampleContext } from "@/dev/sample/load";
import { type MemberCaller, signInAs } from "@/dev/server/callers";

import { createTip } from "./tips";

type SampleReport = [reporter: MemberCaller, type: TargetType, targetId: string, reason: string];

/** Fills the queue with a reported post, comment, chat message, tip and member. */
export async function loadSampleReports({ server, members, clock }: SampleContext): Promise<void> {
  const { mina, hana, junho } = members;
  clock.set(Date.now() - 6 * DAY_MS);
  const seller = await signInAs(server, { email: "reported@example.com", nickname: "티켓최저가" });
  const post = await seller.call(createPost, {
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
  const chat = await hana.call(createChat, { body: { post_id: post.id } });
  await hana.call(createMessage, {
    params: { id: chat.id },
    body: { body: "만나서 받을 수 있을까요?" },
  });
  const message = await seller.call(createMessage, {
    params: { id: chat.id },
    body: { body: "안 돼요. 10분 안에 입금하지 않으면 다른 분께 넘겨요." },
  });
  const tipId = await createTip(seller, "난바 온돌식당", "입장권 싸게 팔아요. 채팅 주세요");

  const reports: SampleReport[] = [
    [mina, "post", post.id, "사기가 의심돼요"],
    [hana, "post", post.id, "되팔 수 없는 표예요"],
    [seller, "comment", comment.id, "욕설이나 혐오 표현이 있어요"],
    [hana, "message", message.id, "사기가 의심돼요"],
    [mina, "tip", tipId, "스팸이나 광고예요"],
    [junho, "member", seller.id, "스팸이나 광고예요"],
  ];
  for (const [reporter, target_type, target_id, reason] of reports)
    await reporter.call(createReport, { body: { target_type, target_id, reason } });

  // The queue shows the reported text beside this edit.
  clock.advance(10 * MINUTE_MS);
  await junho.call(updateComment, {
    params: { id: comment.id },
    body: { body: "먼저 입금하는 거래는 조심하세요." },
  });
  await mina.call(blockMember, { params: { id: seller.id } });
}
