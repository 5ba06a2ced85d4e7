import { eq, inArray, sql } from "drizzle-orm";

import { HOUR_MS } from "@/contract/japanTime";
import type { PushAddress, PushCategory } from "@/contract/push";
import { truncateText } from "@/contract/text";
import type { ContentKind, PushRequest } from "@/server/contentKind";
import type { Context } from "@/server/context";
import type { Database } from "@/server/infrastructure/database/connection";
import { sessions } from "@/server/infrastructure/identity/tables";
import type { Push } from "@/server/infrastructure/pushRelay/sender";

import { type PendingPush, pushOptOuts, pushTokens } from "./tables";

const PUSH_TTL_MS = 3 * HOUR_MS;

/** APNs and FCM refuse a push over 4 KB, and a code point takes up to 6 bytes of escaped JSON. */
const MAX_CODE_POINTS = { title: 100, message: 200 };

type AddressedRequest = PushRequest &
  PushAddress & { id: number; sourceType: string; disabledCategories: PushCategory[] };

async function addressRequests(db: Database, batch: PendingPush[]): Promise<AddressedRequest[]> {
  const sessionIds = batch.map((row) => row.session_id);
  const devices = await db
    .select({
      sessionId: sessions.id,
      userId: sessions.user_id,
      token: pushTokens.token,
      platform: pushTokens.platform,
      disabledCategories: sql<PushCategory[]>`array(
        select ${pushOptOuts.category} from ${pushOptOuts}
        where ${pushOptOuts.user_id} = ${sessions.user_id})`,
    })
    .from(pushTokens)
    .innerJoin(sessions, eq(sessions.id, pushTokens.session_id))
    .where(inArray(pushTokens.session_id, sessionIds));
  return batch.flatMap(({ id, source_type, source_id, session_id }) => {
    const device = devices.find(({ sessionId }) => sessionId === session_id);
    return device ? { ...device, id, sourceType: source_type, sourceId: source_id } : [];
  });
}

async function buildPushesOfKind(
  context: Context,
  kind: ContentKind,
  requests: AddressedRequest[],
): Promise<Push[]> {
  if (!kind.loadPushes || requests.length === 0) return [];
  const contents = await kind.loadPushes(context, requests);
  const now = context.clock.now().getTime();
  return requests.flatMap(({ id, token, platform, sourceId, userId, disabledCategories }) => {
    const content = contents.find((item) => item.sourceId === sourceId && item.userId === userId);
    if (!content) return [];
    if (content.category && disabledCategories.includes(content.category)) return [];
    const ttlSeconds = Math.ceil((content.createdAt.getTime() + PUSH_TTL_MS - now) / 1000);
    if (ttlSeconds <= 0) return [];
    const { collapseId, payload } = content;
    const title = truncateText(content.title, MAX_CODE_POINTS.title);
    const message = truncateText(content.message, MAX_CODE_POINTS.message);
    return { id, token, platform, collapseId, title, message, payload, ttlSeconds };
  });
}

/** Skips rows of `batch` that have no token, have expired, are turned off, or that their kind omits. */
export async function buildPushes(context: Context, batch: PendingPush[]): Promise<Push[]> {
  const requests = await addressRequests(context.db, batch);
  const pushes: Push[] = [];
  for (const kind of context.contentKinds) {
    const requestsOfKind = requests.filter(({ sourceType }) => sourceType === kind.type);
    pushes.push(...(await buildPushesOfKind(context, kind, requestsOfKind)));
  }
  return pushes;
}
