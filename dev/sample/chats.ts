import { createChat, createMessage, markChatRead } from "@/contract/chats";
import { MINUTE_MS } from "@/contract/japanTime";
import type { Board } from "@/contract/posts";

import type { SampleContext } from "./load";
import { findNewestPost } from "./lookups";
import type { SampleMembers } from "./members";
import { uploadIllustration } from "./photos";
import { BICYCLE, drawScene } from "./posts/illustrations";

type MemberName = keyof SampleMembers;

/** A chat on the newest post of `author` on `board`. A member has read what they replied to. */
interface SampleChat {
  board: Board;
  author: MemberName;
  visitor: MemberName;
  messages: [sender: MemberName, ageMinutes: number, body: string, illustration?: string][];
}

/** Ordered by their last message, oldest first. */
const SAMPLE_CHATS: SampleChat[] = [
  {
    board: "trade",
    author: "jiwon",
    visitor: "mina",
    messages: [
      ["mina", 1500, "안녕하세요, 아직 있나요?"],
      ["jiwon", 1490, "네. 예약금 1,000엔을 먼저 송금해 주실 수 있나요?"],
      ["mina", 1480, "만나서 보고 드릴게요."],
    ],
  },
  {
    board: "meetup",
    author: "taeyang",
    visitor: "mina",
    messages: [
      ["mina", 1300, "안녕하세요, 혼자 가도 괜찮나요?"],
      ["taeyang", 1280, "그럼요. 절반은 혼자 오세요."],
      ["mina", 200, "그럼 일요일에 뵐게요!"],
    ],
  },
  {
    board: "job",
    author: "sora",
    visitor: "mina",
    messages: [
      ["mina", 60, "안녕하세요, 목요일 오후에 면접 볼 수 있어요."],
      ["sora", 55, "3시에 오세요. 길을 못 찾으면 06-0000-0000으로 전화 주세요."],
    ],
  },
  {
    board: "trade",
    author: "junho",
    visitor: "mina",
    messages: [
      ["mina", 95, "안녕하세요, 아직 있나요?"],
      ["junho", 90, "네, 아직 있어요"],
      ["mina", 88, "사진을 더 볼 수 있을까요?"],
      ["junho", 80, "", drawScene(BICYCLE)],
      ["junho", 80, "타이어는 지난달에 갈았어요. 양도증도 같이 드려요."],
      ["mina", 42, "좋아요! 토요일 2시에 난바역 괜찮으세요?"],
      ["junho", 40, "네, 5번 출구에서 봬요."],
    ],
  },
  {
    board: "trade",
    author: "mina",
    visitor: "hana",
    messages: [
      ["hana", 12, "의자 아직 있을까요?"],
      ["hana", 11, "수요일 저녁 7시에 가지러 갈 수 있어요."],
    ],
  },
];

async function loadSampleChat(
  { members, clock }: SampleContext,
  sample: SampleChat,
): Promise<void> {
  const { board, author, visitor } = sample;
  const post = await findNewestPost(members[author], board);
  const { id } = await members[visitor].call(createChat, { body: { post_id: post.id } });

  for (const [name, ageMinutes, body, illustration] of sample.messages) {
    const sender = members[name];
    clock.set(Date.now() - ageMinutes * MINUTE_MS);
    const photo_urls = illustration ? [await uploadIllustration(sender, illustration)] : [];
    const { number } = await sender.call(createMessage, {
      params: { id },
      body: { body, photo_urls },
    });
    await sender.call(markChatRead, { params: { id }, body: { number } });
  }
}

export async function loadSampleChats(context: SampleContext): Promise<void> {
  for (const sample of SAMPLE_CHATS) await loadSampleChat(context, sample);
}
