import { hasContent, type Message } from "@/contract/chats";
import { japanDate, MINUTE_MS } from "@/contract/japanTime";

export const ERASED_MESSAGE_TEXT = "삭제된 메시지예요";
export const MISSING_POST_TEXT = "삭제됐거나 볼 수 없는 글이에요";

const PAYMENT_PATTERN = /입금|송금|이체|계좌|예약금|선금|페이페이|pay\s?pay|振り?込/i;

type MessageHeader = Pick<Message, "sender_id" | "created_at">;

export function formatMessagePreview(message: Message | null): string {
  if (!message) return "첫 메시지를 보내 보세요";
  if (!hasContent(message)) return ERASED_MESSAGE_TEXT;
  return message.body.replace(/\s+/g, " ") || "사진을 보냈어요";
}

export function mentionsPayment(body: string): boolean {
  return PAYMENT_PATTERN.test(body.normalize("NFKC"));
}

export function isFirstOfDay(message: MessageHeader, previous?: MessageHeader): boolean {
  return !previous || japanDate(previous.created_at) !== japanDate(message.created_at);
}

function getMinuteIndex({ created_at }: MessageHeader): number {
  return Math.floor(Date.parse(created_at) / MINUTE_MS);
}

/** A group is one sender's consecutive messages of one minute, which show one time. */
export function isLastOfGroup(message: MessageHeader, next?: MessageHeader): boolean {
  return next?.sender_id !== message.sender_id || getMinuteIndex(next) !== getMinuteIndex(message);
}
