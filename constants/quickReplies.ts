import type { Board } from "@/contract/posts";

/** Offered until the member's first message in a chat. */
export const QUICK_REPLIES: Record<Board, Record<"author" | "visitor", string[]>> = {
  qa: { author: [], visitor: [] },
  trade: {
    author: ["네, 아직 있어요", "언제 시간 되세요?", "죄송해요, 예약됐어요"],
    visitor: ["안녕하세요, 아직 있나요?", "어디서 거래하세요?", "사진을 더 볼 수 있을까요?"],
  },
  job: {
    author: ["네, 아직 구하고 있어요", "언제부터 일할 수 있으세요?"],
    visitor: ["안녕하세요, 아직 구하시나요?", "일본어는 얼마나 필요한가요?"],
  },
  meetup: {
    author: ["네, 환영해요!", "글에서 ‘참석하기’를 눌러 주세요"],
    visitor: ["안녕하세요, 혼자 가도 괜찮나요?", "준비물이 있나요?"],
  },
};
