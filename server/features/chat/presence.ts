import { and, eq, lte, sql } from "drizzle-orm";

import { HEARTBEAT_INTERVAL_MS } from "@/contract/chatSocket";
import type { Context } from "@/server/context";
import { isAnyOf } from "@/server/infrastructure/database/conditions";
import type { Database } from "@/server/infrastructure/database/connection";
import { coalesceCalls } from "@/server/infrastructure/jobs/coalesce";

import type { Connection } from "./socketRegistry";
import { chatMembers, chatPresences } from "./tables";

/** Each heartbeat renews a presence, so only those of a stopped server expire. */
export const PRESENCE_TTL_MS = 2 * HEARTBEAT_INTERVAL_MS + 10_000;

/** The member of the query's `chat_members` row has that chat open on a socket. */
export const IS_PRESENT = sql`exists (select from ${chatPresences} where ${and(
  eq(chatPresences.user_id, chatMembers.user_id),
  eq(chatPresences.chat_id, chatMembers.chat_id),
)})`;

export async function deleteExpiredPresences(db: Database, now: Date): Promise<void> {
  await db.delete(chatPresences).where(lte(chatPresences.expires_at, now));
}

/** Replaces the rows of `connections`. An `openChatId` that is not a chat of its member is ignored. */
function writePresences(db: Database, connections: Connection[], now: Date): Promise<void> {
  const connectionIds = connections.map(({ id }) => id);
  const userIds = connections.map(({ userId }) => userId);
  const chatIds = connections.map(({ openChatId }) => openChatId);
  const expiresAt = new Date(now.getTime() + PRESENCE_TTL_MS);
  return db.transaction(async (tx) => {
    await tx.delete(chatPresences).where(isAnyOf(chatPresences.connection_id, connectionIds));
    await tx.execute(sql`
      insert into ${chatPresences} (connection_id, user_id, chat_id, expires_at)
      select connection_id, user_id, chat_id, ${expiresAt}::timestamptz
      from unnest(
        ${sql.param(connectionIds)}::uuid[], ${sql.param(userIds)}::uuid[], ${sql.param(chatIds)}::uuid[]
      ) as presence (connection_id, user_id, chat_id)
      join ${chatMembers} using (chat_id, user_id)
      for key share of ${chatMembers} skip locked`);
  });
}

/**
 * Returns a function that stores the `openChatId` of a connection for all servers, and then calls
 * `onSaved`. Writes are batched and never overlap, so the last value wins.
 */
export function createPresenceWriter(
  { app, db, clock }: Context,
  onSaved: () => void,
): (connection: Connection) => void {
  const unsavedConnections = new Set<Connection>();
  const flushPresences = coalesceCalls(async () => {
    const connections = [...unsavedConnections];
    unsavedConnections.clear();
    await writePresences(db, connections, clock.now());
    onSaved();
  });

  // A stopping server leaves its rows to expire, which covers the phones until they reconnect.
  let isStopping = false;
  app.addHook("preClose", async () => {
    isStopping = true;
  });

  return (connection) => {
    if (isStopping) return;
    unsavedConnections.add(connection);
    flushPresences().catch((error) => app.log.error({ err: error }, "chat presence write failed"));
  };
}
