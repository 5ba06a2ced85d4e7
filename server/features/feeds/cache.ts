import { eq } from "drizzle-orm";
import type { z } from "zod";

import type { Context } from "@/server/context";
import type { FeedClient } from "@/server/dependencies";
import { describeCause } from "@/server/infrastructure/exit";
import { ApiError } from "@/server/infrastructure/http/apiError";

import { feedSnapshots } from "./tables";

const RETRY_DELAY_MS = 30_000;

interface Feed<Value> {
  name: string;
  schema: z.ZodType<Value>;
  maxAgeMs: number;
  /** Undefined when no upstream is configured. */
  fetchValue: FeedClient<Value> | undefined;
}

interface Snapshot<Value> {
  value: Value;
  fetched_at: Date;
}

/**
 * Returns a reader of the feed's latest value. Concurrent reads share one refresh, and a failed
 * refresh keeps the last value with its `fetched_at`. Throws `unavailable` when there is no value.
 */
export function createFeedReader<Value extends object>(
  { app, db, clock }: Context,
  { name, schema, maxAgeMs, fetchValue }: Feed<Value>,
): () => Promise<Value & { fetched_at: string }> {
  let snapshot: Snapshot<Value> | undefined;
  let pendingRefresh: Promise<void> | undefined;
  let retryAt = 0;

  function isFresh(): boolean {
    return !!snapshot && clock.now().getTime() - snapshot.fetched_at.getTime() < maxAgeMs;
  }

  async function loadSnapshot(): Promise<Snapshot<Value> | undefined> {
    const [row] = await db.select().from(feedSnapshots).where(eq(feedSnapshots.name, name));
    const value = schema.safeParse(row?.value).data;
    return row && value && { value, fetched_at: row.fetched_at };
  }

  async function refreshSnapshot(): Promise<void> {
    try {
      // Another server process may have refreshed the row.
      snapshot = (await loadSnapshot()) ?? snapshot;
      if (isFresh() || !fetchValue) return;
      snapshot = { value: await fetchValue(), fetched_at: clock.now() };
      await db
        .insert(feedSnapshots)
        .values({ name, ...snapshot })
        .onConflictDoUpdate({ target: feedSnapshots.name, set: snapshot });
    } catch (error) {
      retryAt = clock.now().getTime() + RETRY_DELAY_MS;
      app.log.warn({ feed: name, reason: describeCause(error) }, "feed refresh failed");
    }
  }

  return async () => {
    if (!isFresh() && clock.now().getTime() >= retryAt) {
      pendingRefresh ??= refreshSnapshot().finally(() => (pendingRefresh = undefined));
      await pendingRefresh;
    }
    if (!snapshot) throw new ApiError("unavailable");
    return { ...snapshot.value, fetched_at: snapshot.fetched_at.toISOString() };
  };
}
