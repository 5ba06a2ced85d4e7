import { sql } from "drizzle-orm";

import type { Database } from "@/server/infrastructure/database/connection";

import { getPushDueAt } from "./pushes";
import { chatMembers, chatMessages, chats, type MessageRow } from "./tables";
import { MESSAGE_CREATED } from "./topics";
import { mayExchangeMessages } from "./visibility";

export const MESSAGE_QUOTA = { messageCount: 60, durationSeconds: 60 };
/** Leaves room for the rest of the payload within the 8,000 bytes that NOTIFY accepts. */
const MAX_INLINE_FIELD_BYTES = 7000;

export type NewMessage = Omit<MessageRow, "number"> & { sender_id: string };

const ID = sql`${sql.placeholder("id")}::uuid`;
const CHAT_ID = sql`${sql.placeholder("chat_id")}::uuid`;
const SENDER_ID = sql`${sql.placeholder("sender_id")}::uuid`;
const CREATED_AT = sql`${sql.placeholder("created_at")}::timestamptz`;

const IS_NEW = sql`not exists (select from ${chatMessages} where ${chatMessages.id} = ${ID})`;

const IS_ALLOWED = sql`exists (
  select from ${chatMembers}
  where ${chatMembers.chat_id} = ${CHAT_ID} and ${chatMembers.user_id} = ${SENDER_ID}
    and ${mayExchangeMessages(chatMembers.user_id, chatMembers.peer_id)})`;

/** Counts stored messages, because a counter in `rate_limits` would add a commit to each send. */
const IS_WITHIN_QUOTA = sql`(
  select count(*) < ${MESSAGE_QUOTA.messageCount} from ${chatMessages}
  where ${chatMessages.sender_id} = ${SENDER_ID} and ${chatMessages.created_at}
    > ${CREATED_AT} - make_interval(secs => ${MESSAGE_QUOTA.durationSeconds}))`;

/** The row lock that this takes on the chat makes numbers follow commit order. */
const ASSIGN_NUMBER = sql`
  update ${chats} set last_number = last_number + 1, seq = default
  where ${chats.id} = ${CHAT_ID} and ${IS_NEW} and ${IS_ALLOWED} and ${IS_WITHIN_QUOTA}
  returning last_number as number`;

const INSERT_MESSAGE = sql`
  insert into ${chatMessages} (id, chat_id, number, sender_id, body, photo_urls, created_at)
  select ${ID}, ${CHAT_ID}, number, ${SENDER_ID}, ${sql.placeholder("body")},
    ${sql.placeholder("photo_urls")}::text[], ${CREATED_AT}
  from assigned`;

const UPDATE_RECIPIENT = sql`
  update ${chatMembers} set received_number = number, push_due_at = ${getPushDueAt(CREATED_AT)}
  from assigned
  where ${chatMembers.chat_id} = ${CHAT_ID} and ${chatMembers.user_id} <> ${SENDER_ID}
  returning user_id, number`;

const PUBLISH_MESSAGE = sql`pg_notify(${MESSAGE_CREATED.name}, json_build_object(
  'userIds', array[user_id, ${SENDER_ID}], 'id', ${ID}, 'number', number,
  'fields', ${sql.placeholder("fields")}::json)::text)`;

/**
 * Returns a function that checks, stores and publishes a message in one statement. It resolves to
 * the message's number, or to undefined if a check failed.
 */
export function prepareMessageInsert(
  db: Database,
): (message: NewMessage) => Promise<number | undefined> {
  const statement = db
    .with(
      db.$with("assigned", {}).as(ASSIGN_NUMBER),
      db.$with("inserted", {}).as(INSERT_MESSAGE),
      db.$with("recipient", {}).as(UPDATE_RECIPIENT),
    )
    .select({ number: sql<number>`number`, published: PUBLISH_MESSAGE })
    .from(sql`recipient`)
    .prepare("insert_chat_message");

  return async (message) => {
    const json = JSON.stringify(message);
    const fields = Buffer.byteLength(json) <= MAX_INLINE_FIELD_BYTES ? json : null;
    const [row] = await statement.execute({ ...message, fields });
    return row?.number;
  };
}
