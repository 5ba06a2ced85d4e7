import type { Board } from "@/contract/posts";

import type { IconName } from "./icons";

export const BOARD_LABELS: Record<Board, string> = {
  qa: "질문",
  trade: "중고",
  job: "구인",
  meetup: "모임",
};

export const BOARD_ICONS: Record<Board, IconName> = {
  qa: "question",
  trade: "tag",
  job: "work",
  meetup: "people",
};

/** Each board's empty-state message, and the placeholders of its `title` and `body` fields. */
export const BOARD_PROMPTS: Record<Board, { emptyMessage: string; title: string; body: string }> = {
  qa: {
    emptyMessage: "오사카 생활에서 궁금한 것을 물어보세요",
    title: "무엇이 궁금한가요?",
    body: "사는 동네나 비자처럼 답하는 데 도움이 되는 내용을 적어 주세요",
  },
  trade: {
    emptyMessage: "안 쓰는 물건을 이웃에게 팔거나 나눠 보세요",
    title: "어떤 물건인가요?",
    body: "상태와 거래할 곳을 적어 주세요. 약속은 채팅으로 잡을 수 있어요",
  },
  job: {
    emptyMessage:
      "함께 일할 사람을 찾아보세요. 일자리를 찾는다면 위의 종 버튼으로 키워드 알림을 받아 보세요",
    title: "어떤 일인가요?",
    body: "근무 시간, 필요한 일본어 수준을 적어 주세요",
  },
  meetup: {
    emptyMessage: "함께하고 싶은 모임을 열어 보세요",
    title: "어떤 모임인가요?",
    body: "회비, 준비물을 적어 주세요",
  },
};
