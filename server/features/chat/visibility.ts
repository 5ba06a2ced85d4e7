import { type SQL, sql } from "drizzle-orm";

import { users } from "@/server/infrastructure/identity/tables";
import { hasBlocked, type MemberId } from "@/server/services/blocks/visibility";

import { chatMembers, chatMessages, chats } from "./tables";

const { chat_id, user_id, peer_id, left_number, read_number, received_number } = chatMembers;

/** Selects the `chat_members` rows of `reader`, except those whose peer `reader` has blocked. */
export function isVisibleMembership(reader: MemberId): SQL {
  return sql`(${user_id} = ${reader} and not ${hasBlocked(user_id, peer_id)})`;
}

/** A condition on a `chat_messages` row. */
export function mayReadMessage(reader: MemberId): SQL {
  return sql`exists (
    select from ${chatMembers}
    where ${chat_id} = ${chatMessages.chat_id} and ${isVisibleMembership(reader)}
      and ${chatMessages.number} > ${left_number})`;
}

/** True if both accounts exist, neither is suspended, and neither has blocked the other. */
export function mayExchangeMessages(first: MemberId, second: MemberId): SQL<boolean> {
  const activeCount = sql`(
    select count(*) from ${users}
    where ${users.id} in (${first}, ${second}) and ${users.suspended_at} is null)`;
  return sql`(${activeCount} = 2
    and not ${hasBlocked(first, second)} and not ${hasBlocked(second, first)})`;
}

/** The number of the last message in a `chat_members` row's chat. */
export const LAST_NUMBER: SQL = sql`(
  select ${chats.last_number} from ${chats} where ${chats.id} = ${chatMembers.chat_id})`;

/** A condition on a `chat_members` row. */
export const HAS_UNREAD = sql`${received_number} > ${read_number}`;

/** Joins a `chat_members` row to its unread messages. */
export const IS_UNREAD_MESSAGE = sql`${chatMessages.chat_id} = ${chat_id}
  and ${chatMessages.number} > ${read_number} and ${chatMessages.number} <= ${received_number}
  and ${chatMessages.sender_id} is distinct from ${user_id}`;
