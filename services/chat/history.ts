import type { Message } from "@/contract/chats";
import type { Page } from "@/contract/paging";

/** The loaded messages of a chat, oldest first. Their numbers are always consecutive. */
export interface History {
  messages: Message[];
  hasOlder: boolean;
}

function toHistory({ items, next_cursor }: Page<Message>): History {
  return { messages: [...items].reverse(), hasOlder: next_cursor !== null };
}

/** Returns undefined if messages are missing between `older` and `newer`. */
function joinHistories(older: History, newer: History): History | undefined {
  const firstNumber = newer.messages[0]?.number ?? 0;
  const olderMessages = older.messages.filter(({ number }) => number < firstNumber);
  if (!newer.hasOlder || olderMessages.at(-1)?.number !== firstNumber - 1) return undefined;
  return { messages: [...olderMessages, ...newer.messages], hasOlder: older.hasOlder };
}

/** Discards `history` if it does not reach `page`. Scrolling then loads it again. */
export function mergeNewestPage(history: History | undefined, page: Page<Message>): History {
  const newest = toHistory(page);
  return (history && joinHistories(history, newest)) ?? newest;
}

export function mergeOlderPage(history: History, page: Page<Message>): History {
  return joinHistories(toHistory(page), history) ?? history;
}

/** Returns undefined if messages before `message` are missing. */
export function appendMessage(history: History, message: Message): History | undefined {
  const lastNumber = history.messages.at(-1)?.number ?? 0;
  if (message.number <= lastNumber) return history;
  if (message.number > lastNumber + 1) return undefined;
  return { ...history, messages: [...history.messages, message] };
}
