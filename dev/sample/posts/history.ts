import { deleteAccount } from "@/contract/account";
import { createComment } from "@/contract/comments";
import { DAY_MS, inJapan } from "@/contract/japanTime";
import { attendMeetup } from "@/contract/meetups";
import { createPost, deletePost } from "@/contract/posts";
import type { SampleContext } from "@/dev/sample/load";
import { signInAs } from "@/dev/server/callers";

async function createPastMeetup({ members, clock }: SampleContext): Promise<void> {
  const { id } = await members.sora.call(createPost, {
    body: {
      board: "meetup",
      title: "보드게임 카페 같이 가요",
      body: "규칙은 한국어로 설명해 드려요.",
      meet_at: inJapan(clock.now()).add(3, "days").hour(19).startOf("hour").toISOString(),
      meet_place: "신사이바시역 7번 출구",
    },
  });
  await members.mina.call(attendMeetup, { params: { id } });
}

async function createDeletedQuestion({ members }: SampleContext): Promise<void> {
  const { id } = await members.yuna.call(createPost, {
    body: { board: "qa", title: "정기권은 어디서 사나요?", body: "다음 주부터 출근해요." },
  });
  await members.mina.call(createComment, {
    params: { id },
    body: { body: "저는 역의 발매기에서 정기권을 샀어요." },
  });
  await members.yuna.call(deletePost, { params: { id } });
}

async function createDeletedAccountSale({ server }: SampleContext): Promise<void> {
  const seller = await signInAs(server, { email: "deleted@example.com" });
  await seller.call(createPost, {
    body: { board: "trade", title: "전신 거울", body: "귀국하게 돼서 내놓아요.", price_yen: 800 },
  });
  await seller.call(deleteAccount, { query: {} });
}

/** Adds the oldest posts: a past meetup, a deleted question and a deleted account's sale. */
export async function loadSamplePostHistory(context: SampleContext): Promise<void> {
  context.clock.set(Date.now() - 10 * DAY_MS);
  await createPastMeetup(context);
  await createDeletedQuestion(context);
  await createDeletedAccountSale(context);
}
